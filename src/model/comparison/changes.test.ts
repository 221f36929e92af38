import {
  addViewCopy,
  applyOrThrow,
  buildModel,
  nestNode,
} from '../../../test/support/modelBuilder';
import { setProperties } from '../editing/propertyEditing';
import { getFirstView } from '../queries/queries';
import { describeChange, summarizeChanges } from '../wording/changeWording';
import { listChanges } from './changes';

const MODEL = buildModel({
  elements: { Shop: 'ApplicationComponent', Billing: 'ApplicationComponent', Server: 'Node' },
  relationships: [['Server', 'serving', 'Shop']],
});
const VIEW = getFirstView(MODEL);

function describeChanges(before, after) {
  return listChanges(before, after).map((change) => {
    const { title, detail } = describeChange(before, after, change);
    return `${title}: ${detail}`;
  });
}

function describeCommands(commands, before = MODEL) {
  return describeChanges(before, applyOrThrow(before, commands));
}

function setOwner(model, value) {
  return applyOrThrow(model, setProperties(model, 'Billing', [{ name: 'Owner', value }]));
}

describe('listChanges', () => {
  it('finds no change in a copy that went through JSON', () => {
    const elements = new Map(JSON.parse(JSON.stringify([...MODEL.elements])));
    const nodes = new Map(JSON.parse(JSON.stringify([...MODEL.nodes])));

    expect(listChanges(MODEL, { ...MODEL, elements, nodes })).toEqual([]);
  });

  it('names the previous name of a renamed element', () => {
    const commands = [{ type: 'updateElement', id: 'Shop', fields: { name: 'Web shop' } }];

    expect(describeCommands(commands)).toEqual(['Web shop: Renamed from Shop']);
  });

  it('gives both values of a changed property', () => {
    const before = setOwner(MODEL, 'Finance');

    expect(describeChanges(before, setOwner(before, 'Finance IT'))).toEqual([
      'Billing: Owner: Finance to Finance IT',
    ]);
  });

  it('lists a deleted element once, with its relationships', () => {
    expect(describeCommands([{ type: 'deleteRecords', ids: ['Server'] }])).toEqual([
      'Server: Deleted, with 1 relationship',
    ]);
  });

  it('lists a new view without its content', () => {
    expect(describeChanges(MODEL, addViewCopy(MODEL))).toEqual(['Copy: New view']);
  });

  it('tells a removal from a view from a deletion', () => {
    expect(describeCommands([{ type: 'deleteRecords', ids: ['Shop-node'] }])).toEqual([
      `Shop: Removed from ${VIEW.name}`,
    ]);
  });

  it('counts a moved container without its children', () => {
    const before = nestNode(MODEL, 'Billing-node', 'Shop-node');
    const commands = [{ type: 'moveNodes', ids: ['Shop-node'], offset: { x: 0, y: 400 } }];

    expect(describeCommands(commands, before)).toEqual([`${VIEW.name}: 1 shape moved`]);
  });

  it('lists a reversed relationship once, with its connections', () => {
    const commands = [{ type: 'reverseRelationship', id: 'Server-serving-Shop' }];

    expect(describeCommands(commands)).toEqual(['Shop serves Server: Reversed']);
  });

  it('reports another stacking order', () => {
    const commands = [{ type: 'reorderNodes', ids: ['Shop-node'], placement: 'front' }];

    expect(describeCommands(commands)).toEqual([`${VIEW.name}: Stacking order changed`]);
  });

  it('ignores other zIndex values that give the same order', () => {
    const nodes = new Map(
      [...MODEL.nodes].map(([id, node]) => [id, { ...node, zIndex: node.zIndex * 10 }]),
    );

    expect(listChanges(MODEL, { ...MODEL, nodes })).toEqual([]);
  });
});

describe('summarizeChanges', () => {
  it('names the first two changes and counts the rest', () => {
    const after = applyOrThrow(addViewCopy(MODEL), [
      { type: 'updateElement', id: 'Shop', fields: { name: 'Web shop' } },
      { type: 'deleteRecords', ids: ['Billing'] },
    ]);

    expect(summarizeChanges(MODEL, after, listChanges(MODEL, after))).toBe(
      'Added Copy, renamed Web shop and 1 more change',
    );
  });
});
