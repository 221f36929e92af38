import { buildModel } from '../../../test/support/modelBuilder';
import { getFirstView } from '../queries/queries';
import { getLegendEntries } from './legendEntries';
import { DEFAULT_LEGEND } from './styleDefaults';

const model = buildModel({
  elements: { A: 'ApplicationComponent', B: 'ApplicationComponent', C: 'BusinessProcess' },
  relationships: [['A', 'serving', 'C']],
});
const viewId = getFirstView(model).id;

it.each([
  [{}, ['Business process', 'Application component', 'Serving']],
  [{ sortOrder: 'name' }, ['Application component', 'Business process', 'Serving']],
  [{ hasElements: false }, ['Serving']],
])('lists with the options %j the types %j', (options, expectedLabels) => {
  const entries = getLegendEntries(model, viewId, { ...DEFAULT_LEGEND, ...options });
  expect(entries.map(({ label }) => label)).toEqual(expectedLabels);
});

it('lists a specialization with its image instead of its type', () => {
  const specialization = {
    id: 's',
    name: 'Audit',
    conceptType: 'BusinessProcess',
    imageId: 'icon',
  };
  const specializedModel = {
    ...model,
    elements: new Map([['C', { ...model.elements.get('C'), specializationId: 's' }]]),
    specializations: new Map([['s', specialization]]),
  };
  const options = { ...DEFAULT_LEGEND, hasRelationships: false };
  expect(getLegendEntries(specializedModel, viewId, options)).toEqual([
    { type: 'BusinessProcess', label: 'Audit', imageId: 'icon' },
  ]);
});
