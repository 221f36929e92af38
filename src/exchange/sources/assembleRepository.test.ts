import { buildZip, exportArchiXml, IMAGE_BYTES } from '../../../test/support/archiFiles';
import { findArchiViolations } from '../../../test/support/archiModelChecker';
import { importOrThrow } from '../../../test/support/exchangeFiles';
import { importModel } from '../importModel';
import { describeRefusal } from '../refusal';

function buildRecord(className: string, attributes: string, content = ''): string {
  return `<archimate:${className} xmlns:xsi="http://www.w3.org/2001/XMLSchema-instance"
    xmlns:archimate="http://www.archimatetool.com/archimate" ${attributes}>${content}</archimate:${className}>`;
}

const ACTOR_PATH = 'bakery-main/model/business/staff/BusinessActor_a.xml';
const FILES = {
  'bakery-main/README.md': '# Bakery',
  'bakery-main/images/loaf.png': IMAGE_BYTES,
  [ACTOR_PATH]: buildRecord(
    'BusinessActor',
    'name="Baker" id="a" documentation="Starts early."',
    '<profiles href="folder.xml#p"/><properties key="Shift" value="Night"/>',
  ),
  'bakery-main/model/business/staff/folder.xml': buildRecord('Folder', 'name="Staff" id="staff"'),
  'bakery-main/model/business/folder.xml': buildRecord(
    'Folder',
    'name="Business" id="fb" type="business"',
  ),
  'bakery-main/model/relations/folder.xml': buildRecord(
    'Folder',
    'name="Relations" id="fr" type="relations"',
  ),
  'bakery-main/model/relations/FlowRelationship_r.xml': buildRecord(
    'FlowRelationship',
    'id="r"',
    '<source href="BusinessActor_a.xml#a"/><target href="BusinessActor_a.xml#a"/>',
  ),
  'bakery-main/model/diagrams/folder.xml': buildRecord(
    'Folder',
    'name="Views" id="fv" type="diagrams"',
  ),
  'bakery-main/model/diagrams/ArchimateDiagramModel_v.xml': buildRecord(
    'ArchimateDiagramModel',
    'name="Main" id="v"',
    `<children xsi:type="archimate:DiagramModelArchimateObject" id="n" targetConnections="c">
      <features name="labelExpression" value="Chef"/>
      <sourceConnections xsi:type="archimate:DiagramModelArchimateConnection" id="c" source="n" target="n">
        <bendpoints startY="80" endY="80"/><archimateRelationship href="FlowRelationship_r.xml#r"/>
      </sourceConnections>
      <bounds x="0" y="0" width="120" height="60"/><archimateElement href="BusinessActor_a.xml#a"/>
    </children>
    <children xsi:type="archimate:DiagramModelReference" id="k">
      <bounds x="200" y="0" width="120" height="60"/><referencedModel href="ArchimateDiagramModel_v.xml#v"/>
    </children>`,
  ),
  'bakery-main/model/folder.xml': buildRecord(
    'ArchimateModel',
    'name="Bakery" id="m" purpose="Bread." version="5.0.0"',
    '<profiles name="Franchisee" id="p" imagePath="images/loaf.png" conceptType="BusinessActor"/>',
  ),
};

const { model, messages } = importOrThrow(buildZip(FILES));

it('reports nothing about a whole repository', () => {
  expect(messages).toEqual([]);
});

it('reads an element with its folder, specialization, description and properties', () => {
  expect(model.elements.get('a')).toMatchObject({
    folderId: 'staff',
    specializationId: 'p',
    description: 'Starts early.',
    properties: [{ name: 'Shift', value: 'Night' }],
  });
});

it('reads a connection with its relationship and joints', () => {
  expect(model.connections.get('c')).toMatchObject({
    relationshipId: 'r',
    joints: [{ x: 60, y: 110 }],
  });
});

it('reads a link to a view', () => {
  expect(model.nodes.get('k').referencedViewId).toBe('v');
});

it('reads the images beside the model directory', () => {
  expect([...model.images.keys()]).toEqual(['images/loaf.png']);
});

it("exports as a file that meets the model checker's rules", () => {
  expect(findArchiViolations(exportArchiXml(model))).toEqual([]);
});

it('refuses one of its files, and says what to choose', () => {
  expect(describeRefusal(importModel(Buffer.from(FILES[ACTOR_PATH])).refusal)).toEqual({
    cause: 'The file is one part of a coArchi repository.',
    advice: 'Download the whole repository as a ZIP, and choose that.',
  });
});

it('names a file that has a merge conflict', () => {
  const zip = buildZip({ ...FILES, [ACTOR_PATH]: `<<<<<<< HEAD\n${FILES[ACTOR_PATH]}` });

  expect(describeRefusal(importModel(zip).refusal).cause).toMatch(
    /^“business\/staff\/BusinessActor_a.xml” in the repository cannot be read/,
  );
});
