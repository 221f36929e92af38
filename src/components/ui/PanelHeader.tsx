import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface PanelHeaderProps {
  title: string;
  detail?: string;
  leading?: ReactNode;
  /** Controls before the close button. */
  trailing?: ReactNode;
  /** Without it the panel has no close button. */
  onClose?(): void;
}

/** The first row of an editor panel, docked or in a sheet. */
export function PanelHeader({ title, detail, leading, trailing, onClose }: PanelHeaderProps) {
  return (
    <View style={styles.header}>
      {leading}
      <View style={styles.texts}>
        <AppText role="heading" variant="cardTitle" numberOfLines={3}>
          {title}
        </AppText>
        {!!detail && detail !== title && (
          <AppText variant="caption" color="mutedText" numberOfLines={1}>
            {detail}
          </AppText>
        )}
      </View>
      <View style={styles.actions}>
        {trailing}
        {onClose && (
          <IconButton
            icon="close-outline"
            label="Close panel"
            color="mutedText"
            onPress={onClose}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1 },
  actions: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center' },
});
