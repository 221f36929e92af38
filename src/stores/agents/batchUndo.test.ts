import { callTool, createElement, createRelationship } from '../../../dev/fakeLlm/scriptedReply';
import { createChatHarness } from '../../../test/support/chatHarness';
import { buildModel, nestNode } from '../../../test/support/modelBuilder';

/** The first card creates "CRM" and "Billing". The second creates "Server", which serves "CRM". */
async function createTwoCards() {
  const harness = await createChatHarness({
    replies: [
      [
        createElement('ApplicationComponent', 'CRM'),
        createElement('ApplicationComponent', 'Billing'),
      ],
      [createElement('Node', 'Server'), createRelationship('Server', 'serving', 'CRM')],
    ],
  });
  await harness.sendMessage();
  return { ...harness, getUndoneFlags: () => harness.getCards().map(({ isUndone }) => isUndone) };
}

describe('Undo on a card', () => {
  it('keeps a later, unrelated edit without asking', async () => {
    const harness = await createTwoCards();
    harness.editor.getState().execute([{ type: 'createElement', id: 'goal', elementType: 'Goal' }]);
    await harness.undoCard(1);
    expect(harness.getElementNames()).toEqual(['CRM', 'Billing', 'Goal']);
  });

  it('says what else goes', async () => {
    const harness = await createTwoCards();
    void harness.undoCard(0);
    expect((await harness.answerDialog(true)).message).toBe(
      'This also deletes “Server serves CRM”.',
    );
  });

  it('reverts that batch alone once the user agrees', async () => {
    const harness = await createTwoCards();
    void harness.undoCard(0);
    await harness.answerDialog(true);
    expect(harness.getElementNames()).toEqual(['Server']);
    expect(harness.getUndoneFlags()).toEqual([true, false]);
  });

  it('changes nothing when the user cancels', async () => {
    const harness = await createTwoCards();
    const model = harness.getModel();
    void harness.undoCard(0);
    await harness.answerDialog(false);
    expect(harness.getModel()).toBe(model);
  });

  it('is one undo step when it is tapped twice', async () => {
    const harness = await createTwoCards();
    await Promise.all([harness.undoCard(1), harness.undoCard(1)]);
    expect(harness.editor.getState().history.undoSteps).toHaveLength(3);
  });

  it('works after a restart, without asking', async () => {
    const restarted = await createChatHarness(await (await createTwoCards()).getRestartOptions());
    await restarted.undoCard(1);
    expect(restarted.getElementNames()).toEqual(['CRM', 'Billing']);
  });

  it('is not offered for a stored diff that is damaged', async () => {
    const harness = await createTwoCards();
    const options = await harness.getRestartOptions();
    await harness.connection.execute(
      `UPDATE chat_messages SET data = json_replace(data, '$.toolCall.diff.relationships[0].after.type', 7)`,
    );
    const restarted = await createChatHarness(options);
    expect(restarted.getCards().map(({ diff }) => diff !== undefined)).toEqual([true, false]);
  });

  it('is offered for the latest 50 batches', async () => {
    const replies = Array.from({ length: 52 }, (_, index) => [
      [createElement('Goal', `Goal ${index}`)],
      'Done.',
    ]);
    const harness = await createChatHarness({ replies: replies.flat() });
    for (let index = 0; index < 52; index += 1) await harness.sendMessage();
    expect(harness.getCards().findIndex(({ diff }) => diff)).toBe(2);
  });
});

describe('Undo on the card of a type change', () => {
  const MODEL = buildModel({ elements: { Order: 'BusinessObject', CRM: 'ApplicationComponent' } });
  const SERVING = { id: 'serving', sourceId: 'Order', targetId: 'CRM' };

  async function changeType(model) {
    const replies = [
      [callTool('update_element', { element: 'Order', type: 'ApplicationService' })],
    ];
    const harness = await createChatHarness({ model, replies });
    await harness.sendMessage();
    return harness;
  }

  async function undoAfterDrawing() {
    const harness = await changeType(MODEL);
    harness.editor
      .getState()
      .execute([{ type: 'createRelationship', relationshipType: 'serving', ...SERVING }]);
    void harness.undoCard(0);
    return harness;
  }

  it('asks about a later relationship that the old type forbids', async () => {
    const { answerDialog } = await undoAfterDrawing();
    expect((await answerDialog(false)).message).toBe(
      'ArchiMate would no longer allow “Order serves CRM”, so it becomes an association.',
    );
  });

  it('leaves that relationship valid', async () => {
    const { answerDialog, getModel } = await undoAfterDrawing();
    await answerDialog(true);
    expect(getModel().relationships.get('serving').type).toBe('association');
  });

  it('keeps an imported relationship that was invalid before the change', async () => {
    const imported = { ...SERVING, type: 'serving', name: '', description: '', properties: [] };
    const harness = await changeType({ ...MODEL, relationships: new Map([['serving', imported]]) });
    await harness.undoCard(0);
    expect(harness.getModel().relationships.get('serving')).toEqual(imported);
  });
});

describe('Undo on the card that took a node out of its parent', () => {
  const NESTED_MODEL = nestNode(
    buildModel({ elements: { Server: 'Node', Disk: 'Device' } }),
    'Disk-node',
    'Server-node',
  );

  async function runCall(model, call) {
    const harness = await createChatHarness({ model, replies: [[call]] });
    await harness.sendMessage('Move the disk');
    return harness;
  }

  it('ends the nesting when the parent has moved since', async () => {
    const call = callTool('group_elements', { elements: ['Disk'], side: 'bottom' });
    const harness = await runCall(NESTED_MODEL, call);
    const offset = { x: 2000, y: 0 };
    harness.editor.getState().execute([{ type: 'moveNodes', ids: ['Server-node'], offset }]);
    void harness.undoCard(0);
    await harness.answerDialog(true);
    expect(harness.getModel().nodes.get('Disk-node').parentId).toBeUndefined();
  });

  it.each([
    callTool('group_elements', { elements: ['Disk'], side: 'bottom' }),
    callTool('remove_from_view', { elements: ['Disk'] }),
  ])('restores an imported node that lay outside its parent before $name', async (call) => {
    const node = { ...NESTED_MODEL.nodes.get('Disk-node'), x: 900 };
    const model = { ...NESTED_MODEL, nodes: new Map(NESTED_MODEL.nodes).set(node.id, node) };
    const harness = await runCall(model, call);
    void harness.undoCard(0);
    expect(harness.getModel().nodes.get('Disk-node')).toEqual(node);
  });
});

describe("a card's state", () => {
  it.each<[string, ('card' | 'undo' | 'redo')[], boolean[]]>([
    ['toolbar Undo', ['undo'], [false, true]],
    ['two toolbar Undos and a Redo', ['undo', 'undo', 'redo'], [false, true]],
    ['toolbar Undo and Redo', ['undo', 'redo'], [false, false]],
    ['card Undo and toolbar Undo', ['card', 'undo'], [false, false]],
    ['card Undo, toolbar Undo and Redo', ['card', 'undo', 'redo'], [false, true]],
    ['card Undo and two toolbar Undos', ['card', 'undo', 'undo'], [false, true]],
  ])('follows %s', async (_, actions, expectedFlags) => {
    const harness = await createTwoCards();
    for (const action of actions) {
      if (action === 'card') await harness.undoCard(1);
      else harness.editor.getState()[action]();
    }
    expect(harness.getUndoneFlags()).toEqual(expectedFlags);
  });

  it('survives a restart', async () => {
    const harness = await createTwoCards();
    harness.editor.getState().undo();
    const restarted = await createChatHarness(await harness.getRestartOptions());
    expect(restarted.getCards().map(({ isUndone }) => isUndone)).toEqual([false, true]);
  });
});
