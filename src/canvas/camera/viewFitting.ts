import { type Bounds, type Size } from '../../geometry/bounds';
import type { Viewport } from '../../model/records';
import { fitViewport, getFitZoom, panViewportTo } from './viewportMath';

/** Surface points between the view and the reserved strip. */
const RESERVED_MARGIN = 20;
/** Surface points that a selected node's connect handle needs beyond `RESERVED_MARGIN`. */
const CONNECT_HANDLE_WIDTH = 40;

/** What the fitted view keeps clear of, inside the visible area. */
interface FitObstacles {
  /** The legend in the top-right corner, with its margin. */
  legendSize?: Size;
  /** A strip on the right that a panel may soon cover. It is avoided only where that costs no zoom. */
  reservedWidth?: number;
}

/** `area` without the legend's column or row, whichever leaves `content` larger. */
function excludeLegend(content: Bounds, area: Bounds, legendSize: Size | undefined): Bounds {
  if (!legendSize) return area;
  const beside = { ...area, width: area.width - legendSize.width };
  const below = { ...area, y: area.y + legendSize.height, height: area.height - legendSize.height };
  const larger = getFitZoom(content, beside) >= getFitZoom(content, below) ? beside : below;
  return getFitZoom(content, larger) > 0 ? larger : area;
}

/** The viewport that shows the whole of `content` in `area`, at any zoom up to `maxZoom`, by default 100%. */
export function fitView(
  content: Bounds,
  area: Bounds,
  { legendSize, reservedWidth = 0, maxZoom }: FitObstacles & { maxZoom?: number },
): Viewport {
  const fitArea = excludeLegend(content, area, legendSize);
  const centered = fitViewport(content, fitArea, maxZoom);
  const spareWidth =
    area.width - reservedWidth - content.width * centered.zoom - 2 * RESERVED_MARGIN;
  if (spareWidth < 0) return centered;
  const canFitHandle = reservedWidth > 0 && spareWidth >= CONNECT_HANDLE_WIDTH;
  const stripWidth = reservedWidth + (canFitHandle ? CONNECT_HANDLE_WIDTH : 0);
  const narrowArea = { ...fitArea, width: Math.min(fitArea.width, area.width - stripWidth) };
  return panViewportTo(centered, content, narrowArea, RESERVED_MARGIN);
}
