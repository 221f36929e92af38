import { readDatabaseAsJson } from '../../../test/support/databaseContent';
import { applyOrThrow, buildModel } from '../../../test/support/modelBuilder';
import { openSqlJsConnection } from '../../../test/support/sqlJsConnection';
import { storeModel } from '../../../test/support/storedCanvas';
import { createTestStores } from '../../../test/support/testServices';
import { createDatabase } from '../../storage/database';
import { markCanvasDeleted } from '../../storage/deletionRepository';
import { saveVersion } from '../../storage/versions/versionRepository';
import { restoreVersion } from './restoreVersion';

const original = buildModel({ elements: { CRM: 'ApplicationComponent' } });
const edited = applyOrThrow(original, [{ type: 'deleteRecords', ids: ['CRM'] }]);
const imported = buildModel({ elements: { Server: 'Node' } });
const canvasId = original.canvas.id;

beforeAll(() => jest.spyOn(Date, 'now').mockReturnValue(3));

afterAll(() => jest.restoreAllMocks());

/** Runs `task` once for each of its statements. From that one on, every statement fails. */
async function collectStoredStates(task, prepare = async () => undefined) {
  const stored = await storeModel(original);
  await prepare(stored.database);
  const bytes = stored.connection.exportBytes();
  const states = new Set();

  for (let statementCount = 0, hasFailed = true; hasFailed; statementCount += 1) {
    const connection = await openSqlJsConnection(bytes.slice());
    let remainingCount = Infinity;
    const addFailure =
      (method) =>
      (...parameters) =>
        remainingCount-- > 0
          ? connection[method](...parameters)
          : Promise.reject(new Error('disk I/O error'));
    const failing = {
      execute: addFailure('execute'),
      run: addFailure('run'),
      getRows: addFailure('getRows'),
    };
    const { stores } = await createTestStores({
      tier: 'pro',
      services: { openDatabase: async () => failing },
    });
    const editor = await stores.library.getState().openCanvas(canvasId);

    remainingCount = statementCount;
    await Promise.allSettled([task(stores, editor)]);
    await stores.library.getState().saveAllCanvases();
    hasFailed = remainingCount < 0;

    // Reopening a file discards its open transaction, which is what SQLite's journal is for.
    await Promise.allSettled([connection.execute('ROLLBACK')]);
    states.add(await readDatabaseAsJson(createDatabase(async () => connection)));
  }
  return [...states].map((json) => JSON.parse(json).canvases.map(summarizeCanvas));
}

function summarizeCanvas({ header, model, versions = [] }) {
  const listIds = ({ elements }) => elements.map(({ id }) => id).join();
  const versionTexts = versions.map((version) => ` ${version.kind}[${listIds(version.model)}]`);
  return `${header.deletedAt ? 'deleted' : 'canvas'}[${listIds(model)}]${versionTexts.join('')}`;
}

const markDeleted = (database) => markCanvasDeleted(database, canvasId, 1);

describe('an interruption at any statement leaves the old or the new state', () => {
  it('of an import', async () => {
    const states = await collectStoredStates(({ library }) => {
      library.getState().addCanvas(imported);
      library.getState().queueVersion(imported.canvas.id, { kind: 'import' });
    });

    expect(states).toEqual([['canvas[CRM]'], ['canvas[CRM]', 'canvas[Server] import[Server]']]);
  });

  it('of a merge with its two versions', async () => {
    const states = await collectStoredStates(({ library }, editor) => {
      library.getState().queueVersion(canvasId, { kind: 'beforeMerge' });
      editor.getState().execute([{ type: 'replaceContent', content: edited }]);
      library.getState().queueVersion(canvasId, { kind: 'merge', model: imported });
    });

    expect(states).toEqual([['canvas[CRM]'], ['canvas[] merge[Server] beforeMerge[CRM]']]);
  });

  it('of a restore, whose version comes first', async () => {
    const states = await collectStoredStates(({ library }) =>
      restoreVersion(library, canvasId, edited),
    );

    expect(states).toEqual([
      ['canvas[CRM]'],
      ['canvas[CRM] beforeRestore[CRM]'],
      ['canvas[] beforeRestore[CRM]'],
    ]);
  });

  it('of a deletion', async () => {
    const states = await collectStoredStates(({ library }) =>
      library.getState().deleteCanvas(canvasId),
    );

    expect(states).toEqual([['canvas[CRM]'], ['deleted[CRM]']]);
  });

  it('of a recovery', async () => {
    const states = await collectStoredStates(
      ({ recentlyDeleted }) => recentlyDeleted.getState().recoverCanvas(canvasId),
      markDeleted,
    );

    expect(states).toEqual([['deleted[CRM]'], ['canvas[CRM]']]);
  });

  it('of a permanent deletion', async () => {
    const states = await collectStoredStates(
      ({ recentlyDeleted }) => recentlyDeleted.getState().purgeCanvases([canvasId]),
      async (database) => {
        await saveVersion(database, canvasId, { kind: 'import', createdAt: 1, model: original });
        await markDeleted(database);
      },
    );

    expect(states).toEqual([['deleted[CRM] import[CRM]'], []]);
  });
});
