import { createElement } from '../../../dev/fakeLlm/scriptedReply';
import {
  createChatHarness,
  createDeferredReply,
  flushPromises,
} from '../../../test/support/chatHarness';
import { buildModel } from '../../../test/support/modelBuilder';
import { shouldLowerChat } from './chatDataStore';

/** A run that is waiting for a reply that creates "CRM". */
async function startPendingRun() {
  const { getReply, resolveReply } = createDeferredReply([
    createElement('ApplicationComponent', 'CRM'),
  ]);
  const harness = await createChatHarness({ replies: [getReply] });
  void harness.sendMessage();
  await flushPromises();
  return {
    ...harness,
    deliverReply() {
      resolveReply();
      return flushPromises();
    },
  };
}

describe('sending', () => {
  it('starts one run for two calls at once', async () => {
    const harness = await createChatHarness();
    await Promise.all([harness.sendMessage(), harness.sendMessage()]);
    expect(harness.requests).toHaveLength(1);
    expect(harness.getEntry().draft).toBe('');
  });

  it('keeps a second request in the input during a run', async () => {
    const harness = await startPendingRun();
    await harness.sendMessage('Add a goal');
    expect(harness.getEntry().draft).toBe('Add a goal');
  });

  it('calls no model on the free tier', async () => {
    const harness = await createChatHarness({ tier: 'free' });
    await harness.sendMessage();
    expect(harness.requests).toEqual([]);
  });
});

describe('a run', () => {
  it('is marked stopped without waiting for the model', async () => {
    const harness = await startPendingRun();
    harness.stopRun();
    expect(harness.getMessages().at(-1)).toMatchObject({
      status: 'failed',
      failure: { code: 'cancelled' },
    });
  });

  it('ignores a reply that arrives after Stop', async () => {
    const harness = await startPendingRun();
    harness.stopRun();
    await harness.deliverReply();
    expect(harness.getElementNames()).toEqual([]);
  });

  it('stops when Pro lapses', async () => {
    const harness = await startPendingRun();
    await harness.setDevSettings({ tier: 'free' });
    await harness.deliverReply();
    expect(harness.getMessages().at(-1)?.failure).toEqual({ code: 'proLapsed' });
    expect(harness.getElementNames()).toEqual([]);
  });

  it('leaves no row behind when its canvas is deleted permanently', async () => {
    const harness = await startPendingRun();
    await harness.stores.library.getState().deleteCanvas(harness.canvasId);
    await harness.stores.recentlyDeleted.getState().purgeCanvases([harness.canvasId]);
    await harness.deliverReply();
    const rows = await harness.connection.getRows(
      'SELECT id FROM canvases UNION SELECT id FROM chat_messages',
      [],
    );
    expect(rows).toEqual([]);
    expect(harness.requests).toHaveLength(1);
  });

  it('changes only its own canvas while the user opens others', async () => {
    const harness = await startPendingRun();
    const library = harness.stores.library.getState();
    for (let index = 0; index < 6; index += 1) {
      library.addCanvas(buildModel());
      await flushPromises();
    }
    await harness.deliverReply();
    const { summaries } = harness.stores.library.getState();
    expect([...summaries.values()].map(({ elementCount }) => elementCount)).toEqual([
      1, 0, 0, 0, 0, 0, 0,
    ]);
  });

  it('reuses an element that the user created while the model was answering', async () => {
    const harness = await startPendingRun();
    harness.editor.getState().execute([
      {
        type: 'createElement',
        id: 'crm',
        elementType: 'ApplicationComponent',
        fields: { name: 'CRM' },
      },
    ]);
    await harness.deliverReply();
    expect([...harness.getModel().elements.keys()]).toEqual(['crm']);
  });

  it('fails its message when the client throws', async () => {
    const harness = await createChatHarness({
      replies: [() => Promise.reject(new Error('broken'))],
    });
    await harness.sendMessage();
    expect(harness.getMessages().at(-1)?.failure).toEqual({
      code: 'internalError',
      detail: 'Error: broken',
    });
  });
});

describe('the chat on a phone', () => {
  it('is lowered during a run', async () => {
    expect(shouldLowerChat((await startPendingRun()).getEntry())).toBe(true);
  });

  it('has its full height after an answer that changed nothing', async () => {
    const harness = await createChatHarness();
    await harness.sendMessage();
    expect(shouldLowerChat(harness.getEntry())).toBe(false);
  });

  it('stays expanded for the rest of the request', async () => {
    const harness = await startPendingRun();
    harness.stores.chatData.getState().expandChat(harness.canvasId);
    await harness.deliverReply();
    expect(shouldLowerChat(harness.getEntry())).toBe(false);
  });
});

describe('after a restart', () => {
  it('the chat has its messages, mode and skill pack', async () => {
    const harness = await createChatHarness({ mode: 'multi', skillPackId: 'view-manager' });
    await harness.sendMessage('It\'s "quoted"; DROP TABLE 😀');
    const restarted = await createChatHarness(await harness.getRestartOptions());
    expect(restarted.getEntry().chat).toEqual(harness.getEntry().chat);
  });

  it('a message that was pending is failed', async () => {
    const restarted = await createChatHarness(await (await startPendingRun()).getRestartOptions());
    expect(restarted.getMessages().at(-1)).toMatchObject({
      status: 'failed',
      failure: { code: 'interrupted' },
    });
  });

  it('the elements of a saved card exist', async () => {
    const harness = await startPendingRun();
    await harness.deliverReply();
    const restarted = await createChatHarness(await harness.getRestartOptions());
    expect(restarted.getElementNames()).toEqual(['CRM']);
  });

  it('a cleared chat is empty', async () => {
    const harness = await createChatHarness();
    await harness.sendMessage();
    harness.stores.chats.getState().clearMessages(harness.canvasId);
    expect((await createChatHarness(await harness.getRestartOptions())).getMessages()).toEqual([]);
  });

  it('a corrupt message does not hide the others', async () => {
    const harness = await createChatHarness();
    await harness.sendMessage();
    const options = await harness.getRestartOptions();
    await harness.connection.execute(
      `UPDATE chat_messages SET data = '{' WHERE data ->> 'role' = 'user'`,
    );
    expect((await createChatHarness(options)).getMessages()).toMatchObject([{ text: 'Done.' }]);
  });
});

describe('with a full disk', () => {
  it('the chat says that it is not saved', async () => {
    const harness = await createChatHarness();
    await harness.setDevSettings({ isSaveFailing: true });
    await harness.sendMessage();
    await flushPromises();
    expect(harness.getEntry().storageFailure).toBe('save');
  });

  it("the next save writes the canvas's first row and then the chat", async () => {
    const harness = await createChatHarness();
    await harness.setDevSettings({ isSaveFailing: true });
    const model = buildModel();
    harness.stores.library.getState().addCanvas(model);
    await harness.stores.chats.getState().sendMessage(model.canvas.id, 'Hello');
    await flushPromises();
    await harness.setDevSettings({ isSaveFailing: false });
    await harness.stores.chatData.getState().saveChat(model.canvas.id);
    const restarted = await createChatHarness({ model, services: harness.services });
    expect(restarted.getMessages().map(({ text }) => text)).toEqual(['Hello', 'Done.']);
  });
});

describe('a streamed reply', () => {
  async function startStreamedRun() {
    const { getReply, resolveReply } = createDeferredReply('The CRM is ready.');
    let showText;
    const harness = await createChatHarness({
      replies: [
        (onText) => {
          showText = onText;
          return getReply();
        },
      ],
    });
    void harness.sendMessage();
    await flushPromises();
    return { ...harness, showText, resolveReply };
  }

  it('changes no saved message while it arrives', async () => {
    const { getEntry, showText } = await startStreamedRun();
    const { chat } = getEntry();

    showText('The CRM');

    expect(getEntry().chat).toBe(chat);
  });

  it('is replaced by the whole reply', async () => {
    const { getMessages, showText, resolveReply } = await startStreamedRun();
    showText('The CRM');

    resolveReply();
    await flushPromises();

    expect(getMessages().map(({ text }) => text)).toEqual(['Build it', 'The CRM is ready.']);
  });

  it('stays as far as it arrived after Stop', async () => {
    const { getMessages, showText, stopRun } = await startStreamedRun();
    showText('The CRM');

    stopRun();

    expect(getMessages()[1].text).toBe('The CRM…');
  });
});
