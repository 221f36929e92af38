import { View } from 'react-native';

import { ElementTile } from '../../canvas/ElementTile';
import { ELEMENT_DEFINITIONS, type ElementType } from '../../notation/elementTypes';
import { createStyleHook } from '../../theme/theme';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';
import type { GuideTopic } from './guideTopics';

export function TypeChips({
  types,
  onSelect,
}: {
  types: readonly ElementType[];
  onSelect(topic: GuideTopic): void;
}) {
  const styles = useStyles();
  return (
    <View style={styles.chips}>
      {types.map((type) => (
        <Touchable
          key={type}
          aria-label={ELEMENT_DEFINITIONS[type].label}
          onPress={() => onSelect({ kind: 'element', type })}
          style={styles.chip}
        >
          <ElementTile type={type} size={28} />
          <AppText variant="label">{ELEMENT_DEFINITIONS[type].label}</AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.sm,
    paddingRight: SPACING.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.lg,
  },
}));
