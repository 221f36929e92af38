import type {
  SkParagraph,
  SkParagraphBuilder,
  SkPicture,
  SkTypefaceFontProvider,
} from '@shopify/react-native-skia';

import { expandBounds, getArea, type Size } from '../../geometry/bounds';
import { getLineHeight, LINE_HEIGHT_FACTOR } from '../../layout/labels/textMetrics';
import { listFittingFontSizes } from '../../model/appearance/fontSizes';
import { FONT_FAMILIES } from '../../theme/tokens';
import { createCache } from './cache';
import type { TextStyle } from './painter';
import type { RecordCanvas } from './pictures';
import type { SkiaApi } from './skiaApi';

const UNLIMITED_WIDTH = 100_000;
const MAX_CACHED_TEXT_COUNT = 3000;
const MAX_CACHED_BUILDER_COUNT = 64;

export interface FittedText extends Size {
  /** The lines, from the left edge of their box and the top of the first line. */
  picture: SkPicture;
  boxIndex: number;
}

export type TextFitter = (
  text: string,
  style: TextStyle,
  boxes: readonly [Size, ...Size[]],
) => FittedText;

/** The largest of `boxes` that is at least `wordWidth` wide, or else the widest. */
export function findTruncationBox<Box extends Size>(
  boxes: readonly [Box, ...Box[]],
  wordWidth: number,
): Box {
  const wideBoxes = boxes.filter(({ width }) => width >= wordWidth);
  return wideBoxes.length > 0
    ? wideBoxes.reduce((best, box) => (getArea(box) > getArea(best) ? box : best))
    : boxes.reduce((best, box) => (box.width > best.width ? box : best));
}

export function createTextFitter(
  api: SkiaApi,
  fonts: SkTypefaceFontProvider,
  recordCanvas: RecordCanvas,
): TextFitter {
  const { Skia, FontSlant, TextAlign, TextDecoration } = api;
  const textAligns = { left: TextAlign.Left, center: TextAlign.Center, right: TextAlign.Right };
  // Each builder owns a font collection, which is too costly to create per label.
  const builders = createCache<SkParagraphBuilder>(MAX_CACHED_BUILDER_COUNT);
  const fittedTexts = createCache<FittedText>(MAX_CACHED_TEXT_COUNT, ({ picture }) =>
    picture.dispose(),
  );

  function buildParagraph(text: string, style: TextStyle, fontSize: number, maxLines?: number) {
    const builder = builders.getOrCreate(`${style.align} ${maxLines}`, () =>
      Skia.ParagraphBuilder.Make(
        {
          textAlign: textAligns[style.align],
          replaceTabCharacters: true,
          // The native binding throws on a key whose value is undefined.
          ...(maxLines === undefined ? {} : { maxLines, ellipsis: '…' }),
        },
        fonts,
      ),
    );
    const color = Skia.Color(style.color);
    builder.reset();
    builder.pushStyle({
      color,
      fontSize,
      fontFamilies: [FONT_FAMILIES[style.weight]],
      fontStyle: { slant: style.isItalic ? FontSlant.Italic : FontSlant.Upright },
      decoration: style.isUnderlined ? TextDecoration.Underline : TextDecoration.NoDecoration,
      decorationColor: color,
      heightMultiplier: LINE_HEIGHT_FACTOR,
    });
    return builder.addText(text.replace(/\r\n?/g, '\n')).build();
  }

  /** The native binding charges Hermes 1 MB for each live paragraph, so only its picture is kept. */
  function consumeParagraph(paragraph: SkParagraph, boxIndex: number): FittedText {
    const width = paragraph.getLongestLine();
    const height = paragraph.getHeight();
    const bounds = { x: 0, y: 0, width: paragraph.getMaxWidth(), height };
    const picture = recordCanvas(expandBounds(bounds, height), (canvas) =>
      paragraph.paint(canvas, 0, 0),
    );
    paragraph.dispose();
    return { picture, boxIndex, width, height };
  }

  const fitText: TextFitter = (text, style, boxes) => {
    const fontSizes = listFittingFontSizes(style.fontSize);
    let wordWidth = 0;
    for (const fontSize of fontSizes) {
      const paragraph = buildParagraph(text, style, fontSize);
      // Skia reports the widest word correctly only from a layout that breaks none.
      paragraph.layout(UNLIMITED_WIDTH);
      wordWidth = Math.ceil(paragraph.getMinIntrinsicWidth());
      const boxIndex = boxes.findIndex(({ width, height }) => {
        if (wordWidth > width) return false;
        paragraph.layout(width);
        return paragraph.getHeight() <= height;
      });
      if (boxIndex >= 0) return consumeParagraph(paragraph, boxIndex);
      paragraph.dispose();
    }
    const minFontSize = Math.min(...fontSizes);
    const box = findTruncationBox(boxes, wordWidth);
    const maxLines = Math.max(1, Math.floor(box.height / getLineHeight(minFontSize)));
    const paragraph = buildParagraph(text, style, minFontSize, maxLines);
    paragraph.layout(box.width);
    return consumeParagraph(paragraph, boxes.indexOf(box));
  };

  return (text, style, boxes) => {
    const sizes = boxes.map(({ width, height }) => `${width}x${height}`);
    const key = `${Object.values(style).join()} ${sizes.join()} ${text}`;
    return fittedTexts.getOrCreate(key, () => fitText(text, style, boxes));
  };
}
