import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../theme/tokens';
import { Card } from '../../ui/Card';

/** Below this width the footer is compact. */
const MIN_FULL_WIDTH = 420;

interface FooterRowProps {
  leading: ReactNode;
  renderTrailing(isCompact: boolean): ReactNode;
}

/** Two floating cards in the bottom corners of the canvas. */
export function FooterRow({ leading, renderTrailing }: FooterRowProps) {
  const [isCompact, setIsCompact] = useState(false);
  return (
    <View
      style={styles.footer}
      onLayout={(event) => setIsCompact(event.nativeEvent.layout.width < MIN_FULL_WIDTH)}
    >
      <Card isFloating style={[styles.card, styles.leadingCard]}>
        {leading}
      </Card>
      <Card isFloating style={styles.card}>
        {renderTrailing(isCompact)}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  card: { flexDirection: 'row', alignItems: 'center', padding: 2 },
  leadingCard: { flexShrink: 1, maxWidth: 380 },
});
