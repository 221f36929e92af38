import { lexer, type MarkedToken, type Token } from 'marked';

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

/** The lexer recurses once per nesting level, so text that nests deeper than this stays plain. */
const DEEP_NESTING = /^(?:[ \t]*(?:>|[-*+] |\d+[.)] )){12}|^[ \t]{48}|[*_~[]{24}/m;
const MAX_FORMATTED_LENGTH = 20_000;

/** A link keeps its label and an image its alternative text. No address is loaded or opened. */
function toSpans(tokens: readonly Token[], format: Omit<TextSpan, 'text'> = {}): TextSpan[] {
  return (tokens as MarkedToken[]).flatMap((token): TextSpan[] => {
    switch (token.type) {
      case 'strong':
        return toSpans(token.tokens, { ...format, isBold: true });
      case 'em':
        return toSpans(token.tokens, { ...format, isItalic: true });
      case 'del':
        return toSpans(token.tokens, { ...format, isStruck: true });
      case 'codespan':
        return [{ ...format, text: token.text, isCode: true }];
      case 'br':
        return [{ text: '\n' }];
      case 'link':
        return toSpans(token.tokens, format);
      default:
        return [{ ...format, text: 'text' in token ? token.text : token.raw }];
    }
  });
}

/** A table is too wide for the panel, so each row becomes a list item of "heading: value" lines. */
function toTableBlocks(
  { header, rows }: Extract<MarkedToken, { type: 'table' }>,
  listDepth: number,
): TextBlock[] {
  return rows.map((cells) => ({
    kind: 'paragraph',
    listDepth: listDepth + 1,
    marker: '•',
    spans: cells.flatMap(({ tokens }, index) =>
      index === 0
        ? toSpans(tokens, { isBold: true })
        : [
            { text: '\n' },
            ...toSpans(header[index]?.tokens ?? []),
            { text: ': ' },
            ...toSpans(tokens),
          ],
    ),
  }));
}

function toBlocks(tokens: readonly Token[], listDepth: number): TextBlock[] {
  return (tokens as MarkedToken[]).flatMap((token): TextBlock[] => {
    switch (token.type) {
      case 'space':
      case 'hr':
      case 'def':
        return [];
      case 'heading':
        return [{ kind: 'heading', listDepth, spans: toSpans(token.tokens) }];
      case 'code':
        return [{ kind: 'code', listDepth, spans: [{ text: token.text, isCode: true }] }];
      case 'blockquote':
        return toBlocks(token.tokens, listDepth).map((block) => ({ ...block, kind: 'quote' }));
      case 'table':
        return toTableBlocks(token, listDepth);
      case 'list':
        return token.items.flatMap((item, itemIndex) => {
          const marker = token.ordered ? `${Number(token.start) + itemIndex}.` : '•';
          const [first, ...others] = toBlocks(item.tokens, listDepth + 1);
          return first ? [{ ...first, marker }, ...others] : [];
        });
      default: {
        const inlineTokens = ('tokens' in token && token.tokens) || [token];
        return [{ kind: 'paragraph', listDepth, spans: toSpans(inlineTokens) }];
      }
    }
  });
}

export function parseMarkdown(text: string): TextBlock[] {
  if (text.length > MAX_FORMATTED_LENGTH || DEEP_NESTING.test(text))
    return [{ kind: 'paragraph', listDepth: 0, spans: [{ text }] }];
  return toBlocks(lexer(text), 0);
}
