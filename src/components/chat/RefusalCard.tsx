import { useState } from 'react';
import { View } from 'react-native';

import type { RefusedCall } from '../../agents/chat';
import { formatCount } from '../../model/wording/wording';
import { createStyleHook } from '../../theme/theme';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

/** The calls of one batch that were rejected. A tap lists them with their reasons. */
export function RefusalCard({ refusals }: { refusals: readonly RefusedCall[] }) {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const title = `${formatCount(refusals.length, 'change')} refused`;
  return (
    <View style={styles.card}>
      <Touchable
        aria-label={title}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.summary}
      >
        <Icon name="alert-circle" size={18} color="warning" />
        <View style={styles.texts}>
          <AppText variant="emphasis">{title}</AppText>
          {!isExpanded && (
            <AppText variant="caption" color="mutedText" numberOfLines={2}>
              {refusals[0]?.reason}
            </AppText>
          )}
        </View>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} color="mutedText" />
      </Touchable>
      {isExpanded &&
        refusals.map((refusal, index) => (
          <View key={index} style={styles.refusal}>
            <AppText variant="label">{refusal.title}</AppText>
            <AppText variant="caption" color="mutedText">
              {refusal.reason}
            </AppText>
          </View>
        ))}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: {
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.lg,
  },
  summary: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm + 2,
  },
  texts: { flex: 1 },
  refusal: { paddingVertical: SPACING.sm, borderTopWidth: 1, borderTopColor: colors.border },
}));
