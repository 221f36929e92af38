import { callTool, createElement, createRelationship } from '../../dev/fakeLlm/scriptedReply';
import { createChatHarness, flushPromises } from '../../test/support/chatHarness';
import { addViewCopy, applyOrThrow } from '../../test/support/modelBuilder';
import { runCalls, SHOP_MODEL } from '../../test/support/toolCalls';
import { getFirstView } from '../model/queries/queries';
import { hasRemainingChange } from './batchSummary';

const INVALID_RELATIONSHIP = createRelationship('Billing', 'composition', 'Server');
const DELETE_SERVER = callTool('delete_element', { element: 'Server' });
const DELETE_BILLING = callTool('delete_element', { element: 'Billing' });
const DELETE_REALIZATION = callTool('delete_relationship', {
  type: 'realization',
  source: 'Billing',
  target: 'Invoicing',
});
const LAYOUT = callTool('layout', { algorithm: 'grid' });

async function startRequest(replies, text?: string, model = SHOP_MODEL) {
  const harness = await createChatHarness({ model, replies });
  const completion = harness.sendMessage(text);
  const { feedback } = harness.stores;
  const getDialogTitle = () => feedback.getState().dialogs[0]?.title;
  /** Resolves when a dialog is open or the run has ended. */
  const waitForDialog = () =>
    getDialogTitle() ??
    Promise.race([completion, new Promise((resolve) => feedback.subscribe(resolve))]);
  await waitForDialog();
  return { ...harness, completion, getDialogTitle, waitForDialog };
}

describe('a deletion', () => {
  it.each([
    ['after', [INVALID_RELATIONSHIP, DELETE_SERVER]],
    ['before', [DELETE_SERVER, createElement('Node', 'x'.repeat(121))]],
  ])('does not run %s a rejected call of its batch', async (_, calls) => {
    expect((await runCalls(calls)).getModel()).toBe(SHOP_MODEL);
  });

  it('stays refused for the request after Keep', async () => {
    const harness = await startRequest([[DELETE_BILLING], [DELETE_REALIZATION], [DELETE_BILLING]]);
    await harness.answerDialog(false);
    await harness.completion;
    expect(harness.getModel()).toBe(SHOP_MODEL);
  });

  it('stays refused after Keep and Retry', async () => {
    const harness = await startRequest([
      [DELETE_BILLING],
      { code: 'timeout' },
      [DELETE_REALIZATION],
    ]);
    await harness.answerDialog(false);
    await harness.retryRequest();
    expect(harness.getModel()).toBe(SHOP_MODEL);
  });

  it('is possible again in the next request', async () => {
    const harness = await startRequest([[DELETE_BILLING], 'Kept.', [DELETE_SERVER]]);
    await harness.answerDialog(false);
    await harness.sendMessage('Delete the server');
    expect(harness.getElementNames()).toEqual(['Billing', 'Invoicing']);
  });

  it('asks although an earlier batch removed the relationships', async () => {
    const { getDialogTitle } = await startRequest([[DELETE_REALIZATION], [DELETE_BILLING]]);
    expect(getDialogTitle()).toBe('Delete “Billing”?');
  });
});

describe('Keep, after an earlier batch deleted a relationship of the element', () => {
  async function keepBilling(firstCalls = [DELETE_REALIZATION]) {
    const harness = await startRequest([firstCalls, [DELETE_BILLING]]);
    const dialog = await harness.answerDialog(false);
    await harness.completion;
    return { ...harness, dialog };
  }

  it('is announced in the question', async () => {
    expect((await keepBilling()).dialog.message).toContain(
      'It has already deleted 1 attached relationship, which Keep restores.',
    );
  });

  it('restores the relationship and its connection', async () => {
    expect((await keepBilling()).getModel()).toEqual(SHOP_MODEL);
  });

  it('leaves the other changes of that batch', async () => {
    const harness = await keepBilling([DELETE_REALIZATION, DELETE_SERVER]);
    expect(harness.getElementNames()).toEqual(['Billing', 'Invoicing']);
  });

  it('does not duplicate a relationship that was created again', async () => {
    const recreation = createRelationship('Billing', 'realization', 'Invoicing');
    const harness = await keepBilling([DELETE_REALIZATION, recreation]);
    expect(harness.getModel().relationships.size).toBe(1);
  });

  it('posts a card', async () => {
    expect((await keepBilling()).getCards().at(-1).title).toBe('Restored 1 relationship');
  });
});

describe("the user's view", () => {
  it.each([
    ['Arrange this view', undefined],
    ['Please tidy up Main view', undefined],
    ['Add a goal', 'Rearrange “Main view”?'],
    ["Add a goal, but don't move anything", 'Rearrange “Main view”?'],
    ['Make a new view and arrange it', 'Rearrange “Main view”?'],
  ])('is rearranged for "%s" after the question %s', async (text, title) => {
    expect((await startRequest([[LAYOUT]], text)).getDialogTitle()).toBe(title);
  });

  it('is filled only after a question, when the request is for another view', async () => {
    const model = applyOrThrow(SHOP_MODEL, [{ type: 'deleteRecords', ids: ['Server-node'] }]);
    const calls = [callTool('add_to_view', { elements: ['Server'] })];
    const { getDialogTitle } = await startRequest([calls], 'Make a view of the server', model);
    expect(getDialogTitle()).toBe('Add to “Main view”?');
  });

  const ADD_SERVER = callTool('add_to_view', { elements: ['Server'] });
  const SERVER_HIDDEN_MODEL = applyOrThrow(SHOP_MODEL, [
    { type: 'deleteRecords', ids: ['Server-node'] },
  ]);

  it('is rearranged only after a second question when the first was about filling it', async () => {
    const harness = await startRequest([[ADD_SERVER], [LAYOUT]], 'Go on', SERVER_HIDDEN_MODEL);
    await harness.answerDialog(true);
    await harness.waitForDialog();
    expect(harness.getDialogTitle()).toBe('Rearrange “Main view”?');
  });

  it('gets the question about rearranging when a batch also fills it', async () => {
    const harness = await startRequest([[LAYOUT, ADD_SERVER]], 'Go on', SERVER_HIDDEN_MODEL);
    expect(harness.getDialogTitle()).toBe('Rearrange “Main view”?');
  });

  it('is filled only after a question when create_view reuses it', async () => {
    const calls = [callTool('create_view', { name: 'Copy' }), createElement('Goal', 'Growth')];
    const harness = await startRequest([calls], 'Make a view of goals', addViewCopy(SHOP_MODEL));
    expect(harness.getDialogTitle()).toBe('Add to “Copy”?');
  });

  it('is rearranged only after a question when Keep has refused its replacement', async () => {
    const calls = [
      callTool('delete_view', { view: 'Copy' }),
      callTool('create_view', { name: 'Copy' }),
      LAYOUT,
    ];
    const harness = await startRequest([calls], 'Start again', addViewCopy(SHOP_MODEL));
    await harness.answerDialog(false);
    await harness.waitForDialog();
    expect(harness.getDialogTitle()).toBe('Rearrange “Copy”?');
  });

  it('is not named by a word that only contains its name', async () => {
    const calls = [callTool('layout', { algorithm: 'grid', view: 'Copy' })];
    const text = 'Move the photocopying process';
    const harness = await startRequest([calls], text, addViewCopy(SHOP_MODEL));
    expect(harness.getDialogTitle()).toBe('Rearrange “Copy”?');
  });

  it('stays as it is for the request once the user declines', async () => {
    const harness = await startRequest([[LAYOUT], [LAYOUT]]);
    await harness.answerDialog(false);
    await harness.completion;
    expect(harness.getModel()).toBe(SHOP_MODEL);
  });
});

describe('a description that is longer than the prompt shows', () => {
  const DESCRIPTION = 'Bills each customer.\n'.repeat(30).trim();
  const MODEL = applyOrThrow(SHOP_MODEL, [
    { type: 'updateElement', id: 'Billing', fields: { description: DESCRIPTION } },
  ]);
  const REPLACE = callTool('update_element', { element: 'Billing', description: 'Bills.' });

  async function getDescriptionAfter(replies) {
    const { getModel } = await startRequest(replies, undefined, MODEL);
    return getModel().elements.get('Billing').description;
  }

  it('is not replaced by an agent that has seen only its start', async () => {
    expect(await getDescriptionAfter([[REPLACE]])).toBe(DESCRIPTION);
  });

  it('is replaced after the agent has read it', async () => {
    const read = callTool('describe_model', { element: 'Billing' });
    expect(await getDescriptionAfter([[read], [REPLACE]])).toBe('Bills.');
  });

  it('is replaced after the rejection has quoted it', async () => {
    expect(await getDescriptionAfter([[REPLACE], [REPLACE]])).toBe('Bills.');
  });

  it('is protected on a view too', async () => {
    const { id } = getFirstView(SHOP_MODEL);
    const fields = { description: DESCRIPTION.repeat(6) };
    const model = applyOrThrow(SHOP_MODEL, [{ type: 'updateView', id, fields }]);
    const calls = [callTool('update_view', { description: 'The shop.' })];
    expect((await runCalls(calls, undefined, model)).getModel()).toBe(model);
  });
});

describe('Retry', () => {
  async function retryElsewhere(calls) {
    const model = applyOrThrow(SHOP_MODEL, [{ type: 'createView', id: 'other' }]);
    const harness = await createChatHarness({ model, replies: [{ code: 'keyRejected' }, calls] });
    harness.editor.getState().setSelection(['Billing-node']);
    await harness.sendMessage();
    harness.editor.getState().setActiveView('other');
    await harness.retryRequest();
    return harness;
  }

  it('keeps the selection of the request', async () => {
    const { requests } = await retryElsewhere('Done.');
    expect(requests[1]?.messages[1]?.text).toContain('user:\nApplicationComponent "Billing"');
  });

  it('keeps the view of the request', async () => {
    const { getModel } = await retryElsewhere([createElement('Goal', 'Growth')]);
    expect([...getModel().nodes.values()].at(-1)?.viewId).toBe(getFirstView(SHOP_MODEL).id);
  });

  it('does not create an element again that the request has renamed', async () => {
    const rename = callTool('update_element', { element: 'CRM', name: 'Sales' });
    const harness = await createChatHarness({
      replies: [
        [createElement('Node', 'CRM'), rename],
        { code: 'timeout' },
        [createElement('Node', 'CRM', 'Worded anew'), rename],
      ],
    });
    await harness.sendMessage();
    await harness.retryRequest();
    expect(harness.getElementNames()).toEqual(['Sales']);
  });

  const CREATE_CRM = createElement('Node', 'CRM');
  const createView = (name: string) => callTool('create_view', { name });

  it.each([
    ['that it opens', [createView('B'), CREATE_CRM]],
    [
      'that it names',
      [callTool('create_element', { type: 'Node', name: 'CRM', view: 'Main view' })],
    ],
  ])('applies an earlier call again on another view %s', async (_, calls) => {
    const harness = await createChatHarness({
      replies: [[createView('A'), CREATE_CRM], { code: 'timeout' }, calls],
    });
    await harness.sendMessage();
    await harness.retryRequest();
    expect(harness.getModel().nodes.size).toBe(2);
  });

  describe('after a restore removed the earlier changes', () => {
    async function retryAfterRestore() {
      const replies = [[CREATE_CRM], { code: 'timeout' }, [CREATE_CRM]];
      const harness = await createChatHarness({ model: SHOP_MODEL, replies });
      await harness.sendMessage();
      harness.editor.getState().execute([{ type: 'replaceContent', content: SHOP_MODEL }]);
      await harness.retryRequest();
      return harness;
    }

    it('applies their calls again', async () => {
      expect((await retryAfterRestore()).getElementNames()).toContain('CRM');
    });

    it('tells the agent that they are gone', async () => {
      const { requests } = await retryAfterRestore();
      expect(requests[2].messages[1].text).toContain('Reverted since: Created 1 element.');
    });
  });

  it('skips the repeated calls of each view', async () => {
    const rename = callTool('update_element', { element: 'CRM', name: 'Sales' });
    const calls = [createView('A'), CREATE_CRM, rename, createView('B')];
    const harness = await createChatHarness({ replies: [calls, { code: 'timeout' }, calls] });
    await harness.sendMessage();
    await harness.retryRequest();
    expect(harness.getElementNames()).toEqual(['Sales']);
  });
});

describe('a card', () => {
  it('lists a refused call with its cause', async () => {
    const { getMessages } = await runCalls([INVALID_RELATIONSHIP]);
    expect(getMessages()[1]?.refusals).toEqual([
      {
        title: 'Create relationships: Billing → Server',
        reason: 'Composition is not valid from this source to this target.',
      },
    ]);
  });

  it('leads with the name of what it deleted', async () => {
    const { getCards } = await runCalls([createElement('Goal', 'Growth'), DELETE_SERVER]);
    expect(getCards()).toMatchObject([
      { title: 'Deleted “Server”', detail: 'and created 1 element' },
    ]);
  });

  it("has no change left after another card's Undo took its work", async () => {
    const harness = await startRequest([
      [createElement('Node', 'Host')],
      [createRelationship('Host', 'serving', 'Billing')],
    ]);
    void harness.undoCard(0);
    await harness.answerDialog(true);
    await flushPromises();
    expect(hasRemainingChange(harness.getModel(), harness.getCards()[1].diff)).toBe(false);
  });
});
