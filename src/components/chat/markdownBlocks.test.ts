import { parseMarkdown } from './markdownBlocks';

function getPlainText(markdown: string): string[] {
  return parseMarkdown(markdown).map(({ spans }) => spans.map(({ text }) => text).join(''));
}

describe('parseMarkdown', () => {
  it('marks bold and code', () => {
    expect(parseMarkdown('**CRM** is `new`')[0]?.spans).toEqual([
      { text: 'CRM', isBold: true },
      { text: ' is ' },
      { text: 'new', isCode: true },
    ]);
  });

  it('numbers and indents nested lists', () => {
    expect(
      parseMarkdown('3. a\n   - b\n4. c').map(({ marker, listDepth }) => [marker, listDepth]),
    ).toEqual([
      ['3.', 1],
      ['•', 2],
      ['4.', 1],
    ]);
  });

  it('keeps only the text of links and images', () => {
    expect(
      getPlainText('[docs](https://example.invalid) ![chart](https://example.invalid/a.png)'),
    ).toEqual(['docs chart']);
  });

  it('leaves HTML and special characters as text', () => {
    expect(getPlainText('R&D <b>"x"</b> 1 < 2')).toEqual(['R&D <b>"x"</b> 1 < 2']);
  });

  it('turns a table row into labelled lines', () => {
    expect(getPlainText('| Name | Owner |\n|-|-|\n| CRM | Sales |')).toEqual(['CRM\nOwner: Sales']);
  });

  it('leaves deeply nested text plain', () => {
    expect(getPlainText('>'.repeat(5000))).toEqual(['>'.repeat(5000)]);
  });
});
