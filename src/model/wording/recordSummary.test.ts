import { applyOrThrow, buildModel } from '../../../test/support/modelBuilder';
import type { NodeContent } from '../commands/command';
import { getFirstView } from '../queries/queries';
import { getAppearances, getRecordSummary } from './recordSummary';

const model = buildModel({
  elements: { CRM: 'ApplicationComponent', Sales: 'BusinessProcess' },
  relationships: [['CRM', 'serving', 'Sales']],
});
const viewId = getFirstView(model).id;

function addNode(content: NodeContent, label = '') {
  const position = { x: 0, y: 400 };
  return applyOrThrow(model, [
    { type: 'createNode', id: 'added', viewId, content, position, fields: { label } },
  ]);
}

it('names a node by its element', () => {
  expect(getRecordSummary(model, 'CRM-node')).toEqual({
    title: 'CRM',
    typeLabel: 'Application component',
  });
});

it('names a relationship by a sentence', () => {
  expect(getRecordSummary(model, 'CRM-serving-Sales')).toEqual({
    title: 'CRM serves Sales',
    typeLabel: 'Serving',
  });
});

it('names a note by its text on one line', () => {
  expect(getRecordSummary(addNode({ kind: 'note' }, 'To\ndo'), 'added').title).toBe('To do');
});

it('names a view reference without a label by its view', () => {
  expect(getRecordSummary(addNode({ kind: 'note', referencedViewId: viewId }), 'added')).toEqual({
    title: 'Main view',
    typeLabel: 'Link to a view',
  });
});

it('counts an element that a view shows twice as one appearance', () => {
  expect(getAppearances(addNode({ kind: 'element', elementId: 'CRM' }), 'CRM')).toHaveLength(1);
});
