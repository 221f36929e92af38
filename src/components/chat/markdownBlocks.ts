import MarkdownIt, { type Token } from 'markdown-it';

export interface TextSpan {
  text: string;
  isBold?: boolean;
  isItalic?: boolean;
  isCode?: boolean;
  isStruck?: boolean;
}

/** Nested lists and quotes are flattened into blocks with a depth. */
export interface TextBlock {
  kind: 'paragraph' | 'heading' | 'code' | 'quote';
  spans: TextSpan[];
  listDepth: number;
  /** The bullet or number of a list item's first block. */
  marker?: string;
}

/** A token with the tokens between it and its closing token. */
interface TokenNode {
  token: Token;
  children: TokenNode[];
}

// Text past one of these limits stays plain.
const MAX_FORMATTED_LENGTH = 20_000;
/** The parser fills every row of a table to the width of its header. */
const MAX_CELL_COUNT = 6000;
/** Each span is a native text node. */
const MAX_SPAN_COUNT = 2000;
/** A table repeats its headings in every row, so the result can be longer than the source. */
const MAX_RESULT_LENGTH = 3 * MAX_FORMATTED_LENGTH;
/** The parser drops the blocks that nest deeper, and the functions below recurse per level. */
const MAX_NESTING = 24;

const FORMATS_BY_TYPE: Record<string, Omit<TextSpan, 'text'>> = {
  strong_open: { isBold: true },
  em_open: { isItalic: true },
  s_open: { isStruck: true },
  code_inline: { isCode: true },
};

/** Parsing runs during rendering, and markdown-it takes linear time on unmatched delimiters. */
const parser = new MarkdownIt({ maxNesting: MAX_NESTING });

function isTooLargeToParse(text: string): boolean {
  if (text.length > MAX_FORMATTED_LENGTH) return true;
  const lines = text.split(/\r\n?|\n/);
  return lines.some((line) => line.split('|').length * lines.length > MAX_CELL_COUNT);
}

function isNestedTooDeeply(tokens: readonly Token[]): boolean {
  return tokens.some(
    ({ level, children }) => level >= MAX_NESTING - 1 || isNestedTooDeeply(children ?? []),
  );
}

function buildTree(tokens: readonly Token[]): TokenNode[] {
  const roots: TokenNode[] = [];
  const openNodes: TokenNode[] = [];
  for (const token of tokens) {
    if (token.nesting === -1) {
      openNodes.pop();
      continue;
    }
    const node = { token, children: buildTree(token.children ?? []) };
    (openNodes.at(-1)?.children ?? roots).push(node);
    if (token.nesting === 1) openNodes.push(node);
  }
  return roots;
}

/** A link keeps its label and an image its alternative text. No address is loaded or opened. */
function toSpans(nodes: readonly TokenNode[], format: Omit<TextSpan, 'text'> = {}): TextSpan[] {
  return nodes.flatMap(({ token: { type, content }, children }): TextSpan[] => {
    if (type === 'softbreak' || type === 'hardbreak') return [{ text: '\n' }];
    const innerFormat = { ...format, ...FORMATS_BY_TYPE[type] };
    if (children.length > 0) return toSpans(children, innerFormat);
    return content ? [{ ...innerFormat, text: content }] : [];
  });
}

/** A table is too wide for the panel, so each row becomes a list item of "heading: value" lines. */
function toTableBlocks(table: TokenNode, listDepth: number): TextBlock[] {
  const [headerRow, ...rows] = table.children.flatMap((section) => section.children);
  const headings = (headerRow?.children ?? []).map((cell) =>
    toSpans([cell])
      .map(({ text }) => text)
      .join(''),
  );
  return rows.map(({ children: cells }) => ({
    kind: 'paragraph',
    listDepth: listDepth + 1,
    marker: '•',
    spans: cells.flatMap((cell, index) =>
      index === 0
        ? toSpans([cell], { isBold: true })
        : [{ text: `\n${headings[index]}: ` }, ...toSpans([cell])],
    ),
  }));
}

function toListBlocks({ token, children }: TokenNode, listDepth: number): TextBlock[] {
  const start = Number(token.attrGet('start') ?? 1);
  return children.flatMap((item, itemIndex) => {
    const marker = token.type === 'ordered_list_open' ? `${start + itemIndex}.` : '•';
    const [first, ...others] = toBlocks(item.children, listDepth + 1);
    return first ? [{ ...first, marker }, ...others] : [];
  });
}

function toBlocks(nodes: readonly TokenNode[], listDepth: number): TextBlock[] {
  return nodes.flatMap((node): TextBlock[] => {
    const { token, children } = node;
    switch (token.type) {
      case 'paragraph_open':
        return [{ kind: 'paragraph', listDepth, spans: toSpans(children) }];
      case 'heading_open':
        return [{ kind: 'heading', listDepth, spans: toSpans(children) }];
      case 'fence':
      case 'code_block':
        return [
          { kind: 'code', listDepth, spans: [{ text: token.content.trimEnd(), isCode: true }] },
        ];
      case 'blockquote_open':
        return toBlocks(children, listDepth).map((block) => ({ ...block, kind: 'quote' }));
      case 'table_open':
        return toTableBlocks(node, listDepth);
      case 'bullet_list_open':
      case 'ordered_list_open':
        return toListBlocks(node, listDepth);
      default:
        return [];
    }
  });
}

function isTooLargeToDraw(blocks: readonly TextBlock[]): boolean {
  const spans = blocks.flatMap((block) => block.spans);
  const length = spans.reduce((sum, { text }) => sum + text.length, 0);
  return Math.max(spans.length, blocks.length) > MAX_SPAN_COUNT || length > MAX_RESULT_LENGTH;
}

export function parseMarkdown(text: string): TextBlock[] {
  const plainBlocks: TextBlock[] = [{ kind: 'paragraph', listDepth: 0, spans: [{ text }] }];
  if (isTooLargeToParse(text)) return plainBlocks;
  const tokens = parser.parse(text, {});
  if (isNestedTooDeeply(tokens)) return plainBlocks;
  const blocks = toBlocks(buildTree(tokens), 0);
  return isTooLargeToDraw(blocks) ? plainBlocks : blocks;
}
