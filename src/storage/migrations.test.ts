import { readFileSync } from 'node:fs';

import { FIXTURE_DIRECTORY, readDatabaseAsJson } from '../../test/support/databaseContent';
import { openSqlJsConnection } from '../../test/support/sqlJsConnection';
import { createDatabase } from './database';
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
