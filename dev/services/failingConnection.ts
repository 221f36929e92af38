import type { SqlConnection } from '../../src/services/database';
import type { DevControls } from '../devControls';

/** Makes every write fail while `isSaveFailing` is set. */
export function addWriteFailures(connection: SqlConnection, controls: DevControls): SqlConnection {
  return {
    ...connection,
    async run(sql, parameters) {
      if (controls.getState().isSaveFailing) throw new Error('isSaveFailing is set');
      await connection.run(sql, parameters);
    },
  };
}
