import { createElement } from '../../../dev/fakeLlm/scriptedReply';
import { BAKERY_ZIP } from '../../../test/support/archiFiles';
import { createChatHarness, flushPromises } from '../../../test/support/chatHarness';
import { importOrThrow } from '../../../test/support/exchangeFiles';
import { buildModel } from '../../../test/support/modelBuilder';
import { createTestStores } from '../../../test/support/testServices';
import { listVersions } from '../../storage/versions/versionList';

/** A canvas with an image, a chat and a version, deleted right after an edit and before a restart. */
async function restartAfterDeletion() {
  const harness = await createChatHarness({
    model: importOrThrow(BAKERY_ZIP).model,
    replies: [[createElement('Node', 'Secret server')]],
  });
  const { canvasId, services, connection } = harness;
  await harness.sendMessage('Add a server');
  await flushPromises();
  harness.editor.getState().execute([{ type: 'updateCanvas', fields: { name: 'Last edit' } }]);
  await harness.stores.library.getState().deleteCanvas(canvasId);

  const { stores } = await createTestStores({ services });
  await stores.recentlyDeleted.getState().loadDeletedCanvases();
  return { stores, canvasId, connection, deletedModel: harness.getModel() };
}

it('moves a deleted canvas from the library to Recently deleted', async () => {
  const { stores } = await restartAfterDeletion();

  expect(stores.library.getState().summaries.size).toBe(0);
  expect(stores.recentlyDeleted.getState().canvases).toMatchObject([{ name: 'Last edit' }]);
});

describe('a recovered canvas', () => {
  async function recoverAfterRestart() {
    const context = await restartAfterDeletion();
    await context.stores.recentlyDeleted.getState().recoverCanvas(context.canvasId);
    return context;
  }

  it('leaves Recently deleted for the library', async () => {
    const { stores, canvasId } = await recoverAfterRestart();

    expect([...stores.library.getState().summaries.keys()]).toEqual([canvasId]);
    expect(stores.recentlyDeleted.getState().canvases).toEqual([]);
  });

  it('has the edit that was not yet saved at the deletion', async () => {
    const { stores, canvasId, deletedModel } = await recoverAfterRestart();

    const editor = await stores.library.getState().openCanvas(canvasId);

    expect(editor.getState().model).toEqual(deletedModel);
  });

  it('has its chat', async () => {
    const { stores, canvasId } = await recoverAfterRestart();

    const chat = await stores.chatData.getState().loadChat(canvasId);

    expect(chat.messages[0].text).toBe('Add a server');
  });

  it('has its versions', async () => {
    const { stores, canvasId } = await recoverAfterRestart();

    expect(await listVersions(stores.database, canvasId)).toMatchObject([{ kind: 'beforeAgent' }]);
  });
});

describe('deleting permanently', () => {
  async function purgeAfterRestart() {
    const { stores, canvasId, connection } = await restartAfterDeletion();
    await stores.recentlyDeleted.getState().purgeCanvases([canvasId]);
    return connection;
  }

  it('leaves no row in any table', async () => {
    const connection = await purgeAfterRestart();

    const tables = await connection.getRows(`SELECT name FROM sqlite_schema WHERE type = 'table'`);
    const rowsByTable = await Promise.all(
      tables.map(({ name }) => connection.getRows(`SELECT '${name}' AS tableName FROM ${name}`)),
    );
    expect(rowsByTable.flat()).toEqual([]);
  });

  it('leaves none of the text in the database file', async () => {
    const connection = await purgeAfterRestart();

    expect(Buffer.from(connection.exportBytes()).includes('Secret server')).toBe(false);
  });
});

it('does not keep a free canvas', async () => {
  const { stores } = await createTestStores({ tier: 'free' });
  const { canvasId } = stores.library.getState().addCanvas(buildModel());

  await stores.library.getState().deleteCanvas(canvasId);
  await stores.recentlyDeleted.getState().loadDeletedCanvases();

  expect(stores.recentlyDeleted.getState().canvases).toEqual([]);
});

it('lists the deleted canvases while writes fail', async () => {
  const { stores, setDevSettings } = await createTestStores({ tier: 'pro' });
  const { canvasId } = stores.library.getState().addCanvas(buildModel());
  await stores.library.getState().deleteCanvas(canvasId);
  await setDevSettings({ isSaveFailing: true });

  await stores.recentlyDeleted.getState().loadDeletedCanvases();

  expect(stores.recentlyDeleted.getState().canvases).toHaveLength(1);
});
