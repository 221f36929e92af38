import type { ElementType } from '../../notation/elementTypes';
import type { StarterModel } from './starterModel';

export interface Template extends StarterModel {
  summary: string;
  featuredTypes: readonly ElementType[];
}

/** Each fits the free tier and has no model check finding. */
export const TEMPLATES: readonly Template[] = [
  {
    name: 'Layered view',
    summary: 'From customer down to server',
    featuredTypes: ['BusinessProcess', 'ApplicationComponent', 'Node'],
    viewName: 'Layered view',
    viewpoint: 'Layered',
    elements: [
      { name: 'Customer', type: 'BusinessActor', column: 0, row: 0 },
      { name: 'Customer support', type: 'BusinessService', column: 1, row: 0 },
      { name: 'Request received', type: 'BusinessEvent', column: 0, row: 1 },
      { name: 'Handle request', type: 'BusinessProcess', column: 1, row: 1 },
      { name: 'Support agent', type: 'BusinessRole', column: 2, row: 1 },
      { name: 'Case tracking', type: 'ApplicationService', column: 1, row: 2 },
      { name: 'Help desk', type: 'ApplicationComponent', column: 1, row: 3 },
      { name: 'Case', type: 'DataObject', column: 2, row: 3 },
      { name: 'Server', type: 'Node', column: 1, row: 4 },
    ],
    relationships: [
      { source: 'Customer support', type: 'serving', target: 'Customer' },
      { source: 'Handle request', type: 'realization', target: 'Customer support' },
      { source: 'Request received', type: 'triggering', target: 'Handle request' },
      { source: 'Support agent', type: 'assignment', target: 'Handle request' },
      { source: 'Case tracking', type: 'serving', target: 'Handle request' },
      { source: 'Help desk', type: 'realization', target: 'Case tracking' },
      { source: 'Help desk', type: 'access', target: 'Case', fields: { accessType: 'readWrite' } },
      { source: 'Server', type: 'serving', target: 'Help desk' },
    ],
  },
  {
    name: 'Application cooperation',
    summary: 'Systems and their data flows',
    featuredTypes: ['ApplicationComponent', 'ApplicationInterface', 'DataObject'],
    viewName: 'Application cooperation',
    viewpoint: 'Application Cooperation',
    elements: [
      { name: 'CRM', type: 'ApplicationComponent', column: 0, row: 0 },
      { name: 'Orders API', type: 'ApplicationInterface', column: 1, row: 0 },
      { name: 'Web shop', type: 'ApplicationComponent', column: 0, row: 1 },
      { name: 'Order system', type: 'ApplicationComponent', column: 1, row: 1 },
      { name: 'Billing', type: 'ApplicationComponent', column: 2, row: 1 },
      { name: 'Order', type: 'DataObject', column: 1, row: 2 },
      { name: 'Invoice', type: 'DataObject', column: 2, row: 2 },
    ],
    relationships: [
      { source: 'Order system', type: 'composition', target: 'Orders API' },
      { source: 'Orders API', type: 'serving', target: 'CRM' },
      { source: 'CRM', type: 'flow', target: 'Web shop', fields: { name: 'customers' } },
      { source: 'Web shop', type: 'flow', target: 'Order system', fields: { name: 'orders' } },
      { source: 'Order system', type: 'flow', target: 'Billing', fields: { name: 'sales' } },
      { source: 'Order system', type: 'access', target: 'Order', fields: { accessType: 'write' } },
      { source: 'Billing', type: 'access', target: 'Invoice', fields: { accessType: 'write' } },
    ],
  },
  {
    name: 'Goals and requirements',
    summary: 'Why the change is needed',
    featuredTypes: ['Stakeholder', 'Goal', 'Requirement'],
    viewName: 'Goals and requirements',
    viewpoint: 'Motivation',
    elements: [
      { name: 'Board', type: 'Stakeholder', column: 0, row: 0 },
      { name: 'Satisfied customers', type: 'Goal', column: 1, row: 0 },
      { name: 'Deliver faster', type: 'Goal', column: 1, row: 1 },
      { name: 'Lower costs', type: 'Goal', column: 2, row: 1 },
      { name: 'Show live stock levels', type: 'Requirement', column: 0, row: 1 },
      { name: 'Ship on the same day', type: 'Requirement', column: 1, row: 2 },
      { name: 'Automate packing', type: 'Requirement', column: 2, row: 2 },
    ],
    relationships: [
      { source: 'Board', type: 'association', target: 'Satisfied customers' },
      {
        source: 'Deliver faster',
        type: 'influence',
        target: 'Satisfied customers',
        fields: { influenceModifier: '+' },
      },
      {
        source: 'Deliver faster',
        type: 'influence',
        target: 'Lower costs',
        fields: { influenceModifier: '-' },
      },
      { source: 'Show live stock levels', type: 'realization', target: 'Deliver faster' },
      { source: 'Ship on the same day', type: 'realization', target: 'Deliver faster' },
      { source: 'Automate packing', type: 'realization', target: 'Lower costs' },
    ],
  },
];
