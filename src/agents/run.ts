import type { BatchResult } from '../model/commands/applyCommands';
import type { Command } from '../model/commands/command';
import type { RevertibleChange } from '../model/history/revertDiff';
import type { Tier } from '../model/limits';
import type { Model } from '../model/records';
import type { OperationQuestion } from '../model/wording/confirmation';
import type { ModelClient } from '../services/modelClient';
import type { ChatMessage, ChatMode, MessageContent } from './chat';
import type { SkillPack } from './skillPack';

/** `stepId` is undefined when nothing changed. */
export type AppliedStep = Pick<BatchResult, 'model' | 'diff'> & { stepId?: string };

/** The one canvas that a run may read and change. */
export interface RunCanvas {
  /** The user's selection when the request was sent. */
  selectedIds: readonly string[];
  getState(): { model: Model; tier: Tier };
  /** The view that receives new elements. */
  getViewId(): string;
  /** Applies the commands as one undo step, and continues on `viewId`. */
  executeBatch(commands: readonly Command[], viewId: string): AppliedStep;
  /** Reverts `change` as one undo step. */
  revertChange(change: RevertibleChange): AppliedStep;
  /** Asks the user `question`, and resolves with their answer. */
  requestConfirmation(question: OperationQuestion): Promise<boolean>;
}

/** The chat that a run reports to. */
export interface RunChat {
  getMessages(): readonly ChatMessage[];
  postMessage(content: MessageContent): void;
  updateMessage(messageId: string, changes: Partial<MessageContent>): void;
  /** Updates the pending message. */
  setActivity(activity: Pick<MessageContent, 'agentRole' | 'failure' | 'retryAt'>): void;
  /** Shows the reply that is arriving. It is not saved, and an empty text removes it. */
  setStreamedText(text: string): void;
  /** Resolves after `delayMs`, or earlier when the user presses Retry or the run is stopped. */
  waitForRetry(delayMs: number): Promise<void>;
}

/** The work on one request. Once `signal` is aborted, it changes neither canvas nor chat. */
export interface Run {
  client: ModelClient;
  mode: ChatMode;
  pack: SkillPack;
  canvas: RunCanvas;
  chat: RunChat;
  signal: AbortSignal;
  /** The calls that earlier runs applied for this request, before a Retry or Continue. */
  earlierCallKeys: ReadonlySet<string>;
  /** The agent's current view when the run started. */
  initialViewId: string;
}
