import type { LayoutTask } from '../layoutTask';
import { getOrderPreference, type Segment } from './segments';
import type { Strip } from './tileGrid';

/** Far enough apart for two arrowheads, or for a label between horizontal segments. */
const TRACK_SPACING = 24;
const MAX_STRIP_INSET = 16;

/** A segment with the segments of its strip that it overlaps. */
interface Entry {
  segment: Segment;
  start: number;
  end: number;
  overlaps: { entry: Entry; preference: number }[];
  /** The sum of the preferences for an unordered entry to come first. */
  resistance: number;
  rank: number;
  /** The longest chains of overlapping entries on lower and on higher tracks. */
  depthBelow: number;
  depthAbove: number;
}

function createEntry(segment: Segment): Entry {
  const start = Math.min(segment.from, segment.to);
  const end = Math.max(segment.from, segment.to);
  return {
    segment,
    start,
    end,
    overlaps: [],
    resistance: 0,
    rank: 0,
    depthBelow: 0,
    depthAbove: 0,
  };
}

function recordOverlap(first: Entry, second: Entry): void {
  const preference =
    first.segment.routeIndex <= second.segment.routeIndex
      ? getOrderPreference(first.segment, second.segment)
      : -getOrderPreference(second.segment, first.segment);
  first.overlaps.push({ entry: second, preference });
  second.overlaps.push({ entry: first, preference: -preference });
  (preference > 0 ? first : second).resistance += Math.abs(preference);
}

/** Splits the segments of one strip into bundles that do not overlap each other. */
function findBundles(segments: readonly Segment[]): Entry[][] {
  const bundles: Entry[][] = [];
  let open: Entry[] = [];
  for (const entry of segments.map(createEntry).sort((a, b) => a.start - b.start)) {
    open = open.filter(({ end }) => end >= entry.start);
    if (open.length === 0) bundles.push([]);
    for (const other of open) recordOverlap(other, entry);
    open.push(entry);
    bundles.at(-1)?.push(entry);
  }
  return bundles;
}

/** A topological sort by preference, which breaks a cycle at its weakest preference. */
function orderBundle(bundle: readonly Entry[]): Entry[] {
  const ordered: Entry[] = [];
  const remaining = [...bundle];
  while (remaining.length > 0) {
    const next = remaining.reduce((best, entry) =>
      entry.resistance < best.resistance ? entry : best,
    );
    remaining.splice(remaining.indexOf(next), 1);
    next.rank = ordered.push(next);
    for (const { entry, preference } of next.overlaps)
      if (preference < 0) entry.resistance += preference;
  }
  return ordered;
}

/** Spreads an ordered bundle evenly about the centre of its strip. */
function spreadBundle(ordered: readonly Entry[], strip: Strip): void {
  for (const below of ordered) {
    for (const { entry } of below.overlaps)
      if (entry.rank > below.rank)
        entry.depthBelow = Math.max(entry.depthBelow, below.depthBelow + 1);
  }
  for (const above of [...ordered].reverse()) {
    for (const { entry } of above.overlaps)
      if (entry.rank < above.rank)
        entry.depthAbove = Math.max(entry.depthAbove, above.depthAbove + 1);
  }
  const gapCount = ordered.reduce((max, { depthBelow }) => Math.max(max, depthBelow), 1);
  const width = strip.end - strip.start;
  const inset = Math.min(MAX_STRIP_INSET, (1.2 * width) / (gapCount + 3));
  const spacing = Math.min(TRACK_SPACING, (width - 2 * inset) / gapCount);
  for (const { segment, depthBelow, depthAbove } of ordered)
    segment.track = strip.center + Math.round(((depthBelow - depthAbove) / 2) * spacing);
}

/** Gives segments that share a strip their own tracks, in the order with the fewest crossings. */
export function* assignTracks(segments: readonly Segment[]): LayoutTask {
  const segmentsByStrip = new Map<Strip, Segment[]>();
  for (const segment of segments) {
    const stripSegments = segmentsByStrip.get(segment.strip) ?? [];
    stripSegments.push(segment);
    segmentsByStrip.set(segment.strip, stripSegments);
  }
  let doneCount = 0;
  for (const [strip, stripSegments] of segmentsByStrip) {
    for (const bundle of findBundles(stripSegments))
      if (bundle.length > 1) spreadBundle(orderBundle(bundle), strip);
    yield ++doneCount / segmentsByStrip.size;
  }
}
