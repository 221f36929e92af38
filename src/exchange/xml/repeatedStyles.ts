import { STYLE_TAG_NAME } from './xmlNode';

/** In characters. A longer style is parsed each time, which bounds the search for its end tag. */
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
  return {
    addStyle(startOffset, style) {
      stylesBySource.set(text.slice(startOffset, startOffset + style.sourceLength), style);
    },
    findOriginal(startOffset) {
      const excerpt = text.slice(startOffset, startOffset + MAX_STYLE_LENGTH);
      return stylesBySource.get(excerpt.slice(0, excerpt.indexOf(END_TAG) + END_TAG.length));
    },
  };
}
