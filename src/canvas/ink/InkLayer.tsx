import { Group, Path } from '@shopify/react-native-skia';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';

import type { Viewport } from '../../model/records';
import type { TrackedStroke } from '../gestures/touchTypes';
import type { Ink } from './useInk';

/** In surface points. */
const INK_WIDTH = 2.5;
/** Skia rejects an empty string as a path. */
const EMPTY_PATH = 'M0 0';

function formatPath(strokes: TrackedStroke[]): string {
  'worklet';
  const subpaths = strokes.map(
    ({ points }) => `M${points.map(({ x, y }) => `${x} ${y}`).join('L')}`,
  );
  return subpaths.join('') || EMPTY_PATH;
}

interface InkLayerProps {
  ink: Ink;
  camera: SharedValue<Viewport>;
  color: string;
}

/** Draws the strokes in canvas coordinates, on the UI thread. */
export function InkLayer({ ink, camera, color }: InkLayerProps) {
  const { strokes, fadingRange, fadingOpacity } = ink;
  const strokeWidth = useDerivedValue(() => INK_WIDTH / camera.get().zoom, [camera]);
  const solidPath = useDerivedValue(() => {
    const { lastPressId } = fadingRange.get();
    return formatPath(strokes.get().filter(({ pressId }) => pressId > lastPressId));
  }, [strokes, fadingRange]);
  const fadingPath = useDerivedValue(() => {
    if (fadingOpacity.get() === 0) return EMPTY_PATH;
    const { firstPressId, lastPressId } = fadingRange.get();
    return formatPath(
      strokes.get().filter(({ pressId }) => pressId >= firstPressId && pressId <= lastPressId),
    );
  }, [strokes, fadingRange, fadingOpacity]);

  return (
    <Group
      style="stroke"
      strokeWidth={strokeWidth}
      strokeCap="round"
      strokeJoin="round"
      color={color}
    >
      <Path path={fadingPath} opacity={fadingOpacity} />
      <Path path={solidPath} />
    </Group>
  );
}
