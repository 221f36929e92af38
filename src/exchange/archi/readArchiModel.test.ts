import {
  buildFile,
  buildNativeFile,
  importOrThrow,
  NATIVE_HARBOUR_XML,
} from '../../../test/support/exchangeFiles';
import { exportModel } from '../exportModel';

describe('a current Archi file', () => {
  const { model, messages } = importOrThrow(NATIVE_HARBOUR_XML);

  it('is exported with the identifiers that Archi itself would write', () => {
    expect(exportModel(model)).toContain(
      '<element identifier="id-20" xsi:type="ApplicationComponent">',
    );
  });

  it('gives the canvas its purpose as description', () => {
    expect(model.canvas.description).toBe('How a ship gets a berth.');
  });

  it('keeps properties', () => {
    expect(model.elements.get('20').properties).toEqual([{ name: 'Owner', value: 'Operations' }]);
  });

  it('keeps a specialization', () => {
    const { specializationId } = model.elements.get('20');

    expect(model.specializations.get(specializationId)).toEqual({
      id: '90',
      name: 'Packaged',
      conceptType: 'ApplicationComponent',
    });
  });

  it('keeps the folder of an element', () => {
    expect(model.elements.get('20').folderId).toBe('11');
  });

  it('keeps the kind of a junction', () => {
    expect(model.elements.get('23').type).toBe('OrJunction');
  });

  it('keeps the strength of an influence', () => {
    expect(model.relationships.get('32').influenceModifier).toBe('++');
  });

  it('keeps the direction of an association', () => {
    expect(model.relationships.get('33').isDirected).toBe(true);
  });

  it('names the viewpoint as the standard does', () => {
    expect(model.views.get('40').viewpoint).toBe('Application Cooperation');
  });

  it('makes the position of a nested node absolute', () => {
    expect(model.nodes.get('51')).toMatchObject({ parentId: '50', x: -80, y: 80 });
  });

  it.each([
    ['51', 'element', 120, 55],
    ['53', 'element', 15, 15],
    ['54', 'note', 185, 80],
    ['55', 'group', 400, 140],
  ])('gives node %s, of kind %s, the default size %i x %i', (id, kind, width, height) => {
    expect(model.nodes.get(id)).toMatchObject({ kind, width, height });
  });

  it('weights each bendpoint between the centres of both ends', () => {
    expect(model.connections.get('60').joints).toEqual([
      { x: 80, y: 40 },
      { x: 300, y: 100 },
    ]);
  });

  it('reads a connection that starts on a connection', () => {
    expect(model.connections.get('62')).toMatchObject({ sourceId: '60', targetId: '54' });
  });

  it('converts colours, opacity and font', () => {
    expect(model.nodes.get('50').style).toMatchObject({
      fillColor: { hex: '#ffd6a5', opacity: 80 },
      font: { name: 'Verdana', size: 10, styles: ['bold', 'italic'], color: { hex: '#282828' } },
    });
  });

  it('keeps a link to another view', () => {
    expect(model.nodes.get('56').referencedViewId).toBe('41');
  });

  it('turns a sticky of a sketch into a group with its content', () => {
    expect(model.nodes.get('57')).toMatchObject({ kind: 'group', label: 'Ask the pilots' });
  });

  it('reports the elements that are outside their standard folder', () => {
    expect(messages).toEqual([
      'Items outside their standard folder will be exported inside it (2): element “Junction”; element “Shorter waits”.',
    ]);
  });
});

it.each([
  ['', 'write'],
  ['accessType="1"', 'read'],
  ['accessType="2"', 'access'],
  ['accessType="3"', 'readWrite'],
])('reads an access relationship with [%s] as %s', (attribute, expectedAccessType) => {
  const xml = NATIVE_HARBOUR_XML.replace('id="30"', `id="30" ${attribute}`);

  expect(importOrThrow(xml).model.relationships.get('30').accessType).toBe(expectedAccessType);
});

describe('a legacy Archi file', () => {
  const { model } = importOrThrow(
    buildNativeFile(
      `<element xsi:type="archimate:BusinessActivity" id="1" name="Moor"/>
      <element xsi:type="archimate:OrJunction" id="2"/>
      <element xsi:type="archimate:TriggeringRelationship" id="3" source="1" target="2"/>
      <element xsi:type="archimate:DiagramModel" id="4" name="Old" viewpoint="14">
        <child xsi:type="archimate:DiagramObject" id="5" archimateElement="1"><sourceConnection id="7" source="5" target="6" relationship="3"/></child>
        <child xsi:type="archimate:DiagramObject" id="6" archimateElement="2"/>
      </element>`,
      'http://www.bolton.ac.uk/archimate',
    ),
  );

  it('gets the current element types', () => {
    expect([...model.elements.values()].map(({ type }) => type)).toEqual([
      'BusinessProcess',
      'OrJunction',
    ]);
  });

  it('links a connection to its relationship by the old attribute', () => {
    expect(model.connections.get('7').relationshipId).toBe('3');
  });

  it('names a numbered viewpoint', () => {
    expect(model.views.get('4').viewpoint).toBe('Layered');
  });
});

describe("Archi's tags under the root of an exchange file", () => {
  const { model } = importOrThrow(
    buildFile(
      '<folder id="f"><element xsi:type="archimate:ArchiMateDiagramModel" id="v"/></folder>',
    ),
  );

  it('keep the identifier of the model', () => {
    expect(model.canvas.exchangeId).toBe('m');
  });

  it('keep a view whose type differs in letter case', () => {
    expect([...model.views.keys()]).toEqual(['v']);
  });
});

it('reports text between the tags of a folder', () => {
  const xml = '<model><folder name="Plant">old<element xsi:type="Node" id="a"/></folder></model>';

  expect(importOrThrow(xml).messages).toContain(
    'Content that Lintel cannot store was left out (1): the text “old” in folder “Plant”.',
  );
});
