import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import { formatCount } from '../../model/wording/wording';
import type { Comparison } from '../../stores/review/reviewRequest';
import type { ReviewStore } from '../../stores/review/reviewStore';
import { EmptyState } from '../ui/EmptyState';
import { ReviewFooter, ReviewLayout } from './ReviewLayout';
import { buildComparisonRows } from './reviewRows';

export function ComparisonReview({
  review,
  title,
  detail,
  after,
  sectionTitles,
  action,
}: Comparison & { review: ReviewStore }) {
  const navigation = useNavigation();
  const [isBusy, setIsBusy] = useState(false);
  const { plan } = review.getInitialState();
  const rows = useMemo(() => buildComparisonRows(plan, sectionTitles), [plan, sectionTitles]);

  async function runAction(): Promise<void> {
    setIsBusy(true);
    const isDone = await action?.run();
    setIsBusy(false);
    if (isDone && navigation.isFocused()) navigation.goBack();
  }

  return (
    <ReviewLayout
      {...{ review, rows, title }}
      canvasName={after.canvas.name}
      detail={detail ?? formatCount(plan.changes.length, 'change')}
      hasChoices={false}
      emptyState={
        <EmptyState
          icon="checkmark-circle-outline"
          title="No differences"
          detail="Both are the same."
        />
      }
      footer={
        action &&
        rows.length > 0 && (
          <ReviewFooter
            label={action.label}
            note={action.note}
            isBusy={isBusy}
            onPress={runAction}
          />
        )
      }
    />
  );
}
