import { callTool, createElement, createRelationship } from '../../dev/fakeLlm/scriptedReply';
import { createChatHarness, flushPromises } from '../../test/support/chatHarness';
import { applyOrThrow } from '../../test/support/modelBuilder';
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
  const dialogOpening = new Promise((resolve) => harness.stores.feedback.subscribe(resolve));
  await Promise.race([completion, dialogOpening]);
  const getDialogTitle = () => harness.stores.feedback.getState().dialogs[0]?.title;
  return { ...harness, completion, getDialogTitle };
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

  it('stays as it is for the request once the user declines', async () => {
    const harness = await startRequest([[LAYOUT], [LAYOUT]]);
    await harness.answerDialog(false);
    await harness.completion;
    expect(harness.getModel()).toBe(SHOP_MODEL);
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
