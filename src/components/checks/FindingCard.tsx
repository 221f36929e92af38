import { StyleSheet, View } from 'react-native';

import { useEditor, useEditorState } from '../../context/editorContext';
import { useAnchor } from '../../hooks/useAnchor';
import { useFeedback } from '../../hooks/useFeedback';
import type { Finding } from '../../model/checks/finding';
import { canEdit } from '../../stores/editor/editorStore';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';
import { useElementMerge } from '../records/useElementMerge';
import { useJumpToRecord, type JumpCallbacks } from '../records/useJumpToRecord';
import { useShowOnView } from '../records/useShowOnView';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { getNextTargetId } from './findingRows';
import { useFindingsStatus } from './useFindings';
import { useFix } from './useFix';

interface FindingCardProps extends JumpCallbacks {
  finding: Finding;
  isResolved: boolean;
  /** Called before a fix is applied. */
  onFix(): void;
}

function FixButtons({ finding, onFix }: Pick<FindingCardProps, 'finding' | 'onFix'>) {
  const { rule, recordIds, fix } = finding;
  const applyFix = useFix();
  const showOnView = useShowOnView();
  const listMergeItems = useElementMerge();
  const [anchorRef, measureAnchor] = useAnchor();
  const { showMenu } = useFeedback();
  // A fix was computed for the model as it was checked, so it waits for the next run after an edit.
  const isOutdated = useFindingsStatus() !== 'current';
  const canPlace = rule === 'unused-element';
  const canMerge = rule === 'duplicate-element';
  if (!fix && !canPlace && !canMerge) return null;

  return (
    <View style={styles.fixes}>
      {canPlace && (
        <Button
          variant="link"
          label="Add to this view"
          disabled={isOutdated}
          onPress={() => {
            onFix();
            void showOnView(recordIds);
          }}
        />
      )}
      {canMerge && (
        <Button
          ref={anchorRef}
          variant="link"
          label="Merge into one"
          disabled={isOutdated}
          onPress={async () =>
            showMenu({ anchor: await measureAnchor(), items: listMergeItems(recordIds, onFix) })
          }
        />
      )}
      {fix && (
        <Button
          variant="link"
          label={fix.label}
          disabled={isOutdated}
          style={styles.fix}
          onPress={() => {
            onFix();
            void applyFix(finding);
          }}
        />
      )}
    </View>
  );
}

function ResolvedLabel() {
  return (
    <View style={[styles.fixes, styles.resolved]}>
      <Icon name="checkmark-circle" size={18} color="success" />
      <AppText variant="emphasis" color="mutedText">
        Resolved
      </AppText>
    </View>
  );
}

export function FindingCard({ finding, isResolved, onFix, ...callbacks }: FindingCardProps) {
  const isEditable = useEditorState(canEdit);
  const jumpToRecord = useJumpToRecord(callbacks);
  const editor = useEditor();

  function showNextTarget(): void {
    const { model, selectedIds } = editor.getState();
    const targetId = getNextTargetId(model, finding, selectedIds);
    if (targetId !== undefined) jumpToRecord(targetId);
  }

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={`Show: ${finding.message}`}
        disabled={isResolved}
        style={styles.opener}
        onPress={showNextTarget}
      >
        <View style={styles.texts}>
          <AppText>{finding.message}</AppText>
          {finding.rule === 'duplicate-element' && (
            <AppText variant="caption" color="mutedText">
              Each tap shows the next one.
            </AppText>
          )}
        </View>
        <Icon name="chevron-forward" size={16} color="mutedText" />
      </Touchable>
      {isResolved ? (
        <ResolvedLabel />
      ) : (
        isEditable && <FixButtons finding={finding} onFix={onFix} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm },
  opener: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, padding: SPACING.md },
  texts: { flex: 1, gap: SPACING.xs },
  fixes: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.lg,
    marginTop: -SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
  resolved: {
    minHeight: MIN_TOUCH_SIZE,
    alignContent: 'center',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  fix: { maxWidth: '100%' },
});
