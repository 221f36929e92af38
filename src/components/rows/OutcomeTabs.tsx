import { View } from 'react-native';

import type { RowPlan } from '../../exchange/spreadsheets/plan/planRows';
import type { RowStatus } from '../../exchange/spreadsheets/plan/rowOutcome';
import { createStyleHook } from '../../theme/theme';
import { RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

const STATUS_LABELS: Record<RowStatus, string> = {
  added: 'Added',
  changed: 'Changed',
  refused: 'Refused',
  unchanged: 'Same',
};

export const ROW_STATUSES = Object.keys(STATUS_LABELS) as RowStatus[];

interface OutcomeTabsProps {
  outcomes: RowPlan['outcomes'];
  status: RowStatus;
  onChange(status: RowStatus): void;
}

export function OutcomeTabs({ outcomes, status: selectedStatus, onChange }: OutcomeTabsProps) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.tabs}>
      {ROW_STATUSES.map((status) => {
        const count = outcomes[status].length;
        const isSelected = status === selectedStatus;
        return (
          <Touchable
            key={status}
            role="tab"
            aria-label={`${STATUS_LABELS[status]}: ${count}`}
            aria-selected={isSelected}
            disabled={count === 0}
            onPress={() => onChange(status)}
            style={[styles.tab, isSelected && styles.selected]}
          >
            <AppText
              variant="sectionTitle"
              color={status === 'refused' && count > 0 ? 'error' : 'primaryText'}
            >
              {count.toLocaleString('en-GB')}
            </AppText>
            <AppText variant="caption" color={isSelected ? 'primaryText' : 'mutedText'}>
              {STATUS_LABELS[status]}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  tabs: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tab: {
    flexGrow: 1,
    minWidth: 76,
    alignItems: 'center',
    padding: SPACING.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.lg,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentBackground },
}));
