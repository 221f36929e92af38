/** A paragraph, or a list item when it has a marker. */
export interface PlainTextBlock {
  text: string;
  /** "•", or the item's number or letter as written. */
  marker?: string;
  isNested?: boolean;
}

const LIST_ITEM_PATTERN = /^(\s*)(?:[-*+–]\s|[•·▪◦]|(\d{1,3}[.)]|[a-z]\))\s)\s*(\S.*)$/;

/**
 * Splits a description at blank lines and list items. It is not Markdown: every other character stays
 * as it was typed. An item is nested when it is indented further than the first of its list.
 */
export function parseTextBlocks(text: string): PlainTextBlock[] {
  const blocks: PlainTextBlock[] = [];
  let openBlock: PlainTextBlock | undefined;
  let listIndent: number | undefined;
  for (const line of text.split(/\r\n?|\n/)) {
    const [, indent = '', number, itemText] = LIST_ITEM_PATTERN.exec(line) ?? [];
    if (line.trim() === '') {
      openBlock = undefined;
    } else if (itemText !== undefined) {
      listIndent ??= indent.length;
      openBlock = { text: itemText, marker: number ?? '•', isNested: indent.length > listIndent };
      blocks.push(openBlock);
    } else if (openBlock && (!openBlock.marker || /^\s/.test(line))) {
      openBlock.text += `\n${openBlock.marker ? line.trim() : line}`;
    } else {
      listIndent = undefined;
      openBlock = { text: line };
      blocks.push(openBlock);
    }
  }
  return blocks;
}
