import type { Insets } from '../../../canvas/canvasContract';
import type { Point, Size } from '../../../geometry/bounds';
import type { SizeClass } from '../../../hooks/useSizeClass';
import type { PanelName } from '../../../stores/editor/workspaceStore';

export const PALETTE_WIDTH = 252;
export const RAIL_WIDTH = 64;
export const TRAY_HEIGHT = 144;
/** A strip along the canvas's edge in which the footer, a phone's selection menu or a notice floats. */
const STRIP_HEIGHT = 72;
/** What each floating bar adds to the bottom strip. */
const BAR_HEIGHT = 60;

const PANEL_WIDTHS: Record<PanelName, number> = {
  inspector: 280,
  views: 320,
  find: 320,
  checks: 320,
  chat: 380,
};

/** The share of the window's height at which a phone's panel sheet first rests. */
export const SHEET_HEIGHT_FRACTION = 0.5;

export type PaletteMode = 'panel' | 'rail' | 'tray' | 'hidden';

interface LayoutInput {
  sizeClass: SizeClass;
  windowSize: Size;
  safeArea: Insets;
  keyboardHeight: number;
  panel: PanelName | undefined;
  isReadOnly: boolean;
  barCount: number;
}

export interface WorkspaceLayout {
  paletteMode: PaletteMode;
  /** 0 when no panel is docked. */
  dockedPanelWidth: number;
  /** The margins around the area in which hints and the footer float. */
  overlayInsets: Insets;
  /** `overlayInsets` with the strips and the bars. */
  coveredInsets: Insets;
}

/** These panels hold a long list, for which half the window is too little. */
export function isFullHeightPanel(panel: PanelName): boolean {
  return panel !== 'inspector';
}

function getPaletteMode({ sizeClass, windowSize, panel, isReadOnly }: LayoutInput): PaletteMode {
  if (isReadOnly) return 'hidden';
  if (sizeClass === 'phone' && windowSize.height > windowSize.width) return 'tray';
  return sizeClass === 'wide' && panel !== 'chat' ? 'panel' : 'rail';
}

export function getWorkspaceLayout(input: LayoutInput): WorkspaceLayout {
  const { sizeClass, windowSize, safeArea, keyboardHeight, panel, barCount } = input;
  const isPhone = sizeClass === 'phone';
  const paletteMode = getPaletteMode(input);
  const paletteWidth = { panel: PALETTE_WIDTH, rail: RAIL_WIDTH, tray: 0, hidden: 0 }[paletteMode];
  // A phone in landscape is too low for a sheet beside the diagram, but wide enough to dock a panel.
  const hasSheetPanels = isPhone && windowSize.height > windowSize.width;
  const dockedPanelWidth = panel && !hasSheetPanels ? PANEL_WIDTHS[panel] : 0;
  // The other sheets close when they lead to a record, so the camera keeps the area that it returns to.
  const sheetHeight =
    hasSheetPanels && panel === 'inspector' ? windowSize.height * SHEET_HEIGHT_FRACTION : 0;
  const trayHeight = paletteMode === 'tray' ? TRAY_HEIGHT : 0;

  const overlayInsets = {
    top: 0,
    left: safeArea.left + paletteWidth,
    right: safeArea.right + dockedPanelWidth,
    bottom: Math.max(safeArea.bottom + trayHeight, sheetHeight, keyboardHeight),
  };
  const floatingHeight = STRIP_HEIGHT + barCount * BAR_HEIGHT;
  return {
    paletteMode,
    dockedPanelWidth,
    overlayInsets,
    coveredInsets: {
      ...overlayInsets,
      top: input.isReadOnly ? STRIP_HEIGHT : 0,
      bottom: overlayInsets.bottom + floatingHeight,
    },
  };
}

/** False over the tray, a sheet or the keyboard. The strip in which the bars float counts as canvas. */
export function isAboveBottomPanels(
  { overlayInsets }: WorkspaceLayout,
  windowHeight: number,
  windowPoint: Point,
): boolean {
  return windowPoint.y <= windowHeight - overlayInsets.bottom;
}
