import {
  buildElementFile,
  buildFile,
  buildViewFile,
  importOrThrow,
  TWO_CONCEPTS,
  TWO_NODES,
} from '../../test/support/exchangeFiles';
import { exportModel } from './exportModel';

function addRelationships(tags: string): string {
  return buildViewFile('').replace('</relationships>', `${tags}</relationships>`);
}

function addElements(tags: string): string {
  return buildViewFile('').replace('</elements>', `${tags}</elements>`);
}

describe('elements and relationships', () => {
  it('skips, counts and names an element of an unknown type', () => {
    const { report, messages } = importOrThrow(
      addElements('<element identifier="x" xsi:type="Lambda"><name>Resize</name></element>'),
    );

    expect(report).toMatchObject({ elementCount: 2, skippedElementCount: 1 });
    expect(messages).toEqual([
      'Elements of an unknown type were skipped (1): element “Resize” of type “Lambda”.',
    ]);
  });

  it('drops a relationship to a missing element, and the one that ends on it', () => {
    const { report } = importOrThrow(
      addRelationships(`<relationship identifier="on" source="a" target="lost" xsi:type="Association"/>
        <relationship identifier="lost" source="a" target="missing" xsi:type="Flow"/>`),
    );

    expect(report).toMatchObject({ relationshipCount: 1, droppedRelationshipCount: 2 });
  });

  it('drops a relationship that ends on itself', () => {
    const { report } = importOrThrow(
      addRelationships(
        '<relationship identifier="x" source="a" target="x" xsi:type="Association"/>',
      ),
    );

    expect(report.droppedRelationshipCount).toBe(1);
  });

  it('keeps and flags a relationship that the table forbids', () => {
    const { report, messages } = importOrThrow(
      addRelationships('<relationship identifier="x" source="a" target="b" xsi:type="Access"/>'),
    );

    expect(report).toMatchObject({ relationshipCount: 2, invalidRelationshipCount: 1 });
    expect(messages).toEqual([
      'Relationships that ArchiMate does not allow were kept (1): access from “A” to “B”.',
    ]);
  });

  it('keeps a property whose definition is missing, under the name of its reference', () => {
    const { model } = importOrThrow(
      buildElementFile(
        '<properties><property propertyDefinitionRef="Has Owner"><value>Yes</value></property></properties>',
      ),
    );

    expect(model.elements.get('a').properties).toEqual([{ name: 'Has Owner', value: 'Yes' }]);
  });

  it('keeps the words of markup inside a description', () => {
    const { model } = importOrThrow(
      buildElementFile('<documentation>Very <b>old</b> host</documentation>'),
    );

    expect(model.elements.get('a').description).toBe('Very old host');
  });

  it('counts all occurrences of a fault', () => {
    const [notice] = importOrThrow(addElements('<element xsi:type="Lambda"/>'.repeat(60))).report
      .notices;

    expect(notice.count).toBe(60);
  });

  it('lists only the first 50 occurrences of a fault', () => {
    const [notice] = importOrThrow(addElements('<element xsi:type="Lambda"/>'.repeat(60))).report
      .notices;

    expect(notice.details).toHaveLength(50);
  });
});

describe('identifiers', () => {
  it('renames the second use of an identifier, without taking one that the file uses later', () => {
    const { model } = importOrThrow(
      addElements(
        '<element identifier="a" xsi:type="Node"/><element identifier="a-2" xsi:type="Node"/>',
      ),
    );

    expect([...model.elements.keys()]).toEqual(['a', 'b', 'a-3', 'a-2']);
  });

  it('resolves connections to nodes that reuse the identifiers of their elements', () => {
    const nodes = TWO_NODES.replaceAll('identifier="n', 'identifier="');
    const { model } = importOrThrow(
      buildViewFile(
        `${nodes}<connection identifier="r" relationshipRef="r" source="a" target="b"/>`,
      ),
    );

    expect(model.connections.get('r-2')).toMatchObject({
      relationshipId: 'r',
      sourceId: 'a-2',
      targetId: 'b-2',
    });
  });

  it('resolves node identifiers that two views share within each view', () => {
    const content = `${TWO_NODES}<connection identifier="c" source="na" target="nb"/>`;
    const { model } = importOrThrow(
      buildViewFile(`${content}</view><view identifier="w"><name>W</name>${content}`),
    );

    expect(model.connections.get('c-2')).toMatchObject({
      viewId: 'w',
      sourceId: 'na-2',
      targetId: 'nb-2',
    });
  });

  it('exports an invalid identifier in a valid form, also in references', () => {
    const { model } = importOrThrow(buildFile(TWO_CONCEPTS.replaceAll('"a"', '"1 a:b"')));

    expect(exportModel(model)).toContain('<relationship identifier="r" source="id-1_a_b"');
  });
});

describe('views', () => {
  it('replaces an invalid size with the default, and says where', () => {
    const { model, messages } = importOrThrow(
      buildViewFile(TWO_NODES.replace('w="100"', 'w="-1"')),
    );

    expect(model.nodes.get('na').width).toBe(120);
    expect(messages).toEqual([
      'Missing or invalid values were corrected (1): width “-1” in shape “A” in view “Overview”.',
    ]);
  });

  it.each([
    ['a note', 'xsi:type="Label"'],
    ['a node of a missing element', 'xsi:type="Element" elementRef="missing"'],
  ])('turns %s that contains nodes into a group', (_, attributes) => {
    const { nodes } = importOrThrow(
      buildViewFile(
        `<node identifier="p" ${attributes} x="0" y="0" w="9" h="9">${TWO_NODES}</node>`,
      ),
    ).model;

    expect(nodes.get('p').kind).toBe('group');
    expect(nodes.get('na').parentId).toBe('p');
  });

  it('attaches a connection that names elements to their only nodes', () => {
    const { model } = importOrThrow(
      buildViewFile(
        `${TWO_NODES}<connection identifier="c" relationshipRef="r" source="a" target="b"/>`,
      ),
    );

    expect(model.connections.get('c')).toMatchObject({ sourceId: 'na', targetId: 'nb' });
  });

  it.each([
    [
      'a missing relationship',
      '<connection identifier="c" relationshipRef="missing" source="na" target="nb"/>',
    ],
    ['a missing end', '<connection identifier="c" source="na" target="missing"/>'],
    [
      'a cycle of ends',
      '<connection identifier="c" source="na" target="d"/><connection identifier="d" source="na" target="c"/>',
    ],
  ])('leaves out a connection with %s', (_, connections) => {
    expect(importOrThrow(buildViewFile(TWO_NODES + connections)).model.connections.size).toBe(0);
  });

  it('keeps a plain line without ends', () => {
    const { model } = importOrThrow(
      buildViewFile(
        '<connection identifier="c" xsi:type="Line"><bendpoint x="1" y="2"/></connection>',
      ),
    );

    expect(model.connections.get('c').joints).toEqual([{ x: 1, y: 2 }]);
  });

  it('leaves out a bendpoint without a valid position', () => {
    const { model } = importOrThrow(
      buildViewFile('<connection identifier="c"><bendpoint x="left" y="2"/></connection>'),
    );

    expect(model.connections.get('c').joints).toEqual([]);
  });

  it('clamps an opacity on the scale of 255 to 100', () => {
    const { model } = importOrThrow(
      buildViewFile(
        '<connection identifier="c"><style><lineColor r="1" g="2" b="3" a="255"/></style></connection>',
      ),
    );

    expect(model.connections.get('c').style.lineColor).toEqual({ hex: '#010203', opacity: 100 });
  });

  it('reports the fault of a repeated style for each shape that has it', () => {
    const style = '<style><fillColor r="300" g="0" b="0"/></style>';
    const { messages } = importOrThrow(
      buildViewFile(
        `<node identifier="n" x="1" y="2" w="9" h="9">${style}</node>
        <node identifier="o" x="3" y="4" w="9" h="9">${style}</node>`,
      ),
    );

    expect(messages).toEqual([
      'Missing or invalid values were corrected (2): red “300” in the shape at 1, 2 in view “Overview”; red “300” in the shape at 3, 4 in view “Overview”.',
    ]);
  });
});

describe('extensions', () => {
  it('keeps only the first of a tag that a viewpoint may have once', () => {
    const purposes =
      '<viewpointPurpose>Deciding</viewpointPurpose><viewpointPurpose>Informing</viewpointPurpose>';
    const viewpoints = `<viewpoints><viewpoint identifier="p"><name>P</name>${purposes}</viewpoint></viewpoints>`;

    const { model } = importOrThrow(buildFile(`${TWO_CONCEPTS}<views>${viewpoints}</views>`));

    expect(exportModel(model).match(/<viewpointPurpose>\w+/g)).toEqual([
      '<viewpointPurpose>Deciding',
    ]);
  });

  it('turns metadata outside Dublin Core into properties of the model', () => {
    const { canvas } = importOrThrow(
      buildFile(`<metadata><x:status>Draft</x:status></metadata>${TWO_CONCEPTS}`),
    ).model;

    expect(canvas.metadata).toBeUndefined();
    expect(canvas.properties).toEqual([{ name: 'status', value: 'Draft' }]);
  });

  it('reports a foreign tag that it leaves out', () => {
    const { messages } = importOrThrow(buildViewFile('<x:legend/>'));

    expect(messages).toEqual([
      'Content that Lintel cannot store was left out (1): “legend” in view “Overview”.',
    ]);
  });
});

it('reports text between the tags of an element', () => {
  const xml = addElements('<element identifier="c" xsi:type="Node"><name>Till</name>old</element>');

  expect(importOrThrow(xml).messages).toContain(
    'Content that Lintel cannot store was left out (1): the text “old” in element “Till”.',
  );
});
