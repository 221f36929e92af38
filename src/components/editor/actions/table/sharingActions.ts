import type { RefObject } from 'react';
import type { View } from 'react-native';

import { useExport } from '../../../exchange/useExport';
import { useCanvasSharing } from '../../../sharing/useCanvasSharing';
import type { Action } from '../action';

export function useSharingActions(captureRef: RefObject<View | null>) {
  const getImageItems = useCanvasSharing(captureRef);
  const exportModel = useExport();
  return {
    share: {
      title: 'Share',
      icon: 'share-outline',
      getMenuItems: ({ model, tier }, anchor) => [
        ...getImageItems(anchor),
        {
          label: 'Export',
          detail: 'ArchiMate exchange XML',
          icon: 'code-download-outline',
          isLocked: tier === 'free',
          hasDividerAbove: true,
          onPress: () => void exportModel(model, anchor),
        },
      ],
    },
  } satisfies Record<string, Action>;
}
