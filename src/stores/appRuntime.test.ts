import { createDeferredReply, flushPromises } from '../../test/support/chatHarness';
import { buildModel } from '../../test/support/modelBuilder';
import { createTestServices } from '../../test/support/testServices';
import { toChatResult } from '../../dev/fakeLlm/scriptedReply';
import { startAppRuntime } from './appRuntime';

async function startWithCanvas() {
  const runtime = startAppRuntime((await createTestServices({ tier: 'pro' })).services);
  await runtime.readiness;
  await flushPromises();
  const model = buildModel();
  runtime.stores.library.getState().addCanvas(model);
  return { ...runtime, canvasId: model.canvas.id };
}

describe('shared files', () => {
  it('are deleted at launch, and not when a canvas is added', async () => {
    const { services } = await startWithCanvas();

    expect(services.sharing.deleteSharedFiles).toHaveBeenCalledTimes(1);
  });

  it('are deleted with a canvas', async () => {
    const { services, stores, canvasId } = await startWithCanvas();
    services.sharing.deleteSharedFiles.mockClear();

    await stores.library.getState().deleteCanvas(canvasId);

    expect(services.sharing.deleteSharedFiles).toHaveBeenCalledTimes(1);
  });
});

describe('the screen', () => {
  async function startRun() {
    const runtime = await startWithCanvas();
    const { getReply, resolveReply } = createDeferredReply('Done.');
    const client = { chat: async () => toChatResult(await getReply()) };
    runtime.stores.providers.getState().setOverride({ label: 'Test', privacyNote: '', client });
    const completion = runtime.stores.chats.getState().sendMessage(runtime.canvasId, 'Build it');
    await flushPromises();
    return { ...runtime, completion, resolveReply };
  }

  it('stays awake for as long as a run lasts', async () => {
    const { services, completion, resolveReply } = await startRun();
    const lockCount = services.keepAwake.getLockCount();

    resolveReply();
    await completion;

    expect(lockCount).toBe(1);
    expect(services.keepAwake.getLockCount()).toBe(0);
  });

  it('may lock once the canvas of a run is deleted', async () => {
    const { services, stores, canvasId } = await startRun();

    await stores.library.getState().deleteCanvas(canvasId);

    await flushPromises();
    expect(services.keepAwake.getLockCount()).toBe(0);
  });
});
