import { CHARACTER_WIDTH } from '../../model/appearance/fontSizes';
import { applyOpacity } from './colorMath';
import { alignText, type Painter, type TextLayout } from './painter';

/** Below this scale, the default label is under 4.5 points or pixels high and cannot be read. */
export const MIN_LABEL_SCALE = 1 / 3;
/** The smallest font size that is drawn just below MIN_LABEL_SCALE. */
const FIRST_MIN_FONT_SIZE = 16;
const BAR_OPACITY = 0.22;

/** It doubles each time that the scale halves, so that a pinch rarely changes what is drawn. */
export function getMinFontSize(scale: number): number {
  if (scale >= MIN_LABEL_SCALE) return 0;
  return FIRST_MIN_FONT_SIZE * 2 ** Math.floor(Math.log2(MIN_LABEL_SCALE / scale));
}

/** A painter that draws text below `minFontSize` as a translucent bar, which needs no paragraph. */
export function skipSmallText(painter: Painter, minFontSize: number): Painter {
  return {
    ...painter,
    layOutText(text, style, boxes): TextLayout {
      if (style.fontSize >= minFontSize) return painter.layOutText(text, style, boxes);
      const [box] = boxes;
      const width = Math.min(text.length * style.fontSize * CHARACTER_WIDTH, box.width);
      const bounds = alignText({ width, height: style.fontSize * 0.7 }, box, style);
      const fill = applyOpacity(style.color, BAR_OPACITY);
      return { bounds, draw: () => painter.drawRectangle(bounds, bounds.height / 2, { fill }) };
    },
  };
}
