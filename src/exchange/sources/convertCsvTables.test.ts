import { buildZip } from '../../../test/support/archiFiles';
import { HARBOUR_XML, importOrThrow } from '../../../test/support/exchangeFiles';
import { importModel } from '../importModel';
import { describeRefusal } from '../refusal';

const ELEMENTS = `"ID","Type","Name","Documentation","Specialization"
"m","ArchimateModel","Bakery","How bread is made.",""
"a","BusinessProcess","Bake; cool","Say ""when"".
Then stop.","Batch"
"b","BusinessObject","=""007""","",""
"j","Junction","","",""
"g","Goal","Fresh bread","",""`;
const RELATIONS = `"ID","Type","Name","Documentation","Source","Target","Specialization"
"r","AccessRelationship","","","a","b",""
"i","InfluenceRelationship","","","a","g",""
"s","AssociationRelationship","","","a","g",""`;
const PROPERTIES = `"ID","Key","Value"
"m","Owner","Board"
"a","Directed","Never"
"r","Access_Type","Read"
"i","Influence_Strength"," ++"
"s","Directed","true"
"j","Junction_Type","Or"`;
const FILES = [ELEMENTS, RELATIONS, PROPERTIES];

function importFiles(files: string[]) {
  return importModel(files.map((text) => Buffer.from(text)));
}

const { model } = importFiles(FILES);

it("takes the canvas from the model's row", () => {
  expect(model.canvas).toMatchObject({
    name: 'Bakery',
    description: 'How bread is made.',
    properties: [{ name: 'Owner', value: 'Board' }],
  });
});

it.each([
  ['elements', 'a', { description: 'Say "when".\nThen stop.', properties: [{ name: 'Directed' }] }],
  ['elements', 'b', { name: '007' }],
  ['elements', 'j', { type: 'OrJunction', properties: [] }],
  ['relationships', 'r', { accessType: 'read', properties: [] }],
  ['relationships', 'i', { influenceModifier: '++' }],
  ['relationships', 's', { isDirected: true }],
])('reads of %s the row %s as %j', (table, id, expected) => {
  expect(model[table].get(id)).toMatchObject(expected);
});

it('makes a specialization of that column', () => {
  expect(model.specializations.get(model.elements.get('a').specializationId).name).toBe('Batch');
});

it.each([
  ['semicolons', (text) => text.replaceAll('","', '";"')],
  ['tabs', (text) => text.replaceAll('","', '"\t"')],
  ['a byte order mark', (text) => `\uFEFF${text}`],
  ['a title and blank rows', (text) => `Export\n\n${text}\n,,\n`],
])('reads the same elements from files with %s', (_, convert) => {
  expect(importFiles(FILES.map(convert)).model.elements).toEqual(model.elements);
});

it('reads the files in any order from a ZIP, whatever their prefix', () => {
  const zip = buildZip({ 'x/v2-relations.csv': RELATIONS, 'x/v2-elements.csv': ELEMENTS });

  expect(importOrThrow(zip).model.relationships.size).toBe(3);
});

it('reports a property of a missing row', () => {
  const { notices } = importFiles([ELEMENTS, PROPERTIES]).report;

  expect(notices[0].details).toContain('“Access_Type”: “Read”');
});

it.each([
  ['one file', [RELATIONS], "The file is one part of Archi's CSV export: the relations."],
  [
    'no elements',
    [RELATIONS, PROPERTIES],
    "These files from Archi's CSV export lack the elements.",
  ],
  ['two exports', [ELEMENTS, ELEMENTS], 'These files hold more than one model.'],
  ['another model', [ELEMENTS, HARBOUR_XML], "Only Archi's CSV files can be imported together."],
  [
    'an unclosed quotation mark',
    [ELEMENTS, `${RELATIONS}\n"x`],
    'Row 5 of the relations file has a stray quotation mark or separator.',
  ],
])('refuses a set with %s', (_, files, expectedCause) => {
  expect(describeRefusal(importFiles(files).refusal).cause).toBe(expectedCause);
});

it("refuses a file in Archi's ANSI encoding whose letters cannot be read", () => {
  const files = [ELEMENTS.replace('Bakery', 'Bäckerei'), RELATIONS];

  const { refusal } = importModel(files.map((text) => Buffer.from(text, 'latin1')));

  expect(refusal).toEqual({ code: 'legacyCsvEncoding', table: 'elements' });
});

it('keeps a replacement character that is validly encoded', () => {
  const { model } = importFiles([ELEMENTS.replace('Bakery', 'B\uFFFDkery'), RELATIONS]);

  expect(model.canvas.name).toBe('B\uFFFDkery');
});
