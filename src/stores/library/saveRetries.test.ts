import { createChatHarness, flushPromises } from '../../../test/support/chatHarness';
import { buildModel } from '../../../test/support/modelBuilder';
import { listCanvasHeaders } from '../../storage/canvasRepository';
import { loadChat } from '../../storage/chatRepository';
import { startSaveRetries } from './saveRetries';

async function startWithFailingSaves() {
  const harness = await createChatHarness({ model: buildModel({ name: 'Draft' }) });
  const { library, chatData, database } = harness.stores;
  await library.getState().saveAllCanvases();
  harness.controls.setState({ isSaveFailing: true });
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  startSaveRetries(library, chatData);
  return {
    ...harness,
    renameCanvas(name) {
      harness.editor.getState().execute([{ type: 'updateCanvas', fields: { name } }]);
      void library.getState().saveAllCanvases();
    },
    readStoredNames: async () => (await listCanvasHeaders(database)).map(({ name }) => name).sort(),
    async recoverAfter(failureDurationMs) {
      await jest.advanceTimersByTimeAsync(failureDurationMs);
      harness.controls.setState({ isSaveFailing: false });
      await jest.advanceTimersByTimeAsync(15_000);
    },
  };
}

afterEach(() => {
  jest.useRealTimers();
});

it('saves an edit and a new canvas within 15 s of the end of a long failure', async () => {
  const { renameCanvas, stores, recoverAfter, readStoredNames } = await startWithFailingSaves();
  renameCanvas('Edited');
  stores.library.getState().addCanvas(buildModel({ name: 'Imported' }));

  await recoverAfter(600_000);

  expect(await readStoredNames()).toEqual(['Edited', 'Imported']);
});

it('saves a chat whose save failed', async () => {
  const { stores, canvasId, recoverAfter } = await startWithFailingSaves();
  stores.chats.getState().updateSession(canvasId, { mode: 'multi' });
  await flushPromises();

  await recoverAfter(5000);

  expect((await loadChat(stores.database, canvasId)).session.mode).toBe('multi');
});

it('doubles the delay between attempts up to 15 s', async () => {
  const { renameCanvas, stores } = await startWithFailingSaves();
  const startMs = Date.now();
  const attemptSeconds = [];
  stores.log.subscribe(() => attemptSeconds.push((Date.now() - startMs) / 1000));
  renameCanvas('Edited');

  await jest.advanceTimersByTimeAsync(50_000);

  expect(attemptSeconds).toEqual([0, 2, 6, 14, 29, 44]);
});

it('leaves no timer once everything is saved', async () => {
  const { renameCanvas, recoverAfter } = await startWithFailingSaves();
  renameCanvas('Edited');

  await recoverAfter(5000);

  expect(jest.getTimerCount()).toBe(0);
});

it('reports no failure for a canvas that was only opened and panned', async () => {
  const { editor, stores, canvasId } = await startWithFailingSaves();

  editor.getState().setViewport(editor.getState().activeViewId, { x: 0, y: 0, zoom: 2 });
  await stores.library.getState().saveAllCanvases();

  expect(stores.library.getState().summaries.get(canvasId).saveStatus).toBe('saved');
});
