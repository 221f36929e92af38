import { runSubtask, type PausableTask } from '../../tasks/pausableTask';
import { getOrderPreference, type RouteSegment } from './segments';
import type { Strip } from './tileGrid';

/** Far enough apart for two arrowheads, or for a label between horizontal segments. */
const TRACK_SPACING = 24;
const MAX_STRIP_INSET = 16;
/** The margin at each side of a crowded strip, in about this many track spacings. */
const INSET_TRACK_COUNT = 1.2;
/** Comparing entries takes quadratic time, so the loops over more than this many yield. */
const MAX_ENTRIES_WITHOUT_YIELD = 30;

/** A segment with the segments of its strip that it overlaps. */
interface Entry {
  segment: RouteSegment;
  start: number;
  end: number;
  overlaps: { entry: Entry; preference: number }[];
  /** The weighted in-degree: the summed preferences that an unordered entry come before this one. */
  inWeight: number;
  rank: number;
  /** The longest chains of overlapping entries on lower and on higher tracks. */
  depthBelow: number;
  depthAbove: number;
}

function createEntry(segment: RouteSegment): Entry {
  const start = Math.min(segment.from, segment.to);
  const end = Math.max(segment.from, segment.to);
  return {
    segment,
    start,
    end,
    overlaps: [],
    inWeight: 0,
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
  (preference > 0 ? first : second).inWeight += Math.abs(preference);
}

/** Splits the segments of one strip into bundles that do not overlap each other. */
function* findBundles(segments: readonly RouteSegment[]): PausableTask<Entry[][]> {
  const bundles: Entry[][] = [];
  let open: Entry[] = [];
  for (const entry of segments.map(createEntry).sort((a, b) => a.start - b.start)) {
    open = open.filter(({ end }) => end >= entry.start);
    if (open.length === 0) bundles.push([]);
    for (const other of open) recordOverlap(other, entry);
    open.push(entry);
    bundles.at(-1)?.push(entry);
    if (open.length > MAX_ENTRIES_WITHOUT_YIELD) yield 0;
  }
  return bundles;
}

/** A topological sort by preference, which breaks a cycle at its weakest preference. */
function* orderBundle(bundle: readonly Entry[]): PausableTask<Entry[]> {
  const ordered: Entry[] = [];
  const remaining = [...bundle];
  while (remaining.length > 0) {
    const next = remaining.reduce((best, entry) => (entry.inWeight < best.inWeight ? entry : best));
    remaining.splice(remaining.indexOf(next), 1);
    next.rank = ordered.length;
    ordered.push(next);
    for (const { entry, preference } of next.overlaps)
      if (preference < 0) entry.inWeight += preference;
    if (remaining.length > MAX_ENTRIES_WITHOUT_YIELD) yield 0;
  }
  return ordered;
}

/** Sets the depths so that overlapping entries keep their order. */
function measureDepths(ordered: readonly Entry[]): void {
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
}

function countGaps(bundle: readonly Entry[]): number {
  return bundle.reduce((max, { depthBelow }) => Math.max(max, depthBelow), 1);
}

/** Interval colouring: the fewest tracks, whatever the crossings. `bundle` is sorted by `start`. */
function minimizeDepths(bundle: readonly Entry[]): void {
  const trackEnds: number[] = [];
  for (const entry of bundle) {
    const freeIndex = trackEnds.findIndex((end) => end < entry.start);
    entry.depthBelow = freeIndex < 0 ? trackEnds.length : freeIndex;
    trackEnds[entry.depthBelow] = entry.end;
  }
  for (const entry of bundle) entry.depthAbove = trackEnds.length - 1 - entry.depthBelow;
}

/** The distance between neighbouring tracks when the bundle is spread evenly over `strip`. */
function getSpacing(bundle: readonly Entry[], strip: Strip): number {
  const gapCount = countGaps(bundle);
  const width = strip.end - strip.start;
  const inset = Math.min(MAX_STRIP_INSET, (INSET_TRACK_COUNT * width) / (gapCount + 3));
  return Math.min(TRACK_SPACING, (width - 2 * inset) / gapCount);
}

function* assignStripTracks(strip: Strip, segments: readonly RouteSegment[]): PausableTask {
  for (const bundle of yield* findBundles(segments)) {
    if (bundle.length === 1) continue;
    measureDepths(yield* orderBundle(bundle));
    // Tracks are integers, so a spacing below 1 would put two segments on the same one.
    if (getSpacing(bundle, strip) < 1) minimizeDepths(bundle);
    const spacing = getSpacing(bundle, strip);
    for (const { segment, depthBelow, depthAbove } of bundle)
      segment.track = strip.center + Math.round(((depthBelow - depthAbove) / 2) * spacing);
  }
  yield 1;
}

/** Gives segments that share a strip their own tracks, in the order with the fewest crossings. */
export function* assignTracks(segments: readonly RouteSegment[]): PausableTask {
  const segmentsByStrip = new Map<Strip, RouteSegment[]>();
  for (const segment of segments) {
    const stripSegments = segmentsByStrip.get(segment.strip) ?? [];
    stripSegments.push(segment);
    segmentsByStrip.set(segment.strip, stripSegments);
  }
  let doneCount = 0;
  for (const [strip, stripSegments] of segmentsByStrip) {
    const start = doneCount / segmentsByStrip.size;
    doneCount += 1;
    yield* runSubtask(
      assignStripTracks(strip, stripSegments),
      start,
      doneCount / segmentsByStrip.size,
    );
  }
}
