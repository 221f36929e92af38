import { readFileSync } from 'node:fs';

import { FIXTURE_DIRECTORY, readDatabaseAsJson } from '../../../test/support/databaseContent';
import { importOrThrow } from '../../../test/support/exchangeFiles';
import { openSqlJsConnection } from '../../../test/support/sqlJsConnection';
import { exportArchiModel } from '../../exchange/archi/exportArchiModel';
import { exportModel } from '../../exchange/exportModel';
import { loadCanvas } from '../canvasLoading';
import { createDatabase } from '../database';
import { loadViewports } from '../viewportRepository';
import { MIGRATIONS } from './migrations';

it.each(MIGRATIONS.map((_, index) => index + 1))(
  'opens the version %i fixture whole',
  async (version) => {
    const fixtureStem = `${FIXTURE_DIRECTORY}/version-${version}`;
    const database = createDatabase(() => openSqlJsConnection(readFileSync(`${fixtureStem}.db`)));

    const content = JSON.parse(await readDatabaseAsJson(database));

    expect(content).toEqual(JSON.parse(readFileSync(`${fixtureStem}.json`, 'utf8')));
  },
);

describe('a specialization that version 1 kept as a property', () => {
  async function loadMigratedModel() {
    const connection = await openSqlJsConnection(readFileSync(`${FIXTURE_DIRECTORY}/version-1.db`));
    await connection.execute(`
      UPDATE elements SET data = json_set(data, '$.properties', json('[
        {"name": "Specialization", "value": "Blade", "definitionId": "specialization"},
        {"name": "Specialization", "value": "Typed by the user"}]'))
      WHERE id = 'server'`);
    const [{ canvasId }] = await connection.getRows(
      `SELECT canvas_id AS canvasId FROM elements WHERE id = 'server'`,
      [],
    );
    return loadCanvas(
      createDatabase(async () => connection),
      canvasId,
    );
  }

  it.each([
    ['exchange', exportModel],
    ['Archi', exportArchiModel],
  ])('is a specialization in the %s export', async (_, exportFile) => {
    const { elements, specializations } = importOrThrow(
      exportFile(await loadMigratedModel()),
    ).model;

    const { specializationId, properties } = elements.get('server');
    expect(specializations.get(specializationId).name).toBe('Blade');
    expect(properties).toMatchObject([{ name: 'Specialization', value: 'Typed by the user' }]);
  });
});

describe('the migration to version 3', () => {
  async function readDeletedServer() {
    const connection = await openSqlJsConnection(readFileSync(`${FIXTURE_DIRECTORY}/version-1.db`));
    await connection.execute(`
      UPDATE chat_sessions SET canvas_id = (SELECT canvas_id FROM elements WHERE id = 'server');
      UPDATE chat_messages SET data = json_set(data, '$.toolCall.diff.elements[0]',
        json_object('id', 'server', 'before', json((SELECT data FROM elements WHERE id = 'server'))))
      WHERE data ->> 'role' = 'tool';
      DELETE FROM elements WHERE id = 'server'`);
    const [{ json }] = await createDatabase(async () => connection).runTransaction((migrated) =>
      migrated.getRows(
        `SELECT data ->> '$.toolCall.diff.elements[0].before' AS json FROM chat_messages
         WHERE data ->> 'role' = 'tool'`,
        [],
      ),
    );
    return JSON.parse(json);
  }

  it('gives its folder to a record that a tool card deleted', async () => {
    expect((await readDeletedServer()).folderId).toBe('core');
  });
});

describe('the migration to version 2', () => {
  const VIEWPORT = { x: -12.5, y: 40, zoom: 0.75 };

  async function openVersion1(sql) {
    const connection = await openSqlJsConnection(readFileSync(`${FIXTURE_DIRECTORY}/version-1.db`));
    await connection.execute(sql);
    return createDatabase(async () => connection);
  }

  const openWithViewports = () =>
    openVersion1(`
      UPDATE views SET data = json_set(data, '$.viewport', json('${JSON.stringify(VIEWPORT)}'));
      UPDATE chat_messages SET data = json_set(data,
        '$.toolCall.diff.views[0].before.viewport', json('${JSON.stringify(VIEWPORT)}'),
        '$.toolCall.diff.views[0].after.viewport', json('${JSON.stringify(VIEWPORT)}'))
      WHERE data ->> 'role' = 'tool'`);

  const readFixtureJson = () =>
    JSON.parse(readFileSync(`${FIXTURE_DIRECTORY}/version-1.json`, 'utf8'));

  it('keeps the viewport of a view', async () => {
    const { header } = readFixtureJson().canvases[0];

    const viewports = await loadViewports(await openWithViewports(), header.id);

    expect(viewports.get(header.activeViewId)).toEqual(VIEWPORT);
  });

  it('removes the viewports from views and from the diffs of tool cards', async () => {
    const { canvases } = JSON.parse(await readDatabaseAsJson(await openWithViewports()));

    expect(JSON.stringify(canvases.map(({ model, chat }) => [model, chat]))).not.toContain('zoom');
  });

  it.each([
    ['views', '{"id": "tru'],
    ['views', 'null'],
    ['chat_messages', '{"toolCall": {"diff": {"views": 7}}}'],
  ])('leaves a damaged row of %s untouched: %s', async (table, data) => {
    const database = await openVersion1(`UPDATE ${table} SET data = '${data}'`);

    const rows = await database.runTransaction((connection) =>
      connection.getRows(`SELECT DISTINCT data FROM ${table}`, []),
    );

    expect(rows).toEqual([{ data }]);
  });
});
