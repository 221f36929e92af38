import { useRef, useState } from 'react';

import { getRange, getRevealOffset, listIndexes } from './gridWindow';

/** The grid renders again after scrolling this far, and renders this far beyond its edges. */
const STEP_SIZE = 160;

/** Tracks the scrolling of one axis. `offsets` are those of `getOffsets`. */
export function useGridAxis(offsets: readonly number[]) {
  const scrollOffset = useRef(0);
  const [stepIndex, setStepIndex] = useState(0);
  const [viewportSize, setViewportSize] = useState(0);
  const contentSize = offsets.at(-1) ?? 0;
  // The scroll event arrives one frame after the content has shrunk.
  const position = Math.min(stepIndex * STEP_SIZE, Math.max(contentSize - viewportSize, 0));

  return {
    contentSize,
    viewportSize,
    setViewportSize,
    indexes: listIndexes(
      getRange(offsets, position - STEP_SIZE, position + viewportSize + 2 * STEP_SIZE),
    ),
    setScrollOffset(offset: number): void {
      scrollOffset.current = offset;
      setStepIndex(Math.floor(offset / STEP_SIZE));
    },
    getRevealOffset: (index: number) =>
      getRevealOffset(offsets, index, scrollOffset.current, viewportSize),
  };
}
