import type { Bounds, Point } from '../../geometry/bounds';
import type { ThemeColors } from '../../theme/colors';

export interface Stroke {
  color: string;
  width: number;
  /** Alternating lengths of dashes and gaps. */
  dash?: readonly number[];
}

export interface Appearance {
  fill?: string;
  stroke?: Stroke;
}

export interface TextStyle {
  color: string;
  /** The preferred size. Text that does not fit is set smaller, and at last cut off. */
  fontSize: number;
  weight: 'regular' | 'medium' | 'bold';
  isItalic?: boolean;
  isUnderlined?: boolean;
  align: 'left' | 'center';
  verticalAlign: 'top' | 'middle' | 'bottom';
}

export interface TextLayout {
  /** The tight bounds of the lines. */
  bounds: Bounds;
  /** Valid until the next call of `layOutText`. */
  draw(): void;
}

/** The drawing primitives. The canvas, thumbnails, shared images and glyphs all go through them. */
export interface Painter {
  colors: ThemeColors;
  drawRectangle(bounds: Bounds, cornerRadius: number, appearance: Appearance): void;
  drawCircle(center: Point, radius: number, appearance: Appearance): void;
  drawPolyline(points: readonly Point[], stroke: Stroke): void;
  drawPolygon(points: readonly Point[], appearance: Appearance): void;
  /** `appearance` is scaled with the path. */
  drawSvgPath(pathData: string, origin: Point, scale: number, appearance: Appearance): void;
  /** Sets the text as large as possible in the first of the alternative `boxes` that takes it. */
  layOutText(text: string, style: TextStyle, boxes: readonly [Bounds, ...Bounds[]]): TextLayout;
}
