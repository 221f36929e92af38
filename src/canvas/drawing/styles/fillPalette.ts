import { FILL_COLORS } from '../../../model/appearance/fillColors';
import type { Layer } from '../../../notation/layers';
import type { LayerColors, ThemeColors } from '../../../theme/colors';
import { ensureContrast, isDarkColor, isPaleColor, transferTint } from '../colorMath';

const MIN_OUTLINE_CONTRAST = 4;

/**
 * Archi's default fills, which its exchange files state on every shape. They are drawn in the
 * theme's colours, so that a view has one palette however its shapes got their fill.
 */
const LAYERS_BY_ARCHI_FILL = new Map<string, Layer>([
  ['#f5deaa', 'strategy'],
  ['#ffffb5', 'business'],
  ['#b5ffff', 'application'],
  ['#c9e7b7', 'technology'],
  ['#ccccff', 'motivation'],
  ['#ffe0e0', 'implementation'],
]);

const NAMED_HEXES: ReadonlySet<string> = new Set(FILL_COLORS.map(({ hex }) => hex));

/** How a stated fill is drawn. In the dark theme a pale one becomes a dark tone, as the layers do. */
export function getThemedFill(hex: string, colors: ThemeColors): LayerColors {
  const layer = LAYERS_BY_ARCHI_FILL.get(hex);
  if (layer) return colors.layers[layer];
  const isToned = isDarkColor(colors.canvasBackground) && isPaleColor(hex) && !NAMED_HEXES.has(hex);
  const fill = isToned ? transferTint(hex, colors.surfaceBackground) : hex;
  return { fill, stroke: ensureContrast(hex, fill, MIN_OUTLINE_CONTRAST) };
}
