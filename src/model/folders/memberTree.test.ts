import { createFolderModel } from '../../../dev/folderModel';
import { BAKERY_XML } from '../../../test/support/archiFiles';
import { applyOrThrow, buildModel } from '../../../test/support/modelBuilder';
import { importModel } from '../../exchange/importModel';
import { buildElementTree, buildViewTree, listMembers } from './memberTree';
import { buildDestinationTree, createLocationTest } from './moveDestinations';
import { buildTreeRows, filterTree } from './treeRows';

const folderModel = createFolderModel();
const archiModel = importModel(new TextEncoder().encode(BAKERY_XML)).model;
const looseModel = buildModel({
  elements: { Shop: 'ApplicationComponent', Café: 'BusinessActor', Billing: 'ApplicationService' },
});

/** One text per row, indented by its depth. A folder has its member count. */
function formatRows(tree, isExpanded = () => true) {
  return buildTreeRows(tree, isExpanded).map(
    (row) =>
      '  '.repeat(row.depth) +
      (row.kind === 'folder' ? `${row.tree.name} (${row.tree.memberCount})` : row.member.name),
  );
}

describe('the view tree', () => {
  it('lists folders before views, each by name, with the count of all views inside', () => {
    expect(formatRows(buildViewTree(folderModel), (key) => key === 'Target state')).toEqual([
      'Current state (2)',
      'Migration (1)',
      'Target state (5)',
      '  Finance (2)',
      '  Warehouse (1)',
      '  Goals and requirements',
      '  Layered view',
      'Start page',
    ]);
  });

  it('sorts the numbers in names by value', () => {
    const model = applyOrThrow(buildModel(), [
      { type: 'createView', id: 'a', fields: { name: 'Step 10' } },
      { type: 'createView', id: 'b', fields: { name: 'step 2' } },
    ]);

    expect(formatRows(buildViewTree(model))).toEqual(['Main view', 'step 2', 'Step 10']);
  });

  it('starts inside the standard folder of an Archi model', () => {
    const tree = buildViewTree(archiModel);

    expect(tree.folder.id).toBe('views');
    expect(formatRows(tree)).toContain('Morning');
  });

  it('lists a view whose folder is missing', () => {
    const tree = buildViewTree({ ...folderModel, folders: new Map() });

    expect(listMembers(tree)).toHaveLength(9);
  });
});

describe('the element tree', () => {
  it('groups the elements that are in no folder by layer', () => {
    expect(formatRows(buildElementTree(looseModel))).toEqual([
      'Business (1)',
      '  Café',
      'Application (2)',
      '  Billing',
      '  Shop',
    ]);
  });

  it('has the standard folders of elements in their order', () => {
    expect(formatRows(buildElementTree(archiModel), () => false)).toEqual([
      'Strategy (0)',
      'Business (3)',
      'Application (0)',
      'Technology & Physical (0)',
      'Motivation (1)',
      'Implementation & Migration (0)',
      'Other (2)',
    ]);
  });

  it('leaves out a folder that holds only views, and keeps an empty one', () => {
    const model = applyOrThrow(folderModel, [
      { type: 'createFolder', id: 'empty', fields: { name: 'Empty' } },
    ]);

    const folderIds = buildElementTree(model).subtrees.flatMap(({ folder }) => folder?.id ?? []);

    expect(folderIds).toEqual(['empty']);
  });
});

describe('a search', () => {
  it.each([
    [
      'a view, inside its folders',
      'CASH',
      ['Target state (1)', '  Finance (1)', '    Invoice to cash'],
    ],
    ['a folder, with its content', 'migra', ['Migration (1)', '  Roadmap']],
    [
      'a view by its name and a folder above it',
      'target pick',
      ['Target state (1)', '  Warehouse (1)', '    Picking and packing'],
    ],
    ['nothing', 'zebra', []],
  ])('finds %s', (_, query, expected) => {
    expect(formatRows(filterTree(buildViewTree(folderModel), query))).toEqual(expected);
  });

  it.each([
    ['name without its accent', 'cafe', ['Business (1)', '  Café']],
    ['type', 'component', ['Application (1)', '  Shop']],
  ])('finds an element by its %s', (_, query, expected) => {
    expect(formatRows(filterTree(buildElementTree(looseModel), query))).toEqual(expected);
  });
});

describe('the destinations of a move', () => {
  const getKeys = (model, tree, ids) =>
    buildTreeRows(buildDestinationTree(model, tree, ids), () => true).map(({ key }) => key);

  it('exclude the moved folder and its subfolders', () => {
    expect(getKeys(folderModel, buildViewTree(folderModel), ['Target state'])).toEqual([
      'Current state',
      'Migration',
    ]);
  });

  it('exclude the standard folders of other layers', () => {
    expect(getKeys(archiModel, buildElementTree(archiModel), ['bake'])).toEqual([
      'business',
      'staff',
    ]);
  });

  it.each([
    [['Invoice to cash', 'Payment providers'], true],
    [['Invoice to cash', 'Roadmap'], false],
  ])('know whether all of %j are in a folder already', (ids, expected) => {
    expect(createLocationTest(folderModel, ids)('Finance')).toBe(expected);
  });
});
