import type { Point } from '../../geometry/bounds';
import { getSegments } from '../../geometry/polyline';
import type { RouteSegment } from './segments';
import type { TileGrid } from './tileGrid';

const SHIFTS = [0, 16, -16, 8, -8, 4, -4, 2, -2];

interface Span {
  start: number;
  end: number;
}

/** The spans of the axis-parallel segments on each track. */
class TrackUsage {
  private readonly spans = new Map<string, Span[]>();

  addSpan(isHorizontal: boolean, track: number, from: number, to: number): void {
    const key = `${isHorizontal}:${track}`;
    const spans = this.spans.get(key) ?? [];
    spans.push({ start: Math.min(from, to), end: Math.max(from, to) });
    this.spans.set(key, spans);
  }

  isUsed(isHorizontal: boolean, track: number, { start, end }: Span): boolean {
    const spans = this.spans.get(`${isHorizontal}:${track}`) ?? [];
    return spans.some((span) => span.start < end && span.end > start);
  }
}

/** The extent of the tiles that the segment runs through. */
function getSpan({ isHorizontal, from, to }: RouteSegment, grid: TileGrid): Span {
  const strips = isHorizontal ? grid.columns : grid.rows;
  return {
    start: strips[Math.ceil(Math.min(from, to))]?.start ?? 0,
    end: strips[Math.floor(Math.max(from, to))]?.end ?? 0,
  };
}

/** Shifts each segment within its strip until it is not on top of one of `fixedRoutes`. */
export function avoidFixedRoutes(
  segments: readonly RouteSegment[],
  fixedRoutes: readonly (readonly Point[])[],
  grid: TileGrid,
): void {
  const usage = new TrackUsage();
  for (const [start, end] of fixedRoutes.flatMap(getSegments)) {
    if (start.y === end.y) usage.addSpan(true, start.y, start.x, end.x);
    else if (start.x === end.x) usage.addSpan(false, start.x, start.y, end.y);
  }
  for (const segment of segments) {
    const { isHorizontal, strip } = segment;
    const span = getSpan(segment, grid);
    const tracks = SHIFTS.map((shift) => segment.track + shift);
    segment.track =
      tracks.find(
        (track) =>
          track > strip.start && track < strip.end && !usage.isUsed(isHorizontal, track, span),
      ) ?? segment.track;
    usage.addSpan(isHorizontal, segment.track, span.start, span.end);
  }
}
