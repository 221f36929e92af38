import { applyOrThrow, buildModelOfSize } from '../../../test/support/modelBuilder';
import type { Command } from '../commands/command';
import { getColorablePropertyNames, getPropertyLegend } from './propertyColoring';
import { getFirstView } from '../queries/queries';

/** One element per value, on a view that is coloured by Status. */
function buildColoredView(values: string[], furtherCommands: Command[] = []) {
  const model = buildModelOfSize(values.length);
  const viewId = getFirstView(model).id;
  const commands = values.map((value, index): Command => ({
    type: 'updateElement',
    id: `Element ${index + 1}`,
    fields: { properties: [{ name: 'Status', value }] },
  }));
  commands.push({ type: 'updateView', id: viewId, fields: { colorPropertyName: 'Status' } });
  return [applyOrThrow(model, [...commands, ...furtherCommands]), viewId] as const;
}

function getLegendValues(values: string[], furtherCommands?: Command[]) {
  const legend = getPropertyLegend(...buildColoredView(values, furtherCommands));
  return legend?.entries.map(({ value }) => value);
}

it('has no legend for a view that is not coloured by a property', () => {
  const model = buildModelOfSize(1);

  expect(getPropertyLegend(model, getFirstView(model).id)).toBeUndefined();
});

it('gives each distinct value a colour, in alphabetical order', () => {
  expect(getPropertyLegend(...buildColoredView(['Retired', 'Live', 'Retired']))).toEqual({
    propertyName: 'Status',
    entries: [
      { value: 'Live', hex: '#7db8ff' },
      { value: 'Retired', hex: '#ffab57' },
    ],
    omittedValueCount: 0,
  });
});

it('leaves out blank values', () => {
  expect(getLegendValues(['', ' ', 'Live'])).toEqual(['Live']);
});

it('leaves out the values of elements that the view does not show', () => {
  const removal: Command = { type: 'deleteRecords', ids: ['Element 2-node'] };

  expect(getLegendValues(['Live', 'Retired'], [removal])).toEqual(['Live']);
});

it('gives the 11 colours to the most frequent values', () => {
  expect(getLegendValues([...'abcdefghijklzz'])).toEqual([...'abcdefghijz']);
});

it('counts the values that are left without a colour', () => {
  expect(getPropertyLegend(...buildColoredView([...'abcdefghijklm']))?.omittedValueCount).toBe(2);
});

it('offers only properties that have a value', () => {
  const properties = [{ name: 'Owner', value: '' }];
  const update: Command = { type: 'updateElement', id: 'Element 2', fields: { properties } };

  expect(getColorablePropertyNames(...buildColoredView(['a', 'b'], [update]))).toEqual(['Status']);
});
