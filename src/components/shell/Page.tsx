import { useIsFocused, useNavigation, useNavigationState } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';

import { INPUT_MARGIN } from '../../hooks/useFocusedInputScrolling';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import { useHasSidebar } from '../../hooks/useSizeClass';
import type { PageName } from '../../navigation/routes';
import { createStyleHook } from '../../theme/theme';
import { MAX_TITLE_FONT_SCALE, SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { Sidebar, SIDEBAR_WIDTH } from './Sidebar';
import { WindowControlsSpacer } from './WindowControlsSpacer';

interface PageProps {
  name: PageName;
  title: string;
  subtitle?: string;
  /** Controls at the end of the header. */
  actions?: ReactNode;
  /** Replaces the back button and the title where there is no sidebar. */
  compactHeading?: ReactNode;
  /** Set by a page that shows a detail, to return to its list instead of leaving. */
  onBack?: () => void;
  /** False when `children` scroll themselves and apply usePageMetrics. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** The horizontal padding of a page's content, and the width left inside it. */
export function usePageMetrics(): { padding: number; contentWidth: number } {
  const hasSidebar = useHasSidebar();
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const padding = hasSidebar ? SPACING.xxl : SPACING.lg;
  return {
    padding,
    contentWidth: width - (hasSidebar ? SIDEBAR_WIDTH : insets.left) - insets.right - 2 * padding,
  };
}

/** The frame of every screen but the editor: a sidebar on tablets, and a header bar on phones. */
export function Page({
  name,
  title,
  subtitle,
  actions,
  compactHeading,
  onBack,
  isScrollable = true,
  children,
}: PageProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const hasSidebar = useHasSidebar();
  const insets = useSafeAreaInsets();
  const { padding } = usePageMetrics();
  const keyboardHeight = useKeyboardHeight();
  const isFocused = useIsFocused();
  const isAboveEditor = useNavigationState(
    ({ routes }) => routes.at(-2)?.name === 'Editor' && routes.at(-1)?.name === name,
  );
  useHardwareBack(() => onBack?.(), isFocused && onBack !== undefined);

  const hasBackButton = !hasSidebar || isAboveEditor || onBack !== undefined;
  const subtitleText = !!subtitle && <AppText color="mutedText">{subtitle}</AppText>;
  const heading = (
    <>
      {hasBackButton && (
        <IconButton
          icon="chevron-back"
          label="Back"
          onPress={onBack ?? navigation.goBack}
          style={styles.backButton}
        />
      )}
      <View style={styles.fill}>
        <AppText
          role="heading"
          variant={hasSidebar ? 'pageTitle' : 'sheetTitle'}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
        >
          {title}
        </AppText>
        {hasSidebar && subtitleText}
      </View>
    </>
  );

  return (
    <View style={styles.page}>
      {hasSidebar && <Sidebar activePage={name} />}
      <View style={[styles.fill, !isScrollable && { paddingBottom: keyboardHeight }]}>
        <SafeAreaView
          edges={hasSidebar ? ['top', 'right'] : ['top', 'left', 'right']}
          style={!hasSidebar && styles.bar}
        >
          <View
            style={[styles.header, hasSidebar && styles.wideHeader, { paddingHorizontal: padding }]}
          >
            {!hasSidebar && <WindowControlsSpacer />}
            {!hasSidebar && compactHeading ? (
              <View style={styles.fill}>{compactHeading}</View>
            ) : (
              heading
            )}
            {actions}
          </View>
        </SafeAreaView>
        <SafeAreaView edges={hasSidebar ? ['right'] : ['left', 'right']} style={styles.fill}>
          {isScrollable ? (
            <KeyboardAwareScrollView
              bottomOffset={INPUT_MARGIN}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[
                styles.content,
                {
                  padding,
                  paddingTop: hasSidebar ? 0 : padding,
                  paddingBottom: padding + insets.bottom,
                },
              ]}
            >
              {!hasSidebar && subtitleText}
              {children}
            </KeyboardAwareScrollView>
          ) : (
            children
          )}
        </SafeAreaView>
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  page: { flex: 1, flexDirection: 'row', backgroundColor: colors.screenBackground },
  fill: { flex: 1 },
  bar: {
    backgroundColor: colors.surfaceBackground,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  header: { minHeight: 60, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  wideHeader: { minHeight: 88, paddingTop: SPACING.xl, paddingBottom: SPACING.lg + 2 },
  backButton: { marginLeft: -SPACING.md },
  content: { flexGrow: 1, gap: SPACING.xl },
}));
