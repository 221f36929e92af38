import { applyOrThrow, buildModel } from '../../../../test/support/modelBuilder';
import { getConnectionLabel, getNodeLabel } from './itemLabels';

const PROPERTIES = [
  { name: 'Owner', value: 'Finance' },
  { name: 'Site', value: 'Oslo' },
  { name: 'Site', value: 'Bergen' },
];

const model = applyOrThrow(
  buildModel({
    name: 'Harbour',
    elements: { CRM: 'ApplicationComponent', Sales: 'BusinessProcess' },
    relationships: [['CRM', 'serving', 'Sales']],
  }),
  [{ type: 'updateElement', id: 'CRM', fields: { description: 'Holds customers' } }],
);
const crm = { ...model.elements.get('CRM'), properties: PROPERTIES, specializationId: 'saas' };
const detailedModel = {
  ...model,
  elements: new Map([...model.elements, ['CRM', crm]]),
  specializations: new Map([['saas', { id: 'saas', name: 'SaaS', conceptType: crm.type }]]),
};
const node = model.nodes.get('CRM-node');
const connection = model.connections.get('CRM-serving-Sales-connection');

it.each([
  ['${name}', 'CRM'],
  ['${documentation}', 'Holds customers'],
  ['${type}', 'Application component'],
  ['«${specialization}»', '«SaaS»'],
  ['${property:Site}', 'Oslo'],
  ['${property:Missing}', ''],
  ['${properties}', 'Owner: Finance\nSite: Oslo\nSite: Bergen'],
  ['${propertiesvalues}', 'Finance\nOslo\nBergen'],
  ['${properties:, :Site}', 'Oslo, Bergen'],
  ['$model{name}', 'Harbour'],
  ['$view{name}', 'Main view'],
  ['$parent{name}', 'Main view'],
  ['$serving:target{name}', 'Sales'],
  ['$serving:source{name}', ''],
])('labels a node with the expression %j as %j', (labelExpression, expectedLabel) => {
  expect(getNodeLabel(detailedModel, { ...node, style: { labelExpression } })).toBe(expectedLabel);
});

it('reads the folders of the element and of the view', () => {
  const folders = new Map([
    ['apps', { id: 'apps', name: 'Systems' }],
    ['views', { id: 'views', name: 'Drafts' }],
  ]);
  const elements = new Map([['CRM', { ...crm, folderId: 'apps' }]]);
  const views = new Map([[node.viewId, { ...model.views.get(node.viewId), folderId: 'views' }]]);
  const style = { labelExpression: '$mfolder{name} $vfolder{name}' };
  expect(getNodeLabel({ ...model, folders, elements, views }, { ...node, style })).toBe(
    'Systems Drafts',
  );
});

it('follows a relationship that the view does not show', () => {
  const style = { labelExpression: '$serving:target{name}' };
  expect(getNodeLabel({ ...model, connections: new Map() }, { ...node, style })).toBe('Sales');
});

it("prefers a node's own label to its element's name", () => {
  expect(getNodeLabel(model, { ...node, label: 'CRM (old)' })).toBe('CRM (old)');
});

it('reads both ends of a connection', () => {
  const style = { labelExpression: '$source{name} to $target{name}' };
  expect(getConnectionLabel(model, { ...connection, style })).toBe('CRM to Sales');
});

it('gives a connection with a hidden label no text', () => {
  const style = { labelExpression: '${type}', isLabelHidden: true };
  expect(getConnectionLabel(model, { ...connection, style })).toBe('');
});

it('shows the new name on a node whose own label repeated the old one', () => {
  const renamed = applyOrThrow(model, [
    { type: 'updateViewItem', id: node.id, fields: { label: 'CRM' } },
    { type: 'updateElement', id: 'CRM', fields: { name: 'Contacts' } },
  ]);
  expect(getNodeLabel(renamed, renamed.nodes.get(node.id))).toBe('Contacts');
});
