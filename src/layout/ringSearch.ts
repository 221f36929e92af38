import type { Point } from '../geometry/bounds';

/** The integer offsets on the square ring of `radius` around the origin, nearest first. */
export function listRingOffsets(radius: number): Point[] {
  const offsets: Point[] = [];
  // `0 - radius` avoids the negative zero that `-radius` gives.
  for (let along = 0; along <= radius; along++) {
    for (const side of along === 0 ? [0] : [along, -along])
      offsets.push(
        { x: radius, y: side },
        { x: 0 - radius, y: side },
        { x: side, y: radius },
        { x: side, y: 0 - radius },
      );
  }
  return offsets;
}
