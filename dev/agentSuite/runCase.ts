import { DEFAULT_SKILL_PACK } from '../../src/agents/bundledPacks';
import type { Chat, ChatMessage } from '../../src/agents/chat';
import * as edits from '../../src/agents/chatEdits';
import type { RunCanvas, RunChat } from '../../src/agents/run';
import { runRequest } from '../../src/agents/runRequest';
import { applyCommands } from '../../src/model/commands/applyCommands';
import { applyDiff, isDiffEmpty } from '../../src/model/history/diff';
import { revertDiff } from '../../src/model/history/revertDiff';
import { createId } from '../../src/model/ids';
import { getFirstView } from '../../src/model/queries/queries';
import type { Model } from '../../src/model/records';
import type { ModelClient } from '../../src/services/modelClient';
import { findDamage } from './damage';
import { findNode, findView, type SuiteCase } from './suiteCase';

export interface CaseResult {
  id: string;
  /** The unmet expectations, and the failure or limit that ended the run. Empty when it is done. */
  problems: string[];
  damage: string[];
  callCount: number;
  questionCount: number;
  messages: readonly ChatMessage[];
}

function getFocus(model: Model, { viewName, selectedName }: SuiteCase) {
  const view = viewName ? findView(model, viewName) : getFirstView(model);
  if (!view) throw new RangeError(`viewName "${viewName}" is not in the model`);
  const node = selectedName ? findNode(model, view.name, selectedName) : undefined;
  return { viewId: view.id, selectedIds: node ? [node.id] : [] };
}

/** Sends the case's request through the app's agent loop, with the default skill pack. */
export async function runCase(
  suiteCase: SuiteCase,
  fileModel: Model,
  client: ModelClient,
): Promise<CaseResult> {
  const { id, request, mode = 'single' } = suiteCase;
  const setupCommands = suiteCase.buildSetupCommands?.(fileModel) ?? [];
  const before = applyCommands(fileModel, setupCommands, 'pro').model;
  const focus = getFocus(before, suiteCase);
  const state = { model: before, viewId: focus.viewId, callCount: 0, questionCount: 0 };
  const canvas: RunCanvas = {
    selectedIds: focus.selectedIds,
    getState: () => ({ model: state.model, tier: 'pro' }),
    getViewId: () => state.viewId,
    executeBatch(commands, viewId) {
      const result = applyCommands(state.model, commands, 'pro');
      state.viewId = viewId;
      if (isDiffEmpty(result.diff)) return result;
      state.model = result.model;
      return { ...result, stepId: createId() };
    },
    revertChange(change) {
      const { diff } = revertDiff(state.model, change);
      state.model = applyDiff(state.model, diff);
      return { model: state.model, diff, stepId: createId() };
    },
    async requestConfirmation() {
      state.questionCount += 1;
      return !suiteCase.isDeclining;
    },
  };

  const pack = DEFAULT_SKILL_PACK;
  const session = { id, canvasId: before.canvas.id, mode, skillPackId: pack.id, createdAt: 0 };
  let chat: Chat = edits.appendPendingMessage(
    edits.appendMessage({ session, messages: [] }, { role: 'user', text: request, focus }, 'done'),
  );
  const runChat: RunChat = {
    getMessages: () => chat.messages,
    postMessage: (content) => (chat = edits.insertRunMessage(chat, content)),
    updateMessage: (messageId, changes) => (chat = edits.updateMessage(chat, messageId, changes)),
    setActivity: () => undefined,
    setStreamedText: () => undefined,
    waitForRetry: (delayMs) => new Promise((resolve) => setTimeout(resolve, delayMs)),
  };
  const countingClient: ModelClient = {
    contextSize: client.contextSize,
    chat(...parameters) {
      state.callCount += 1;
      return client.chat(...parameters);
    },
  };

  const { signal } = new AbortController();
  const failure = await runRequest({
    client: countingClient,
    mode,
    pack,
    canvas,
    chat: runChat,
    signal,
  });
  const { model: after, callCount, questionCount } = state;
  const { messages } = edits.removeLastMessage(chat);
  const reply = messages.flatMap(({ role, text }) => (role === 'agent' ? text : [])).join('\n');
  const checks = Object.entries(suiteCase.checkOutcome({ before, after, reply }));
  const problems = [
    ...checks.flatMap(([description, isSatisfied]) =>
      isSatisfied ? [] : `expected: ${description}`,
    ),
    ...messages.flatMap(({ limit }) => (limit ? `limit: ${limit}` : [])),
    ...(failure ? [`failure: ${JSON.stringify(failure)}`] : []),
  ];
  const damage = findDamage(before, after, suiteCase.permitted);
  return { id, problems, damage, callCount, questionCount, messages };
}
