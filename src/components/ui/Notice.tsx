import { View, type StyleProp, type ViewStyle } from 'react-native';

import { useTextScale } from '../../hooks/useTextScale';
import type { Toast, Tone } from '../../stores/app/feedbackStore';
import { createStyleHook, useColors } from '../../theme/theme';
import { FLOATING_SHADOW, RADIUS, SPACING } from '../../theme/tokens';
import { AppText, type ColorName } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';

/** The action wraps under the texts where it would leave them less than this. */
const MIN_TEXT_WIDTH = 160;

const TONE_STYLES: Record<Tone, { color: ColorName; icon: IconName }> = {
  info: { color: 'accent', icon: 'information-circle-outline' },
  success: { color: 'success', icon: 'checkmark-circle' },
  warning: { color: 'warning', icon: 'warning-outline' },
  error: { color: 'error', icon: 'alert-circle-outline' },
};

interface NoticeProps extends Toast {
  icon?: IconName;
  isFloating?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Notice({ tone, title, detail, action, icon, isFloating, style }: NoticeProps) {
  const styles = useStyles();
  const colors = useColors();
  const textScale = useTextScale();
  const { color, icon: toneIcon } = TONE_STYLES[tone];
  return (
    <View role="alert" style={[isFloating && styles.floating, style]}>
      <Card style={[styles.card, isFloating && styles.raised]}>
        <View style={[styles.statusBar, { backgroundColor: colors[color] }]} />
        <Icon name={icon ?? toneIcon} color={color} />
        <View style={styles.body}>
          <View style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH * textScale }]}>
            <AppText variant="emphasis">{title}</AppText>
            {!!detail && (
              <AppText variant="caption" color="mutedText">
                {detail}
              </AppText>
            )}
          </View>
          {action && <Button variant="link" label={action.label} onPress={action.onPress} />}
        </View>
      </Card>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  raised: { backgroundColor: colors.raisedBackground },
  floating: { borderRadius: RADIUS.lg, boxShadow: FLOATING_SHADOW },
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingRight: SPACING.lg },
  statusBar: { width: 4, alignSelf: 'stretch' },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
  },
  texts: { flexGrow: 1, flexShrink: 1, gap: 2, paddingVertical: SPACING.md },
}));
