import { useDeferredValue, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { applyMerge } from '../../model/merge/applyMerge';
import type { MergePlan } from '../../model/merge/planMerge';
import { describeRemovedConnections } from '../../model/wording/conflictWording';
import { formatCount } from '../../model/wording/wording';
import type { FileUpdate } from '../../stores/review/fileUpdate';
import { getAcceptedChanges } from '../../stores/review/reviewStore';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Notice } from '../ui/Notice';

export function describeLocalChanges({ localChangeCount }: MergePlan): string {
  if (localChangeCount === 0) return 'You have changed nothing since the last import or export.';
  if (localChangeCount === 1) return 'Your own change is kept.';
  return `Your own ${formatCount(localChangeCount, 'change')} are kept.`;
}

/** What the user should know before the list. */
export function UpdateNotices({ review, report }: Pick<FileUpdate, 'review' | 'report'>) {
  const plan = useStore(review, (state) => state.plan);
  const acceptedKeys = useDeferredValue(useStore(review, (state) => state.acceptedKeys));
  const { convertedIds, removedConnections } = useMemo(
    () => applyMerge(plan, getAcceptedChanges({ plan, acceptedKeys })),
    [plan, acceptedKeys],
  );
  const replacesLocalChange = plan.conflicts.some(({ key }) => acceptedKeys.has(key));
  const unreadCount = report.skippedElementCount + report.droppedRelationshipCount;
  return (
    <View style={styles.notices}>
      {plan.base ? (
        <AppText color="mutedText">
          {replacesLocalChange ? 'Your other changes are kept.' : describeLocalChanges(plan)}
        </AppText>
      ) : (
        <Notice
          tone="info"
          title="No shared version to go by"
          detail="What is new in the file is added, you choose where the two differ, and nothing is deleted."
        />
      )}
      {plan.isBaseUncertain && plan.conflicts.length > 0 && (
        <Notice
          tone="info"
          title="The file fits more than one version"
          detail="Where that matters, you choose: its author may have changed your edit, or never seen it."
        />
      )}
      {unreadCount > 0 && (
        <Notice
          tone="warning"
          title={`${formatCount(unreadCount, 'item')} in the file can't be read`}
          detail="Check the deletions below, because such an item counts as missing from the file."
        />
      )}
      {convertedIds.length > 0 && (
        <Notice
          tone="warning"
          title={`${formatCount(convertedIds.length, 'relationship')} will change to association`}
          detail="Your changes and the file's together leave no other valid type."
        />
      )}
      {removedConnections.length > 0 && (
        <Notice tone="warning" {...describeRemovedConnections(plan, removedConnections)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ notices: { gap: SPACING.sm, paddingHorizontal: SPACING.lg } });
