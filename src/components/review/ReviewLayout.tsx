import { useNavigation } from '@react-navigation/native';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSizeClass } from '../../hooks/useSizeClass';
import type { Change } from '../../model/comparison/changes';
import { createStyleHook } from '../../theme/theme';
import { FLOATING_SHADOW, RADIUS, SPACING } from '../../theme/tokens';
import { HeaderBar } from '../editor/bars/HeaderBar';
import { HeaderTitle } from '../editor/bars/HeaderTitle';
import { EditorProviders } from '../editor/EditorProviders';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { PanelHeader } from '../ui/PanelHeader';
import { ReviewCanvas } from './ReviewCanvas';
import { ReviewList } from './ReviewList';

const DOCK_WIDTHS = { wide: 380, tablet: 340, phone: 340 };
/** The share of an upright phone's height that the list takes until it is expanded. */
const BOTTOM_PANEL_FRACTION = 0.54;

interface ReviewLayoutProps extends Omit<ComponentProps<typeof ReviewList>, 'onShow'> {
  canvasName: string;
  title: string;
  detail?: string;
  /** Stays under the list. */
  footer?: ReactNode;
}

/** The marked diagram, with the list beside it, or below it on an upright phone. */
export function ReviewLayout({
  canvasName,
  title,
  detail,
  footer,
  ...listProps
}: ReviewLayoutProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const sizeClass = useSizeClass();
  const { width, height } = useWindowDimensions();
  const safeArea = useSafeAreaInsets();
  const [isExpanded, setIsExpanded] = useState(false);
  const { preview, showChange } = listProps.review.getInitialState();

  const isAtBottom = sizeClass === 'phone' && height > width;
  const panelHeight = Math.round(height * BOTTOM_PANEL_FRACTION);
  const panelWidth = DOCK_WIDTHS[sizeClass] + safeArea.right;
  const insets = isAtBottom
    ? { ...safeArea, top: 0, bottom: panelHeight }
    : { ...safeArea, top: 0, right: panelWidth };
  const panelStyle = isAtBottom
    ? [styles.bottomPanel, isExpanded ? styles.expanded : { height: panelHeight }]
    : [styles.dock, { width: panelWidth, paddingRight: safeArea.right }];

  function showOnDiagram(change: Change): void {
    setIsExpanded(false);
    showChange(change);
  }

  return (
    <View style={styles.screen}>
      <HeaderBar title={<HeaderTitle title={canvasName} detail="Reviewing changes" />}>
        <Button
          variant={sizeClass === 'phone' ? 'plain' : 'secondary'}
          label={listProps.hasChoices ? 'Cancel' : 'Done'}
          onPress={navigation.goBack}
        />
      </HeaderBar>
      <View style={styles.body}>
        <EditorProviders editor={preview}>
          <ReviewCanvas review={listProps.review} insets={insets} />
        </EditorProviders>
        <View style={[styles.panel, panelStyle, { paddingBottom: safeArea.bottom }]}>
          <PanelHeader
            title={title}
            detail={detail}
            trailing={
              isAtBottom && (
                <IconButton
                  icon={isExpanded ? 'chevron-down' : 'chevron-up'}
                  label={isExpanded ? 'Show the view' : 'Expand the list'}
                  color="mutedText"
                  onPress={() => setIsExpanded(!isExpanded)}
                />
              )
            }
          />
          <ReviewList {...listProps} onShow={showOnDiagram} />
          {footer}
        </View>
      </View>
    </View>
  );
}

/** The main button under the list, with a note on what it does. */
export function ReviewFooter({
  note,
  ...buttonProps
}: { note?: string } & ComponentProps<typeof Button>) {
  const styles = useStyles();
  return (
    <View style={styles.footer}>
      {!!note && (
        <AppText variant="caption" color="mutedText" style={styles.note}>
          {note}
        </AppText>
      )}
      <Button variant="primary" {...buttonProps} />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.canvasBackground },
  body: { flex: 1, overflow: 'hidden' },
  panel: { position: 'absolute', right: 0, bottom: 0, backgroundColor: colors.surfaceBackground },
  dock: { top: 0, borderLeftWidth: 1, borderColor: colors.border },
  bottomPanel: {
    left: 0,
    borderTopLeftRadius: RADIUS.xl,
    borderTopRightRadius: RADIUS.xl,
    boxShadow: FLOATING_SHADOW,
  },
  expanded: { top: SPACING.sm },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  note: { textAlign: 'center' },
}));
