import { BAKERY_ZIP } from '../../test/support/archiFiles';
import {
  buildElementFile,
  buildFile,
  buildViewFile,
  HARBOUR_XML,
  importOrThrow,
  TWO_NODES,
} from '../../test/support/exchangeFiles';
import { exportModel } from './exportModel';

/** The export of a file, without its indentation. */
function convertFile(xml: string, language?: string): string {
  return exportModel(importOrThrow(xml, { language }).model).replace(/>\n\s*</g, '><');
}

describe('inputs that users report other tools to fail on', () => {
  it('imports the 2.1 namespace without a schemaLocation and with an upper-case language', () => {
    const xml = buildFile(
      '<elements><element identifier="a" xsi:type="Node"><label xml:lang="EN">Server</label></element></elements>',
      'http://www.opengroup.org/xsd/archimate',
    );

    expect(convertFile(xml)).toContain('<name xml:lang="EN">Server</name>');
  });

  it('imports the rest of a view with one invalid node, and names the node and its view', () => {
    const { model, messages } = importOrThrow(
      buildViewFile(
        `<node identifier="bad" xsi:type="Element" x="0" y="0" w="9" h="9"/>${TWO_NODES}`,
      ),
    );

    expect([...model.nodes.keys()]).toEqual(['na', 'nb']);
    expect(messages).toEqual([
      'Shapes of a missing element were left off their view (1): the shape at 0, 0 in view “Overview”.',
    ]);
  });

  it('imports a connection that precedes its nodes', () => {
    const { model } = importOrThrow(
      buildViewFile(
        `<connection identifier="c" relationshipRef="r" source="na" target="nb"/>${TWO_NODES}`,
      ),
    );

    expect(model.connections.get('c')).toMatchObject({ sourceId: 'na', targetId: 'nb' });
  });

  it('exports a connection that ends on a later connection, with its bendpoint', () => {
    expect(convertFile(HARBOUR_XML)).toContain(
      'source="schedule-1" target="serves-1"><bendpoint x="590" y="180"/></connection>',
    );
  });

  it('keeps attachment points apart from joints', () => {
    expect(importOrThrow(HARBOUR_XML).model.connections.get('assigned-1')).toMatchObject({
      sourceAttachment: { x: 180, y: 60 },
      joints: [],
      targetAttachment: { x: 260, y: 60 },
    });
  });

  it('writes a name tag for an element without a name', () => {
    expect(convertFile(buildElementFile(''))).toContain('xsi:type="Node"><name/></element>');
  });

  it.each([
    ['en-GB', 'Skipper'],
    ['nl', 'Schipper'],
    ['ja-JP', 'Schipper'],
  ])('shows a device set to %s the name "%s"', (language, expectedName) => {
    expect(importOrThrow(HARBOUR_XML, { language }).model.elements.get('skipper').name).toBe(
      expectedName,
    );
  });

  it('exports every language in its original order', () => {
    expect(convertFile(HARBOUR_XML, 'en')).toContain(
      '<name xml:lang="nl">Schipper</name><name xml:lang="en">Skipper</name>',
    );
  });

  it('exports nested folders with their identifiers', () => {
    expect(convertFile(HARBOUR_XML)).toContain(
      '<item identifier="systems"><label>Systems</label><item identifier="core"><label>Core</label>',
    );
  });

  it.each([
    ['an Or junction', '<element identifier="choice" xsi:type="OrJunction">'],
    ['an influence strength', 'xsi:type="Influence" modifier="++"'],
    [
      'the documentation of a relationship',
      '<documentation>Day and night.</documentation></relationship>',
    ],
  ])('exports %s', (_, expectedXml) => {
    expect(convertFile(HARBOUR_XML)).toContain(expectedXml);
  });

  it('imports a namespace prefix on every tag', () => {
    const prefixedXml = HARBOUR_XML.replace(/<(\/?)(?=\w+[\s/>])/g, '<$1am:').replace(
      'xmlns=',
      'xmlns:am=',
    );

    expect(convertFile(prefixedXml)).toBe(convertFile(HARBOUR_XML));
  });

  it('reads a zipped Archi file with its images', () => {
    expect(importOrThrow(BAKERY_ZIP).model.images.size).toBe(1);
  });
});
