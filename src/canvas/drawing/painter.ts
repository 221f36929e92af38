import type { Bounds, Point, Size } from '../../geometry/bounds';
import type { TextAlignment, TextPosition } from '../../model/appearance/style';
import type { Image } from '../../model/records';
import type { ThemeColors } from '../../theme/colors';

export interface Stroke {
  color: string;
  width: number;
  /** Alternating lengths of dashes and gaps. */
  dash?: readonly number[];
}

/** A linear gradient between two points, in the coordinates of the primitive that it fills. */
export interface Gradient {
  start: Point;
  end: Point;
  colors: readonly [start: string, end: string];
}

/** Colours are `#rrggbb` or `#rrggbbaa`. Strokes have round caps and joins. */
export interface Appearance {
  fill?: string | Gradient;
  stroke?: Stroke;
}

export interface TextStyle {
  color: string;
  /** The preferred size. Text that does not fit is set smaller, and at last cut off. */
  fontSize: number;
  weight: 'regular' | 'medium' | 'bold';
  isItalic?: boolean;
  isUnderlined?: boolean;
  align: TextAlignment;
  verticalAlign: TextPosition;
}

export type TextBoxes = readonly [Bounds, ...Bounds[]];

export interface TextLayout {
  /** The tight bounds of the lines. */
  bounds: Bounds;
  /** Valid until the next call of `layOutText`. */
  draw(): void;
}

/** The drawing primitives. The canvas, thumbnails, shared images and glyphs all go through them. */
export interface Painter {
  colors: ThemeColors;
  /** Corner glyphs, line markers and dashes are too small to see, and are not drawn. */
  isDetailOmitted?: boolean;
  drawRectangle(bounds: Bounds, cornerRadius: number, appearance: Appearance): void;
  drawCircle(center: Point, radius: number, appearance: Appearance): void;
  drawPolyline(points: readonly Point[], stroke: Stroke): void;
  drawPolygon(points: readonly Point[], appearance: Appearance): void;
  /** `appearance` is scaled with the path. */
  drawSvgPath(pathData: string, origin: Point, scale: number, appearance: Appearance): void;
  /** Sets the text as large as possible in the first of the alternative `boxes` that takes it. */
  layOutText(text: string, style: TextStyle, boxes: TextBoxes): TextLayout;
  /** In pixels. Undefined for an image that cannot be decoded. */
  measureImage(image: Image): Size | undefined;
  /** Stretches an image that can be decoded to `bounds`, and shows the part inside `clip`. */
  drawImage(image: Image, bounds: Bounds, clip: Bounds, opacity: number): void;
}

/** A drawing that needs only the primitives, so that any painter can draw it. */
export interface PortableDrawing {
  bounds: Bounds;
  draw(painter: Painter): void;
}

const ALIGNMENT_FRACTIONS = { left: 0, top: 0, center: 0.5, middle: 0.5, right: 1, bottom: 1 };

/** The bounds of lines of this size inside `box`. */
export function alignText({ width, height }: Size, box: Bounds, style: TextStyle): Bounds {
  return {
    x: box.x + (box.width - width) * ALIGNMENT_FRACTIONS[style.align],
    y: box.y + (box.height - height) * ALIGNMENT_FRACTIONS[style.verticalAlign],
    width,
    height,
  };
}
