import { STYLE_TAG_NAME } from './xmlNode';

/** In characters. A longer style is parsed each time, which bounds the cost of a lookup. */
const MAX_STYLE_LENGTH = 1000;
const END_TAG = `</${STYLE_TAG_NAME}>`;

/** The well-formed styles of one document, by their source text. */
export interface StyleRegistry {
  addStyle(startOffset: number, style: OriginalStyle): void;
  /** The added style whose source text is repeated at `startOffset`. */
  findOriginal(startOffset: number): OriginalStyle | undefined;
}

interface OriginalStyle {
  tagIndex: number;
  sourceLength: number;
  /** The number of tags that enclose it. */
  depth: number;
}

export function createStyleRegistry(text: string): StyleRegistry {
  const stylesBySource = new Map<string, OriginalStyle>();
  /** Kept between lookups, so that no part of `text` is searched twice. -1 after the last END_TAG. */
  let endTagOffset = 0;
  return {
    addStyle(startOffset, style) {
      stylesBySource.set(text.slice(startOffset, startOffset + style.sourceLength), style);
    },
    findOriginal(startOffset) {
      if (endTagOffset >= 0 && endTagOffset < startOffset)
        endTagOffset = text.indexOf(END_TAG, startOffset);
      if (endTagOffset < 0 || endTagOffset - startOffset > MAX_STYLE_LENGTH) return undefined;
      return stylesBySource.get(text.slice(startOffset, endTagOffset + END_TAG.length));
    },
  };
}
