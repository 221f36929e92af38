import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View, type AccessibilityProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getVisibleArea } from '../../canvas/camera/camera';
import { SlideCanvas } from '../../canvas/slides/SlideCanvas';
import { useServices } from '../../context/appContext';
import type { Size } from '../../geometry/bounds';
import { useSizeClass } from '../../hooks/useSizeClass';
import { getRecordSummary } from '../../model/wording/recordSummary';
import type { PresentationState, Slides } from '../../stores/editor/presentationStore';
import { createStyleHook } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import { WindowControlsSpacer } from '../shell/WindowControlsSpacer';
import { AppText } from '../ui/AppText';
import { EmptyState } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { Fading, SlideControls } from './SlideControls';
import { useFadingControls } from './useFadingControls';

const HEADER_HEIGHT = 64;

type SlideShowProps = Pick<PresentationState, 'showNext' | 'showPrevious' | 'exit'> & {
  slides: Slides;
};

/** A screen reader changes the view and exits on the diagram itself, because the controls fade. */
function getAccessibilityProps(props: SlideShowProps, title: string): AccessibilityProps {
  const { slides, showNext, showPrevious, exit } = props;
  const handlers: Record<string, () => void> = {
    increment: showNext,
    decrement: showPrevious,
    exit,
  };
  return {
    accessibilityRole: 'adjustable',
    'aria-label': 'Presented view',
    'aria-valuetext': `${title}, ${slides.index + 1} of ${slides.viewIds.length}`,
    accessibilityActions: [
      { name: 'increment' },
      { name: 'decrement' },
      { name: 'exit', label: 'End presentation' },
    ],
    onAccessibilityAction: ({ nativeEvent }) => handlers[nativeEvent.actionName]?.(),
  };
}

export function SlideShow(props: SlideShowProps) {
  const { slides, showNext, showPrevious, exit } = props;
  const { model, viewIds, index } = slides;
  const styles = useStyles();
  const { keepAwake } = useServices();
  const insets = useSafeAreaInsets();
  const windowSize = useWindowDimensions();
  const isPhone = useSizeClass() === 'phone';
  const [measuredSize, setMeasuredSize] = useState<Size>();
  const [isPointerOn, setIsPointerOn] = useState(false);
  // While a finger only points, no tap could bring the controls back.
  const { areVisible, showControls, toggleControls } = useFadingControls(isPointerOn);
  useEffect(() => keepAwake.acquireLock(), [keepAwake]);

  const viewId = viewIds[index];
  if (viewId === undefined) throw new RangeError(`index ${index} is outside viewIds`);
  const { title } = getRecordSummary(model, viewId);
  const size = measuredSize ?? { width: windowSize.width, height: windowSize.height };
  const headerBottom = insets.top + HEADER_HEIGHT;
  const slideCount = viewIds.length;

  function keepControlsAfter(action: () => void): () => void {
    return () => {
      action();
      showControls();
    };
  }

  return (
    <View
      style={styles.screen}
      onLayout={({ nativeEvent: { layout } }) =>
        setMeasuredSize({ width: layout.width, height: layout.height })
      }
    >
      <StatusBar hidden />
      <SlideCanvas
        {...{ model, viewId, index, slideCount, size, isPointerOn }}
        area={getVisibleArea(size, { ...insets, top: headerBottom })}
        accessibility={getAccessibilityProps(props, title)}
        onSwipe={(direction) => {
          if (direction === 'previous') showPrevious();
          else if (index < slideCount - 1) showNext();
          else showControls();
        }}
        onTap={toggleControls}
        renderOverlay={({ isZoomed, isEmpty, zoomToFit }) => (
          <>
            {isEmpty && (
              <View style={styles.emptyView}>
                <EmptyState icon="layers-outline" title="This view is empty" />
              </View>
            )}
            <Fading
              isVisible={areVisible}
              style={[styles.footer, { bottom: insets.bottom + SPACING.lg }]}
            >
              <SlideControls
                {...{ index, slideCount, isPointerOn, isZoomed }}
                onPrevious={keepControlsAfter(showPrevious)}
                onNext={keepControlsAfter(showNext)}
                onTogglePointer={keepControlsAfter(() => setIsPointerOn(!isPointerOn))}
                onZoomToFit={keepControlsAfter(zoomToFit)}
              />
            </Fading>
          </>
        )}
      />
      <View
        style={[
          styles.header,
          {
            minHeight: headerBottom,
            paddingTop: insets.top,
            paddingLeft: insets.left + (isPhone ? SPACING.lg : SPACING.xl),
            paddingRight: insets.right + SPACING.sm,
          },
        ]}
      >
        <WindowControlsSpacer />
        <AppText
          role="heading"
          variant={isPhone ? 'sectionTitle' : 'pageTitle'}
          numberOfLines={isPhone ? 2 : 1}
          style={styles.title}
        >
          {title}
        </AppText>
        <Fading isVisible={areVisible}>
          <IconButton icon="close-outline" label="End presentation" onPress={exit} />
        </Fading>
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.canvasBackground },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    backgroundColor: colors.canvasBackground,
  },
  title: { flex: 1 },
  emptyView: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  footer: { position: 'absolute', alignSelf: 'center' },
}));
