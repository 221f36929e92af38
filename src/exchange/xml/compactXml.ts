const CDATA_SECTION = /(<!\[CDATA\[[\s\S]*?(?:\]\]>|$))/;
const INDENTED_START_TAG = />[\r\n]\s*<(?=\w)/g;
const STYLE_BLOCK =
  /<style(?: lineWidth="\d+")?>(?:\s*<\/?(?:fillColor|lineColor|font|color)\b[^<>]*>){1,8}\s*<\/style>/g;

/** The attribute of a style in `body` that gives the index of its content in `stylePool`. */
export const POOL_INDEX_ATTRIBUTE = 'lintel-pool-index';

/** Two XML documents, which are both well-formed exactly when their source is. */
export interface CompactXml {
  body: string;
  /** A root whose children are the distinct style blocks. */
  stylePool: string;
}

/**
 * More than half of a typical file is indentation and a few styles, repeated for every shape. Without
 * them the validator and the parser, which dominate an import, have half the work.
 */
export function compactXml(text: string): CompactXml {
  const indexesByStyle = new Map<string, number>();

  function poolStyle(style: string): string {
    const index = indexesByStyle.get(style) ?? indexesByStyle.size;
    indexesByStyle.set(style, index);
    return `<style ${POOL_INDEX_ATTRIBUTE}="${index}"/>`;
  }

  // Splitting on a capturing pattern puts the CDATA sections, which are text, at the odd indexes.
  const segments = text
    .split(CDATA_SECTION)
    .map((segment, index) =>
      index % 2 === 1
        ? segment
        : segment.replace(INDENTED_START_TAG, '><').replace(STYLE_BLOCK, poolStyle),
    );
  return {
    body: segments.join(''),
    stylePool: `<pool>${[...indexesByStyle.keys()].join('')}</pool>`,
  };
}
