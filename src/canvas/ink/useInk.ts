import { useMemo } from 'react';
import { useSharedValue, withTiming } from 'react-native-reanimated';

import type { TrackedStroke } from '../gestures/touchTypes';

const FADE_DURATION_MS = 250;

export type Ink = ReturnType<typeof useInk>;

/** The strokes on screen. Only the UI thread writes them, and JavaScript says which ones fade. */
export function useInk() {
  const strokes = useSharedValue<TrackedStroke[]>([]);
  const fadingRange = useSharedValue({ firstPressId: 0, lastPressId: 0 });
  const fadingOpacity = useSharedValue(0);

  return useMemo(
    () => ({
      strokes,
      fadingRange,
      fadingOpacity,
      fadeStrokes(firstPressId: number, lastPressId: number): void {
        fadingRange.set({ firstPressId, lastPressId });
        fadingOpacity.set(1);
        fadingOpacity.set(withTiming(0, { duration: FADE_DURATION_MS }));
      },
    }),
    [strokes, fadingRange, fadingOpacity],
  );
}
