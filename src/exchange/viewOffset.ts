import type { Point } from '../geometry/bounds';
import type { Property } from '../model/records';

/**
 * The format has no negative coordinates. Export translates a view that has some, and stores in this
 * view property what import must add to each point to restore it.
 */
export const OFFSET_PROPERTY_NAME = 'Lintel.offset';

const OFFSET_PATTERN = /^(-?\d{1,9}),(-?\d{1,9})$/;

export function createOffsetProperty({ x, y }: Point): Property {
  return { name: OFFSET_PROPERTY_NAME, value: `${x},${y}` };
}

export function extractOffset(properties: Property[]): { offset: Point; properties: Property[] } {
  for (const property of properties) {
    const match = property.name === OFFSET_PROPERTY_NAME && OFFSET_PATTERN.exec(property.value);
    if (match) {
      return {
        offset: { x: Number(match[1]), y: Number(match[2]) },
        properties: properties.filter((other) => other !== property),
      };
    }
  }
  return { offset: { x: 0, y: 0 }, properties };
}
