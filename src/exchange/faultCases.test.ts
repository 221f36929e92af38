import { BAKERY_XML, BAKERY_ZIP, exportArchiXml, readCase } from '../../test/support/archiFiles';
import {
  buildViewFile,
  HARBOUR_XML,
  importOrThrow,
  TWO_NODES,
} from '../../test/support/exchangeFiles';
import { runTask } from '../tasks/pausableTask';
import { createLossTask } from './exportLosses';
import { exportModel } from './exportModel';

const MISMATCHED_XML = buildViewFile(
  `${TWO_NODES}<connection identifier="c" relationshipRef="r" source="na" target="na"/>`,
);

const importCase = (fileName: string) => importOrThrow(readCase(fileName));
const exportCase = (fileName: string) => exportModel(importCase(fileName).model);

describe('an import', () => {
  it('reports an image that the file names and does not contain', () => {
    expect(importCase('canvas-image-becomes-blank-note.archimate').messages).toEqual([
      'Images that the file does not contain show as placeholders (1): a shape in view “Start”.',
    ]);
  });

  it('reads the image in a ZIP', () => {
    const { images } = importCase('zip-with-image-refused.archimate').model;

    expect(images.get('images/a.png').mediaType).toBe('image/png');
  });

  it('reverses a connector that runs against its relationship', () => {
    const { model } = importCase('connector-drawn-backwards.xml');

    expect(model.connections.get('cr')).toMatchObject({ sourceId: 'na', targetId: 'nb' });
  });

  it('names that connector by its ends', () => {
    expect(importCase('connector-drawn-backwards.xml').messages).toEqual([
      'Connectors that ran against their relationship were reversed (1): serving from “Ordering” to “Sell” in view “Main”.',
    ]);
  });

  it("reports a connector between other shapes than its relationship's", () => {
    expect(importOrThrow(MISMATCHED_XML).messages).toEqual([
      'Connectors that miss the ends of their relationship were kept (1): serving from “A” to “B” in view “Overview”.',
    ]);
  });

  it('reads a folder that is stored as an element', () => {
    const { model } = importCase('folder-stored-as-element.archimate');

    expect(model.folders.get(model.elements.get('b').folderId).name).toBe('Roles');
  });

  it('keeps a legend', () => {
    const { model } = importCase('legend-becomes-blank-note.archimate');

    expect(model.nodes.get('t').style.legend.rowsPerColumn).toBe(15);
  });

  it('sizes an old container around its content', () => {
    const { model } = importCase('old-container-without-size.archimate');

    expect(model.nodes.get('na')).toMatchObject({ width: 330, height: 165 });
  });

  it('keeps the arrowhead and dashes of a plain line', () => {
    const { model } = importCase('plain-line-loses-arrow.archimate');

    expect(model.connections.get('l').style).toEqual({
      lineStyle: 'dashed',
      targetArrowhead: 'filled',
    });
  });

  it("reads tags under the names of Archi's own fields", () => {
    const { elements } = importCase('unknown-native-tags-dropped-silently.archimate').model;

    expect([...elements.values()]).toMatchObject([
      { name: 'Baker', properties: [{ name: 'Skill', value: 'Rye' }] },
      { name: 'Keeper' },
    ]);
  });

  it('reports an unknown attribute', () => {
    expect(importCase('unknown-native-tags-dropped-silently.archimate').messages).toEqual([
      'Content that Lintel does not know was kept, and exports to Archi (1): “shift” in element “Baker”.',
    ]);
  });

  it('makes a space of a vertical tab between words', () => {
    const { model } = importCase('vertical-tab-joins-words.archimate');

    expect(model.elements.get('a').description).toBe('One two');
  });

  it.each([
    ['profiles="franchisee"', 'profiles="gone"', 'a specialization of concept “Baker”'],
    ['model="ideas"', 'model="gone"', 'an unnamed shape in view “Morning”'],
    ['target="recipe-1" type="66"', 'target="gone"', 'connector “see” in view “Morning”'],
    ['target="goal"', 'target="gone"', 'influence from “Bake” to something missing'],
  ])('reports in names a reference to nothing in place of %s', (original, replacement, detail) => {
    const { notices } = importOrThrow(BAKERY_XML.replace(original, replacement)).report;

    expect(notices.flatMap(({ details }) => details)).toContain(detail);
  });
});

describe('an Archi export', () => {
  it('writes an unknown attribute back', () => {
    const { model } = importCase('unknown-native-tags-dropped-silently.archimate');

    expect(exportArchiXml(model)).toContain('id="a" shift="night"');
  });

  it("writes a connector between other shapes than its relationship's as a plain line", () => {
    expect(exportArchiXml(importOrThrow(MISMATCHED_XML).model)).toContain(
      '<sourceConnection id="c" source="na" target="na"/>',
    );
  });

  it('writes an unknown tag back', () => {
    const xml = BAKERY_XML.replace('<property key="Shift"/>', '<rota><day>Monday</day></rota>');

    expect(exportArchiXml(importOrThrow(xml).model)).toMatch(/<rota>\s*<day>Monday<\/day>/);
  });

  it("writes the label of an element's shape as an expression", () => {
    const { model } = importCase('label-on-element-shape-not-drawn.xml');

    expect(exportArchiXml(model)).toContain('name="labelExpression" value="Head baker (nights)"');
  });
});

describe('an exchange export', () => {
  it('writes the results of label expressions', () => {
    expect(exportCase('label-expression-text-lost.archimate').match(/<label>[^<]*/g)).toEqual(
      expect.arrayContaining([
        '<label>Till',
        '<label>Daily takings',
        '<label>Approved by the board in May',
      ]),
    );
  });

  it('writes a specialization with the definition that Archi looks for', () => {
    expect(exportCase('specialization-wrong-definition-id.archimate')).toMatch(
      /propertyDefinitionRef="specialization">\s*<value>Franchisee/,
    );
  });

  it('imports again with that specialization', () => {
    const { model } = importOrThrow(exportCase('specialization-wrong-definition-id.archimate'));

    expect(model.specializations.get(model.elements.get('a').specializationId).name).toBe(
      'Franchisee',
    );
  });

  it('keeps a transparent shape transparent', () => {
    expect(exportCase('transparent-shape-becomes-opaque.archimate')).toContain(
      '<fillColor r="237" g="207" b="226" a="0"/>',
    );
  });

  it('labels a link with the name of its view', () => {
    expect(exportCase('view-reference-exported-without-label.archimate')).toMatch(
      /<label>Detail<\/label>\s*<viewRef ref="w"/,
    );
  });
});

describe('the losses that an export announces', () => {
  const formatLosses = (content, format) =>
    runTask(createLossTask(importOrThrow(content).model, format)).map(
      ({ label, count }) => `${label} (${count})`,
    );

  it("list what only Archi's format holds", () => {
    expect(formatLosses(BAKERY_ZIP, 'exchange')).toEqual([
      'Images (1)',
      'Archi sketches and canvases (2)',
      'Label expressions (1)',
      'Legends (1)',
      'Figures, line styles and text layout (15)',
      'Connectors at right angles (1)',
      'Properties of folders, shapes and connectors (3)',
      'Other Archi settings (5)',
    ]);
  });

  it('list what only the exchange format holds', () => {
    expect(formatLosses(HARBOUR_XML, 'archi')).toEqual([
      'Texts in other languages (2)',
      'Data types of properties (1)',
      'Viewpoint definitions (1)',
      'Metadata entries (3)',
    ]);
  });

  it.each([
    ['archi', BAKERY_ZIP],
    ['exchange', HARBOUR_XML],
  ])('are none in the original format %s', (format, content) => {
    expect(formatLosses(content, format)).toEqual([]);
  });
});
