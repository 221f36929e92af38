import { callTool, createElement, createRelationship } from '../../../dev/fakeLlm/scriptedReply';
import { applyOrThrow, buildModel, nestNode } from '../../../test/support/modelBuilder';
import { runCalls, SHOP_MODEL } from '../../../test/support/toolCalls';
import { containsBounds } from '../../geometry/bounds';
import { formatFolderPath } from '../../model/folders/folderTree';
import { getFirstView, getSortedViews } from '../../model/queries/queries';
import { getViewElements } from '../../model/queries/viewElements';
import { formatPage } from './paging';

const VIEW_ID = getFirstView(SHOP_MODEL).id;

function setProperty(element: string, name: string, value: string) {
  return callTool('update_element', { element, properties: [{ name, value }] });
}

function listNamesByView(model) {
  return getSortedViews(model).map(({ id }) =>
    getViewElements(model, id)
      .map(({ name }) => name)
      .sort(),
  );
}

async function getLastResult(calls, model = SHOP_MODEL) {
  return (await runCalls(calls, undefined, model)).getToolResults().at(-1);
}

describe('a page', () => {
  const rows = Array.from({ length: 50 }, (_, index) => `row ${index}`);

  it('says which offset reads the rest', () => {
    expect(formatPage('', rows, { offset: 10 }, 105)).toBe(
      'row 10\nrow 11\n(38 more not shown. Repeat the call with offset 12.)',
    );
  });

  it('keeps the rows that match the query', () => {
    expect(formatPage('', rows, { query: '49' }, 500)).toBe(
      'Rows that match the query: 1 of 50.\nrow 49',
    );
  });
});

describe('describe_model', () => {
  it('describes a view of links by its links', async () => {
    const content = { kind: 'note', referencedViewId: VIEW_ID };
    const model = applyOrThrow(SHOP_MODEL, [
      { type: 'createView', id: 'index', fields: { name: 'Index' } },
      { type: 'createNode', id: 'link', viewId: 'index', content, position: { x: 0, y: 0 } },
    ]);
    expect(await getLastResult([callTool('describe_model', { view: 'Index' })], model)).toBe(
      'View "Index":\nlink to view "Main view"',
    );
  });

  it('indents a nested element', async () => {
    const model = nestNode(SHOP_MODEL, 'Billing-node', 'Server-node');
    expect(
      await getLastResult([callTool('describe_model', { view: 'Main view' })], model),
    ).toContain('Node "Server"\n  ApplicationComponent "Billing"');
  });

  it('accepts the id that it lists for one of two views with one name', async () => {
    const model = applyOrThrow(SHOP_MODEL, [
      { type: 'createView', id: 'copy', fields: { name: 'Main view' } },
    ]);
    const view = '"copy" (named "Main view")';
    expect(await getLastResult([callTool('describe_model', { view })], model)).toBe(
      `View ${view}:\n(empty)`,
    );
  });
});

describe('the analysis tools', () => {
  const HOSTING = createRelationship('Server', 'serving', 'Billing');

  it('trace a path', async () => {
    const call = callTool('trace_impact', { element: 'Server', to: 'Invoicing' });
    expect((await getLastResult([HOSTING, call])).split('\n')).toEqual([
      'The shortest path:',
      'step 1: ApplicationComponent "Billing", because "Server serves Billing"',
      'step 2: ApplicationService "Invoicing", because "Billing realizes Invoicing"',
    ]);
  });

  it('create a view of an impact', async () => {
    const { getModel } = await runCalls([callTool('create_impact_view', { element: 'Billing' })]);
    expect(listNamesByView(getModel())[1]).toEqual(['Billing', 'Invoicing']);
  });

  it('filter a table by a column that was not asked for', async () => {
    const call = callTool('query_table', { columns: [], filters: [{ column: 'Cost', min: '10' }] });
    const calls = [setProperty('Billing', 'Cost', '5'), setProperty('Server', 'Cost', '20'), call];
    expect(await getLastResult(calls)).toBe(
      '1 row.\nSum of "Cost": 20.\nElement | "Cost"\nNode "Server" | "20"',
    );
  });

  it('list derived relationships in a matrix', async () => {
    const calls = [
      createElement('BusinessProcess', 'Pay'),
      createRelationship('Invoicing', 'serving', 'Pay'),
      callTool('query_matrix', {
        sourceType: 'ApplicationComponent',
        relationshipType: 'serving',
        targetType: 'BusinessProcess',
      }),
    ];
    expect(await getLastResult(calls)).toBe('1 row.\n"Billing": "Pay" (derived)');
  });
});

describe('create_element', () => {
  it.each([
    ['none', [[], []]],
    ['Main view', [['Growth'], []]],
    [undefined, [[], ['Growth']]],
  ])('with the view %s fills the views as %j', async (view, names) => {
    const calls = [
      callTool('create_view', { name: 'Goals' }),
      callTool('create_element', { type: 'Goal', name: 'Growth', view }),
    ];
    const { getModel } = await runCalls(calls, undefined, buildModel());
    expect(listNamesByView(getModel())).toEqual(names);
  });

  it('leaves the open view out when the batch shows the element on another', async () => {
    const calls = [
      createElement('Goal', 'Growth'),
      callTool('create_view', { name: 'Goals' }),
      callTool('add_to_view', { elements: ['Growth'] }),
    ];
    const { getModel } = await runCalls(calls, undefined, buildModel());
    expect(listNamesByView(getModel())).toEqual([[], ['Growth']]);
  });
});

describe('group_elements', () => {
  const GROUPING = callTool('group_elements', {
    elements: ['Billing', 'Invoicing'],
    group: 'Apps',
    side: 'top',
  });
  const findGroup = ({ nodes }) => [...nodes.values()].find(({ kind }) => kind === 'group');

  it('puts the elements in a new group', async () => {
    const model = (await runCalls([GROUPING])).getModel();
    const children = [...model.nodes.values()].filter(
      (node) => node.parentId === findGroup(model).id,
    );
    expect(children.map(({ elementId }) => elementId)).toEqual(['Billing', 'Invoicing']);
  });

  it('moves the group above the rest', async () => {
    const model = (await runCalls([GROUPING])).getModel();
    const { y, height } = findGroup(model);
    expect(y + height).toBeLessThan(model.nodes.get('Server-node').y);
  });

  it('leaves the rest in place', async () => {
    const { nodes } = (await runCalls([GROUPING])).getModel();
    expect(nodes.get('Server-node')).toBe(SHOP_MODEL.nodes.get('Server-node'));
  });

  it('nests an element in another', async () => {
    const call = callTool('group_elements', { elements: ['Billing'], inside: 'Server' });
    const { nodes } = (await runCalls([call])).getModel();
    expect(containsBounds(nodes.get('Server-node'), nodes.get('Billing-node'))).toBe(true);
  });

  it('refuses to nest an element in itself', async () => {
    const model = (await runCalls([GROUPING])).getModel();
    const call = callTool('group_elements', { elements: ['Billing'], inside: 'Billing' });
    expect((await runCalls([call], undefined, model)).getModel()).toEqual(model);
  });
});

describe('the other editing tools', () => {
  it('merge a duplicate with its shapes', async () => {
    const model = applyOrThrow(buildModel({ elements: { LAN: 'Node', Copy: 'Node' } }), [
      { type: 'updateElement', id: 'Copy', fields: { name: 'LAN' } },
    ]);
    const call = callTool('merge_elements', { element: 'LAN', duplicates: ['Copy'] });
    const { nodes } = (await runCalls([call], undefined, model)).getModel();
    expect([...nodes.values()].map(({ elementId }) => elementId)).toEqual(['LAN', 'LAN']);
  });

  it('colour a view by a property that the batch sets', async () => {
    const { getModel } = await runCalls([
      setProperty('Billing', 'Lifecycle', 'Live'),
      callTool('update_view', { colorByProperty: 'lifecycle' }),
    ]);
    expect(getModel().views.get(VIEW_ID)?.colorPropertyName).toBe('Lifecycle');
  });

  it('go on in another view after deleting the current one', async () => {
    const { getModel } = await runCalls([
      callTool('create_view', { name: 'Draft' }),
      callTool('delete_view', { view: 'Draft' }),
      createElement('Goal', 'Growth'),
    ]);
    expect(listNamesByView(getModel())).toEqual([['Billing', 'Growth', 'Invoicing', 'Server']]);
  });

  it('create the folders of a path', async () => {
    const call = callTool('move_to_folder', { folder: 'Apps > Legacy', elements: ['Billing'] });
    const { folders, elements } = (await runCalls([call])).getModel();
    expect(formatFolderPath(folders, elements.get('Billing').folderId)).toBe('Apps › Legacy');
  });

  it("let the quality assessor apply a finding's fix", async () => {
    const model = applyOrThrow(SHOP_MODEL, [{ type: 'deleteRecords', ids: ['Server-node'] }]);
    const call = callTool('fix_findings', { findings: ['unused-element:Server'] });
    const { getElementNames } = await runCalls([call], 'quality-assessor', model);
    expect(getElementNames()).toEqual(['Billing', 'Invoicing']);
  });
});
