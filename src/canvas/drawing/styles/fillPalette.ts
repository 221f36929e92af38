import { FILL_COLORS } from '../../../model/appearance/fillColors';
import { findArchiFillLayer } from '../../../model/appearance/toolDefaultFills';
import type { LayerColors, ThemeColors } from '../../../theme/colors';
import { ensureContrast, isDarkColor, isPaleColor, transferTint } from '../colorMath';

const MIN_OUTLINE_CONTRAST = 4;

const NAMED_HEXES: ReadonlySet<string> = new Set(FILL_COLORS.map(({ hex }) => hex));

/**
 * How a stated fill is drawn, so that a view has one palette however its shapes got their fill.
 * Archi's defaults, which its exchange files state on every shape, become the theme's. In the dark
 * theme any other pale fill becomes a dark tone, as the layers do.
 */
export function getThemedFill(hex: string, colors: ThemeColors): LayerColors {
  const layer = findArchiFillLayer(hex);
  if (layer) return colors.layers[layer];
  const isToned = isDarkColor(colors.canvasBackground) && isPaleColor(hex) && !NAMED_HEXES.has(hex);
  const fill = isToned ? transferTint(hex, colors.surfaceBackground) : hex;
  return { fill, stroke: ensureContrast(hex, fill, MIN_OUTLINE_CONTRAST) };
}
