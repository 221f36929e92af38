import { View } from 'react-native';

import { createStyleHook } from '../../../theme/theme';
import { SPACING } from '../../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';

interface SelectionBarProps {
  selectedCount: number;
  onMove(): void;
  onCancel(): void;
}

export function SelectionBar({ selectedCount, onMove, onCancel }: SelectionBarProps) {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <AppText aria-live="polite" variant="label" style={styles.count}>
        {selectedCount} selected
      </AppText>
      <Button label="Cancel" variant="plain" onPress={onCancel} />
      <Button
        label="Move"
        icon="folder-outline"
        variant="primary"
        disabled={selectedCount === 0}
        onPress={onMove}
      />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  count: { flex: 1 },
}));
