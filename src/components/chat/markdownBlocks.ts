import MarkdownIt, { type Token } from 'markdown-it';

export interface TextSpan {
  text: string;
  isBold?: boolean;
  isItalic?: boolean;
  isCode?: boolean;
  isStrikethrough?: boolean;
  /** The element whose name this span is. */
  elementId?: string;
}

/** Nested lists and quotes are flattened into blocks with a depth. */
export interface TextBlock {
  kind: 'paragraph' | 'heading' | 'code' | 'quote';
  spans: TextSpan[];
  listDepth: number;
  /** The bullet or number of a list item's first block. */
  marker?: string;
  /** Of a task list's item, which has a checkbox for a marker. */
  isChecked?: boolean;
}

/** The first row is the header. */
export interface TableBlock {
  kind: 'table';
  rows: TextSpan[][][];
}

type Block = TextBlock | TableBlock;

export type SpanSplitter = (span: TextSpan) => TextSpan[];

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
/** The parser drops the blocks that nest deeper, and the functions below recurse per level. */
const MAX_NESTING = 24;

const TASK_PATTERN = /^\[([ xX])\] /;

const FORMATS_BY_TYPE: Record<string, Omit<TextSpan, 'text'>> = {
  strong_open: { isBold: true },
  em_open: { isItalic: true },
  s_open: { isStrikethrough: true },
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

function toTableBlock(table: TokenNode): TableBlock {
  const rows = table.children.flatMap((section) => section.children);
  return { kind: 'table', rows: rows.map((row) => row.children.map((cell) => toSpans([cell]))) };
}

function addListMarker(block: TextBlock, marker: string): TextBlock {
  const [first, ...others] = block.spans;
  const [taskPrefix, state] = TASK_PATTERN.exec(first?.text ?? '') ?? [];
  if (!first || !taskPrefix) return { ...block, marker };
  const spans = [{ ...first, text: first.text.slice(taskPrefix.length) }, ...others];
  return { ...block, spans, isChecked: state !== ' ' };
}

function toListBlocks({ token, children }: TokenNode, listDepth: number): Block[] {
  const start = Number(token.attrGet('start') ?? 1);
  return children.flatMap((item, itemIndex) => {
    const marker = token.type === 'ordered_list_open' ? `${start + itemIndex}.` : '•';
    const [first, ...others] = toBlocks(item.children, listDepth + 1);
    if (!first) return [];
    return [first.kind === 'table' ? first : addListMarker(first, marker), ...others];
  });
}

function toBlocks(nodes: readonly TokenNode[], listDepth: number): Block[] {
  return nodes.flatMap((node): Block[] => {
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
        return toBlocks(children, listDepth).map((block) =>
          block.kind === 'table' ? block : { ...block, kind: 'quote' },
        );
      case 'table_open':
        return [toTableBlock(node)];
      case 'bullet_list_open':
      case 'ordered_list_open':
        return toListBlocks(node, listDepth);
      default:
        return [];
    }
  });
}

function splitSpans(block: Block, splitSpan: SpanSplitter): Block {
  return block.kind === 'table'
    ? { ...block, rows: block.rows.map((cells) => cells.map((spans) => spans.flatMap(splitSpan))) }
    : { ...block, spans: block.spans.flatMap(splitSpan) };
}

/** An empty cell or block is a native node too. */
function isTooLargeToDraw(blocks: readonly Block[]): boolean {
  const spanLists = blocks.flatMap((block) =>
    block.kind === 'table' ? block.rows.flat() : [block.spans],
  );
  return Math.max(spanLists.length, spanLists.flat().length) > MAX_SPAN_COUNT;
}

export function parseMarkdown(text: string, splitSpan: SpanSplitter = (span) => [span]): Block[] {
  const plainBlocks: Block[] = [{ kind: 'paragraph', listDepth: 0, spans: [{ text }] }];
  if (isTooLargeToParse(text)) return plainBlocks;
  const tokens = parser.parse(text, {});
  if (isNestedTooDeeply(tokens)) return plainBlocks;
  const blocks = toBlocks(buildTree(tokens), 0).map((block) => splitSpans(block, splitSpan));
  return isTooLargeToDraw(blocks) ? plainBlocks : blocks;
}
