import { BAKERY_XML } from '../../../test/support/archiFiles';
import { importOrThrow } from '../../../test/support/exchangeFiles';
import { applyOrThrow } from '../../../test/support/modelBuilder';
import { applyCommands } from '../commands/applyCommands';
import { getConfirmation } from '../wording/confirmation';
import { describeStep } from '../wording/stepSummary';
import { planDeletion } from './deletion';
import { buildSpecializeCommands, planFolderContentDeletion } from './folderEditing';
import { planTypeChange } from './typeChange';

const { model } = importOrThrow(BAKERY_XML);
const baker = model.elements.get('baker');

it('deletes the records of a folder with it', () => {
  const { commands } = planFolderContentDeletion(model, 'morning', 'staff');

  expect(applyOrThrow(model, commands).elements.has('baker')).toBe(false);
});

it.each([
  [
    'deleting a folder with its content',
    planFolderContentDeletion(model, 'morning', 'staff'),
    '“Baker” will be deleted from the model with it. Its 2 relationships will be deleted too.',
  ],
  ['deleting a folder', planDeletion(model, 'morning', ['staff']), '“Baker” will move up a level.'],
  [
    'deleting a specialization',
    planDeletion(model, 'morning', ['franchisee']),
    '“Baker” will no longer be specialized as “Franchisee”.',
  ],
  [
    'changing the type of a specialized element',
    planTypeChange(model, 'morning', 'baker', 'BusinessRole'),
    '“Baker” will no longer be specialized as “Franchisee”.',
  ],
])('asks before %s', (_, operation, expectedMessage) => {
  expect(getConfirmation(model, [operation]).message).toBe(expectedMessage);
});

it('reuses the specialization that has the typed name', () => {
  expect(buildSpecializeCommands(model, baker, 'FRANCHISEE')).toEqual([
    { type: 'setSpecialization', ids: ['baker'], specializationId: 'franchisee' },
  ]);
});

it('adds a specialization for a new name', () => {
  const edited = applyOrThrow(model, buildSpecializeCommands(model, baker, 'Apprentice'));

  expect(edited.specializations.get(edited.elements.get('baker').specializationId).name).toBe(
    'Apprentice',
  );
});

it("names the step of a folder's deletion after the folder", () => {
  const result = applyCommands(model, [{ type: 'deleteRecords', ids: ['staff'] }], 'pro');

  expect(describeStep(model, result.model, result.diff)).toBe('deleting the folder “Staff”');
});
