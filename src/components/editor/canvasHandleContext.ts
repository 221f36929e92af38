import { createContext, use, type RefObject } from 'react';

import type { DiagramCanvasHandle } from '../../canvas/canvasContract';

type CanvasHandleRef = RefObject<DiagramCanvasHandle | null>;

export const CanvasHandleContext = createContext<CanvasHandleRef | undefined>(undefined);

export function useCanvasHandle(): CanvasHandleRef {
  const handleRef = use(CanvasHandleContext);
  if (!handleRef) throw new Error('CanvasHandleContext has no provider above this component');
  return handleRef;
}
