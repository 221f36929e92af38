import { useStores } from '../../../../context/appContext';
import { listExportFormats } from '../../../../exchange/exportFormats';
import type { Bounds } from '../../../../geometry/bounds';
import { getViewNodes } from '../../../../model/queries/queries';
import type { MenuItem } from '../../../../stores/app/feedbackStore';
import { useExport } from '../../../exchange/useExport';
import { useSpreadsheetExport } from '../../../rows/useSpreadsheetExport';
import { useCanvasSharing } from '../../../sharing/useCanvasSharing';
import type { Action, ActionState } from '../action';

const VIEW_ITEMS = [
  { job: 'shareScreen', label: 'Share screen', detail: 'What you see now', icon: 'crop-outline' },
  {
    job: 'shareView',
    label: 'Share whole view',
    detail: 'A sharp picture on white',
    icon: 'image-outline',
  },
  { job: 'printScreen', label: 'Print screen', icon: 'print-outline', hasDividerAbove: true },
  { job: 'printView', label: 'Print whole view', icon: 'print-outline' },
] as const;

const EXPORT_ITEMS = {
  exchange: {
    label: 'Export as exchange XML',
    detail: 'For any ArchiMate tool',
    icon: 'code-download-outline',
  },
  archi: { label: 'Export for Archi', detail: 'An .archimate file', icon: 'cube-outline' },
} as const;

export function useSharingActions() {
  const { openUpgrade } = useStores().feedback.getInitialState();
  const runJob = useCanvasSharing();
  const exportModel = useExport();
  const exportSpreadsheet = useSpreadsheetExport();

  function getMenuItems(state: ActionState, anchor: Bounds | undefined): MenuItem[] {
    const { model, activeViewId, tier, workspace } = state;
    const isLocked = tier === 'free';
    const isViewEmpty = getViewNodes(model, activeViewId).length === 0;
    return [
      ...VIEW_ITEMS.map(({ job, ...item }) => ({
        ...item,
        isDisabled: isViewEmpty,
        onPress: () => void runJob(job, anchor),
      })),
      {
        label: 'Report',
        detail: 'PDF, web page or print',
        icon: 'document-text-outline',
        isDisabled: model.nodes.size === 0,
        onPress: () => workspace.openSheet({ kind: 'report', anchor }),
      },
      {
        label: 'Export view as SVG',
        detail: 'Sharp at any size',
        icon: 'shapes-outline',
        hasDividerAbove: true,
        isLocked,
        isDisabled: isViewEmpty,
        onPress: () => (isLocked ? openUpgrade() : void runJob('exportSvg', anchor)),
      },
      ...listExportFormats(model).map((format) => ({
        ...EXPORT_ITEMS[format],
        isLocked,
        onPress: () => void exportModel(model, format, anchor),
      })),
      {
        label: 'Export as Archi’s CSV',
        detail: 'Without views and folders',
        icon: 'grid-outline',
        isLocked,
        isDisabled: model.elements.size === 0,
        onPress: () => void exportSpreadsheet(model, { format: 'archiCsv' }, anchor),
      },
    ];
  }

  return {
    share: { title: 'Share', icon: 'share-outline', getMenuItems },
  } satisfies Record<string, Action>;
}
