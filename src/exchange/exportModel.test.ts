import { HARBOUR_XML, importOrThrow } from '../../test/support/exchangeFiles';
import { applyOrThrow } from '../../test/support/modelBuilder';
import { runTask } from '../tasks/pausableTask';
import type { Command } from '../model/commands/command';
import { createLossTask } from './exportLosses';
import { exportModel } from './exportModel';

function exportAfterEdits(...commands: Command[]): string {
  return exportModel(applyOrThrow(importOrThrow(HARBOUR_XML, { language: 'en' }).model, commands));
}

function renameServer(name: string): Command {
  return { type: 'updateElement', id: 'server', fields: { name } };
}

it('changes nothing but the name of a renamed element', () => {
  expect(exportAfterEdits(renameServer('Dock server'))).toBe(
    HARBOUR_XML.replace('Quay server', 'Dock server'),
  );
});

it('changes only the displayed language of an edited name', () => {
  const xml = exportAfterEdits({
    type: 'updateElement',
    id: 'skipper',
    fields: { name: 'Captain' },
  });

  expect(xml).toBe(HARBOUR_XML.replace('>Skipper<', '>Captain<'));
});

it('writes nothing of the colouring by a property or of the grid', () => {
  const xml = exportAfterEdits(
    { type: 'updateView', id: 'arrivals', fields: { colorPropertyName: 'Owner' } },
    { type: 'updateCanvas', fields: { gridSize: 10, snapToGrid: false } },
  );

  expect(xml).toBe(HARBOUR_XML);
});

it('escapes markup in a name', () => {
  expect(exportAfterEdits(renameServer('</name>&amp;]]>'))).toContain(
    '<name>&lt;/name&gt;&amp;amp;]]&gt;</name>',
  );
});

it('removes the characters that XML cannot hold, and keeps emoji', () => {
  expect(exportAfterEdits(renameServer('\0\x1Ba\uFFFF\uD83Db 🚢'))).toContain('<name>ab 🚢</name>');
});

it('writes control characters between words as a space', () => {
  expect(exportAfterEdits(renameServer('Quay\v\fserver'))).toBe(HARBOUR_XML);
});

it('escapes quotes and line breaks in an attribute', () => {
  const xml = exportAfterEdits({
    type: 'updateRelationship',
    id: 'helps',
    fields: { influenceModifier: '"a"\nb' },
  });

  expect(xml).toContain('modifier="&quot;a&quot;&#10;b"');
});

it('prefixes an id that starts with a digit, without colliding with an existing one', () => {
  const xml = exportAfterEdits(
    { type: 'createElement', id: '7f', elementType: 'Device' },
    { type: 'createElement', id: 'id-7f', elementType: 'Path' },
  );

  expect(xml).toMatch(/"id-7f-2" xsi:type="Device"[\s\S]*"id-7f" xsi:type="Path"/);
});

it('writes the default access type, which Archi would otherwise read as Write', () => {
  const xml = exportAfterEdits(
    { type: 'createElement', id: 'log', elementType: 'Artifact' },
    {
      type: 'createRelationship',
      id: 'uses',
      relationshipType: 'access',
      sourceId: 'server',
      targetId: 'log',
    },
  );

  expect(xml).toContain('target="log" xsi:type="Access" accessType="Access"');
});

it('omits the folder item of a deleted element', () => {
  expect(exportAfterEdits({ type: 'deleteRecords', ids: ['server'] })).not.toContain('"server"');
});

describe('properties', () => {
  const setProperty = (property): Command => ({
    type: 'updateElement',
    id: 'goal',
    fields: { properties: [property] },
  });

  it('reuses the definition that has the name of a new property', () => {
    expect(exportAfterEdits(setProperty({ name: 'Owner', value: 'Board' }))).toMatch(
      /Ref="owner">\s*<value>Board/,
    );
  });

  it('gives a renamed property a definition of its own', () => {
    const xml = exportAfterEdits(
      setProperty({ name: 'Sponsor', value: 'Board', definitionId: 'owner' }),
    );

    expect(xml).toMatch(
      /Ref="propid-3">\s*<value>Board[\s\S]*"propid-3" type="string">\s*<name>Sponsor/,
    );
  });
});

describe('a view with negative coordinates', () => {
  const xml = exportAfterEdits({
    type: 'moveNodes',
    ids: ['planner-2'],
    offset: { x: -100, y: -60 },
    isExact: true,
  });

  it('is translated to the origin', () => {
    expect(xml).toContain('"planner-2" elementRef="planner" xsi:type="Element" x="0" y="0"');
  });

  it('has its positions back after import', () => {
    expect(importOrThrow(xml).model.nodes.get('planner-2')).toMatchObject({ x: -30, y: -40 });
  });

  it('leaves no trace of the offset once it is moved back', () => {
    const moveBack: Command = {
      type: 'moveNodes',
      ids: ['planner-2'],
      offset: { x: 100, y: 60 },
      isExact: true,
    };

    expect(exportModel(applyOrThrow(importOrThrow(xml).model, [moveBack]))).toBe(HARBOUR_XML);
  });
});

it('writes a node that was brought to the front last', () => {
  const xml = exportAfterEdits({ type: 'reorderNodes', ids: ['skipper-1'], placement: 'front' });

  expect(xml.indexOf('"skipper-1"')).toBeGreaterThan(xml.indexOf('"link"'));
});

describe('groups nested 150 deep', () => {
  const commands = Array.from({ length: 150 }, (_, index): Command => ({
    type: 'createNode',
    id: `group-${index}`,
    viewId: 'hosting',
    content: { kind: 'group' },
    // Clear of the view's shapes, which a group would take in.
    position: { x: 5000, y: 5000 },
    parentId: index > 0 ? `group-${index - 1}` : undefined,
    fields: { style: { font: { color: { hex: '#000000' } } } },
  }));
  const model = applyOrThrow(importOrThrow(HARBOUR_XML).model, commands);

  it('are written as a file that imports again', () => {
    expect(importOrThrow(exportModel(model)).model.nodes.size).toBe(162);
  });

  it('are listed before the export, as far as they lose their nesting', () => {
    expect(runTask(createLossTask(model, 'exchange'))).toMatchObject([
      { label: 'Shapes nested more than 93 deep', count: 57 },
    ]);
  });
});
