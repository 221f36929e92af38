import { MAX_STEP_COUNT } from '../../src/agents/team';
import { ELEMENT_DEFINITIONS, ELEMENT_TYPES } from '../../src/notation/elementTypes';
import { callTool, createElement, createRelationship, type ScriptedCall } from './scriptedReply';

export interface Scenario {
  /** Each is a step of the plan in Multi mode. Single mode sends them as one batch. */
  steps: { title: string; report?: string; calls: ScriptedCall[] }[];
  summary: string;
}

const ORDERING: Scenario = {
  steps: [
    {
      title: 'Model the ordering business',
      report: 'I assumed that customers order without an account.',
      calls: [
        createElement('BusinessActor', 'Customer', 'A person who buys from the shop.'),
        createElement('BusinessService', 'Online ordering', 'Lets a customer order at any time.'),
        createElement('BusinessEvent', 'Order placed'),
        createElement('BusinessProcess', 'Handle order', 'Checks and confirms an order.'),
        createRelationship('Online ordering', 'serving', 'Customer'),
        createRelationship('Handle order', 'realization', 'Online ordering'),
        createRelationship('Order placed', 'triggering', 'Handle order'),
      ],
    },
    {
      title: 'Add the systems behind it',
      report: 'The **Web shop** is the only writer of **Order**.',
      calls: [
        createElement('ApplicationService', 'Order intake'),
        createElement('ApplicationComponent', 'Web shop', 'The storefront and its checkout.'),
        createElement('DataObject', 'Order'),
        createElement('Node', 'Cloud cluster'),
        createRelationship('Order intake', 'serving', 'Handle order'),
        createRelationship('Web shop', 'realization', 'Order intake'),
        createRelationship('Web shop', 'access', 'Order', { accessType: 'write' }),
        createRelationship('Cloud cluster', 'serving', 'Web shop'),
      ],
    },
  ],
  summary:
    'A **Customer** buys through **Online ordering**. Each order starts **Handle order**, which relies on the **Web shop** to record it. The shop runs on one **Cloud cluster**, so an outage there stops all sales.',
};

const BILLING: Scenario = {
  steps: [
    {
      title: 'Model billing and its service',
      report: 'I assumed one invoice per shipment.',
      calls: [
        createElement('ApplicationComponent', 'Billing', 'Raises an invoice for each order.'),
        createElement('ApplicationService', 'Invoicing'),
        createElement('BusinessProcess', 'Ship order'),
        createRelationship('Billing', 'realization', 'Invoicing'),
        createRelationship('Invoicing', 'serving', 'Ship order'),
      ],
    },
    {
      title: 'Connect it to the order flow',
      report: '**Billing** now receives each order.',
      calls: [
        createElement('BusinessProcess', 'Handle order'),
        createElement('ApplicationComponent', 'Web shop'),
        createElement('Node', 'Cloud cluster'),
        createRelationship('Handle order', 'triggering', 'Ship order'),
        createRelationship('Web shop', 'flow', 'Billing', { name: 'orders' }),
        createRelationship('Cloud cluster', 'serving', 'Billing'),
        createRelationship('Cloud cluster', 'serving', 'Web shop'),
      ],
    },
  ],
  summary:
    'The **Web shop** passes each order to **Billing**, which provides **Invoicing** when the order ships. Both run on the **Cloud cluster**, so an outage there stops sales and invoices together.',
};

/** More steps than one request may take, to show the turn limit. */
const CAPABILITY_MAP: Scenario = {
  steps: ['Marketing', 'Sales', 'Fulfilment', 'Service', 'Finance', 'Purchasing', 'Staffing'].map(
    (name) => ({
      title: `Map ${name.toLowerCase()}`,
      calls: [createElement('Capability', name)],
    }),
  ),
  summary: 'The map shows what the company is able to do, from **Marketing** onwards.',
};

/** Two of its calls break the notation's rules, to show refusals. */
const SHIPPING: Scenario = {
  steps: [
    {
      title: 'Add the warehouse system',
      calls: [
        createElement('ApplicationComponent', 'Warehouse'),
        createElement('DataObject', 'Parcel'),
        createRelationship('Parcel', 'assignment', 'Warehouse'),
      ],
    },
    { title: 'Connect the courier', calls: [createRelationship('Warehouse', 'flow', 'Courier')] },
  ],
  summary: 'The **Warehouse** and its **Parcel** are on the canvas, but not yet connected.',
};

/** "add an application component named CRM" */
function parseAddition(request: string): Scenario | undefined {
  const [, label = '', name = ''] = /add an? (.+?) (?:named|called) (.+?)\.?$/i.exec(request) ?? [];
  const type = ELEMENT_TYPES.find(
    (candidate) => ELEMENT_DEFINITIONS[candidate].label.toLowerCase() === label.toLowerCase(),
  );
  if (!type) return undefined;
  const steps = [{ title: `Add ${name}`, calls: [createElement(type, name)] }];
  return { steps, summary: `**${name}** is on the canvas.` };
}

/** "delete Billing" */
function parseDeletion(request: string): Scenario | undefined {
  const [, element] = /^delete (.+?)\.?$/i.exec(request) ?? [];
  if (!element) return undefined;
  const steps = [{ title: `Delete ${element}`, calls: [callTool('delete_element', { element })] }];
  return { steps, summary: `**${element}** is no longer in the model.` };
}

export function findScenario(request: string): Scenario | undefined {
  const parsed = parseAddition(request) ?? parseDeletion(request);
  if (parsed) return parsed;
  if (/billing/i.test(request)) return BILLING;
  if (/shipping/i.test(request)) return SHIPPING;
  if (/capabilit/i.test(request)) return CAPABILITY_MAP;
  if (/^continue/i.test(request))
    return { ...CAPABILITY_MAP, steps: CAPABILITY_MAP.steps.slice(MAX_STEP_COUNT) };
  return /order/i.test(request) ? ORDERING : undefined;
}
