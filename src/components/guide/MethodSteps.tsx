import { View } from 'react-native';

import { METHOD_STEPS } from '../../notation/method';
import { createStyleHook } from '../../theme/theme';
import { RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import type { GuideTopic } from './guideTopics';
import { TypeChips } from './TypeChips';

export function MethodSteps({ onSelect }: { onSelect(topic: GuideTopic): void }) {
  const styles = useStyles();
  return (
    <View style={styles.steps}>
      {METHOD_STEPS.map(({ title, description, elementTypes }, index) => (
        <Card key={title} style={styles.step}>
          <View style={styles.number}>
            <AppText variant="emphasis" color="accent">
              {index + 1}
            </AppText>
          </View>
          <View style={styles.texts}>
            <AppText role="heading" variant="cardTitle">
              {title}
            </AppText>
            <AppText color="mutedText">{description}</AppText>
            {elementTypes.length > 0 && <TypeChips types={elementTypes} onSelect={onSelect} />}
          </View>
        </Card>
      ))}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  steps: { gap: SPACING.sm },
  step: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.lg },
  number: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accentBackground,
  },
  texts: { flex: 1, gap: SPACING.sm, paddingTop: SPACING.xs },
}));
