import { useLayoutEffect, type ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { CanvasSurface } from '../CanvasSurface';
import { LegendCard } from '../LegendCard';
import { useFramePicture } from '../useFramePicture';
import { useUiThread } from '../useUiThread';
import { LaserPointer, useLaserPointer } from './LaserPointer';
import { createSlideController, type SlideProps } from './slideController';

export interface SlideOverlayProps {
  isZoomed: boolean;
  isEmpty: boolean;
  zoomToFit(): void;
}

interface SlideCanvasProps extends Omit<SlideProps, 'isMotionReduced' | 'onPointerMove'> {
  accessibility: AccessibilityProps;
  /** Renders what floats above the view. */
  renderOverlay(props: SlideOverlayProps): ReactNode;
}

/** One view, fitted, that a finger can swipe, pinch or point at. It fills its parent. */
export function SlideCanvas({ accessibility, renderOverlay, ...props }: SlideCanvasProps) {
  const pointer = useLaserPointer();
  const slideProps: SlideProps = {
    ...props,
    isMotionReduced: useReducedMotion(),
    onPointerMove: pointer.movePointer,
  };
  const { controller, camera, gesture } = useUiThread((host) =>
    createSlideController(host, slideProps),
  );
  const picture = useFramePicture(controller);
  const { legend, isZoomed, isEmpty } = useStore(controller.status);
  useLayoutEffect(() => controller.setProps(slideProps));

  const { x: left, y: top, width, height } = props.area;
  return (
    <>
      <GestureDetector gesture={gesture}>
        <View accessible collapsable={false} style={StyleSheet.absoluteFill} {...accessibility}>
          <CanvasSurface
            camera={camera}
            picture={picture}
            gridSize={props.model.canvas.gridSize}
            hasGrid={false}
          />
        </View>
      </GestureDetector>
      <View style={[styles.area, { left, top, width, height }]}>
        {legend ? <LegendCard legend={legend} areaWidth={width} /> : null}
      </View>
      {renderOverlay({ isZoomed, isEmpty, zoomToFit: controller.zoomToFit })}
      <LaserPointer {...pointer} />
    </>
  );
}

const styles = StyleSheet.create({ area: { position: 'absolute', pointerEvents: 'none' } });
