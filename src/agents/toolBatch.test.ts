import {
  callTool,
  createElement,
  createRelationship,
  type ScriptedCall,
} from '../../dev/fakeModel/scriptedReply';
import { createChatHarness, flushPromises } from '../../test/support/chatHarness';
import { applyOrThrow, buildModel } from '../../test/support/modelBuilder';
import { isOverlapping } from '../geometry/bounds';
import { getViewNodes } from '../model/queries';
import type { Model } from '../model/records';

const SHOP_MODEL = buildModel({
  name: 'Shop',
  elements: { Billing: 'ApplicationComponent', Invoicing: 'ApplicationService', Server: 'Node' },
  relationships: [['Billing', 'realization', 'Invoicing']],
});

async function runCalls(calls: ScriptedCall[], skillPackId?: string, model: Model = SHOP_MODEL) {
  const harness = await createChatHarness({ model, skillPackId, replies: [calls] });
  await harness.sendMessage();
  return harness;
}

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
      'the references of namesakes',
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
      [callTool('add_note', { text: 'Hi' })],
      'You have no such tool.',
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

describe('deleting an element', () => {
  async function startDeletion() {
    const calls = [
      callTool('delete_element', { element: 'Billing' }),
      createElement('Goal', 'Growth'),
    ];
    const harness = await createChatHarness({ model: SHOP_MODEL, replies: [calls] });
    void harness.sendMessage();
    await flushPromises();
    return harness;
  }

  it('does not ask when it has no relationships', async () => {
    const harness = await runCalls([callTool('delete_element', { element: 'Server' })]);
    expect(harness.getElementNames()).toEqual(['Billing', 'Invoicing']);
  });

  it('names what goes with it', async () => {
    const { message } = await (await startDeletion()).answerDialog(true);
    expect(message).toBe(
      'Enterprise architect wants to delete “Billing” from “Shop”, together with 1 relationship.',
    );
  });

  it('happens once the user agrees', async () => {
    const harness = await startDeletion();
    await harness.answerDialog(true);
    expect(harness.getElementNames()).toEqual(['Invoicing', 'Server', 'Growth']);
  });

  it('is left out of the batch when the user declines', async () => {
    const harness = await startDeletion();
    await harness.answerDialog(false);
    expect(harness.getElementNames()).toEqual(['Billing', 'Invoicing', 'Server', 'Growth']);
  });

  it('reports an element that was removed between the dry run and the batch', async () => {
    const harness = await startDeletion();
    harness.editor.getState().execute([{ type: 'deleteRecords', ids: ['Billing'] }]);
    await harness.answerDialog(true);
    expect(harness.getToolResults()[0]).toBe(
      'The user removed something that this call needs. Read the model again.',
    );
  });

  it('closes its dialog when the run is stopped', async () => {
    const harness = await startDeletion();
    harness.stopRun();
    expect(harness.stores.feedback.getState().dialogs).toEqual([]);
  });
});

describe('the view tools', () => {
  it('create a view, fill it and open it', async () => {
    const { editor } = await runCalls(
      [
        callTool('create_view', { name: 'Finance' }),
        callTool('add_to_view', { elements: ['Billing', 'Invoicing'] }),
      ],
      'view-manager',
    );
    const { model, activeViewId } = editor.getState();
    expect(
      getViewNodes(model, activeViewId)
        .map(({ elementId }) => elementId)
        .sort(),
    ).toEqual(['Billing', 'Invoicing']);
  });

  it('hide an element without deleting it', async () => {
    const { getModel } = await runCalls(
      [callTool('remove_from_view', { elements: ['Server'] })],
      'view-manager',
    );
    expect([getModel().elements.size, getModel().nodes.size]).toEqual([3, 2]);
  });

  it('colour an element and add a note once', async () => {
    const note = callTool('add_note', { text: 'Red: retiring', about: 'Server' });
    const { getCards } = await runCalls(
      [callTool('color_elements', { elements: ['Server'], color: 'red' }), note, note],
      'view-illustrator',
    );
    expect(getCards()).toMatchObject([{ title: 'Coloured 1 element', detail: 'and added 1 note' }]);
  });
});

describe('the reading tools', () => {
  it('find elements by type', async () => {
    const harness = await runCalls([callTool('find_elements', { query: 'application service' })]);
    expect(harness.getToolResults()).toEqual(['Found 1 element.\nApplicationService "Invoicing"']);
  });

  it('describe an element with its relationships and views', async () => {
    const harness = await runCalls([callTool('describe_model', { element: 'Billing' })]);
    expect(harness.getToolResults()).toEqual([
      'ApplicationComponent "Billing"\n  "Billing" -realization-> "Invoicing"\n  on view "Main view"',
    ]);
  });

  it('give the quality assessor the findings of the model checks', async () => {
    const harness = await runCalls(
      [callTool('check_model')],
      'quality-assessor',
      applyOrThrow(SHOP_MODEL, [{ type: 'deleteRecords', ids: ['Server-node'] }]),
    );
    expect(harness.getToolResults()[0]).toMatch(/^1 finding\.\n.*Server/);
  });
});
