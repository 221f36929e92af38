import { getLayer, type ElementType } from '../notation/elementTypes';
import type { Layer } from '../notation/layers';

export const BAND_COUNT = 6;

const BAND_INDEXES: Record<Layer, number | undefined> = {
  motivation: 0,
  strategy: 1,
  business: 2,
  application: 3,
  technology: 4,
  physical: 4,
  implementation: 5,
  other: undefined,
};

/** Bands are stacked from the top in index order. Locations, groupings and junctions have none. */
export function getBandIndex(type: ElementType): number | undefined {
  return BAND_INDEXES[getLayer(type)];
}
