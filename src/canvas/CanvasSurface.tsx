import {
  Canvas,
  Fill,
  Group,
  Picture,
  Shader,
  Skia,
  type SkPicture,
} from '@shopify/react-native-skia';
import { memo, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';

import type { Viewport } from '../model/records';
import { useColors } from '../theme/theme';
import { InkLayer } from './ink/InkLayer';
import type { Ink } from './ink/useInk';

/** Surface points. A denser grid shows every second, fourth or eighth dot. */
const MIN_DOT_SPACING = 14;

const GRID_SHADER = Skia.RuntimeEffect.Make(`
  uniform float2 offset;
  uniform float spacing;
  uniform float4 dotColor;

  half4 main(float2 position) {
    float2 fromDot = mod(position + offset + spacing / 2, spacing) - spacing / 2;
    return half4(dotColor * (1 - smoothstep(0.7, 1.4, length(fromDot))));
  }
`);

interface CanvasSurfaceProps {
  camera: SharedValue<Viewport>;
  picture: SharedValue<SkPicture>;
  gridSize: number;
  hasGrid: boolean;
  ink?: Ink;
}

/** The endless dot grid and the current frame, both positioned by the camera on the UI thread. */
export const CanvasSurface = memo(function CanvasSurface({
  camera,
  picture,
  gridSize,
  hasGrid,
  ink,
}: CanvasSurfaceProps) {
  const { gridDot, selectionStroke } = useColors();
  const dotColor = useMemo(() => [...Skia.Color(gridDot)], [gridDot]);
  const uniforms = useDerivedValue(() => {
    const { x, y, zoom } = camera.get();
    const doublingCount = Math.max(Math.ceil(Math.log2(MIN_DOT_SPACING / (gridSize * zoom))), 0);
    const spacing = gridSize * zoom * 2 ** doublingCount;
    // The remainder keeps the shader's floats small, however far the camera is from the origin.
    return { offset: [(x * zoom) % spacing, (y * zoom) % spacing], spacing, dotColor };
  }, [camera, gridSize, dotColor]);
  const transform = useDerivedValue(() => {
    const { x, y, zoom } = camera.get();
    return [{ scale: zoom }, { translateX: -x }, { translateY: -y }];
  }, [camera]);

  return (
    <Canvas style={styles.canvas} colorSpace="srgb">
      {hasGrid && GRID_SHADER && (
        <Fill>
          <Shader source={GRID_SHADER} uniforms={uniforms} />
        </Fill>
      )}
      <Group transform={transform}>
        <Picture picture={picture} />
        {ink && <InkLayer ink={ink} camera={camera} color={selectionStroke} />}
      </Group>
    </Canvas>
  );
});

const styles = StyleSheet.create({ canvas: { flex: 1 } });
