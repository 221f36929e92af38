import {
  callTool,
  createElement,
  createRelationship,
  type ScriptedCall,
} from '../../dev/fakeLlm/scriptedReply';
import { createChatHarness } from '../../test/support/chatHarness';
import { isOverlapping } from '../geometry/bounds';
import { runCalls, SHOP_MODEL } from '../../test/support/toolCalls';

describe('a batch of tool calls', () => {
  const CRM_CALLS = [
    createElement('ApplicationComponent', 'CRM'),
    createElement('DataObject', 'Lead'),
    createRelationship('CRM', 'access', 'Lead'),
    createRelationship('CRM', 'flow', 'Billing'),
  ];

  it('is one undo step', async () => {
    const { editor } = await runCalls(CRM_CALLS);
    expect(editor.getState().history.undoSteps).toHaveLength(1);
  });

  it('is one card', async () => {
    const { getCards } = await runCalls(CRM_CALLS);
    expect(getCards()).toMatchObject([
      { title: 'Created 2 elements', detail: 'and 2 relationships' },
    ]);
  });

  it('places new nodes without overlap', async () => {
    const nodes = [...(await runCalls(CRM_CALLS)).getModel().nodes.values()];
    const overlapCounts = nodes.map(
      (node) => nodes.filter((other) => isOverlapping(node, other)).length - 1,
    );
    expect(overlapCounts).toEqual([0, 0, 0, 0, 0]);
  });

  it("leaves the user's nodes where they are", async () => {
    const { getModel } = await runCalls(CRM_CALLS);
    expect([...getModel().nodes.values()].slice(0, 3)).toEqual([...SHOP_MODEL.nodes.values()]);
  });

  it("leaves the user's connections as they are", async () => {
    const { getModel } = await runCalls([createRelationship('Billing', 'association', 'Server')]);
    expect([...getModel().connections.values()].slice(0, 1)).toEqual([
      ...SHOP_MODEL.connections.values(),
    ]);
  });

  it('lays out the connections that it created itself', async () => {
    const harness = await runCalls([...CRM_CALLS, callTool('layout', { algorithm: 'layered' })]);
    expect(harness.getToolResults().at(-1)).toBe('Arranged view "Main view" (layered).');
  });

  it('applies the other calls when one is rejected', async () => {
    const harness = await runCalls([
      createRelationship('Billing', 'composition', 'Server'),
      createElement('Goal', 'Growth'),
    ]);
    expect(harness.getElementNames()).toContain('Growth');
  });

  it('changes nothing when it is sent a second time', async () => {
    const harness = await createChatHarness({ model: SHOP_MODEL, replies: [CRM_CALLS, CRM_CALLS] });
    await harness.sendMessage();
    expect(harness.getCards()).toHaveLength(1);
  });

  it('draws a relationship between two nodes that are already on the view', async () => {
    const { getModel } = await runCalls([createRelationship('Server', 'serving', 'Billing')]);
    expect(getModel().connections.size).toBe(2);
  });

  it('accepts keywords and nulls as models write them', async () => {
    const call = callTool('create_element', {
      type: 'application_component',
      name: 'CRM',
      description: null,
    });
    expect((await runCalls([call])).getToolResults()).toEqual([
      'Created ApplicationComponent "CRM".',
    ]);
  });

  it('sets a property and keeps the others', async () => {
    const setProperty = (name: string, value: string) =>
      callTool('update_element', { element: 'billing', properties: [{ name, value }] });
    const { getModel } = await runCalls([
      setProperty('Owner', 'IT'),
      setProperty('Cost', '5'),
      setProperty('Owner', 'Finance'),
    ]);
    expect(getModel().elements.get('Billing')?.properties).toEqual([
      { name: 'Owner', value: 'Finance' },
      { name: 'Cost', value: '5' },
    ]);
  });

  it.each(['"Billing"', 'ApplicationComponent "Billing"', 'ApplicationComponent:billing'])(
    'accepts the reference %s',
    async (element) => {
      const harness = await runCalls([callTool('update_element', { element, name: 'Payments' })]);
      expect(harness.getElementNames()).toEqual(['Payments', 'Invoicing', 'Server']);
    },
  );

  it('accepts blank optional arguments', async () => {
    const ends = { type: 'serving', source: 'Server', target: 'Billing' };
    const call = callTool('create_relationship', {
      ...ends,
      accessType: '',
      influenceModifier: '',
    });
    expect((await runCalls([call])).getToolResults()).toEqual([
      'Created "Server" -serving-> "Billing".',
    ]);
  });

  it('drops the qualifiers of other relationship types', async () => {
    const ends = { type: 'serving', source: 'Server', target: 'Billing' };
    const call = callTool('create_relationship', {
      ...ends,
      accessType: 'read',
      influenceModifier: '+',
    });
    expect((await runCalls([call])).getToolResults()).toEqual([
      'Created "Server" -serving-> "Billing".',
    ]);
  });

  it('keeps the texts that an update leaves blank', async () => {
    const { getModel } = await runCalls([
      callTool('update_element', { element: 'Billing', description: 'Sends invoices.' }),
      callTool('update_element', { element: 'Billing', name: '', description: '', type: '' }),
    ]);
    expect(getModel().elements.get('Billing')).toMatchObject({
      name: 'Billing',
      description: 'Sends invoices.',
    });
  });

  it('deletes a relationship by its ends', async () => {
    const call = callTool('delete_relationship', {
      type: 'realisation',
      source: 'Billing',
      target: 'Invoicing',
    });
    expect((await runCalls([call])).getModel().relationships.size).toBe(0);
  });
});

describe('a rejected call tells the agent', () => {
  it.each<[string, ScriptedCall[], string]>([
    [
      'the valid types and the reverse direction',
      [createRelationship('Invoicing', 'realization', 'Billing')],
      'Valid types: serving, triggering, flow, association. It is valid with source and target swapped.',
    ],
    [
      'the near matches',
      [callTool('delete_element', { element: 'Biling' })],
      'No element is named "Biling". Near matches: ApplicationComponent "Billing"',
    ],
    [
      'the references of sameNameElements',
      [
        createElement('BusinessProcess', 'Billing'),
        callTool('delete_element', { element: 'billing' }),
      ],
      'ApplicationComponent "ApplicationComponent:Billing", BusinessProcess "BusinessProcess:Billing"',
    ],
    ['the text limit', [createElement('Goal', 'x'.repeat(121))], 'Use at most 120 characters.'],
    ['the missing argument', [callTool('create_element', { type: 'Goal' })], 'at name'],
    [
      'that its arguments are not an object',
      [{ name: 'layout', arguments: '{"algo' }],
      'expected object',
    ],
    [
      'that the tool belongs to another role',
      [callTool('submit_plan', { steps: [] })],
      'This agent has no such tool.',
    ],
    [
      'the call limit',
      Array.from({ length: 101 }, () => callTool('describe_model')),
      'at most 100 calls',
    ],
  ])('%s', async (_, calls, expectedText) => {
    expect((await runCalls(calls)).getToolResults().at(-1)).toContain(expectedText);
  });
});

describe('the rules of every input', () => {
  const createInfluence = (influenceModifier: string) =>
    callTool('create_relationship', {
      type: 'influence',
      source: 'Billing',
      target: 'Growth',
      influenceModifier,
    });

  it('creates an influence of another strength, and names the existing one', async () => {
    const harness = await runCalls([
      createElement('Goal', 'Growth'),
      createInfluence('+'),
      createInfluence('-'),
    ]);
    expect(harness.getToolResults().at(-1)).toBe(
      'Created "Billing" -influence-> "Growth" "-". The model also has "Billing" -influence-> "Growth" "+".',
    );
  });

  it('deletes only the influence of the given strength', async () => {
    const deletion = { ...createInfluence('+'), name: 'delete_relationship' };
    const harness = await runCalls([
      createElement('Goal', 'Growth'),
      createInfluence('+'),
      createInfluence('-'),
      deletion,
    ]);
    expect([...harness.getModel().relationships.values()].slice(1)).toMatchObject([
      { influenceModifier: '-' },
    ]);
  });

  it('refuses a property value over the limit', async () => {
    const properties = [{ name: 'Notes', value: 'x'.repeat(50_000) }];
    const harness = await runCalls([
      callTool('update_element', { element: 'Billing', properties }),
    ]);
    expect(harness.getToolResults()).toEqual([
      'That property value is too long. Use at most 4000 characters.',
    ]);
  });

  it.each([
    [
      'a type change that invalidates a relationship',
      [callTool('update_element', { element: 'Billing', type: 'Gap' })],
    ],
    [
      'an element whose relationships were deleted first',
      [
        callTool('delete_relationship', {
          type: 'realization',
          source: 'Billing',
          target: 'Invoicing',
        }),
        callTool('delete_element', { element: 'Billing' }),
      ],
    ],
  ])('changes nothing when the user declines %s', async (_, calls) => {
    const harness = await createChatHarness({ model: SHOP_MODEL, replies: [calls] });
    void harness.sendMessage();
    await harness.answerDialog(false);
    expect(harness.getModel()).toBe(SHOP_MODEL);
  });
});
