import { View } from 'react-native';
import { useStore } from 'zustand';

import { getColumnTitle } from '../../../analysis/tables/columns';
import type { CellDraftStore } from '../../../stores/editor/cellDraftStore';
import { createStyleHook } from '../../../theme/theme';
import { SPACING } from '../../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { ValueSuggestions } from './ValueSuggestions';

/** Sits above the keyboard while a cell is edited. */
export function CellEditBar({ draft }: { draft: CellDraftStore }) {
  const styles = useStyles();
  const column = useStore(draft, (state) => state.cell?.column);
  const { commitEdit, cancelEdit } = draft.getInitialState();
  if (!column) return null;
  return (
    <View role="toolbar" style={styles.bar}>
      <AppText variant="label" color="mutedText" numberOfLines={1} style={styles.title}>
        {getColumnTitle(column)}
      </AppText>
      <View style={styles.suggestions}>
        <ValueSuggestions {...{ draft, column }} />
      </View>
      <Button label="Cancel" variant="plain" onPress={cancelEdit} />
      <Button label="Done" variant="primary" onPress={commitEdit} />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  bar: {
    marginTop: 'auto',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  title: { maxWidth: '20%' },
  suggestions: { flex: 1 },
}));
