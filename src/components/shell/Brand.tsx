import { Image, StyleSheet, View } from 'react-native';

import { useFeedback } from '../../hooks/useFeedback';
import { useTier } from '../../hooks/useTier';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Touchable } from '../ui/Touchable';

export function Logo({ size = 36 }: { size?: number }) {
  return (
    <Image
      aria-hidden
      source={require('../../../assets/logo.png')}
      style={{ width: size, height: size, borderRadius: RADIUS.md }}
    />
  );
}

/** The logo, the app's name and the tier badge, which opens the Upgrade sheet. */
export function Brand({ isFullWidth }: { isFullWidth?: boolean }) {
  const tier = useTier();
  const { openUpgrade } = useFeedback();
  const tierLabel = tier === 'pro' ? 'Pro' : 'Free';
  return (
    <View style={styles.brand}>
      <Logo />
      <AppText variant="pageTitle" style={isFullWidth && styles.spread}>
        Lintel
      </AppText>
      <Touchable aria-label={`${tierLabel} tier`} onPress={openUpgrade} style={styles.badge}>
        <Badge label={tierLabel} isAccented={tier === 'pro'} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  brand: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  spread: { flex: 1 },
  badge: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
