import { applyOrThrow, buildModel } from '../../../test/support/modelBuilder';
import { applyCommands } from '../commands/applyCommands';
import type { Property } from '../records';
import { deleteProperty, getSuggestions, setProperties } from './propertyEditing';

const owner: Property = { name: 'Owner', value: 'Finance', definitionId: 'definition-1' };

/** As imported, so the properties have passed no validation. */
function buildImportedModel(properties: Property[]) {
  const model = buildModel({ elements: { A: 'Node' } });
  return { ...model, elements: new Map([['A', { ...model.elements.get('A'), properties }]]) };
}

function setEntry(properties: Property[], entry) {
  const model = buildImportedModel(properties);
  const result = applyCommands(model, setProperties(model, 'A', [entry]), 'pro');
  return result.rejections[0] ?? result.model.elements.get('A')?.properties;
}

it('appends a new property, trimmed', () => {
  expect(setEntry([], { name: ' Cost ', value: ' 5 ' })).toEqual([{ name: 'Cost', value: '5' }]);
});

it('replaces the value of a name that the record has', () => {
  expect(setEntry([owner], { name: 'owner ', value: 'Sales' })).toEqual([
    { name: 'Owner', value: 'Sales', definitionId: 'definition-1' },
  ]);
});

it('keeps the imported definition when only the value changes', () => {
  expect(setEntry([owner], { name: 'Owner', value: 'Sales', previous: owner })).toEqual([
    { name: 'Owner', value: 'Sales', definitionId: 'definition-1' },
  ]);
});

it('drops the imported definition when the name changes', () => {
  expect(setEntry([owner], { name: 'Sponsor', value: 'Finance', previous: owner })).toEqual([
    { name: 'Sponsor', value: 'Finance' },
  ]);
});

it('changes only the edited one of two imported properties with the same name', () => {
  const second = { name: 'Owner', value: 'Legal' };

  expect(setEntry([owner, second], { name: 'Owner', value: 'Sales', previous: second })).toEqual([
    owner,
    { name: 'Owner', value: 'Sales' },
  ]);
});

it('keeps the whitespace of an imported value that was not edited', () => {
  const padded = { name: 'Code', value: ' 007 ' };

  expect(setEntry([padded], { ...padded, previous: padded })).toEqual([padded]);
});

it('rejects a rename to a name that the record has', () => {
  const cost = { name: 'Cost', value: '5' };

  expect(setEntry([owner, cost], { name: 'Owner', value: '5', previous: cost })).toEqual({
    code: 'duplicateProperty',
    name: 'Owner',
  });
});

it.each([
  [{ name: ' ', value: '5' }, { code: 'blankPropertyName' }],
  [
    { name: 'n'.repeat(121), value: '' },
    { code: 'textTooLong', field: 'propertyName', maxLength: 120 },
  ],
  [
    { name: 'Notes', value: 'v'.repeat(4001) },
    { code: 'textTooLong', field: 'propertyValue', maxLength: 4000 },
  ],
])('rejects invalid entry %#', (entry, expectedRejection) => {
  expect(setEntry([], entry)).toEqual(expectedRejection);
});

it('adds a property beside an imported value over the limit', () => {
  const long = { name: 'Notes', value: 'v'.repeat(5000) };

  expect(setEntry([long], { name: 'Cost', value: '5' })).toHaveLength(2);
});

it('shortens an imported value that stays over the limit', () => {
  const long = { name: 'Notes', value: 'v'.repeat(5000) };

  expect(setEntry([long], { name: 'Notes', value: 'v'.repeat(4500) })).toHaveLength(1);
});

it('deletes one of two properties with the same name', () => {
  const second = { name: 'Owner', value: 'Legal' };
  const model = buildImportedModel([owner, second]);

  const result = applyOrThrow(model, deleteProperty(model, 'A', owner));

  expect(result.elements.get('A')?.properties).toEqual([second]);
});

it('suggests the most used matching texts first', () => {
  expect(getSuggestions(['Cost', 'Status', 'Owner', 'Status'], 'st')).toEqual(['Status', 'Cost']);
});
