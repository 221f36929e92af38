import type { Bounds } from '../../geometry/bounds';
import type { Model } from '../../model/records';
import type { PrintDocument } from '../../services/sharing';
import { escapeMarkup } from '../markup';
import { createShapesDrawing } from '../paper';
import { createSvgDefinitions } from '../svg/svgDefinitions';
import { getViewTitle } from '../viewTitle';
import { createHtmlDocument } from './htmlDocument';
import { chooseOrientation, formatFigure } from './viewFigure';

/** One page with the view, or its part in `area`, turned to suit it. Undefined when that is empty. */
export function createViewPage(
  model: Model,
  viewId: string,
  area?: Bounds,
): PrintDocument | undefined {
  const drawing = createShapesDrawing(model, viewId, area);
  if (!drawing) return undefined;
  const { title, subtitle = '' } = getViewTitle(model, viewId);
  const orientation = chooseOrientation([drawing.bounds]);
  const definitions = createSvgDefinitions();
  const body = `<section>
<header><h2>${escapeMarkup(title)}</h2><p class="muted">${escapeMarkup(subtitle)}</p></header>
${formatFigure({ model, orientation, definitions }, viewId, drawing)}
</section>`;
  return createHtmlDocument({ title, orientation, body, definitions });
}
