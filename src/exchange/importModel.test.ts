import { generateModel } from '../../dev/benchmarks/generatedModel';
import {
  buildElementFile,
  buildFile,
  buildViewFile,
  HARBOUR_XML,
  importOrThrow,
  TWO_CONCEPTS,
  TWO_NODES,
} from '../../test/support/exchangeFiles';
import { isOverlapping } from '../geometry/bounds';
import { exportModel } from './exportModel';

const VERSION_2_NAMESPACE = 'http://www.opengroup.org/xsd/archimate';

describe('a valid file', () => {
  const { model, report } = importOrThrow(HARBOUR_XML, { language: 'en-GB' });

  it('is reported with its counts and no notice', () => {
    expect(report).toEqual({
      elementCount: 9,
      relationshipCount: 9,
      viewCount: 2,
      skippedElementCount: 0,
      droppedRelationshipCount: 0,
      invalidRelationshipCount: 0,
      notices: [],
    });
  });

  it('goes back byte for byte', () => {
    expect(exportModel(model)).toBe(HARBOUR_XML);
  });

  it('gives a nested node its parent and absolute bounds', () => {
    expect(model.nodes.get('database-1')).toMatchObject({
      parentId: 'server-1',
      x: 60,
      y: 260,
      width: 140,
      height: 60,
    });
  });

  it('gives a node its colours and font', () => {
    expect(model.nodes.get('skipper-1').style).toEqual({
      fillColor: { hex: '#ffd6a5', opacity: 80 },
      lineColor: { hex: '#00005a' },
      lineWidth: 2,
      font: {
        name: 'Verdana',
        size: 9.5,
        styles: ['bold', 'italic'],
        color: { hex: '#282828', opacity: 100 },
      },
    });
  });

  it('names properties by their definitions', () => {
    expect(model.elements.get('planner').properties).toMatchObject([
      { name: 'Owner', value: 'Operations' },
      { name: 'Cost centre', value: '007' },
    ]);
  });

  it('becomes a different canvas each time it is imported', () => {
    expect(importOrThrow(HARBOUR_XML).model.canvas.id).not.toBe(model.canvas.id);
  });
});

describe('a file as people save it', () => {
  const encodeUtf16 = (xml) => Buffer.from(`\uFEFF${xml.replace('UTF-8', 'UTF-16')}`, 'utf16le');
  const moveViewsFirst = (xml) =>
    xml.replace(/(<elements>[\s\S]*)(<views>[\s\S]*<\/views>)/, '$2$1');

  it.each([
    ['a byte order mark', (xml) => `\uFEFF${xml}`],
    ['UTF-16, little-endian', encodeUtf16],
    ['UTF-16, big-endian', (xml) => encodeUtf16(xml).swap16()],
    ['UTF-8 declared as UTF-16', (xml) => xml.replace('UTF-8', 'utf-16')],
    [
      'a declared legacy encoding',
      (xml) => Buffer.from(xml.replace('UTF-8', 'ISO-8859-1'), 'latin1'),
    ],
    ['CRLF line ends', (xml) => xml.replaceAll('\n', '\r\n')],
    ['blank lines before the declaration', (xml) => `\n\n  ${xml}`],
    ['a DOCTYPE without entities', (xml) => xml.replace('<model', '<!DOCTYPE model>\n<model')],
    [
      'a DOCTYPE with markup in its identifier',
      (xml) => xml.replace('<model', '<!DOCTYPE model SYSTEM "<a>[">\n<model'),
    ],
    [
      'processing instructions with quotes and tags',
      (xml) => xml.replace(/<model|<elements|<views|berth</g, "<?tool it's <b>?>$&"),
    ],
    ['another prefix for xsi', (xml) => xml.replace(/xsi(?=[:=])/g, 'i')],
    ['prefixed type names', (xml) => xml.replaceAll('xsi:type="', 'xsi:type="archimate:')],
    ['CDATA', (xml) => xml.replace('Book a berth', 'Book <![CDATA[a ber]]>th')],
    [
      'comments',
      (xml) =>
        xml.replace('<model', '<!-- <b> -->\n<model').replace('a berth<', 'a <!-- ? -->berth<'),
    ],
    ['character references', (xml) => xml.replace('ë', '&#235;').replace('é', '&#xE9;')],
    ['padded and fractional numbers', (xml) => xml.replace('x="40" y="40"', 'x=" 40 " y="39.6"')],
    ['views before elements', moveViewsFirst],
  ])('gives the same model with %s', (_, rewrite) => {
    expect(exportModel(importOrThrow(rewrite(HARBOUR_XML)).model)).toBe(HARBOUR_XML);
  });

  it.each(['007', 'true', '1e3', '0x1F', ' padded '])('keeps the name "%s" as text', (name) => {
    expect(
      importOrThrow(buildElementFile(`<name>${name}</name>`)).model.elements.get('a').name,
    ).toBe(name);
  });

  it('keeps tags and indentation inside CDATA as text', () => {
    const { model } = importOrThrow(
      buildElementFile('<documentation><![CDATA[<!ENTITY <ul>\n  <li>&amp;]]></documentation>'),
    );

    expect(model.elements.get('a').description).toBe('<!ENTITY <ul>\n  <li>&amp;');
  });

  it('gives each node its own style where styles repeat', () => {
    const buildNode = (id, red) =>
      `<node identifier="${id}" x="0" y="0" w="9" h="9"><style><fillColor r="${red}" g="0" b="0"/></style></node>`;

    const { nodes } = importOrThrow(
      buildViewFile(buildNode('p', 1) + buildNode('q', 2) + buildNode('s', 1)),
    ).model;

    expect([...nodes.values()].map(({ style }) => style.fillColor.hex)).toEqual([
      '#010000',
      '#020000',
      '#010000',
    ]);
  });

  it('decodes any number of references', () => {
    const { model } = importOrThrow(
      buildElementFile(`<name>${'&lt;&#233;'.repeat(100_000)}</name>`),
    );

    expect(model.elements.get('a').name).toBe('<é'.repeat(100_000));
  });

  it('keeps negative coordinates', () => {
    const { model } = importOrThrow(buildViewFile(TWO_NODES.replace('x="0"', 'x="-35"')));

    expect(model.nodes.get('na').x).toBe(-35);
  });

  it('keeps a replacement character that is validly encoded', () => {
    const { model } = importOrThrow(buildElementFile('<documentation>caf\uFFFD</documentation>'));

    expect(model.elements.get('a').description).toBe('caf\uFFFD');
  });

  it.each(['3.1/', '3.2/', '3.0'])('reads the namespace %s as 3.0, with a warning', (version) => {
    const { messages } = importOrThrow(HARBOUR_XML.replace('3.0/"', `${version}"`));

    expect(messages).toEqual(['The file names no official format and was read as ArchiMate 3.']);
  });
});

describe('an ArchiMate 2.1 file', () => {
  const { model, messages } = importOrThrow(
    buildFile(
      `<elements>
        <element identifier="a" xsi:type="InfrastructureService"><label>Hosting</label></element>
        <element identifier="b" xsi:type="Network"><label>LAN</label></element>
        <element identifier="j" xsi:type="Junction"><properties><property identifierref="p"><value>OR</value></property></properties></element>
      </elements>
      <relationships><relationship identifier="r" source="a" target="b" xsi:type="UsedByRelationship"/></relationships>
      <organization><item><label>Technology</label><item identifierref="a"/></item></organization>
      <propertydefs><propertydef identifier="p" name="JunctionType" type="string"/></propertydefs>
      <views><view identifier="v"><label>Overview</label>
        <node identifier="g" type="group" x="0" y="0" w="9" h="9"><style><font style="bold|italic"/></style></node>
        <node identifier="t" x="0" y="0" w="9" h="9"><label>Note</label></node>
        <node identifier="n" elementref="a" x="0" y="0" w="9" h="9"/>
      </view></views>`,
      VERSION_2_NAMESPACE,
    ),
  );

  it('gets the current element types, with the junction kind from its property', () => {
    expect([...model.elements.values()].map(({ type }) => type)).toEqual([
      'TechnologyService',
      'CommunicationNetwork',
      'OrJunction',
    ]);
  });

  it('gets the current relationship types', () => {
    expect(model.relationships.get('r').type).toBe('serving');
  });

  it('gets a kind for each untyped node', () => {
    expect([...model.nodes.values()].map(({ kind }) => kind)).toEqual(['group', 'note', 'element']);
  });

  it('keeps its organization', () => {
    expect(model.folders.get(model.elements.get('a').folderId).name).toBe('Technology');
  });

  it('is not faulted for its own vocabulary', () => {
    expect(messages).toEqual(['The model was converted from ArchiMate 2.1 and will export as 3.']);
  });
});

describe('a file without a view', () => {
  it('gets a view with its elements apart and connected', () => {
    const { nodes, connections } = importOrThrow(buildFile(TWO_CONCEPTS)).model;

    expect(isOverlapping(nodes.get('a-node'), nodes.get('b-node'))).toBe(false);
    expect(connections.get('r-connection')).toMatchObject({
      sourceId: 'a-node',
      targetId: 'b-node',
    });
  });

  it('gets unrouted connectors when it has over 500 elements and relationships', () => {
    const xml = exportModel(generateModel({ elementCount: 251 })).replace(
      /<views>[\s\S]*<\/views>/,
      '',
    );

    const { connections } = importOrThrow(xml).model;

    expect([...connections.values()].map(({ joints }) => joints.length)).toEqual(
      Array(251).fill(0),
    );
  });

  it('always converts to the same output', () => {
    const convertFile = () =>
      exportModel(importOrThrow(buildFile(TWO_CONCEPTS).replace(' identifier="m"', '')).model);

    expect(convertFile()).toBe(convertFile());
  });
});

it('names the canvas after the file when the model has no name', () => {
  const xml = buildFile(TWO_CONCEPTS).replace('<name>M</name>', '<name/>');

  expect(importOrThrow(xml, { fallbackName: 'landscape' }).model.canvas.name).toBe('landscape');
});
