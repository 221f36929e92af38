import type { Insets } from '../../../canvas/canvasContract';
import type { Point, Size } from '../../../geometry/bounds';
import type { SizeClass } from '../../../hooks/useSizeClass';
import {
  getShownPanels,
  LEFT_PANEL,
  type PanelName,
  type PanelStack,
} from '../../../stores/editor/panelStack';

export const PALETTE_WIDTH = 252;
export const RAIL_WIDTH = 64;
const TRAY_HEIGHT = 148;
const FOLDED_TRAY_HEIGHT = 59;
/** A strip along the canvas's edge in which the footer, a phone's selection menu or a notice floats. */
const STRIP_HEIGHT = 72;
/** What each floating bar adds to the bottom strip. */
const BAR_HEIGHT = 60;

export type SheetKind = 'half' | 'fixedHalf' | 'full';

/** A half sheet leaves the upper half of a phone to the diagram. A fixed one cannot be raised. */
const PANEL_LAYOUTS: Record<PanelName, { width: number; sheet: SheetKind }> = {
  inspector: { width: 280, sheet: 'half' },
  canvas: { width: 320, sheet: 'half' },
  views: { width: 320, sheet: 'full' },
  find: { width: 320, sheet: 'full' },
  checks: { width: 320, sheet: 'full' },
  gap: { width: 392, sheet: 'fixedHalf' },
  impact: { width: 392, sheet: 'fixedHalf' },
  chat: { width: 380, sheet: 'full' },
  voice: { width: 400, sheet: 'full' },
};

/** The inspector's width while it shows text, which needs longer lines than fields do. */
const DETAILS_WIDTH = 320;

/** The share of the window's height at which a half sheet first rests. */
export const SHEET_HEIGHT_FRACTION = 0.5;

export type PaletteMode = 'panel' | 'rail' | 'tray' | 'hidden';

interface LayoutInput {
  sizeClass: SizeClass;
  windowSize: Size;
  safeArea: Insets;
  keyboardHeight: number;
  panels: PanelStack;
  isEditable: boolean;
  isReadOnly: boolean;
  isPaletteFolded: boolean;
  barCount: number;
  /** Whether the chat's sheet is a fixed half one, so that the agent's changes stay in sight. */
  isChatLowered?: boolean;
}

export interface Dock {
  panel: PanelName;
  side: 'left' | 'right';
  width: number;
}

export interface WorkspaceLayout {
  paletteMode: PaletteMode;
  /** Whether the palette's full form fits, so that the user chooses between it and the folded one. */
  canFoldPalette: boolean;
  trayHeight: number;
  docks: readonly Dock[];
  sheetPanel: PanelName | undefined;
  sheetKind: SheetKind;
  /** The width that the inspector will cover once something is selected. */
  reservedWidth: number;
  /** The margins around the area in which hints and the footer float. */
  overlayInsets: Insets;
  /** `overlayInsets` with the strips and the bars. */
  coveredInsets: Insets;
}

/** A phone in landscape is too low for a tray or a sheet, but wide enough to dock a panel. */
function isUprightPhone({ sizeClass, windowSize }: LayoutInput): boolean {
  return sizeClass === 'phone' && windowSize.height > windowSize.width;
}

function getPaletteLayout(input: LayoutInput) {
  const { sizeClass, panels, isEditable, isPaletteFolded } = input;
  if (!isEditable) return { mode: 'hidden', canFold: false, width: 0, height: 0 } as const;
  if (isUprightPhone(input)) {
    const height = isPaletteFolded ? FOLDED_TRAY_HEIGHT : TRAY_HEIGHT;
    return { mode: 'tray', canFold: true, width: 0, height } as const;
  }
  const canFold =
    sizeClass === 'wide' &&
    !panels.includes('chat') &&
    !panels.includes('voice') &&
    !panels.includes(LEFT_PANEL);
  return canFold && !isPaletteFolded
    ? ({ mode: 'panel', canFold, width: PALETTE_WIDTH, height: 0 } as const)
    : ({ mode: 'rail', canFold, width: RAIL_WIDTH, height: 0 } as const);
}

function getDock(panel: PanelName, isEditable: boolean): Dock {
  return {
    panel,
    side: panel === LEFT_PANEL ? 'left' : 'right',
    width: panel === 'inspector' && !isEditable ? DETAILS_WIDTH : PANEL_LAYOUTS[panel].width,
  };
}

function getSheetKind(panel: PanelName | undefined, { isChatLowered }: LayoutInput): SheetKind {
  if (panel === 'chat' && isChatLowered) return 'fixedHalf';
  return panel ? PANEL_LAYOUTS[panel].sheet : 'full';
}

export function getWorkspaceLayout(input: LayoutInput): WorkspaceLayout {
  const { windowSize, safeArea, keyboardHeight, isEditable, barCount } = input;
  const isWide = input.sizeClass === 'wide';
  const palette = getPaletteLayout(input);
  const shownPanels = getShownPanels(input.panels, isWide);
  const sheetPanel = isUprightPhone(input) ? shownPanels[0] : undefined;
  const docks = sheetPanel ? [] : shownPanels.map((panel) => getDock(panel, isEditable));
  const getDockWidth = (side: Dock['side']) => docks.find((dock) => dock.side === side)?.width ?? 0;
  // A full sheet closes when it leads to a record, so the camera keeps the area that it returns to.
  const sheetKind = getSheetKind(sheetPanel, input);
  const isHalfSheet = sheetKind !== 'full';
  const sheetHeight = isHalfSheet ? windowSize.height * SHEET_HEIGHT_FRACTION : 0;
  const isInspectorExpected = isWide && isEditable && getDockWidth('right') === 0;

  const overlayInsets = {
    top: 0,
    left: safeArea.left + palette.width + getDockWidth('left'),
    right: safeArea.right + getDockWidth('right'),
    bottom: Math.max(safeArea.bottom + palette.height, sheetHeight, keyboardHeight),
  };
  // Above a reader's half sheet nothing floats.
  const stripHeight = isHalfSheet && !isEditable ? 0 : STRIP_HEIGHT;
  return {
    paletteMode: palette.mode,
    canFoldPalette: palette.canFold,
    trayHeight: palette.height,
    docks,
    sheetPanel,
    sheetKind,
    reservedWidth: isInspectorExpected ? PANEL_LAYOUTS.inspector.width : 0,
    overlayInsets,
    coveredInsets: {
      ...overlayInsets,
      top: input.isReadOnly ? STRIP_HEIGHT : 0,
      bottom: overlayInsets.bottom + stripHeight + barCount * BAR_HEIGHT,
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
