import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { applyOpacity } from '../../canvas/drawing/colorMath';
import { createStyleHook, useColors } from '../../theme/theme';
import { RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface EmptyStateProps {
  icon: IconName;
  isError?: boolean;
  title: string;
  detail?: string;
  /** Buttons for the next step. */
  children?: ReactNode;
}

export function EmptyState({ icon, isError, title, detail, children }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={[styles.iconTile, isError && styles.errorTile]}>
        <Icon name={icon} size={26} color={isError ? 'error' : 'accent'} />
      </View>
      <AppText variant="sectionTitle" style={styles.text}>
        {title}
      </AppText>
      {!!detail && (
        <AppText color="mutedText" style={styles.text}>
          {detail}
        </AppText>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

export function LoadingState({ label }: { label: string }) {
  const styles = useStyles();
  return (
    <View role="progressbar" aria-label={label} style={styles.container}>
      <ActivityIndicator color={useColors().accent} />
      <AppText color="mutedText">{label}</AppText>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.xxl,
  },
  iconTile: {
    width: 56,
    height: 56,
    marginBottom: SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.xl,
    backgroundColor: colors.accentBackground,
  },
  errorTile: { backgroundColor: applyOpacity(colors.error, 0.12) },
  text: { maxWidth: 380, textAlign: 'center' },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: SPACING.sm,
    marginTop: SPACING.sm,
  },
}));
