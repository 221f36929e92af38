import { callTool, createElement } from '../../dev/fakeLlm/scriptedReply';
import { createChatHarness, flushPromises } from '../../test/support/chatHarness';
import { applyOrThrow } from '../../test/support/modelBuilder';
import { getViewNodes } from '../model/queries/queries';
import { runCalls, SHOP_MODEL } from '../../test/support/toolCalls';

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
      'Enterprise architect wants to delete “Billing” in “Shop”.\n\nIts 1 relationship will be deleted too.',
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

  it('refuses the batch when its element was removed behind the dialog', async () => {
    const harness = await startDeletion();
    harness.editor.getState().execute([{ type: 'deleteRecords', ids: ['Billing'] }]);
    await harness.answerDialog(true);
    expect(harness.getToolResults()[0]).toContain('Nothing was applied');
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
    expect(getModel().elements.size).toBe(3);
    expect(getModel().nodes.size).toBe(2);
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
    expect(harness.getToolResults()[0]).toMatch(/^1 finding \(unused-element 1\)\.\n.*Server/);
  });
});
