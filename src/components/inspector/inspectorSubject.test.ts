import { applyOrThrow, buildModel } from '../../../test/support/modelBuilder';
import { getFirstView } from '../../model/queries/queries';
import { getInspectorHeading, getInspectorSubject } from './inspectorSubject';

const baseModel = buildModel({
  elements: { CRM: 'ApplicationComponent', Sales: 'BusinessProcess' },
  relationships: [['CRM', 'serving', 'Sales']],
});
const viewId = getFirstView(baseModel).id;
const model = applyOrThrow(baseModel, [
  { type: 'createNode', id: 'note', viewId, content: { kind: 'note' }, position: { x: 0, y: 0 } },
  { type: 'createConnection', id: 'line', viewId, sourceId: 'note', targetId: 'CRM-node' },
]);

it.each([
  [[], 'Main view', 'View · 2 elements'],
  [['CRM-node'], 'CRM', 'Application component'],
  [['CRM'], 'CRM', 'Application component'],
  [['CRM-serving-Sales-connection'], 'CRM serves Sales', 'Serving'],
  [['note'], 'Note', 'Note'],
  [['line'], 'Line', 'Line'],
  [['CRM-node', 'Sales-node', 'note'], '3 items', '2 elements, 1 other item'],
])('shows the selection %j as "%s"', (selectedIds, title, detail) => {
  const subject = getInspectorSubject(model, viewId, selectedIds);

  expect(getInspectorHeading(model, subject)).toMatchObject({ title, detail });
});
