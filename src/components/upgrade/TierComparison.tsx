import { View } from 'react-native';

import { FREE_MAX_CANVAS_COUNT, FREE_MAX_ELEMENT_COUNT } from '../../model/limits';
import { createStyleHook } from '../../theme/theme';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

type Allowance = string | boolean;

const ROWS: readonly { feature: string; free: Allowance; pro: Allowance }[] = [
  { feature: 'Canvases', free: String(FREE_MAX_CANVAS_COUNT), pro: 'Unlimited' },
  { feature: 'Elements per canvas', free: String(FREE_MAX_ELEMENT_COUNT), pro: 'Unlimited' },
  { feature: 'Element palette', free: 'Core', pro: 'Full' },
  { feature: 'Voice, sketch and import', free: true, pro: true },
  { feature: 'Impact, tables and checks', free: true, pro: true },
  { feature: 'Present, print and pictures', free: true, pro: true },
  { feature: 'Save and export files', free: false, pro: true },
  { feature: 'Versions, Recently deleted', free: false, pro: true },
  { feature: 'Update from file', free: false, pro: true },
  { feature: 'AI agents and skill packs', free: false, pro: true },
];

function describeAllowance(allowance: Allowance): string {
  if (typeof allowance === 'string') return allowance;
  return allowance ? 'included' : 'not included';
}

function AllowanceCell({ allowance, isPro }: { allowance: Allowance; isPro?: boolean }) {
  const styles = useStyles();
  const color = isPro ? 'accent' : 'mutedText';
  return (
    <View style={[styles.cell, isPro && styles.proCell]}>
      {typeof allowance === 'string' ? (
        <AppText
          variant={isPro ? 'emphasis' : 'body'}
          color={color}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {allowance}
        </AppText>
      ) : (
        <Icon name={allowance ? 'checkmark' : 'remove-outline'} size={18} color={color} />
      )}
    </View>
  );
}

export function TierComparison() {
  const styles = useStyles();
  return (
    <View role="list">
      <View aria-hidden style={styles.row}>
        <View style={styles.feature} />
        <AllowanceCell allowance="Free" />
        <AllowanceCell allowance="Pro" isPro />
      </View>
      {ROWS.map(({ feature, free, pro }) => (
        <View
          key={feature}
          role="listitem"
          accessible
          aria-label={`${feature}. Free: ${describeAllowance(free)}. Pro: ${describeAllowance(pro)}.`}
          style={styles.row}
        >
          <AppText style={styles.feature}>{feature}</AppText>
          <AllowanceCell allowance={free} />
          <AllowanceCell allowance={pro} isPro />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: {
    minHeight: MIN_TOUCH_SIZE - 2,
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  feature: { flex: 1, paddingVertical: SPACING.xs },
  cell: { width: 64, alignItems: 'center' },
  proCell: { width: 108 },
}));
