import type { RefObject } from 'react';
import type { View } from 'react-native';

import { listExportFormats } from '../../../../exchange/exportFormats';
import { useExport } from '../../../exchange/useExport';
import { useCanvasSharing } from '../../../sharing/useCanvasSharing';
import type { Action } from '../action';

const EXPORT_ITEMS = {
  exchange: {
    label: 'Export as exchange XML',
    detail: 'For any ArchiMate tool',
    icon: 'code-download-outline',
  },
  archi: { label: 'Export for Archi', detail: 'An .archimate file', icon: 'cube-outline' },
} as const;

export function useSharingActions(captureRef: RefObject<View | null>) {
  const getImageItems = useCanvasSharing(captureRef);
  const exportModel = useExport();
  return {
    share: {
      title: 'Share',
      icon: 'share-outline',
      getMenuItems: ({ model, tier }, anchor) => [
        ...getImageItems(anchor),
        ...listExportFormats(model).map((format, index) => ({
          ...EXPORT_ITEMS[format],
          isLocked: tier === 'free',
          hasDividerAbove: index === 0,
          onPress: () => void exportModel(model, format, anchor),
        })),
      ],
    },
  } satisfies Record<string, Action>;
}
