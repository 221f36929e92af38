import { toChatResult, type ScriptedReply } from '../../dev/fakeLlm/scriptedReply';
import type { ChatMode } from '../../src/agents/chat';
import type { Model } from '../../src/model/records';
import type {
  ContextSize,
  ModelClient,
  LlmFailure,
  LlmMessage,
  TextListener,
} from '../../src/services/modelClient';
import { undoBatch } from '../../src/stores/agents/batchUndo';
import { selectChatEntry } from '../../src/stores/agents/chatDataStore';
import { buildModel } from './modelBuilder';
import { createTestStores, type TestOptions } from './testServices';

/** A function runs when the model is called, and can delay the reply. */
export type QueuedReply =
  ScriptedReply | LlmFailure | ((onText: TextListener) => Promise<ScriptedReply>);

/** Resolves after all promise callbacks that are ready have run. */
export function flushPromises(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

/** A reply that arrives when the test calls `resolveReply`, even if the run was stopped. */
export function createDeferredReply(reply: ScriptedReply) {
  let resolveReply = () => undefined as void;
  const promise = new Promise<ScriptedReply>((resolve) => (resolveReply = () => resolve(reply)));
  return { getReply: () => promise, resolveReply };
}

/** Answers from `replies` in order, and then with "Done.". */
function createQueuedModel(replies: QueuedReply[]) {
  const requests: { messages: readonly LlmMessage[]; toolNames: string[] }[] = [];
  const client: ModelClient = {
    async chat(messages, tools, _signal, onText = () => undefined) {
      requests.push({ messages, toolNames: tools.map(({ name }) => name) });
      const reply = replies.shift() ?? 'Done.';
      if (typeof reply === 'function') return toChatResult(await reply(onText));
      const isFailure = typeof reply === 'object' && 'code' in reply;
      return isFailure ? { isOk: false, failure: reply } : toChatResult(reply);
    },
  };
  return { client, requests };
}

interface HarnessOptions extends TestOptions {
  model?: Model;
  replies?: QueuedReply[];
  mode?: ChatMode;
  skillPackId?: string;
  contextSize?: ContextSize;
}

/** The app's stores on the Pro tier, with one open canvas and a scripted model. */
export async function createChatHarness({
  model = buildModel(),
  replies = [],
  mode,
  skillPackId,
  contextSize,
  ...options
}: HarnessOptions = {}) {
  const context = await createTestStores({ tier: 'pro', ...options });
  const { stores, services } = context;
  const canvasId = model.canvas.id;
  const { client, requests } = createQueuedModel([...replies]);
  stores.providers.getState().setOverride({
    label: 'Test',
    privacyNote: '',
    isPrivate: true,
    client: { ...client, contextSize },
  });
  if (!stores.library.getState().summaries.has(canvasId))
    stores.library.getState().addCanvas(model);
  const editor = await stores.library.getState().openCanvas(canvasId);
  const actions = stores.chats.getState();
  await stores.chatData.getState().loadChat(canvasId);
  if (mode) actions.updateSession(canvasId, { mode });
  if (skillPackId) actions.updateSession(canvasId, { skillPackId });

  const getEntry = () => selectChatEntry(stores.chatData.getState(), canvasId);
  const getMessages = () => getEntry().chat?.messages ?? [];
  const getCardMessages = () => getMessages().filter(({ toolCall }) => toolCall);
  const getModel = () => editor.getState().model;

  return {
    ...context,
    canvasId,
    editor,
    requests,
    getEntry,
    getMessages,
    getModel,
    getCards: () => getMessages().flatMap(({ toolCall }) => toolCall ?? []),
    getElementNames: () => [...getModel().elements.values()].map(({ name }) => name),
    /** The tool results of the latest model request. */
    getToolResults: () =>
      (requests.at(-1)?.messages ?? [])
        .filter(({ role }) => role === 'tool')
        .map(({ text }) => text),
    sendMessage: (text = 'Build it') => actions.sendMessage(canvasId, text),
    retryRequest: () => actions.retryRequest(canvasId),
    stopRun: () => actions.stopRun(canvasId),
    undoCard: (index: number) => undoBatch(editor, getCardMessages()[index]?.id ?? '', stores),

    /** Answers the open confirmation dialog and returns it. */
    async answerDialog(isConfirmed: boolean) {
      await flushPromises();
      const [dialog] = stores.feedback.getState().dialogs;
      if (dialog?.kind !== 'confirmation') throw new Error('no confirmation dialog is open');
      dialog.resolve(isConfirmed);
      await flushPromises();
      return dialog;
    },

    /** The options that make a second harness start on this one's database. */
    async getRestartOptions(): Promise<HarnessOptions> {
      await flushPromises();
      return { model, services };
    },
  };
}
