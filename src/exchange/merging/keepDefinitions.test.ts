import { importOrThrow } from '../../../test/support/exchangeFiles';
import { applyOrThrow, buildModel } from '../../../test/support/modelBuilder';
import { applyMerge } from '../../model/merge/applyMerge';
import { describeChange } from '../../model/wording/changeWording';
import { EXPORT_FORMATS } from '../exportFormats';
import { prepareMerge } from './prepareMerge';

const defineProperty = (name, type, description = '') => ({ id: name, name, type, description });
const passThroughFile = (model, format = 'exchange') =>
  importOrThrow(EXPORT_FORMATS[format].exportModel(model));
const setDefinitions = (model, propertyDefinitions) => ({
  ...model,
  canvas: { ...model.canvas, propertyDefinitions },
});
const listDefinitions = ({ canvas }) =>
  canvas.propertyDefinitions.map(({ name, type, description }) => [name, type, description]);

const COST = defineProperty('Cost', 'number');
const UNUSED = defineProperty('Unused', 'string');
const DRAWN = applyOrThrow(buildModel({ elements: { A: 'Node' } }), [
  { type: 'updateElement', id: 'A', fields: { properties: [{ name: 'Cost', value: '10' }] } },
]);
const BASE = passThroughFile(setDefinitions(DRAWN, [COST, UNUSED])).model;
const RENAMED = applyOrThrow(BASE, [{ type: 'updateElement', id: 'A', fields: { name: 'B' } }]);

describe.each(['import', 'export'])('against an %s, a file', (origin) => {
  const planUpdate = (file, ours = BASE) =>
    prepareMerge(ours, file, [{ model: BASE, origin }]).plan;

  it.each([
    ['Definition of Cost: number to currency', [defineProperty('Cost', 'currency'), UNUSED]],
    [
      'Definition of Cost: number to number (Yearly)',
      [defineProperty('Cost', 'number', 'Yearly'), UNUSED],
    ],
    ['Definition of Owner set to text', [COST, UNUSED, defineProperty('Owner', 'string')]],
    ['Definition of Unused removed', [COST]],
  ])('brings the change "%s"', (expectedDetail, definitions) => {
    const edited = setDefinitions(BASE, definitions);

    const plan = planUpdate(passThroughFile(edited));

    expect(describeChange(plan.ours, plan.theirs, plan.changes[0]).detail).toBe(expectedDetail);
    expect(listDefinitions(applyMerge(plan, plan.changes).model)).toEqual(listDefinitions(edited));
  });

  it('leaves a definition whose change is declined', () => {
    const edited = setDefinitions(RENAMED, [defineProperty('Cost', 'currency'), UNUSED]);
    const plan = planUpdate(passThroughFile(edited));
    const accepted = plan.changes.filter(({ subject }) => subject.id === 'A');

    expect(listDefinitions(applyMerge(plan, accepted).model)).toEqual(listDefinitions(BASE));
  });

  it('leaves a definition that only an earlier update changed', () => {
    const ours = setDefinitions(BASE, [defineProperty('Cost', 'currency'), UNUSED]);

    const plan = planUpdate(passThroughFile(RENAMED), ours);

    expect(listDefinitions(applyMerge(plan, plan.changes).model)).toEqual(listDefinitions(ours));
  });

  it.each(['archi', 'exchange'])('in the %s format without types keeps them', (format) => {
    const plan = planUpdate(passThroughFile(setDefinitions(RENAMED, []), format));

    expect(plan.changes).toMatchObject([{ subject: { id: 'A' } }]);
    expect(listDefinitions(applyMerge(plan, plan.changes).model)).toEqual(listDefinitions(BASE));
  });

  it('lists a new property without its definition', () => {
    const properties = [...BASE.elements.get('A').properties, { name: 'Owner', value: 'Sales' }];
    const edited = applyOrThrow(BASE, [{ type: 'updateElement', id: 'A', fields: { properties } }]);

    expect(planUpdate(passThroughFile(edited)).changes).toMatchObject([{ subject: { id: 'A' } }]);
  });
});
