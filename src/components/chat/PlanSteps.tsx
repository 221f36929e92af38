import { StyleSheet, View } from 'react-native';

import type { AssignedStep } from '../../agents/chat';
import { SPACING, TEXT_STYLES } from '../../theme/tokens';
import { AppText, type ColorName } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';

type StepState = AssignedStep['status'] | 'active';

const STEP_APPEARANCES: Record<StepState, { icon: IconName; color: ColorName; label: string }> = {
  pending: { icon: 'ellipse-outline', color: 'mutedText', label: 'not started' },
  active: { icon: 'radio-button-on', color: 'accent', label: 'in progress' },
  done: { icon: 'checkmark', color: 'success', label: 'done' },
  partial: { icon: 'alert-circle-outline', color: 'warning', label: 'partly refused' },
  refused: { icon: 'close-circle-outline', color: 'error', label: 'refused' },
  unchanged: { icon: 'remove', color: 'mutedText', label: 'no changes' },
  unfinished: { icon: 'alert-circle-outline', color: 'warning', label: 'unfinished' },
  skipped: { icon: 'remove', color: 'mutedText', label: 'skipped' },
};

export function PlanSteps({
  plan,
  isRunning,
}: {
  plan: readonly AssignedStep[];
  isRunning: boolean;
}) {
  const activeIndex = isRunning ? plan.findIndex(({ status }) => status === 'pending') : -1;
  return (
    <View role="list" style={styles.steps}>
      {plan.map(({ title, status }, index) => {
        const { icon, color, label } = STEP_APPEARANCES[index === activeIndex ? 'active' : status];
        return (
          <View
            key={index}
            accessible
            role="listitem"
            aria-label={`${title}, ${label}`}
            style={styles.step}
          >
            <View style={styles.icon}>
              <Icon name={icon} size={16} color={color} />
            </View>
            <AppText color={color === 'mutedText' ? color : 'primaryText'} style={styles.title}>
              {title}
              {status !== 'pending' && status !== 'done' && (
                <AppText variant="caption" color="mutedText">{`  ${label}`}</AppText>
              )}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { gap: SPACING.xs },
  step: { flexDirection: 'row', gap: SPACING.sm },
  icon: { height: TEXT_STYLES.body.lineHeight, justifyContent: 'center' },
  title: { flex: 1 },
});
