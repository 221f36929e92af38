import { useCallback, useRef } from 'react';
import type { View } from 'react-native';

import type { Bounds } from '../geometry/bounds';

/** A ref for a control, and a function that measures it for a menu or a share popover. */
export function useAnchor() {
  const anchorRef = useRef<View>(null);
  const measureAnchor = useCallback(
    () =>
      new Promise<Bounds | undefined>((resolve) => {
        if (!anchorRef.current) return resolve(undefined);
        anchorRef.current.measureInWindow((x, y, width, height) =>
          resolve({ x, y, width, height }),
        );
      }),
    [],
  );
  return [anchorRef, measureAnchor] as const;
}
