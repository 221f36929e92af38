import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  analyzeGap,
  GAP_STATUSES,
  type GapAnalysis,
  type GapStatus,
} from '../../analysis/gaps/analyzeGap';
import { useEditorState } from '../../context/editorContext';
import { useSizeClass } from '../../hooks/useSizeClass';
import { buildGapView } from '../../layout/gapView';
import { SPACING } from '../../theme/tokens';
import { useWorkspace } from '../editor/workspace/workspaceContext';
import { useSaveNewView } from '../records/useSaveNewView';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { PanelHeader } from '../ui/PanelHeader';
import { SegmentedControl } from '../ui/SegmentedControl';
import { GapList } from './GapList';
import { ScopeFields } from './ScopeFields';
import { useGapAnalysis } from './useGapAnalysis';
import { useGapReveal } from './useGapReveal';

const TITLE = 'Baseline and target';
const STATUS_LABELS: Record<GapStatus, string> = { new: 'New', retired: 'Retired', kept: 'Kept' };

function GapResult({ gap, onClose }: { gap: GapAnalysis; onClose(): void }) {
  const workspace = useWorkspace();
  const isReadOnly = useEditorState((state) => state.isReadOnly);
  const arePlateaus = useEditorState(({ model }) => !model.views.has(gap.baselineId));
  const isPhone = useSizeClass() === 'phone';
  const [status, setStatus] = useState<GapStatus>('new');
  const { saveView } = useSaveNewView('Saved as a Gap', onClose);
  const showConcept = useGapReveal(gap, status);

  const { idsByStatus } = gap;
  const canSave = !isReadOnly && idsByStatus.new.length + idsByStatus.retired.length > 0;
  const saveProps = {
    label: 'Save as a Gap',
    onPress: () => saveView((model, viewId) => buildGapView(model, viewId, analyzeGap(model, gap))),
  };

  return (
    <View style={styles.panel}>
      <PanelHeader
        title={TITLE}
        detail={arePlateaus ? 'Two plateaus' : 'Two views'}
        trailing={canSave && isPhone && <Button variant="link" {...saveProps} />}
        onClose={onClose}
      />
      <View style={styles.controls}>
        <ScopeFields
          scopes={gap}
          onChange={({ baselineId, targetId }) =>
            workspace.setState({ gapScopes: { baselineId, targetId } })
          }
        />
        <SegmentedControl
          label="Show"
          options={GAP_STATUSES.map((value) => ({
            value,
            label: `${STATUS_LABELS[value]} ${idsByStatus[value].length}`,
          }))}
          value={status}
          onChange={setStatus}
        />
      </View>
      <GapList gap={gap} status={status} onShow={showConcept} />
      {canSave && !isPhone && (
        <Button variant="primary" icon="layers-outline" style={styles.save} {...saveProps} />
      )}
    </View>
  );
}

export function GapPanel({ onClose }: { onClose(): void }) {
  const gap = useGapAnalysis();
  if (gap) return <GapResult gap={gap} onClose={onClose} />;
  return (
    <View style={styles.panel}>
      <PanelHeader title={TITLE} onClose={onClose} />
      <EmptyState
        icon="git-compare-outline"
        title="Nothing to compare yet"
        detail="Add two plateaus, or duplicate this view in Browse and change the copy into your target."
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1 },
  controls: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
  save: { marginHorizontal: SPACING.lg, marginVertical: SPACING.md },
});
