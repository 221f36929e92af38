import { useEffect, useRef, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { Change } from '../../model/comparison/changes';
import type { ReviewStore } from '../../stores/review/reviewStore';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ChangeRow } from './ChangeRow';
import { ConflictCard } from './ConflictCard';
import type { ReviewRow } from './reviewRows';

interface ReviewListProps {
  review: ReviewStore;
  rows: readonly ReviewRow[];
  /** Whether the user chooses among the changes. */
  hasChoices: boolean;
  header?: ReactElement;
  emptyState: ReactElement;
  onShow(change: Change): void;
}

function ChooseAllButton({ review, changes }: { review: ReviewStore; changes: readonly Change[] }) {
  const isConflict = useStore(review, (state) => state.plan.conflicts === changes);
  const areAllAccepted = useStore(review, ({ acceptedKeys }) =>
    changes.every(({ key }) => acceptedKeys.has(key)),
  );
  const [acceptLabel, declineLabel] = isConflict
    ? ["Use the file's", 'Keep all yours']
    : ['Select all', 'Select none'];
  return (
    <Button
      variant="link"
      label={areAllAccepted ? declineLabel : acceptLabel}
      onPress={() => review.getState().setAccepted(changes, !areAllAccepted)}
    />
  );
}

export function ReviewList({
  review,
  rows,
  hasChoices,
  header,
  emptyState,
  onShow,
}: ReviewListProps) {
  const listRef = useRef<FlatList<ReviewRow>>(null);
  const plan = useStore(review, (state) => state.plan);
  const focus = useStore(review, (state) => state.focus);

  useEffect(() => {
    const index = focus?.isFromDiagram ? rows.findIndex(({ key }) => key === focus.key) : -1;
    if (index >= 0) listRef.current?.scrollToIndex({ index, viewPosition: 0.3 });
  }, [focus, rows]);

  function renderRow({ item: row }: { item: ReviewRow }) {
    if (row.type === 'heading') {
      return (
        <View style={styles.heading}>
          <AppText role="heading" variant="label" color="mutedText" style={styles.headingText}>
            {row.title}
          </AppText>
          {hasChoices && row.changes.length > 1 && (
            <ChooseAllButton review={review} changes={row.changes} />
          )}
        </View>
      );
    }
    const props = { review, plan, change: row.change, onShow };
    return row.type === 'conflict' ? (
      <ConflictCard {...props} />
    ) : (
      <ChangeRow {...props} hasCheckbox={hasChoices} />
    );
  }

  return (
    <FlatList
      ref={listRef}
      data={rows}
      renderItem={renderRow}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      contentContainerStyle={styles.content}
      // A row that was never rendered has no measured offset, so the list goes to an estimate.
      onScrollToIndexFailed={({ index, averageItemLength }) =>
        listRef.current?.scrollToOffset({ offset: index * averageItemLength })
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: SPACING.sm },
  heading: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  headingText: { flex: 1 },
});
