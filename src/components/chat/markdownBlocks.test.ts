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

  it('keeps the rows and cells of a table', () => {
    expect(parseMarkdown('| Name |\n|-|\n| CRM |')).toEqual([
      { kind: 'table', rows: [[[{ text: 'Name' }]], [[{ text: 'CRM' }]]] },
    ]);
  });

  it('reads the checkboxes of a task list', () => {
    expect(parseMarkdown('- [x] a\n- [ ] b')).toMatchObject([
      { isChecked: true, spans: [{ text: 'a' }] },
      { isChecked: false, spans: [{ text: 'b' }] },
    ]);
  });

  it('decodes entities', () => {
    expect(getPlainText('R&amp;D &#233; &rarr;')).toEqual(['R&D é →']);
  });

  it('keeps the line breaks of a paragraph and of a code block', () => {
    expect(getPlainText('a\nb\n\n```\nc\nd\n```')).toEqual(['a\nb', 'c\nd']);
  });

  it('keeps unmatched emphasis as one span of text', () => {
    const text = '*a '.repeat(6333).trim();
    expect(parseMarkdown(text)).toEqual([{ kind: 'paragraph', listDepth: 0, spans: [{ text }] }]);
  });

  it.each([
    ['thousands of spans', '*a* '.repeat(4000)],
    [
      'a table with millions of cells',
      `${'|a'.repeat(2000)}\n${'|-'.repeat(2000)}\n${'a\n'.repeat(5000)}`,
    ],
    ['deeply nested emphasis', `${'*a '.repeat(3000)}${'a* '.repeat(3000)}`],
    ['a deeply nested list', `${'- '.repeat(40)}a`],
  ])('leaves %s plain', (_, text) => {
    expect(getPlainText(text)).toEqual([text]);
  });

  it('leaves deeply nested text plain', () => {
    expect(getPlainText('>'.repeat(5000))).toEqual(['>'.repeat(5000)]);
  });
});
