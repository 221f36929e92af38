import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { createStyleHook } from '../../../theme/theme';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Touchable } from '../../ui/Touchable';

interface TypeChoicesProps<Type extends string> {
  label: string;
  types: readonly Type[];
  selectedType: Type | undefined;
  getLabel(type: Type): string;
  /** Puts each label below its glyph, so that more types fit. */
  isStacked?: boolean;
  renderGlyph(type: Type): ReactNode;
  onSelect(type: Type): void;
  /** A button after the types, which stays in sight while they scroll. */
  children: ReactNode;
}

export function TypeChoices<Type extends string>(props: TypeChoicesProps<Type>) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label={props.label}
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        style={styles.scroller}
      >
        {props.types.map((type) => {
          const isSelected = type === props.selectedType;
          return (
            <Touchable
              key={type}
              role="radio"
              aria-label={props.getLabel(type)}
              aria-checked={isSelected}
              onPress={() => props.onSelect(type)}
              style={[
                styles.choice,
                props.isStacked && styles.stacked,
                isSelected && styles.selected,
              ]}
            >
              {props.renderGlyph(type)}
              <AppText variant="caption" color={isSelected ? 'accent' : undefined}>
                {props.getLabel(type).replace(' ', '\n')}
              </AppText>
            </Touchable>
          );
        })}
      </ScrollView>
      {props.children}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  scroller: { flexGrow: 1, flexShrink: 1 },
  choice: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs + 2,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.md,
  },
  stacked: {
    flexDirection: 'column',
    justifyContent: 'center',
    gap: 0,
    paddingHorizontal: SPACING.xs + 2,
  },
  selected: { backgroundColor: colors.accentBackground },
}));
