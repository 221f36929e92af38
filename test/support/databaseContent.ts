import { loadCanvas } from '../../src/storage/canvasLoading';
import { listCanvasHeaders } from '../../src/storage/canvasRepository';
import { loadChat } from '../../src/storage/chatRepository';
import type { Database } from '../../src/storage/database';
import { listDeletedCanvases } from '../../src/storage/deletionRepository';
import { readProviderConfigs } from '../../src/storage/providerRepository';
import { listSkillPacks } from '../../src/storage/skillPackRepository';
import { listVersions } from '../../src/storage/versions/versionList';
import { loadVersion } from '../../src/storage/versions/versionRepository';
import { loadViewports } from '../../src/storage/viewportRepository';

export const FIXTURE_DIRECTORY = 'test/fixtures/databases';

/** Undefined without versions, as in the JSON files of the databases that had none. */
async function readVersions(database: Database, canvasId: string) {
  const versions = [];
  for (const summary of await listVersions(database, canvasId)) {
    const model = await loadVersion(database, { canvasId, sequence: summary.sequence });
    versions.push({ ...summary, model });
  }
  return versions.length > 0 ? versions : undefined;
}

/** Everything that the app reads from `database`, as JSON text. */
export async function readDatabaseAsJson(database: Database): Promise<string> {
  const canvases = [];
  const headers = [
    ...(await listCanvasHeaders(database)),
    ...(await listDeletedCanvases(database)),
  ];
  for (const header of headers) {
    canvases.push({
      header,
      model: await loadCanvas(database, header.id),
      viewports: Object.fromEntries(await loadViewports(database, header.id)),
      chat: await loadChat(database, header.id),
      versions: await readVersions(database, header.id),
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
