import type { RecordDiff } from '../model/history/diff';
import type { ModelFailure } from '../services/modelClient';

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

export interface PlanStep {
  title: string;
  agentRole: string;
  instruction: string;
  /** `unfinished` reached the model call limit, and `skipped` lay beyond the turn limit. */
  status: 'pending' | 'done' | 'unfinished' | 'skipped';
}

/** One batch of tool calls that changed the model. */
export interface AppliedBatch {
  title: string;
  detail: string;
  /** Dropped from old batches, which can then no longer be undone from their card. */
  diff?: RecordDiff;
  /** The invalid relationships that the batch repaired or deleted, which Undo restores as they were. */
  repairedIds?: readonly string[];
  /** The undo step that applied the batch. */
  stepId: string;
  /** The undo step that its card's Undo created. */
  revertStepId?: string;
  isUndone: boolean;
}

export type RunFailure =
  | ModelFailure
  | { code: 'interrupted' }
  | { code: 'proLapsed' }
  | { code: 'internalError'; detail: string };

export interface MessageContent {
  role: 'user' | 'agent' | 'tool';
  agentRole?: string;
  text: string;
  toolCall?: AppliedBatch;
  plan?: readonly PlanStep[];
  /** The limit that ended the run before the request was complete. */
  limit?: 'turns' | 'modelCalls';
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
