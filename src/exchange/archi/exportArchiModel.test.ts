import { unzipSync } from 'fflate';

import {
  BAKERY_XML,
  BAKERY_ZIP,
  exportArchiXml,
  IMAGE_BYTES,
} from '../../../test/support/archiFiles';
import {
  buildFile,
  HARBOUR_XML,
  importOrThrow,
  TWO_CONCEPTS,
} from '../../../test/support/exchangeFiles';
import { applyOrThrow } from '../../../test/support/modelBuilder';
import type { Command } from '../../model/commands/command';
import { exportArchiModel } from './exportArchiModel';

function editFile(content: string | Uint8Array, ...commands: Command[]): string {
  return exportArchiXml(applyOrThrow(importOrThrow(content).model, commands));
}

function restyleNode(xml: string, id: string, changes): string {
  const { style } = importOrThrow(xml).model.nodes.get(id);
  return editFile(xml, { type: 'updateViewItem', id, fields: { style: { ...style, ...changes } } });
}

function findLine(xml: string, id: string): string {
  return xml.split('\n').find((line) => line.includes(` id="${id}"`));
}

describe('an untouched model', () => {
  it.each(['5.0.0', '4.9.0', '4.4.0', '4.0.0'])('of version %s comes back the same', (version) => {
    const xml = BAKERY_XML.replace('5.0.0', version);

    expect(editFile(xml)).toBe(xml);
  });

  it('comes back the same after being stored as JSON', () => {
    const { model } = importOrThrow(BAKERY_XML);
    const copyTable = (table) => new Map(JSON.parse(JSON.stringify([...table])));
    const stored = {
      ...model,
      nodes: copyTable(model.nodes),
      connections: copyTable(model.connections),
    };

    expect(exportArchiXml(stored)).toBe(BAKERY_XML);
  });

  it('with an image is a ZIP that holds its bytes', () => {
    const entries = unzipSync(exportArchiModel(importOrThrow(BAKERY_ZIP).model));

    expect(entries['images/loaf.png']).toEqual(IMAGE_BYTES);
  });

  describe('without a view', () => {
    const xml = BAKERY_XML.replace(
      / type="diagrams">[\s\S]*<\/folder>/,
      ' type="diagrams"/>',
    ).replace(/ xmlns:canvas="[^"]*"/, '');

    it('comes back without the view that import laid out', () => {
      expect(editFile(xml)).toBe(xml);
    });

    it('gains that view once a shape on it has moved', () => {
      const move: Command = { type: 'moveNodes', ids: ['baker-node'], offset: { x: 0, y: 900 } };

      expect(editFile(xml, move)).toContain('name="Main view"');
    });
  });
});

describe('an edit', () => {
  it('of a name changes only that name', () => {
    const xml = editFile(BAKERY_XML, {
      type: 'updateElement',
      id: 'bake',
      fields: { name: 'Prove' },
    });

    expect(xml).toBe(BAKERY_XML.replace('name="Bake"', 'name="Prove"'));
  });

  it('of a fill keeps the spelling of the font', () => {
    const xml = restyleNode(BAKERY_XML, 'baker-1', { fillColor: { hex: '#112233' } });

    expect(xml).toBe(BAKERY_XML.replace('"#FFD6A5" alpha="200"', '"#112233"'));
  });

  it('of a font replaces the original string', () => {
    const xml = restyleNode(BAKERY_XML, 'baker-1', { font: { name: 'Verdana', size: 14 } });

    expect(findLine(xml, 'baker-1')).toContain('font="1|Verdana|14.0|0|"');
  });

  it('that moves both ends of a connection keeps its offsets', () => {
    const offset = { x: -13, y: -7 };
    const xml = editFile(BAKERY_XML, {
      type: 'moveNodes',
      ids: ['kitchen-1'],
      offset,
      isExact: true,
    });

    expect(xml).toContain('<bendpoint startX="3" startY="110" endX="-290" endY="102"/>');
  });

  it('of the joints writes offsets that give the new joints', () => {
    const joints = [{ x: 200, y: 220 }];
    const xml = editFile(BAKERY_XML, { type: 'setJoints', connectionId: 'bakes-1', joints });

    expect(importOrThrow(xml).model.connections.get('bakes-1').joints).toEqual(joints);
  });

  it('of a size of -1 writes the new size', () => {
    const size = { width: 160, height: 80 };
    const xml = editFile(BAKERY_XML, { type: 'setNodeSize', ids: ['baker-1'], size });

    expect(xml).toContain('<bounds x="20" y="40" width="160" height="80"/>');
  });

  it('that deletes the last shapes with an image leaves the image out', () => {
    const model = applyOrThrow(importOrThrow(BAKERY_ZIP).model, [
      { type: 'deleteRecords', ids: ['recipe-1', 'logo'] },
    ]);

    expect(typeof exportArchiModel(model)).toBe('string');
  });

  it('that Archi would undo in an old version raises the version', () => {
    const xml = restyleNode(BAKERY_XML.replace('5.0.0', '4.0.0'), 'later', {
      textAlignment: 'center',
    });

    expect(xml).toContain('version="5.0.0"');
  });

  it('that describes a note is read back, although Archi has no such field', () => {
    const fields = { description: 'From the audit' };
    const xml = editFile(BAKERY_XML, { type: 'updateViewItem', id: 'title', fields });

    expect(importOrThrow(xml).model.nodes.get('title').description).toBe('From the audit');
  });
});

it('keeps the look of a figure whose number a legacy version swaps', () => {
  const legacyXml = BAKERY_XML.replace('5.0.0', '3.1.1');

  expect(findLine(editFile(legacyXml), 'recipe-1')).toContain('type="1"');
});

describe('a model from an exchange file', () => {
  const { model } = importOrThrow(editFile(HARBOUR_XML));
  const getPath = (id: string): string[] => {
    const folder = model.folders.get(id);
    return folder ? [...getPath(folder.parentId), folder.name] : [];
  };

  it.each([
    ['planner', ['Application', 'Systems', 'Core']],
    ['server', ['Technology & Physical', 'Systems', 'Core']],
    ['skipper', ['Business']],
  ])('has %s in its own folders, within the standard one', (id, expectedPath) => {
    expect(getPath(model.elements.get(id).folderId)).toEqual(expectedPath);
  });

  it('has its nested nodes at the same positions', () => {
    const getPositions = ({ nodes }) => new Map([...nodes].map(([id, { x, y }]) => [id, [x, y]]));

    expect(getPositions(model)).toEqual(getPositions(importOrThrow(HARBOUR_XML).model));
  });

  it("states an unspecified access, which is not Archi's default", () => {
    const xml = buildFile(TWO_CONCEPTS.replace('Serving', 'Access'));

    expect(findLine(editFile(xml), 'r')).toContain('accessType="2"');
  });

  it('has no space in an id, which would split a list of references', () => {
    const xml = buildFile(TWO_CONCEPTS.replaceAll('"a"', '"a 1"'));

    expect(findLine(editFile(xml), 'r')).toContain('source="a_1"');
  });
});
