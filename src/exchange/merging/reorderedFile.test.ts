import { importOrThrow } from '../../../test/support/exchangeFiles';
import { addViewCopy, applyOrThrow, buildModel } from '../../../test/support/modelBuilder';
import { applyMerge } from '../../model/merge/applyMerge';
import { getSortedViews } from '../../model/queries/queries';
import { EXPORT_FORMATS } from '../exportFormats';
import { prepareMerge } from './prepareMerge';

const properties = [
  { name: 'Owner', value: 'Sales' },
  { name: 'Cost', value: '10' },
];
const DRAWN = addViewCopy(
  applyOrThrow(buildModel({ elements: { A: 'Node', B: 'Node' } }), [
    { type: 'updateElement', id: 'A', fields: { properties } },
  ]),
);

const passThroughFile = (model, format) => importOrThrow(EXPORT_FORMATS[format].exportModel(model));

function reverseNumbers(table, key) {
  return new Map([...table].map(([id, record]) => [id, { ...record, [key]: -record[key] }]));
}

describe.each([
  ['exchange', 'import'],
  ['exchange', 'export'],
  ['archi', 'import'],
  ['archi', 'export'],
])('a file in the %s format, against an %s', (format, origin) => {
  const sent = passThroughFile(DRAWN, format).model;
  const base = origin === 'import' ? sent : DRAWN;

  function mergeEdited(edited) {
    const { plan } = prepareMerge(base, passThroughFile(edited, format), [{ model: base, origin }]);
    return { plan, model: applyMerge(plan, plan.changes).model };
  }

  it('brings a new order of views', () => {
    const { model } = mergeEdited({ ...sent, views: reverseNumbers(sent.views, 'sortIndex') });

    expect(getSortedViews(model)[0].name).toBe('Copy');
  });

  it('brings a new stacking of shapes', () => {
    const { nodes } = mergeEdited({ ...sent, nodes: reverseNumbers(sent.nodes, 'zIndex') }).model;

    expect(nodes.get('A-node').zIndex).toBeGreaterThan(nodes.get('B-node').zIndex);
  });

  it('brings a new order of properties', () => {
    const fields = { properties: [...properties].reverse() };
    const { model } = mergeEdited(applyOrThrow(sent, [{ type: 'updateElement', id: 'A', fields }]));

    expect(model.elements.get('A').properties.map(({ name }) => name)).toEqual(['Cost', 'Owner']);
  });

  it('lists no change for a new order of elements, which no screen shows', () => {
    const { plan } = mergeEdited({ ...sent, elements: new Map([...sent.elements].reverse()) });

    expect(plan.changes).toEqual([]);
  });
});
