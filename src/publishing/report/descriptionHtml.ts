import { parseTextBlocks, type PlainTextBlock } from '../../model/wording/textBlocks';
import { escapeMarkup } from '../markup';

function formatBlock(
  { text, marker, isNested }: PlainTextBlock,
  index: number,
  blocks: PlainTextBlock[],
) {
  const content = escapeMarkup(text);
  if (!marker) return `<p dir="auto">${content}</p>`;
  const listStart = blocks[index - 1]?.marker ? '' : '<ul>';
  const listEnd = blocks[index + 1]?.marker ? '' : '</ul>';
  const item = `<span class="marker">${escapeMarkup(marker)}</span><span dir="auto">${content}</span>`;
  return `${listStart}<li${isNested ? ' class="nested"' : ''}>${item}</li>${listEnd}`;
}

/** Paragraphs and lists, as the details panel shows them. Empty for a blank description. */
export function formatDescription(description: string): string {
  const blocks = parseTextBlocks(description);
  return blocks.length > 0 ? `<div class="text">${blocks.map(formatBlock).join('')}</div>` : '';
}
