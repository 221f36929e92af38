import { useWindowDimensions, View } from 'react-native';

import { useStores } from '../../../context/appContext';
import { createStyleHook } from '../../../theme/theme';
import { RADIUS, SPACING } from '../../../theme/tokens';
import { AppText, type ColorName } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Icon, type IconName } from '../../ui/Icon';
import { useIsHintDue } from '../bars/useFloatingBars';

/** A lower window, such as a phone's in landscape, would clip the card. */
const MIN_WINDOW_HEIGHT_FOR_STEPS = 600;

const FIRST_STEPS: readonly { icon: IconName; color: ColorName; title: string; detail: string }[] =
  [
    {
      icon: 'hand-left-outline',
      color: 'accent',
      title: 'Drag from the palette',
      detail: 'Or tap a tile to add its element.',
    },
    {
      icon: 'add-circle',
      color: 'success',
      title: 'Tap the green “+”',
      detail: 'Then tap the element to connect to.',
    },
    {
      icon: 'pencil',
      color: 'accent',
      title: 'Double-tap to rename',
      detail: 'It works on connectors too.',
    },
  ];

/** Fills an empty view. Until it is dismissed once, it teaches the three main gestures. */
export function EmptyViewHint({ isEditable }: { isEditable: boolean }) {
  const styles = useStyles();
  const { settings } = useStores();
  const hasHeightForSteps = useWindowDimensions().height >= MIN_WINDOW_HEIGHT_FOR_STEPS;
  const isHintDue = useIsHintDue();

  if (!isHintDue || !hasHeightForSteps) {
    return (
      <View style={styles.passive}>
        <EmptyState
          icon="shapes-outline"
          title="This view is empty"
          detail={
            isEditable
              ? 'Drag an element from the palette, or describe what to build with Voice.'
              : undefined
          }
        />
      </View>
    );
  }
  // Drops and pans pass through the card, which covers the middle of the canvas.
  return (
    <Card style={styles.card}>
      <View style={styles.steps}>
        <AppText role="heading" variant="sectionTitle">
          Start modelling
        </AppText>
        {FIRST_STEPS.map(({ icon, color, title, detail }) => (
          <View key={title} style={styles.step}>
            <View style={styles.iconTile}>
              <Icon name={icon} color={color} size={22} />
            </View>
            <View style={styles.texts}>
              <AppText variant="emphasis">{title}</AppText>
              <AppText variant="caption" color="mutedText">
                {detail}
              </AppText>
            </View>
          </View>
        ))}
      </View>
      <Button
        variant="tinted"
        label="Got it"
        onPress={() => settings.setState({ hasDismissedCanvasHint: true })}
      />
    </Card>
  );
}

const useStyles = createStyleHook((colors) => ({
  passive: { pointerEvents: 'none' },
  card: {
    width: '100%',
    maxWidth: 340,
    gap: SPACING.lg,
    padding: SPACING.lg + SPACING.xs,
    borderRadius: RADIUS.xl,
    pointerEvents: 'box-none',
  },
  steps: { gap: SPACING.md, pointerEvents: 'none' },
  step: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  iconTile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.lg,
    backgroundColor: colors.insetBackground,
  },
  texts: { flex: 1 },
}));
