import isEqual from 'fast-deep-equal';

import { findRejection } from '../../model/commands/applyCommands';
import type { Rejection } from '../../model/commands/rejection';
import type { Operation } from '../../model/editing/operation';
import type { Model } from '../../model/records';
import { getConfirmation, type OperationQuestion } from '../../model/wording/confirmation';
import type { EditorStore } from './editorStore';

export type OperationPlanner = (model: Model, activeViewId: string) => Operation;

export type OperationOutcome =
  { status: 'applied' | 'declined' } | { status: 'rejected'; rejection: Rejection };

/**
 * Plans an operation, asks about its consequences and executes it as one undo step. The model can
 * change behind the dialog, so the operation is planned again after each answer.
 */
export async function runOperation(
  editor: EditorStore,
  planOperation: OperationPlanner,
  requestConfirmation: (question: OperationQuestion) => Promise<boolean>,
): Promise<OperationOutcome> {
  let confirmedQuestion: OperationQuestion | undefined;
  for (;;) {
    const { model, activeViewId, tier, isReadOnly, execute } = editor.getState();
    const operation = planOperation(model, activeViewId);
    const question = getConfirmation(model, [operation]);
    const willBeRejected = () =>
      isReadOnly || findRejection(model, operation.commands, tier) !== undefined;
    if (!question || isEqual(question, confirmedQuestion) || willBeRejected()) {
      const rejection = execute(operation.commands, 'user', { isAtomic: true }).rejections.find(
        Boolean,
      );
      return rejection ? { status: 'rejected', rejection } : { status: 'applied' };
    }
    if (!(await requestConfirmation(question))) return { status: 'declined' };
    confirmedQuestion = question;
  }
}
