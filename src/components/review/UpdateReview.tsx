import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { useStores } from '../../context/appContext';
import { describeRejection } from '../../model/commands/rejection';
import { formatCount } from '../../model/wording/wording';
import { showUndoToast } from '../../stores/editor/undoFeedback';
import { waitForPaint } from '../../stores/library/waitForPaint';
import type { FileUpdate } from '../../stores/review/fileUpdate';
import { getAcceptedChanges } from '../../stores/review/reviewStore';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ReviewFooter, ReviewLayout } from './ReviewLayout';
import { buildUpdateRows } from './reviewRows';
import { describeLocalChanges, UpdateNotices } from './UpdateNotices';

const SAME_CONTENT_DETAIL =
  'The canvas already has its elements, relationships and views. The file may list its elements in another order, which no view shows.';

function ApplyFooter({ review, editor, fileName, applyChoices }: FileUpdate) {
  const navigation = useNavigation();
  const { feedback } = useStores();
  const [isBusy, setIsBusy] = useState(false);
  const acceptedCount = useStore(review, (state) => getAcceptedChanges(state).length);
  const isEmpty = useStore(review, ({ plan }) => plan.changes.length + plan.conflicts.length === 0);

  async function applyUpdate(): Promise<void> {
    setIsBusy(true);
    await waitForPaint();
    const outcome = await applyChoices();
    const { showToast } = feedback.getState();
    if (outcome.code === 'applied') {
      const title = `Applied ${formatCount(outcome.changeCount, 'change')}`;
      if (outcome.stepId)
        showUndoToast(editor, feedback, outcome.stepId, {
          tone: 'success',
          title,
          detail: fileName,
        });
      return navigation.goBack();
    }
    setIsBusy(false);
    showToast(
      outcome.code === 'rejected'
        ? { tone: 'error', ...describeRejection(outcome.rejection) }
        : {
            tone: 'warning',
            title: 'The canvas changed in the meantime',
            detail: 'Nothing was applied. Check the list again.',
          },
    );
  }

  const idleLabel = isEmpty ? 'Done' : 'Keep the canvas as it is';
  return (
    <ReviewFooter
      label={acceptedCount > 0 ? `Apply ${formatCount(acceptedCount, 'change')}` : idleLabel}
      note={acceptedCount > 0 ? 'A version is saved first, and Undo takes it all back.' : undefined}
      isBusy={isBusy}
      onPress={applyUpdate}
    />
  );
}

export function UpdateReview(update: FileUpdate) {
  const { review, report, fileName, compareWithoutBase } = update;
  const plan = useStore(review, (state) => state.plan);
  const rows = useMemo(() => buildUpdateRows(plan), [plan]);
  const hasLocalChanges = plan.localChangeCount > 0;
  const [isComparing, setIsComparing] = useState(false);

  async function showAllDifferences(): Promise<void> {
    setIsComparing(true);
    await waitForPaint();
    await compareWithoutBase();
    setIsComparing(false);
  }

  return (
    <ReviewLayout
      {...{ review, rows }}
      canvasName={plan.ours.canvas.name}
      title="Update from file"
      detail={fileName}
      hasChoices
      header={rows.length > 0 ? <UpdateNotices review={review} report={report} /> : undefined}
      emptyState={
        <EmptyState
          icon="checkmark-circle-outline"
          title="Nothing new in this file"
          detail={hasLocalChanges ? describeLocalChanges(plan) : SAME_CONTENT_DETAIL}
        >
          {hasLocalChanges && (
            <Button
              label="Show all differences"
              isBusy={isComparing}
              onPress={showAllDifferences}
            />
          )}
        </EmptyState>
      }
      footer={!isComparing && <ApplyFooter {...update} />}
    />
  );
}
