import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View, type AccessibilityProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getVisibleArea } from '../../canvas/camera/camera';
import { SlideCanvas, type SlideOverlayProps } from '../../canvas/slides/SlideCanvas';
import { useServices } from '../../context/appContext';
import type { Size } from '../../geometry/bounds';
import { getRecordSummary } from '../../model/wording/recordSummary';
import type { PresentationState, Slides } from '../../stores/editor/presentationStore';
import { createStyleHook } from '../../theme/theme';
import { BREAKPOINTS, SPACING } from '../../theme/tokens';
import { EmptyState } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { Fading, SlideControls } from './SlideControls';
import { SLIDE_BAR_HEIGHT, SlideHeader } from './SlideHeader';
import { useFadingControls } from './useFadingControls';

type SlideShowProps = Pick<PresentationState, 'showNext' | 'showPrevious' | 'exitPresentation'> & {
  slides: Slides;
};

/** A screen reader changes the view and exits on the diagram itself, because the controls fade. */
function getAccessibilityProps(props: SlideShowProps, title: string): AccessibilityProps {
  const { slides, showNext, showPrevious, exitPresentation } = props;
  const handlers: Record<string, () => void> = {
    increment: showNext,
    decrement: showPrevious,
    exitPresentation,
  };
  return {
    accessibilityRole: 'adjustable',
    'aria-label': 'Presented view',
    'aria-valuetext': `${title}, ${slides.index + 1} of ${slides.viewIds.length}`,
    accessibilityActions: [
      { name: 'increment' },
      { name: 'decrement' },
      { name: 'exitPresentation', label: 'End presentation' },
    ],
    onAccessibilityAction: ({ nativeEvent }) => handlers[nativeEvent.actionName]?.(),
  };
}

export function SlideShow(props: SlideShowProps) {
  const { slides, showNext, showPrevious, exitPresentation } = props;
  const { model, viewIds, index } = slides;
  const styles = useStyles();
  const { keepAwake } = useServices();
  const insets = useSafeAreaInsets();
  const windowSize = useWindowDimensions();
  const [measuredSize, setMeasuredSize] = useState<Size>();
  const [isPointerOn, setIsPointerOn] = useState(false);
  // While a finger only points, no tap could bring the controls back.
  const { areVisible, showControls, toggleControls } = useFadingControls(isPointerOn);
  useEffect(() => keepAwake.acquireLock(), [keepAwake]);

  const viewId = viewIds[index];
  if (viewId === undefined) throw new RangeError(`index ${index} is outside viewIds`);
  const { title } = getRecordSummary(model, viewId);
  const size = measuredSize ?? { width: windowSize.width, height: windowSize.height };
  // A narrow header has no room for the controls beside the title.
  const hasFooter = size.width < BREAKPOINTS.tablet;
  const area = getVisibleArea(size, {
    ...insets,
    top: insets.top + SLIDE_BAR_HEIGHT,
    bottom: insets.bottom + (hasFooter ? SLIDE_BAR_HEIGHT : 0),
  });
  const slideCount = viewIds.length;

  function keepControlsAfter(action: () => void): () => void {
    return () => {
      action();
      showControls();
    };
  }

  function renderOverlay({ isZoomed, isEmpty, zoomToFit }: SlideOverlayProps) {
    const controls = (
      <SlideControls
        {...{ index, slideCount, isPointerOn, isZoomed }}
        onPrevious={keepControlsAfter(showPrevious)}
        onNext={keepControlsAfter(showNext)}
        onTogglePointer={keepControlsAfter(() => setIsPointerOn(!isPointerOn))}
        onZoomToFit={keepControlsAfter(zoomToFit)}
      />
    );
    return (
      <>
        {isEmpty && (
          <View style={styles.emptyView}>
            <EmptyState icon="layers-outline" title="This view is empty" />
          </View>
        )}
        <SlideHeader title={title}>
          <Fading isVisible={areVisible} style={styles.headerControls}>
            {!hasFooter && controls}
            <IconButton icon="close-outline" label="End presentation" onPress={exitPresentation} />
          </Fading>
        </SlideHeader>
        {hasFooter && (
          <Fading
            isVisible={areVisible}
            style={[styles.footer, { bottom: insets.bottom + SPACING.md }]}
          >
            {controls}
          </Fading>
        )}
      </>
    );
  }

  /** A swipe past the last view shows the way out. */
  function handleSwipe(direction: 'next' | 'previous'): void {
    if (direction === 'previous') showPrevious();
    else if (index < slideCount - 1) showNext();
    else showControls();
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
        {...{ model, viewId, index, slideCount, size, area, isPointerOn, renderOverlay }}
        accessibility={getAccessibilityProps(props, title)}
        onSwipe={handleSwipe}
        onTap={toggleControls}
      />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.canvasBackground },
  headerControls: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  emptyView: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  footer: { position: 'absolute', alignSelf: 'center' },
}));
