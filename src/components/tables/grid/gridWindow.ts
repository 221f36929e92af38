/** The indexes from `start` up to, and not including, `end`. */
export interface IndexRange {
  start: number;
  end: number;
}

/** The start of each item, followed by the end of the last. */
export function getOffsets(sizes: readonly number[]): number[] {
  const offsets = [0];
  for (const size of sizes) offsets.push((offsets.at(-1) ?? 0) + size);
  return offsets;
}

/** The number of `offsets` that are at most `position`. */
function countUpTo(offsets: readonly number[], position: number): number {
  let low = 0;
  let high = offsets.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((offsets[middle] ?? 0) <= position) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** The items that overlap the span from `from` to `to`. */
export function getRange(offsets: readonly number[], from: number, to: number): IndexRange {
  return {
    start: Math.max(countUpTo(offsets, from) - 1, 0),
    end: Math.min(countUpTo(offsets, to), offsets.length - 1),
  };
}

export function listIndexes({ start, end }: IndexRange): number[] {
  return Array.from({ length: Math.max(end - start, 0) }, (_, index) => start + index);
}

/** The scroll offset nearest to `scrollOffset` at which the item `index` is wholly visible. */
export function getRevealOffset(
  offsets: readonly number[],
  index: number,
  scrollOffset: number,
  viewportSize: number,
): number {
  const start = offsets[index] ?? 0;
  const end = offsets[index + 1] ?? start;
  return Math.min(start, Math.max(scrollOffset, end - viewportSize));
}
