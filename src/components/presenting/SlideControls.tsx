import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';

import { SPACING } from '../../theme/tokens';
import { Separator } from '../editor/bars/Toolbar';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';

const FADE_DURATION_MS = 300;

interface FadingProps {
  isVisible: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Keeps its room while it is hidden, and then takes no touches. */
export function Fading({ isVisible, style, children }: FadingProps) {
  return (
    <Animated.View
      aria-hidden={!isVisible}
      pointerEvents={isVisible ? 'box-none' : 'none'}
      style={[
        style,
        {
          opacity: isVisible ? 1 : 0,
          transitionProperty: 'opacity',
          transitionDuration: FADE_DURATION_MS,
        },
      ]}
    >
      {children}
    </Animated.View>
  );
}

interface SlideControlsProps {
  index: number;
  slideCount: number;
  isPointerOn: boolean;
  isZoomed: boolean;
  onPrevious(): void;
  onNext(): void;
  onTogglePointer(): void;
  onZoomToFit(): void;
}

export function SlideControls(props: SlideControlsProps) {
  const { index, slideCount, isPointerOn } = props;
  return (
    <Card isFloating role="toolbar" style={styles.card}>
      <IconButton
        icon="chevron-back"
        label="Previous slide"
        disabled={index === 0}
        onPress={props.onPrevious}
      />
      <AppText variant="label" style={styles.position}>
        {`${index + 1} of ${slideCount}`}
      </AppText>
      <IconButton
        icon="chevron-forward"
        label="Next slide"
        disabled={index === slideCount - 1}
        onPress={props.onNext}
      />
      <Separator />
      <IconButton
        icon={isPointerOn ? 'locate' : 'locate-outline'}
        label="Pointer"
        aria-selected={isPointerOn}
        isActive={isPointerOn}
        onPress={props.onTogglePointer}
      />
      <IconButton
        icon="scan-outline"
        label="Show the whole view"
        disabled={!props.isZoomed}
        onPress={props.onZoomToFit}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 2 },
  position: {
    minWidth: 64,
    paddingHorizontal: SPACING.xs,
    textAlign: 'center',
    fontVariant: ['tabular-nums'],
  },
});
