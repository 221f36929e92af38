import type { RecordDiff } from '../model/history/diff';
import type { LlmFailure } from '../services/modelClient';

export const MAX_REQUEST_LENGTH = 4000;
/** What the Continue button sends after a limit. */
export const CONTINUE_REQUEST = 'Continue with what is left.';

export type ChatMode = 'single' | 'multi';

export interface ChatSession {
  id: string;
  canvasId: string;
  mode: ChatMode;
  skillPackId: string;
  createdAt: number;
}

export interface AssignedStep {
  title: string;
  agentRole: string;
  instruction: string;
  /**
   * `partial` and `refused` ended with rejected calls, after some changes or none. `unchanged` made
   * no edit. `unfinished` reached the call limit, and `skipped` lay beyond the turn limit.
   */
  status: 'pending' | 'done' | 'partial' | 'refused' | 'unchanged' | 'unfinished' | 'skipped';
}

/** What the user had open and selected when they sent a request. */
export interface RequestFocus {
  viewId: string;
  selectedIds: readonly string[];
}

/** A rejected editing call, in the user's words. */
export interface RefusedCall {
  title: string;
  reason: string;
}

/** One batch of tool calls that changed the model. */
export interface AppliedBatch {
  title: string;
  detail: string;
  /** Dropped from old batches, which can then no longer be undone from their card. */
  diff?: RecordDiff;
  /** The result of `findRepairedIds`: invalid imported records, which Undo restores as they were. */
  repairedIds?: readonly string[];
  /** The undo step that applied the batch. */
  stepId: string;
  /** The undo step that its card's Undo created. */
  revertStepId?: string;
  isUndone: boolean;
  /** The agent's current view after the batch. */
  viewId?: string;
  /** The `getCallKey` and `getViewCallKey` of each accepted editing call, which a resumed run does not apply again. */
  callKeys?: readonly string[];
}

export type RunFailure =
  | LlmFailure
  | { code: 'interrupted' }
  | { code: 'proLapsed' }
  | { code: 'internalError'; detail: string };

export interface MessageContent {
  role: 'user' | 'agent' | 'tool';
  agentRole?: string;
  text: string;
  toolCall?: AppliedBatch;
  refusals?: readonly RefusedCall[];
  plan?: readonly AssignedStep[];
  /** What ended the run before the request was complete. `noPlan` is a planner that submitted none. */
  limit?: 'turns' | 'modelCalls' | 'noPlan';
  /** With `limit`: the results of the reading calls, for Continue. */
  readResults?: string;
  /** On a request. */
  focus?: RequestFocus;
  /** On a request: true once the user has declined a deletion or a change with consequences. */
  isDeclined?: boolean;
  /** On a request, by `getViewAnswerKey`: whether the user let the agents fill or rearrange that view. */
  viewAnswers?: Readonly<Record<string, boolean>>;
  failure?: RunFailure;
  /** On a pending message: when the failed model call is repeated. */
  retryAt?: number;
}

/** While a run lasts, and only then, the last message of its chat is pending. */
export interface ChatMessage extends MessageContent {
  id: string;
  sessionId: string;
  status: 'pending' | 'done' | 'failed';
  createdAt: number;
}

export interface Chat {
  session: ChatSession;
  messages: readonly ChatMessage[];
}

export function isRunning({ messages }: Chat): boolean {
  return messages.at(-1)?.status === 'pending';
}

/** The index of the user's latest request, or -1. */
export function findRequestIndex(messages: readonly ChatMessage[]): number {
  return messages.findLastIndex(({ role }) => role === 'user');
}
