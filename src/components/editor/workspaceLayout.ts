import type { Insets } from '../../canvas/canvasContract';
import type { Size } from '../../geometry/bounds';
import type { SizeClass } from '../../hooks/useSizeClass';
import type { PanelName } from '../../stores/workspaceStore';

export const PALETTE_WIDTH = 252;
export const RAIL_WIDTH = 64;
export const TRAY_HEIGHT = 144;
/** The strip at the bottom of the canvas in which the footer and the mode bars float. */
export const FOOTER_HEIGHT = 72;

const PANEL_WIDTHS: Record<PanelName, number> = {
  inspector: 280,
  views: 320,
  find: 320,
  checks: 320,
  chat: 380,
};

/** The share of the window's height at which a phone's panel sheet first rests. */
export const SHEET_HEIGHT_FRACTION = 0.5;

/** The relationship picker's height with five types, which most pairs have. */
const PICKER_HEIGHT = 430;
/** A lower window has no room for the diagram above the picker. */
const MIN_HEIGHT_BESIDE_PICKER = 700;

export type PaletteMode = 'panel' | 'rail' | 'tray' | 'hidden';

interface LayoutInput {
  sizeClass: SizeClass;
  windowSize: Size;
  safeArea: Insets;
  keyboardHeight: number;
  panel: PanelName | undefined;
  isReadOnly: boolean;
  /** A phone has no footer, but reserves its strip for name suggestions while text is edited. */
  isEditingText: boolean;
  /** Whether the relationship picker is open for two items that should stay in sight. */
  isPicking: boolean;
}

export interface WorkspaceLayout {
  paletteMode: PaletteMode;
  /** 0 when no panel is docked. */
  dockedPanelWidth: number;
  /** The margins around the area in which hints and the footer float. */
  overlayInsets: Insets;
  /** `overlayInsets` with the footer's strip and the relationship picker. */
  coveredInsets: Insets;
}

/** These panels are for typing, and a half-height sheet would leave them no room above the keyboard. */
export function isFullHeightPanel(panel: PanelName): boolean {
  return panel === 'chat' || panel === 'find';
}

function getPaletteMode({ sizeClass, windowSize, panel, isReadOnly }: LayoutInput): PaletteMode {
  if (isReadOnly) return 'hidden';
  if (sizeClass === 'phone' && windowSize.height > windowSize.width) return 'tray';
  return sizeClass === 'wide' && panel !== 'chat' ? 'panel' : 'rail';
}

export function getWorkspaceLayout(input: LayoutInput): WorkspaceLayout {
  const { sizeClass, windowSize, safeArea, keyboardHeight, panel, isEditingText } = input;
  const isPhone = sizeClass === 'phone';
  const paletteMode = getPaletteMode(input);
  const paletteWidth = { panel: PALETTE_WIDTH, rail: RAIL_WIDTH, tray: 0, hidden: 0 }[paletteMode];
  // A phone in landscape is too low for a sheet beside the diagram, but wide enough to dock a panel.
  const hasSheetPanels = isPhone && windowSize.height > windowSize.width;
  const dockedPanelWidth = panel && !hasSheetPanels ? PANEL_WIDTHS[panel] : 0;
  // Nothing is visible above a full-height sheet, so the camera keeps the area that it returns to.
  const sheetHeight =
    panel && hasSheetPanels && !isFullHeightPanel(panel)
      ? windowSize.height * SHEET_HEIGHT_FRACTION
      : 0;
  const trayHeight = paletteMode === 'tray' ? TRAY_HEIGHT : 0;

  const overlayInsets = {
    top: 0,
    left: safeArea.left + paletteWidth,
    right: safeArea.right + dockedPanelWidth,
    bottom: Math.max(safeArea.bottom + trayHeight, sheetHeight, keyboardHeight),
  };
  const footerHeight = !isPhone || isEditingText ? FOOTER_HEIGHT : 0;
  const pickerHeight =
    input.isPicking && windowSize.height > MIN_HEIGHT_BESIDE_PICKER ? PICKER_HEIGHT : 0;
  return {
    paletteMode,
    dockedPanelWidth,
    overlayInsets,
    coveredInsets: {
      ...overlayInsets,
      bottom: Math.max(overlayInsets.bottom + footerHeight, pickerHeight),
    },
  };
}
