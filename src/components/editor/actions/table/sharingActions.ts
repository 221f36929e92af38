import { useStores } from '../../../../context/appContext';
import { listExportFormats } from '../../../../exchange/exportFormats';
import type { Bounds } from '../../../../geometry/bounds';
import { getViewNodes } from '../../../../model/queries/queries';
import type { MenuItem } from '../../../../stores/app/feedbackStore';
import { useExport } from '../../../exchange/useExport';
import { useSpreadsheetExport } from '../../../rows/useSpreadsheetExport';
import { useCanvasSharing } from '../../../sharing/useCanvasSharing';
import { buildMenuItems, type Action, type ActionState } from '../action';

const PICTURE_ITEMS = [
  { job: 'shareScreen', label: 'Share screen', detail: 'What you see now', icon: 'crop-outline' },
  {
    job: 'shareView',
    label: 'Share whole view',
    detail: 'A sharp picture on white',
    icon: 'image-outline',
  },
] as const;

const PRINT_ITEMS = [
  { job: 'printScreen', label: 'Print screen', detail: 'What you see now', icon: 'crop-outline' },
  { job: 'printView', label: 'Print whole view', detail: 'On one page', icon: 'print-outline' },
] as const;

const EXPORT_ITEMS = {
  exchange: {
    label: 'Export as exchange XML',
    detail: 'For any ArchiMate tool',
    icon: 'code-download-outline',
  },
  archi: { label: 'Export for Archi', detail: 'An .archimate file', icon: 'cube-outline' },
} as const;

function hasViewNodes({ model, activeViewId }: ActionState): boolean {
  return getViewNodes(model, activeViewId).length > 0;
}

export function useSharingActions() {
  const { openUpgrade, showMenu } = useStores().feedback.getInitialState();
  const runJob = useCanvasSharing();
  const exportModel = useExport();
  const exportSpreadsheet = useSpreadsheetExport();

  const picture = {
    title: 'Picture',
    icon: 'image-outline',
    isEnabled: hasViewNodes,
    getMenuItems: ({ tier }, anchor): MenuItem[] => [
      ...PICTURE_ITEMS.map(({ job, ...item }) => ({
        ...item,
        onPress: () => void runJob(job, anchor),
      })),
      {
        label: 'Export view as SVG',
        detail: 'Sharp at any size',
        icon: 'shapes-outline',
        isLocked: tier === 'free',
        onPress: () => (tier === 'free' ? openUpgrade() : void runJob('exportSvg', anchor)),
      },
    ],
  } satisfies Action;

  const print = {
    title: 'Print',
    icon: 'print-outline',
    isEnabled: hasViewNodes,
    getMenuItems: (_state, anchor): MenuItem[] =>
      PRINT_ITEMS.map(({ job, ...item }) => ({ ...item, onPress: () => void runJob(job, anchor) })),
  } satisfies Action;

  function listShareItems(state: ActionState, anchor: Bounds | undefined): MenuItem[] {
    const { model, tier, workspace } = state;
    const isLocked = tier === 'free';
    return [
      ...buildMenuItems([[picture, print]], state, ({ getMenuItems }) =>
        showMenu({ anchor, items: getMenuItems(state, anchor) }),
      ),
      {
        label: 'Report',
        detail: 'Views as a PDF or web page',
        icon: 'document-text-outline',
        isDisabled: model.nodes.size === 0,
        onPress: () => workspace.openSheet({ kind: 'report', anchor }),
      },
      ...listExportFormats(model).map((format, index) => ({
        ...EXPORT_ITEMS[format],
        hasDividerAbove: index === 0,
        isLocked,
        onPress: () => void exportModel(model, format, anchor),
      })),
      {
        label: "Export as Archi's CSV",
        detail: 'Without views and folders',
        icon: 'grid-outline',
        isLocked,
        isDisabled: model.elements.size === 0,
        onPress: () => void exportSpreadsheet(model, { format: 'archiCsv' }, anchor),
      },
    ];
  }

  return {
    share: { title: 'Share', icon: 'share-outline', getMenuItems: listShareItems },
    picture,
    print,
  } satisfies Record<string, Action>;
}
