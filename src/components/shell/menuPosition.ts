import type { Bounds, Size } from '../../geometry/bounds';

const ANCHOR_GAP = 4;

interface MenuPosition {
  left: number;
  width: number;
  maxHeight: number;
  top?: number;
  bottom?: number;
}

/** Places a menu inside `area`: below its anchor where it fits, otherwise on the side with more room. */
export function getMenuPosition(
  anchor: Bounds,
  menuSize: Size,
  area: Bounds,
  windowSize: Size,
): MenuPosition {
  const width = Math.min(Math.max(menuSize.width, anchor.width), area.width);
  const isAnchorOnRight = anchor.x + anchor.width / 2 > windowSize.width / 2;
  const alignedLeft = isAnchorOnRight ? anchor.x + anchor.width - width : anchor.x;
  const left = Math.min(Math.max(alignedLeft, area.x), area.x + area.width - width);

  const top = anchor.y + anchor.height + ANCHOR_GAP;
  const heightBelow = area.y + area.height - top;
  const heightAbove = anchor.y - ANCHOR_GAP - area.y;
  if (heightBelow >= menuSize.height || heightBelow >= heightAbove)
    return { left, width, top, maxHeight: heightBelow };
  return { left, width, bottom: windowSize.height - anchor.y + ANCHOR_GAP, maxHeight: heightAbove };
}
