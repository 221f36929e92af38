import { createContext, use } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import type { Point } from '../../geometry/bounds';
import type { NodeType } from '../../model/editing/creation';

export interface PaletteDrag {
  /** The finger, in window coordinates. */
  position: SharedValue<Point>;
  startDrag(type: NodeType): void;
  /** `releasePoint` is undefined when the system cancelled the drag. */
  endDrag(type: NodeType, releasePoint: Point | undefined): void;
  tapTile(type: NodeType): void;
}

export const PaletteDragContext = createContext<PaletteDrag | undefined>(undefined);

export function usePaletteDrag(): PaletteDrag {
  const drag = use(PaletteDragContext);
  if (!drag) throw new Error('PaletteDragContext has no provider above this component');
  return drag;
}
