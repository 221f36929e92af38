import { View } from 'react-native';

import type { GapAnalysis, GapStatus } from '../../analysis/gaps/analyzeGap';
import { useEditorState } from '../../context/editorContext';
import { getConceptId } from '../../model/queries/queries';
import { getRecordSummary } from '../../model/wording/recordSummary';
import { createStyleHook } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import { ChangeSubject } from '../review/ChangeSubject';
import { AppText } from '../ui/AppText';
import { PanelFlatList } from '../ui/PanelScrolling';
import { GAP_MARKS } from './useGapAnalysis';

const EMPTY_TEXTS: Record<GapStatus, string> = {
  new: 'The target has nothing that the baseline lacks.',
  retired: 'Everything in the baseline is also in the target.',
  kept: 'The two have nothing in common.',
};
const EMPTY_PLATEAU_TEXT =
  'A plateau is empty. Draw its elements inside it, or connect it to them with an aggregation.';

interface GapListProps {
  gap: GapAnalysis;
  status: GapStatus;
  onShow(conceptId: string): void;
}

export function GapList({ gap, status, onShow }: GapListProps) {
  const styles = useStyles();
  const model = useEditorState((state) => state.model);
  const selectedId = useEditorState(({ selectedIds: [id] }) => getConceptId(model, id) ?? id);
  const { new: newIds, retired: retiredIds, kept: keptIds } = gap.idsByStatus;
  const isSideEmpty = keptIds.length === 0 && (newIds.length === 0 || retiredIds.length === 0);
  const isPlateauEmpty = isSideEmpty && !model.views.has(gap.baselineId);

  function renderRow({ item: id }: { item: string }) {
    const { title, typeLabel } = getRecordSummary(model, id);
    return (
      <View style={[styles.row, id === selectedId && styles.selected]}>
        <ChangeSubject
          model={model}
          subject={{ table: model.elements.has(id) ? 'elements' : 'relationships', id }}
          mark={GAP_MARKS[status]}
          title={title}
          detail={typeLabel}
          isFocused={id === selectedId}
          onPress={() => onShow(id)}
        />
      </View>
    );
  }

  return (
    <PanelFlatList
      // Each status starts at the top of its list.
      key={status}
      data={gap.idsByStatus[status]}
      keyExtractor={(id) => id}
      initialNumToRender={14}
      windowSize={5}
      renderItem={renderRow}
      ListEmptyComponent={
        <AppText color="mutedText" style={styles.empty}>
          {isPlateauEmpty ? EMPTY_PLATEAU_TEXT : EMPTY_TEXTS[status]}
        </AppText>
      }
    />
  );
}

const useStyles = createStyleHook((colors) => ({
  row: { flexDirection: 'row', paddingHorizontal: SPACING.lg },
  selected: { backgroundColor: colors.accentBackground },
  empty: { padding: SPACING.xl, textAlign: 'center' },
}));
