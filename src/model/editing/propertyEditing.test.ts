import type { Property } from '../records';
import { getSuggestions, setProperty } from './propertyEditing';

const owner: Property = { name: 'Owner', value: 'Finance', definitionId: 'definition-1' };

it('appends a new property, trimmed', () => {
  expect(setProperty([], undefined, { name: ' Cost ', value: ' 5 ' })).toEqual([
    { name: 'Cost', value: '5' },
  ]);
});

it('keeps the imported definition when only the value changes', () => {
  expect(setProperty([owner], owner, { name: 'Owner', value: 'Sales' })).toEqual([
    { name: 'Owner', value: 'Sales', definitionId: 'definition-1' },
  ]);
});

it('drops the imported definition when the name changes', () => {
  expect(setProperty([owner], owner, { name: 'Sponsor', value: 'Finance' })).toEqual([
    { name: 'Sponsor', value: 'Finance' },
  ]);
});

it('changes only the edited one of two properties with the same name', () => {
  const second = { name: 'Owner', value: 'Legal' };

  const properties = setProperty([owner, second], second, { name: 'Owner', value: 'Sales' });

  expect(properties.map(({ value }) => value)).toEqual(['Finance', 'Sales']);
});

it('keeps the whitespace of an imported value that was not edited', () => {
  const padded = { name: 'Code', value: ' 007 ' };

  expect(setProperty([padded], padded, padded)).toEqual([{ name: 'Code', value: ' 007 ' }]);
});

it('suggests the most used matching texts first', () => {
  expect(getSuggestions(['Cost', 'Status', 'Owner', 'Status'], 'st')).toEqual(['Status', 'Cost']);
});
