import { applyOrThrow, addViewCopy, buildModel } from '../../../test/support/modelBuilder';
import { formatTableSummary } from '../tableWording';
import { arrangeTable, buildTable, getTotals } from './buildTable';
import { listColumnValues } from './columnValues';

const NAME = { kind: 'name' };
const VALUE = { kind: 'property', name: 'Cost' };

/** One node element per entry, with the entry's value as its property. */
function buildModelWithValues(valuesByName, propertyName = 'Cost') {
  const names = Object.keys(valuesByName);
  const model = buildModel({ elements: Object.fromEntries(names.map((name) => [name, 'Node'])) });
  return applyOrThrow(
    model,
    names.map((id) => ({
      type: 'updateElement',
      id,
      fields: { properties: [{ name: propertyName, value: valuesByName[id] }] },
    })),
  );
}

function buildValueTable(valuesByName, query = {}) {
  const model = buildModelWithValues(valuesByName);
  return buildTable(model, { elementTypes: ['Node'], columns: [NAME, VALUE], ...query });
}

const getNames = (table) => table.rows.map(({ cells }) => cells[0]);
const sortByValue = (isDescending) => ({ sortOrder: { column: VALUE, isDescending } });

describe('rows', () => {
  const model = buildModel({
    elements: { 'Step 10': 'Node', 'Step 2': 'Device', Goal: 'Goal', Split: 'AndJunction' },
  });

  it('lists the elements of the chosen types in natural order', () => {
    const table = buildTable(model, { elementTypes: ['Node', 'Device'], columns: [NAME] });

    expect(getNames(table)).toEqual(['Step 2', 'Step 10']);
  });

  it('lists all elements but the junctions when no type is chosen', () => {
    const table = buildTable(model, { elementTypes: [], columns: [NAME] });

    expect(getNames(table)).toEqual(['Goal', 'Step 2', 'Step 10']);
  });

  it('counts the views that show an element', () => {
    const query = { elementTypes: ['Goal'], columns: [{ kind: 'viewCount' }] };

    expect(buildTable(addViewCopy(model), query).rows[0].cells).toEqual(['2']);
  });

  it('finds a property whose name differs in case', () => {
    const query = { elementTypes: [], columns: [VALUE] };

    expect(buildTable(buildModelWithValues({ A: '5' }, 'COST'), query).rows[0].cells).toEqual([
      '5',
    ]);
  });
});

describe('sorting', () => {
  const values = { A: '1,000', B: '', C: '9.5', D: 'n/a', E: '-20' };

  it('puts numbers by value, then texts, then blank cells', () => {
    expect(getNames(buildValueTable(values, sortByValue(false)))).toEqual([...'ECADB']);
  });

  it('keeps texts and blank cells last when descending', () => {
    expect(getNames(buildValueTable(values, sortByValue(true)))).toEqual([...'ACEDB']);
  });

  it('sorts dates by time', () => {
    const dates = { A: '01/02/2027', B: '31/12/2026', C: 'Q1 2027' };

    expect(getNames(buildValueTable(dates, sortByValue(false)))).toEqual([...'BCA']);
  });

  it('keeps equal values in order of name when descending', () => {
    const table = buildValueTable({ A: 'x', B: 'y', C: 'x' }, sortByValue(true));

    expect(getNames(table)).toEqual([...'BAC']);
  });
});

describe('filtering', () => {
  it('matches values as names', () => {
    const filters = [{ column: VALUE, values: ['high'] }];

    expect(getNames(buildValueTable({ A: 'High ', B: 'Low' }, { filters }))).toEqual(['A']);
  });

  it('matches blank cells by an empty value', () => {
    const filters = [{ column: VALUE, values: [''] }];

    expect(getNames(buildValueTable({ A: 'High', B: '' }, { filters }))).toEqual(['B']);
  });

  it('includes both limits of a range and excludes blank cells', () => {
    const filters = [{ column: VALUE, min: '1k', max: '3,000' }];
    const values = { A: '999', B: '1000', C: '3000', D: '3001', E: '' };

    expect(getNames(buildValueTable(values, { filters }))).toEqual(['B', 'C']);
  });

  it('reads a year as the upper limit of dates up to its last day', () => {
    const filters = [{ column: VALUE, max: '2027' }];
    const values = { A: '2027-12-31', B: '2028-01-01' };

    expect(getNames(buildValueTable(values, { filters }))).toEqual(['A']);
  });

  it('searches all cells', () => {
    const table = buildValueTable({ Billing: 'High', Ledger: 'High', Bids: 'Low' });

    expect(getNames(arrangeTable(table, {}, 'bi HIGH'))).toEqual(['Billing']);
  });

  it('lists the spellings of one value once', () => {
    const table = buildValueTable({ A: 'Low', B: 'high', C: 'high ', D: '' });

    expect(listColumnValues(table, VALUE).map(({ text, rowCount }) => [text, rowCount])).toEqual([
      ['high', 2],
      ['Low', 1],
      ['', 1],
    ]);
  });
});

describe('totals', () => {
  it('sums the rows that pass the filter', () => {
    const filters = [{ column: VALUE, min: '100' }];
    const table = buildValueTable({ A: '€50', B: '€1,500', C: '€700' }, { filters });

    expect(formatTableSummary(table, 3)).toBe('2 of 3 rows · Cost €2,200');
  });

  it('does not sum identifiers', () => {
    const model = buildModelWithValues({ A: '10045' }, 'CMDB ID');
    const columns = [{ kind: 'property', name: 'CMDB ID' }];

    expect(getTotals(buildTable(model, { elementTypes: [], columns }))).toEqual([]);
  });

  it('does not sum years', () => {
    expect(getTotals(buildValueTable({ A: '2026', B: '2027' }))).toEqual([]);
  });
});
