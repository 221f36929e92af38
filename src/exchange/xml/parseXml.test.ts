import fc from 'fast-check';

import { runTask } from '../../tasks/pausableTask';
import { MAX_XML_DEPTH } from '../limits';
import { describeRefusal } from '../refusal';
import { parseXml } from './parseXml';
import { serializeXml } from './serializeXml';
import { CHUNK_LENGTH } from './splitXml';

const PADDING = `<!--${' '.repeat(CHUNK_LENGTH)}-->`;

function parseText(text: string) {
  return runTask(parseXml({ text, rootName: 'model' }));
}

function findCause(text: string) {
  try {
    parseText(text);
  } catch (error) {
    return describeRefusal(error.refusal).cause;
  }
}

it('builds the same tree wherever a chunk ends', () => {
  const parts = [
    '<model xmlns:v="urn:vendor">',
    '<a x="1 > 0">',
    'one &amp; ',
    '<![CDATA[<two>]]>',
    '<v:b>',
    '<style w="1">',
    '<font>',
    '<color r="1"/>',
    '</font>',
    '</style>',
    '</v:b>',
    '</a>',
    '<a/>',
  ];

  expect(parseText(`${parts.join(PADDING)}</model>`)).toEqual(
    parseText(`${parts.join('')}</model>`),
  );
});

it('keeps the line break between two tags within a text', () => {
  expect(parseText('<model><b>one</b>\n<b>two</b></model>').text).toBe('one\ntwo');
});

it('keeps the line break between two tags of a container that is within a text', () => {
  const root = parseText('<model><name><item><b>one</b>\n<b>two</b></item></name></model>');

  expect(root.text).toBe('one\ntwo');
});

it('keeps the line break of a container without children', () => {
  expect(parseText('<model><item>\n</item></model>').text).toBe('\n');
});

it('returns one node for all repetitions of a style', () => {
  const node = '<node><style><font size="9"/></style></node>';

  const [first, second] = parseText(`<model>${node}${node}</model>`).children;

  expect(second.children[0]).toBe(first.children[0]);
});

it('builds the same tree whether styles are repeated or distinct', () => {
  const STYLES = [
    '<style><font size="9"/></style>',
    '<style lineWidth="2"></style>',
    '<style><!-- </style> --><font/></style>',
    '<style><style></style></style>',
    '<style><font/></style >',
    '<style/>',
  ];
  const { content } = fc.letrec((tie) => ({
    content: fc.array(tie('part'), { maxLength: 5 }).map((parts) => parts.join('')),
    part: fc.oneof(
      { maxDepth: 3 },
      fc.constantFrom(...STYLES, '<label>a</label>', '<?target?>', PADDING),
      tie('content').map((children) => `<node>${children}</node>`),
    ),
  }));

  fc.assert(
    fc.property(content, (children) => {
      const repeated = `<model><view>${children}</view></model>`;
      let styleCount = 0;
      const distinct = repeated.replace(/<style/g, (start) => start + ' '.repeat(++styleCount));

      expect(parseText(repeated)).toEqual(parseText(distinct));
    }),
    { seed: 1, numRuns: 100 },
  );
});

it('pauses after each chunk', () => {
  const text = `<model>${PADDING.repeat(3)}</model>`;

  expect([...parseXml({ text, rootName: 'model' })]).toHaveLength(4);
});

it.each([
  ['<a>R & D</a>', "line 3: char '&' is not expected."],
  ['<a b=1/>', "line 3: Attribute 'b' is without value."],
  ['<a b="1" c="2" b="3"/>', "line 3: Attribute 'b' is repeated."],
  ['<a>\n</b>', "line 4: Expected closing tag 'a' (opened in line 3) instead of closing tag 'b'."],
  ['<!-- open', 'line 3: A tag or comment is not well-formed.'],
  ['</model><model>', 'line 3: Multiple possible root nodes found.'],
])('names the line of %j in a later chunk', (fault, expected) => {
  expect(findCause(`<model>\n${PADDING}\n${fault}</model>`)).toBe(
    `The XML is damaged at ${expected}`,
  );
});

it.each(['text<model></model>', '<![CDATA[a]]><model></model>', '<model><!DOCTYPE a></model>'])(
  'refuses the misplaced markup of %j',
  (text) => expect(findCause(text)).toMatch(/^The XML is damaged at line 1/),
);

it('refuses a tag name that runs into ideographic spaces', () => {
  expect(findCause(`<model><a${'\u3000'.repeat(5000)}!/></model>`)).toMatch(/^The XML is damaged/);
});

it('refuses a repeated style whose content is too deep', () => {
  const style = '<style><font><color/></font></style>';
  const depth = MAX_XML_DEPTH - 2;
  const text = `<model><node>${style}</node>${'<node>'.repeat(depth)}${style}${'</node>'.repeat(depth)}</model>`;

  expect(() => parseText(text)).toThrow('tooDeep');
});

it('keeps an attribute that has the name of a method of Object', () => {
  expect(parseText('<model valueOf="1"></model>').attributes).toEqual({ valueOf: '1' });
});

it('keeps the prefix of an extension that an enclosing tag declares', () => {
  const root = parseText('<model><a xmlns:v="urn:vendor"><v:name/></a></model>');

  expect(root.children[0].children[0].name).toBe('v:name');
});

it('pauses within a text of many references', () => {
  const text = `<model>${'&lt;'.repeat(CHUNK_LENGTH)}</model>`;

  expect([...parseXml({ text, rootName: 'model' })]).toHaveLength(5);
});

it('writes a tree of several batches as it was read', () => {
  const items = '\n    <item id="1">\n      <label>a\nb</label>\n    </item>'.repeat(1200);
  const text = `<?xml version="1.0" encoding="UTF-8"?>\n<model id="m">\n  <items>${items}\n  </items>\n</model>\n`;
  const removeIndentation = (node) => ({
    ...node,
    text: node.ownText ?? '',
    children: node.children.map(removeIndentation),
  });

  expect(runTask(serializeXml(removeIndentation(parseText(text))))).toBe(text);
});
