import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useFocusedInputScrolling } from '../../hooks/useFocusedInputScrolling';
import { createStyleHook } from '../../theme/theme';
import { RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { PanelHeader } from '../ui/PanelHeader';
import { PanelScrollView } from '../ui/PanelScrolling';

interface InspectorLayoutProps {
  title: string;
  detail: string;
  tile: ReactNode;
  trailing?: ReactNode;
  onClose(): void;
  children: ReactNode;
}

export function InspectorLayout({
  title,
  detail,
  tile,
  trailing,
  onClose,
  children,
}: InspectorLayoutProps) {
  const styles = useStyles();
  const scrollingProps = useFocusedInputScrolling();
  return (
    <View style={styles.panel}>
      <PanelHeader
        title={title}
        detail={detail}
        leading={tile}
        trailing={trailing}
        onClose={onClose}
      />
      <PanelScrollView {...scrollingProps} contentContainerStyle={styles.content}>
        {children}
      </PanelScrollView>
    </View>
  );
}

/** The notation's short definition. */
export function Definition({ text }: { text: string }) {
  const styles = useStyles();
  return (
    <View style={styles.definition}>
      <AppText variant="caption" color="mutedText">
        {text}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  panel: { flex: 1 },
  content: {
    gap: SPACING.lg,
    padding: SPACING.lg,
    paddingTop: SPACING.xs,
  },
  definition: {
    padding: SPACING.md,
    borderRadius: RADIUS.md,
    backgroundColor: colors.insetBackground,
  },
}));
