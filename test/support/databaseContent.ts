import { loadCanvas } from '../../src/storage/canvasLoading';
import { listCanvasHeaders } from '../../src/storage/canvasRepository';
import { loadChat } from '../../src/storage/chatRepository';
import type { Database } from '../../src/storage/database';
import { readProviderConfigs } from '../../src/storage/providerRepository';
import { listSkillPacks } from '../../src/storage/skillPackRepository';
import { loadViewports } from '../../src/storage/viewportRepository';

export const FIXTURE_DIRECTORY = 'test/fixtures/databases';

/** Everything that the app reads from `database`, as JSON text. */
export async function readDatabaseAsJson(database: Database): Promise<string> {
  const canvases = [];
  for (const header of await listCanvasHeaders(database)) {
    canvases.push({
      header,
      model: await loadCanvas(database, header.id),
      viewports: Object.fromEntries(await loadViewports(database, header.id)),
      chat: await loadChat(database, header.id),
    });
  }
  const content = {
    canvases,
    providerConfigs: await readProviderConfigs(database),
    skillPacks: await listSkillPacks(database),
  };
  return JSON.stringify(content, (_, value) =>
    value instanceof Map ? [...value.values()] : value,
  );
}
