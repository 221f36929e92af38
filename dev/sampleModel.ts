import type { Model } from '../src/model/records';
import { buildStarterModel } from '../src/model/templates/starterModel';

export function createSampleModel(): Model {
  return buildStarterModel({
    name: 'Order to delivery',
    viewName: 'Layered view',
    elements: [
      { name: 'Customer', type: 'BusinessActor', column: 0, row: 0 },
      { name: 'Online ordering', type: 'BusinessService', column: 1, row: 0 },
      { name: 'Next-day delivery', type: 'Goal', column: 2, row: 0 },
      { name: 'Order placed', type: 'BusinessEvent', column: 0, row: 1 },
      { name: 'Handle order', type: 'BusinessProcess', column: 1, row: 1 },
      { name: 'Ship order', type: 'BusinessProcess', column: 2, row: 1 },
      { name: 'Order intake', type: 'ApplicationService', column: 1, row: 2 },
      { name: 'Invoicing', type: 'ApplicationService', column: 2, row: 2 },
      { name: 'Order', type: 'DataObject', column: 0, row: 3 },
      {
        name: 'Web shop',
        type: 'ApplicationComponent',
        column: 1,
        row: 3,
        fields: { properties: [{ name: 'Owner', value: 'Digital' }] },
      },
      {
        name: 'Billing',
        type: 'ApplicationComponent',
        column: 2,
        row: 3,
        fields: {
          description: 'Raises an invoice for every shipped order and tracks its payment.',
          properties: [{ name: 'Owner', value: 'Finance IT' }],
        },
      },
      { name: 'PostgreSQL', type: 'SystemSoftware', column: 0, row: 4 },
      { name: 'Cloud cluster', type: 'Node', column: 1, row: 4 },
    ],
    relationships: [
      { source: 'Online ordering', type: 'serving', target: 'Customer' },
      {
        source: 'Online ordering',
        type: 'influence',
        target: 'Next-day delivery',
        fields: { influenceModifier: '+' },
      },
      { source: 'Handle order', type: 'realization', target: 'Online ordering' },
      { source: 'Ship order', type: 'realization', target: 'Next-day delivery' },
      { source: 'Order placed', type: 'triggering', target: 'Handle order' },
      { source: 'Handle order', type: 'triggering', target: 'Ship order' },
      { source: 'Order intake', type: 'serving', target: 'Handle order' },
      { source: 'Invoicing', type: 'serving', target: 'Ship order' },
      { source: 'Web shop', type: 'realization', target: 'Order intake' },
      { source: 'Billing', type: 'realization', target: 'Invoicing' },
      { source: 'Web shop', type: 'access', target: 'Order', fields: { accessType: 'write' } },
      { source: 'Web shop', type: 'flow', target: 'Billing', fields: { name: 'orders' } },
      { source: 'Cloud cluster', type: 'composition', target: 'PostgreSQL' },
      { source: 'Cloud cluster', type: 'serving', target: 'Web shop' },
      { source: 'Cloud cluster', type: 'serving', target: 'Billing', joint: { column: 2, row: 4 } },
    ],
  });
}
