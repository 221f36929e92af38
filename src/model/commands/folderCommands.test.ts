import { BAKERY_XML } from '../../../test/support/archiFiles';
import {
  buildFile,
  HARBOUR_XML,
  importOrThrow,
  TWO_CONCEPTS,
} from '../../../test/support/exchangeFiles';
import { applyOrThrow } from '../../../test/support/modelBuilder';
import { applyDiff, invertDiff } from '../history/diff';
import { revertDiff } from '../history/revertDiff';
import { applyCommands, findRejection } from './applyCommands';
import type { Command } from './command';

const { model: bakery } = importOrThrow(BAKERY_XML);

const applyEdits = (...commands: Command[]) => applyOrThrow(bakery, commands);
const buildMoveCommand = (id: string, folderId?: string): Command => ({
  type: 'moveToFolder',
  ids: [id],
  folderId,
});
const createFolder = (id: string, parentId?: string): Command => ({
  type: 'createFolder',
  id,
  parentId,
});
const createElement = (elementType): Command => ({ type: 'createElement', id: 'new', elementType });

function importOrganization(items: string) {
  return importOrThrow(buildFile(`${TWO_CONCEPTS}<organizations>${items}</organizations>`)).model;
}

describe('a folder', () => {
  it('is created inside another', () => {
    expect(applyEdits(createFolder('night', 'staff')).folders.get('night').parentId).toBe('staff');
  });

  it.each([
    ['Crew', 'Crew'],
    [' ', 'Staff'],
  ])('renamed to "%s" is called "%s"', (name, expectedName) => {
    const model = applyEdits({ type: 'updateFolder', id: 'staff', fields: { name } });

    expect(model.folders.get('staff').name).toBe(expectedName);
  });

  it('takes a record of its section', () => {
    expect(applyEdits(buildMoveCommand('bake', 'staff')).elements.get('bake').folderId).toBe(
      'staff',
    );
  });

  it('outside the standard ones takes any record', () => {
    expect(
      applyEdits(createFolder('mine'), buildMoveCommand('morning', 'mine')).views.get('morning')
        .folderId,
    ).toBe('mine');
  });

  it('that is empty moves to another section', () => {
    const model = applyEdits(createFolder('empty', 'staff'), buildMoveCommand('empty', 'views'));

    expect(model.folders.get('empty').parentId).toBe('views');
  });
});

it.each([
  ['a record into another section', [buildMoveCommand('goal', 'staff')], 'wrongFolderSection'],
  [
    'a folder with records into another section',
    [buildMoveCommand('staff', 'views')],
    'wrongFolderSection',
  ],
  ['a standard folder', [buildMoveCommand('strategy', 'staff')], 'standardFolder'],
  [
    'a folder into its descendant',
    [createFolder('night', 'staff'), buildMoveCommand('staff', 'night')],
    'folderCycle',
  ],
  ['a record into a missing folder', [buildMoveCommand('bake', 'gone')], 'recordNotFound'],
  ['a node', [buildMoveCommand('bake-1', 'staff')], 'recordNotFound'],
])('refuses to move %s', (_, commands, expectedCode) => {
  expect(findRejection(bakery, commands, 'pro').code).toBe(expectedCode);
});

it('refuses a folder on level 21', () => {
  const commands = Array.from({ length: 21 }, (_, index) =>
    createFolder(`level-${index}`, index > 0 ? `level-${index - 1}` : undefined),
  );

  expect(applyCommands(bakery, commands, 'pro').rejections.findIndex(Boolean)).toBe(20);
});

describe('deleting a folder', () => {
  it('moves its records up to the nearest folder that stays', () => {
    const model = applyEdits(createFolder('night', 'staff'), buildMoveCommand('baker', 'night'), {
      type: 'deleteRecords',
      ids: ['staff', 'night'],
    });

    expect(model.elements.get('baker').folderId).toBe('business');
  });

  it('moves its subfolders up', () => {
    const model = applyEdits(createFolder('night', 'staff'), {
      type: 'deleteRecords',
      ids: ['staff'],
    });

    expect(model.folders.get('night').parentId).toBe('business');
  });

  it('is undone by the inverse diff', () => {
    const { model, diff } = applyCommands(
      bakery,
      [{ type: 'deleteRecords', ids: ['staff'] }],
      'pro',
    );

    expect(applyDiff(model, invertDiff(diff))).toEqual(bakery);
  });

  it('is refused for a standard folder', () => {
    expect(findRejection(bakery, [{ type: 'deleteRecords', ids: ['strategy'] }], 'pro')).toEqual({
      code: 'standardFolder',
    });
  });
});

describe('a new record', () => {
  it('goes to the standard folder of its type', () => {
    expect(applyEdits(createElement('Facility')).elements.get('new').folderId).toBe('technology');
  });

  it('stays in the folder that its batch puts it in', () => {
    const model = applyEdits(createElement('BusinessRole'), buildMoveCommand('new', 'staff'));

    expect(model.elements.get('new').folderId).toBe('staff');
  });

  it('gets its standard folder added where an exchange file has only the others', () => {
    const imported = importOrganization(
      '<item><label>Application</label><item identifierRef="a"/></item>',
    );
    const model = applyOrThrow(imported, [createElement('Goal')]);

    expect(model.folders.get(model.elements.get('new').folderId).name).toBe('Motivation');
  });

  it('is reverted on its own, also when it brought its standard folder along', () => {
    const imported = importOrganization(
      '<item><label>Application</label><item identifierRef="a"/></item>',
    );
    const { model, diff } = applyCommands(imported, [createElement('Goal')], 'pro');

    expect(applyDiff(model, revertDiff(model, { diff }).diff).elements.has('new')).toBe(false);
  });

  it('joins the top-level folder that holds all records of its section', () => {
    const imported = importOrganization(
      '<item identifier="apps"><item><item identifierRef="a"/></item><item identifierRef="b"/></item>',
    );

    expect(applyOrThrow(imported, [createElement('DataObject')]).elements.get('new').folderId).toBe(
      'apps',
    );
  });

  it('stays out of a folder that holds only some of them', () => {
    const model = applyOrThrow(importOrThrow(HARBOUR_XML).model, [createElement('DataObject')]);

    expect(model.elements.get('new').folderId).toBeUndefined();
  });
});

describe('a change of type', () => {
  const retypeBaker = (elementType) =>
    applyEdits({
      type: 'changeElementType',
      id: 'baker',
      elementType,
      shouldConvertRelationships: true,
    }).elements.get('baker');

  it('within the section keeps the folder', () => {
    expect(retypeBaker('BusinessRole').folderId).toBe('staff');
  });

  it('to another section moves the record to that standard folder', () => {
    expect(retypeBaker('Node').folderId).toBe('technology');
  });

  it('drops the specialization', () => {
    expect(retypeBaker('BusinessRole').specializationId).toBeUndefined();
  });
});

describe('a specialization', () => {
  const buildCreateCommand = (name: string, conceptType = 'BusinessActor'): Command => ({
    type: 'createSpecialization',
    id: 'new',
    conceptType,
    name,
  });

  it('is given to a relationship', () => {
    const model = applyEdits(buildCreateCommand('Copies', 'access'), {
      type: 'setSpecialization',
      ids: ['reads'],
      specializationId: 'new',
    });

    expect(model.relationships.get('reads').specializationId).toBe('new');
  });

  it('is renamed', () => {
    const model = applyEdits({ type: 'renameSpecialization', id: 'franchisee', name: ' Partner ' });

    expect(model.specializations.get('franchisee').name).toBe('Partner');
  });

  it('leaves its concepts when it is deleted', () => {
    const model = applyEdits({ type: 'deleteRecords', ids: ['franchisee'] });

    expect(model.elements.get('baker').specializationId).toBeUndefined();
  });

  it.each([
    ['a blank name', buildCreateCommand(' '), 'blankSpecializationName'],
    ['a name that its type has', buildCreateCommand('franchisee'), 'duplicateSpecialization'],
    [
      'a concept of another type',
      { type: 'setSpecialization', ids: ['bake'], specializationId: 'franchisee' },
      'wrongSpecializationType',
    ],
  ])('is refused for %s', (_, command, expectedCode) => {
    expect(findRejection(bakery, [command], 'pro').code).toBe(expectedCode);
  });
});
