import { StyleSheet, View } from 'react-native';

import { useEditor, useEditorState } from '../../context/editorContext';
import { useExecute } from '../../hooks/useExecute';
import type { Finding } from '../../model/checks/finding';
import { SPACING } from '../../theme/tokens';
import { useJumpToRecord, type JumpCallbacks } from '../records/useJumpToRecord';
import { usePlaceElement } from '../records/usePlaceElement';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { getNextTargetId } from './findingRows';
import { useFindingsStatus } from './useFindings';

interface FindingCardProps extends JumpCallbacks {
  finding: Finding;
}

function FixButtons({ finding: { rule, recordIds, fix } }: { finding: Finding }) {
  const editor = useEditor();
  const execute = useExecute();
  const placeElement = usePlaceElement();
  // A fix was computed for the model as it was checked, so it waits for the next run after an edit.
  const isOutdated = useFindingsStatus() !== 'current';
  const [recordId = ''] = recordIds;
  const canPlace = rule === 'unused-element';
  if (!fix && !canPlace) return null;

  return (
    <View style={styles.fixes}>
      {canPlace && (
        <Button
          variant="link"
          label="Add to this view"
          disabled={isOutdated}
          onPress={() => placeElement(recordId)}
        />
      )}
      {fix && (
        <Button
          variant="link"
          label={fix.label}
          disabled={isOutdated}
          style={styles.fix}
          onPress={() => {
            execute(fix.commands);
            if (rule === 'unused-relationship') editor.getState().revealRecord(recordId);
          }}
        />
      )}
    </View>
  );
}

export function FindingCard({ finding, ...callbacks }: FindingCardProps) {
  const isReadOnly = useEditorState((state) => state.isReadOnly);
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
      {!isReadOnly && <FixButtons finding={finding} />}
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
  fix: { maxWidth: '100%' },
});
