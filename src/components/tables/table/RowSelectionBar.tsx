import { View } from 'react-native';

import type { Bounds } from '../../../geometry/bounds';
import { useAnchor } from '../../../hooks/useAnchor';
import type { SavedElementTable } from '../../../model/savedTable';
import { createStyleHook } from '../../../theme/theme';
import { SPACING } from '../../../theme/tokens';
import { Separator } from '../../editor/bars/Toolbar';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import type { IconName } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { useRowActions } from './useRowActions';

interface BarButtonProps {
  label: string;
  icon: IconName;
  hasTitle: boolean;
  onPress(anchor: Bounds | undefined): void;
}

function BarButton({ hasTitle, onPress, ...content }: BarButtonProps) {
  const styles = useStyles();
  const [ref, measureAnchor] = useAnchor();
  const props = { ...content, ref, onPress: async () => onPress(await measureAnchor()) };
  return hasTitle ? (
    <Button variant="plain" style={styles.button} {...props} />
  ) : (
    <IconButton {...props} />
  );
}

interface RowSelectionBarProps {
  definition: SavedElementTable;
  elementIds: readonly string[];
  hasTitles: boolean;
  /** For a list, which has no header with a checkbox. */
  onSelectAll?(): void;
  onClear(): void;
}

export function RowSelectionBar(props: RowSelectionBarProps) {
  const { definition, elementIds, hasTitles: hasTitle, onSelectAll, onClear } = props;
  const styles = useStyles();
  const actions = useRowActions(definition, elementIds);
  return (
    <View style={styles.frame}>
      <Card role="toolbar" isFloating style={styles.bar}>
        <IconButton icon="close" label="Clear selection" color="mutedText" onPress={onClear} />
        <AppText aria-live="polite" variant="emphasis" numberOfLines={1} style={styles.count}>
          {elementIds.length} selected
        </AppText>
        {onSelectAll && (
          <IconButton icon="checkmark-done-outline" label="Select all rows" onPress={onSelectAll} />
        )}
        <Separator />
        <BarButton
          label="Set property"
          icon="pricetag-outline"
          hasTitle={hasTitle}
          onPress={actions.setProperty}
        />
        <BarButton
          label="Add to view"
          icon="layers-outline"
          hasTitle={hasTitle}
          onPress={actions.chooseView}
        />
        {elementIds.length > 1 && (
          <BarButton
            label="Merge"
            icon="git-merge-outline"
            hasTitle={hasTitle}
            onPress={actions.chooseKeptElement}
          />
        )}
        <IconButton
          icon="trash-outline"
          label="Delete from model"
          color="error"
          onPress={actions.deleteElements}
        />
      </Card>
    </View>
  );
}

const useStyles = createStyleHook(() => ({
  frame: {
    marginTop: 'auto',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.md,
  },
  bar: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', padding: 2 },
  count: { flexShrink: 1, paddingRight: SPACING.xs },
  button: { paddingHorizontal: SPACING.md },
}));
