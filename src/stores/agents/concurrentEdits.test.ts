import { callTool, createElement } from '../../../dev/fakeLlm/scriptedReply';
import {
  createChatHarness,
  createDeferredReply,
  flushPromises,
} from '../../../test/support/chatHarness';
import { SHOP_MODEL } from '../../../test/support/toolCalls';
import { exportModel } from '../../exchange/exportModel';
import { importModel } from '../../exchange/importModel';
import * as layout from '../../layout/layoutView';
import { loadCanvas } from '../../storage/canvasLoading';
import { followEditorState } from '../editor/followEditorState';
import { createWorkspaceStore } from '../editor/workspaceStore';
import { restoreVersion } from '../library/restoreVersion';
import { startFileUpdate } from '../review/fileUpdate';

jest.mock('../../layout/layoutView', () => {
  const actual = jest.requireActual('../../layout/layoutView');
  return { ...actual, computeLayoutAsync: jest.fn(actual.computeLayoutAsync) };
});

const LAYOUT = callTool('layout', { algorithm: 'layered' });
const DESCRIBE_BILLING = callTool('update_element', { element: 'Billing', description: 'Bills' });

/** Executes one entry of `userCommands` during each real layout. */
async function editDuringLayouts(calls, userCommands) {
  const harness = await createChatHarness({ model: SHOP_MODEL, replies: [calls] });
  for (const command of userCommands) {
    jest.mocked(layout.computeLayoutAsync).mockImplementationOnce((...parameters) => {
      harness.editor.getState().execute([command]);
      return jest.requireActual('../../layout/layoutView').computeLayoutAsync(...parameters);
    });
  }
  return { ...harness, completion: harness.sendMessage('Arrange this view') };
}

async function finishRun(calls, userCommands) {
  const harness = await editDuringLayouts(calls, userCommands);
  await harness.completion;
  return harness;
}

const setProperty = (value) => ({
  type: 'updateElement',
  id: 'Billing',
  fields: { properties: [{ name: 'Owner', value }] },
});

describe("an edit during an agent's layout", () => {
  it("keeps the added property beside the agent's description", async () => {
    const { getModel } = await finishRun([DESCRIBE_BILLING, LAYOUT], [setProperty('Finance')]);

    expect(getModel().elements.get('Billing')).toMatchObject({
      description: 'Bills',
      properties: [{ name: 'Owner', value: 'Finance' }],
    });
  });

  it("keeps the added property beside the agent's property", async () => {
    const properties = [{ name: 'Status', value: 'Live' }];
    const calls = [callTool('update_element', { element: 'Billing', properties }), LAYOUT];

    const { getModel } = await finishRun(calls, [setProperty('Finance')]);

    expect(
      getModel()
        .elements.get('Billing')
        .properties.map(({ name }) => name),
    ).toEqual(['Owner', 'Status']);
  });

  it('keeps the new size', async () => {
    const bounds = { x: 40, y: 40, width: 200, height: 100 };

    const { getModel } = await finishRun(
      [DESCRIBE_BILLING, LAYOUT],
      [{ type: 'resizeNode', id: 'Billing-node', bounds }],
    );

    expect(getModel().nodes.get('Billing-node')).toMatchObject({ width: 200, height: 100 });
  });

  it('makes the agent ask before it deletes a relationship drawn meanwhile', async () => {
    const { stores } = await editDuringLayouts(
      [callTool('delete_element', { element: 'Server' }), LAYOUT],
      [
        {
          type: 'createRelationship',
          id: 'new',
          relationshipType: 'serving',
          sourceId: 'Server',
          targetId: 'Billing',
        },
      ],
    );

    const dialog = await new Promise((resolve) =>
      stores.feedback.subscribe(({ dialogs }) => resolve(dialogs[0])),
    );

    expect(dialog.title).toBe('Delete “Server”?');
  });

  it('refuses the batch while the user keeps editing its records', async () => {
    const { getCards, getToolResults } = await finishRun(
      [DESCRIBE_BILLING, LAYOUT],
      ['F', 'Fi', 'Fin'].map(setProperty),
    );

    expect(getCards()).toEqual([]);
    expect(getToolResults()[0]).toContain('Nothing was applied');
  });
});

describe('a name that is being typed on the canvas', () => {
  async function startTyping(replies = []) {
    const harness = await createChatHarness({ model: SHOP_MODEL, replies });
    const workspace = createWorkspaceStore(harness.editor);
    followEditorState(workspace, harness.editor);
    workspace.getState().startTextEdit('Billing-node', 'name');
    workspace.getState().setDraftText('Invoi');
    return { ...harness, workspace };
  }

  it('is saved when Pro expires', async () => {
    const { setDevSettings, stores, canvasId } = await startTyping();

    await setDevSettings({ tier: 'free' });
    await stores.library.getState().saveAllCanvases();

    expect((await loadCanvas(stores.database, canvasId)).elements.get('Billing').name).toBe(
      'Invoi',
    );
  });

  it('stays in its editor when an agent opens another view', async () => {
    const { sendMessage, workspace, getElementNames } = await startTyping([
      [callTool('create_view', { name: 'Goals' }), createElement('Goal', 'Growth')],
    ]);

    await sendMessage();

    expect(workspace.getState().isEditingText).toBe(true);
    expect(getElementNames()).toEqual(['Billing', 'Invoicing', 'Server', 'Growth']);
  });
});

describe('a run in progress', () => {
  beforeAll(() => {
    globalThis.requestAnimationFrame = setImmediate;
  });

  /** The agent adds Atlas, and then waits with `laterCalls` until `resumeRun`. */
  async function pauseRun(laterCalls) {
    const { getReply, resolveReply } = createDeferredReply(laterCalls);
    const replies = [[createElement('Node', 'Atlas')], getReply];
    const harness = await createChatHarness({ model: SHOP_MODEL, replies });
    const completion = harness.sendMessage();
    while (harness.requests.length < 2) await flushPromises();

    function resumeRun() {
      resolveReply();
      return completion;
    }
    return { ...harness, resumeRun };
  }

  it('continues on a restored version, without the work that the restore removed', async () => {
    const { stores, canvasId, resumeRun, getElementNames } = await pauseRun([
      callTool('update_element', { element: 'Atlas', description: 'Hosts' }),
      createElement('Node', 'Zeus'),
    ]);

    await restoreVersion(stores.library, canvasId, SHOP_MODEL);
    await resumeRun();

    expect(getElementNames()).toEqual([...SHOP_MODEL.elements.keys(), 'Zeus']);
  });

  it('keeps its earlier work and an update from a file', async () => {
    const { stores, canvasId, getModel, resumeRun, getElementNames } = await pauseRun([
      createElement('Node', 'Zeus'),
    ]);
    const xml = exportModel(getModel()).replace('>Billing<', '>Ledger<');
    const file = { ...importModel(Buffer.from(xml)), options: {} };
    const { review, applyChoices } = await startFileUpdate(stores.library, canvasId, file);
    review.getState().setAccepted(review.getState().plan.conflicts, true);

    await applyChoices();
    await resumeRun();

    expect(getElementNames()).toEqual(expect.arrayContaining(['Atlas', 'Ledger', 'Zeus']));
  });
});
