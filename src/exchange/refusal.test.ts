import {
  buildFile,
  buildViewFile,
  HARBOUR_XML,
  TWO_CONCEPTS,
} from '../../test/support/exchangeFiles';
import { importModel } from './importModel';
import { describeRefusal } from './refusal';

function nestFolders(depth: number): string {
  return buildFile(
    `${TWO_CONCEPTS}<organizations>${'<item>'.repeat(depth)}${'</item>'.repeat(depth)}</organizations>`,
  );
}

it.each([
  ['an empty file', ' \n', 'The file is empty.'],
  ['JSON', '{"elements": "<a>"}', 'The file is not XML.'],
  [
    'another kind of XML',
    '<?xml version="1.0"?><svg/>',
    'The file is not an ArchiMate model: it starts with <svg>.',
  ],
  [
    'another kind of model',
    '<model xmlns="urn:3d"/>',
    'The file is not an ArchiMate model: its format is “urn:3d”.',
  ],
  [
    'ArchiMate 4',
    buildFile(TWO_CONCEPTS, 'http://www.opengroup.org/xsd/archimate/4.0/'),
    'The file is an ArchiMate 4 model. Lintel reads versions 2.1 to 3.2.',
  ],
  [
    'a truncated file',
    HARBOUR_XML.split('\n').slice(0, 20).join('\n'),
    'The file is incomplete: it stops at line 20, before the model ends.',
  ],
  [
    'an unescaped ampersand',
    `\n\n${HARBOUR_XML.replace('>Harbour<', '>R & D<')}`,
    "The XML is damaged at line 5: char '&' is not expected.",
  ],
  [
    'a repeated attribute in a style',
    HARBOUR_XML.replace('g="0" b="90"', 'r="0" b="90"'),
    "The XML is damaged at line 106: Attribute 'r' is repeated.",
  ],
  [
    'an unknown encoding',
    HARBOUR_XML.replace('UTF-8', 'EBCDIC'),
    'The file uses the text encoding “EBCDIC”, which Lintel does not know.',
  ],
  [
    'bytes that are invalid in its encoding',
    Buffer.from('<model>\n<name>Café</name></model>', 'latin1'),
    'Line 2 has characters that are not valid UTF-8, so some letters would be lost.',
  ],
  [
    'a file that stops inside a character',
    Buffer.from('<model>\n<name>Café').subarray(0, -1),
    'The file is incomplete: it stops at line 2, before the model ends.',
  ],
  [
    'a DTD entity',
    `<!DOCTYPE model [<!ENTITY a "b">]>${buildFile(TWO_CONCEPTS)}`,
    'The file declares its own entities in a DOCTYPE, which Lintel does not read.',
  ],
  [
    'a tag with a name that the parser reserves',
    buildViewFile('<constructor/>'),
    'The XML is damaged: “constructor” cannot name a tag or attribute.',
  ],
  ['UTF-16 without a byte order mark', Buffer.from(HARBOUR_XML, 'utf16le'), 'The file is not XML.'],
  [
    'a depth of 101',
    nestFolders(99),
    'The file is nested more than 100 levels deep, the most that Lintel imports.',
  ],
  [
    'one byte over 32 MB',
    Buffer.alloc(32 * 1024 * 1024 + 1),
    'The file is larger than 32 MB, the most that Lintel imports.',
  ],
  ['a model with no content', buildFile(''), 'The file contains no elements and no views.'],
  [
    'a model of unknown types only',
    buildViewFile('').replaceAll('ApplicationComponent', 'Lambda'),
    "None of the file's elements has an ArchiMate type.",
  ],
])('refuses %s and names the cause', (_, content, expectedCause) => {
  const { refusal } = importModel(Buffer.from(content));

  expect(describeRefusal(refusal).cause).toBe(expectedCause);
});

it('imports a depth of exactly 100', () => {
  expect(importModel(Buffer.from(nestFolders(98))).code).toBe('imported');
});

it('imports a file with an entity declaration inside a comment', () => {
  const xml = `<!-- <!ENTITY a "b"> -->${buildFile(TWO_CONCEPTS)}`;

  expect(importModel(Buffer.from(xml)).code).toBe('imported');
});
