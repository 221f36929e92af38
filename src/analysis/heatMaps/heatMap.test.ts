import { buildColoredModel, buildStatusCommand } from '../../../test/support/heatMapModel';
import {
  addViewCopy,
  applyOrThrow,
  buildModelOfSize,
  nestNode,
} from '../../../test/support/modelBuilder';
import { FILL_COLORS } from '../../model/appearance/fillColors';
import { getFirstView } from '../../model/queries/queries';
import { getHeatMap } from './heatMap';
import { getColorablePropertyNames } from './propertyValues';

const getFirstHeatMap = (model) => getHeatMap(model, getFirstView(model).id);
const getEntries = (values) => getFirstHeatMap(buildColoredModel(values)).legend.entries;
const getLabels = (values) => getEntries(values).map(({ label }) => label);
const getColorNames = (values) =>
  getEntries(values).map(({ hex }) => FILL_COLORS.find((color) => color.hex === hex).label);

it('has no heat map for a view that is not coloured by a property', () => {
  expect(getFirstHeatMap(buildModelOfSize(1))).toBeUndefined();
});

it('offers each property that has a value once, whatever its letter case', () => {
  const properties = [
    { name: 'Owner', value: '' },
    { name: 'status', value: 'c' },
  ];
  const model = applyOrThrow(buildColoredModel(['a', 'b', 'c']), [
    { type: 'updateElement', id: 'Element 3', fields: { properties } },
  ]);

  expect(getColorablePropertyNames(model, getFirstView(model).id)).toEqual(['Status']);
});

describe('categories', () => {
  it('lists values alphabetically, without blank ones', () => {
    expect(getLabels(['Sales', ' ', 'Finance', ''])).toEqual(['Finance', 'Sales']);
  });

  it('takes values that differ in letter case as one, in its most frequent spelling', () => {
    expect(getLabels(['sales', 'Sales', 'Sales '])).toEqual(['Sales']);
  });

  it('colours lifecycle words by their stage, in lifecycle order', () => {
    expect(getColorNames(['End of life', 'Phase out', 'Active', 'Planned', 'Unknown'])).toEqual([
      'Blue',
      'Green',
      'Orange',
      'Red',
      'Grey',
    ]);
  });

  it('tells two words of one stage apart', () => {
    expect(getColorNames(['Active', 'Live'])).toEqual(['Green', 'Teal']);
  });

  it('gives each of 40 values its own colour', () => {
    const values = Array.from({ length: 40 }, (_, index) => `Team ${index}`);

    expect(new Set(getEntries(values).map(({ hex }) => hex)).size).toBe(40);
  });

  it('gives a value the same colour on a view that lacks the other values', () => {
    const model = applyOrThrow(addViewCopy(buildColoredModel(['Finance', 'Sales'])), [
      { type: 'deleteRecords', ids: ['Element 1-node'] },
    ]);

    expect(getFirstHeatMap(model).legend.entries).toEqual([
      getHeatMap(model, 'copy').legend.entries[1],
    ]);
  });
});

describe('grades', () => {
  it('splits numbers into five ascending ranges', () => {
    const costs = [900, 5, 10, 20, 30, 40, 50, 60, 70, 80].map((cost) => `€${cost}k`);

    expect(getLabels(costs)).toEqual([
      '€5,000 – €10,000',
      '€20,000 – €30,000',
      '€40,000 – €50,000',
      '€60,000 – €70,000',
      '€80,000 – €900,000',
    ]);
  });

  it('gives two values the two ends of the scale', () => {
    expect(getEntries(['10', '9'])).toEqual([
      { label: '9', hex: '#ffec8f' },
      { label: '10', hex: '#c93a35' },
    ]);
  });

  it('orders dates by time', () => {
    const { cellsByNodeId } = getFirstHeatMap(buildColoredModel(['01/02/2028', '31/12/2027']));

    expect(cellsByNodeId.get('Element 1-node').hex).toBe('#c93a35');
  });

  it('leaves a text among numbers without a grade', () => {
    const { cellsByNodeId } = getFirstHeatMap(buildColoredModel(['1', 'n/a', '2']));

    expect([...cellsByNodeId.keys()]).toEqual(['Element 1-node', 'Element 3-node']);
  });
});

it.each([
  ['another amount', ['€900', '€1,500'], '€2,500'],
  ['an amount with a thousands point', ['€ 900', '€ 800'], '€ 17.500'],
  ['another currency', ['€900', '€800'], '$700'],
  ['the only amount with a thousands point', ['17.500', '1,500'], '900'],
  ['the only amount with a currency', ['€900', '800'], '700'],
  ['the only date with its month first', ['12/25/2027', '03/04/2027'], '05/06/2027'],
  ['the only number that is no year', ['900', '2027'], '2028'],
  ['a text among numbers', ['1', '2'], 'n/a'],
  ['another category', ['Sales', 'Finance'], 'Legal'],
  ['a blank', ['Sales', 'Finance'], ''],
])('gives the same legend after an edit to %s as after reopening', (_, values, editedValue) => {
  const model = buildColoredModel(values);
  getFirstHeatMap(model);

  const edited = applyOrThrow(model, [buildStatusCommand(editedValue, 0)]);

  const reopened = { ...edited, elements: new Map(edited.elements) };
  expect(getFirstHeatMap(edited).legend).toEqual(getFirstHeatMap(reopened).legend);
});

describe('containers', () => {
  /** Element 1 holds 2 and 3, and 3 holds 4 and 5. */
  function getOuterCell(values, colorAggregation) {
    const nested = [
      [4, 3],
      [5, 3],
      [2, 1],
      [3, 1],
    ].reduce(
      (model, [child, parent]) =>
        nestNode(model, `Element ${child}-node`, `Element ${parent}-node`),
      buildColoredModel(values),
    );
    const id = getFirstView(nested).id;
    const model = applyOrThrow(nested, [{ type: 'updateView', id, fields: { colorAggregation } }]);
    return getFirstHeatMap(model).cellsByNodeId.get('Element 1-node');
  }

  it('shows its own value without an aggregation', () => {
    expect(getOuterCell(['1', '10', '', '20', '30'], undefined)).toEqual({ hex: '#ffec8f' });
  });

  it('sums the innermost parts', () => {
    expect(getOuterCell(['1', '10', '999', '20', '30'], 'sum')).toEqual({
      hex: '#c93a35',
      totalText: 'total 60',
    });
  });

  it('averages the parts that have a value', () => {
    expect(getOuterCell(['', '10', '', '', '30'], 'average').totalText).toBe('average 20');
  });

  it('counts a nested container whose parts have no value', () => {
    expect(getOuterCell(['', '10', '5', '', ''], 'sum').totalText).toBe('total 15');
  });

  it('adds no amounts of different currencies', () => {
    expect(getOuterCell(['', '€10', '', '$20', '€30'], 'sum')).toBeUndefined();
  });
});
