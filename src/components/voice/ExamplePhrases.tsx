import { View } from 'react-native';

import { createStyleHook } from '../../theme/theme';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/tokens';
import { EXAMPLE_PHRASES } from '../../voice/examplePhrases';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

export function ExamplePhrases({ onSelect }: { onSelect(phrase: string): void }) {
  const styles = useStyles();
  return (
    <View style={styles.list}>
      <AppText variant="label" color="mutedText">
        Try saying or typing
      </AppText>
      {EXAMPLE_PHRASES.map((phrase) => (
        <Touchable
          key={phrase}
          aria-label={`Use example: ${phrase}`}
          style={styles.example}
          onPress={() => onSelect(phrase)}
        >
          <Icon name="chatbubble-outline" size={16} color="accent" />
          <AppText style={styles.phrase}>{phrase}</AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  list: { gap: SPACING.sm },
  example: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: colors.border,
  },
  phrase: { flex: 1 },
}));
