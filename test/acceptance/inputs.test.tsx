import { act, fireEvent, screen } from '@testing-library/react-native';

import { callTool, createRelationship } from '../../dev/fakeLlm/scriptedReply';
import { getViewConnections, getViewNodes } from '../../src/model/queries/queries';
import type { Model } from '../../src/model/records';
import { getRecordSummary } from '../../src/model/wording/recordSummary';
import { createEditorStore } from '../../src/stores/editor/editorStore';
import { buildInEditor } from '../../src/stores/voice/voiceBuild';
import { createCanvasDriver } from '../support/canvasDriver';
import { createChatHarness, flushPromises } from '../support/chatHarness';
import { addViewCopy, applyOrThrow, buildModel } from '../support/modelBuilder';
import { pressLabel, renderApp } from '../support/renderApp';

const SHOP = buildModel({
  name: 'Shop',
  elements: {
    CRM: { type: 'ApplicationComponent', x: 40, y: 40 },
    Billing: { type: 'ApplicationComponent', x: 340, y: 40 },
    Growth: { type: 'Goal', x: 40, y: 240 },
    Archive: { type: 'DataObject', x: 340, y: 240 },
  },
  relationships: [
    ['CRM', 'flow', 'Billing'],
    ['CRM', 'influence', 'Growth'],
  ],
});

const LABELLED_SHOP = applyOrThrow(SHOP, [
  { type: 'updateRelationship', id: 'CRM-flow-Billing', fields: { name: 'orders' } },
  { type: 'updateRelationship', id: 'CRM-influence-Growth', fields: { influenceModifier: '+' } },
]);

async function pressLabels(...labels: (string | RegExp)[]): Promise<void> {
  for (const label of labels) await pressLabel(label);
}

function connectNodes(source: string, target: string, ...labels: (string | RegExp)[]) {
  return async (canvas) => {
    await canvas.tapNode(source);
    await canvas.tapConnectHandle(source);
    await canvas.tapNode(target);
    await pressLabels(...labels);
  };
}

function inspectNode(name: string, ...labels: string[]) {
  return async (canvas) => {
    await canvas.tapNode(name);
    await pressLabels(...labels);
  };
}

const SCENARIOS = [
  {
    title: 'adding a relationship',
    applyByTouch: connectNodes('Billing', 'CRM', /^Serving, /),
    voice: 'Billing serves CRM',
    call: createRelationship('Billing', 'serving', 'CRM'),
    expectedTitles: ['Billing serves CRM', 'CRM flows to Billing', 'CRM influences Growth'],
  },
  {
    title: 'repeating a relationship',
    applyByTouch: connectNodes('CRM', 'Billing', /^Flow, /),
    voice: 'CRM flows to Billing',
    call: createRelationship('crm', 'flow', 'billing'),
    expectedTitles: ['CRM flows to Billing', 'CRM influences Growth'],
  },
  {
    title: 'adding a flow beside a labelled one',
    model: LABELLED_SHOP,
    applyByTouch: connectNodes('CRM', 'Billing', /^Flow, /),
    voice: 'CRM flows to Billing',
    call: createRelationship('CRM', 'flow', 'Billing'),
    expectedTitles: [
      'CRM flows to Billing',
      'CRM influences Growth',
      'orders: CRM flows to Billing',
    ],
  },
  {
    title: 'drawing a labelled flow that the view lacks',
    model: applyOrThrow(LABELLED_SHOP, [
      { type: 'deleteRecords', ids: ['CRM-flow-Billing-connection'] },
    ]),
    applyByTouch: connectNodes('CRM', 'Billing', /^Flow, /),
    voice: 'CRM flows to Billing',
    call: createRelationship('CRM', 'flow', 'Billing'),
    expectedTitles: ['CRM influences Growth', 'orders: CRM flows to Billing'],
  },
  {
    title: 'adding a negative influence beside a positive one',
    model: LABELLED_SHOP,
    applyByTouch: connectNodes(
      'CRM',
      'Growth',
      /^Influence, /,
      'Strength: Unspecified',
      'Negative (-)',
    ),
    voice: 'CRM negatively influences Growth',
    call: callTool('create_relationship', {
      type: 'influence',
      source: 'CRM',
      target: 'Growth',
      influenceModifier: '-',
    }),
    expectedTitles: [
      'CRM influences Growth',
      'CRM influences Growth',
      'orders: CRM flows to Billing',
    ],
  },
  {
    title: 'renaming an element',
    async applyByTouch(canvas) {
      await canvas.tapNode('Billing');
      const input = await screen.findByLabelText('Name');
      await act(async () => fireEvent.changeText(input, 'Ledger '));
    },
    voice: 'rename Billing to Ledger',
    call: callTool('update_element', { element: 'Billing', name: ' Ledger' }),
    expectedTitles: ['CRM flows to Ledger', 'CRM influences Growth'],
  },
  {
    title: 'changing a type that invalidates a relationship',
    applyByTouch: inspectNode('Billing', 'Change type', 'Data object'),
    voice: 'change Billing to a data object',
    call: callTool('update_element', { element: 'Billing', type: 'DataObject' }),
    expectedQuestion: 'Change “Billing” to data object?',
    expectedTitles: ['CRM influences Growth', 'CRM is associated with Billing'],
  },
  {
    title: 'deleting a related element',
    applyByTouch: inspectNode('Billing', 'Delete from model'),
    voice: 'delete Billing',
    call: callTool('delete_element', { element: 'Billing' }),
    expectedQuestion: 'Delete “Billing”?',
    expectedTitles: ['CRM influences Growth'],
  },
  {
    title: 'deleting an element that another view shows',
    model: addViewCopy(SHOP),
    applyByTouch: inspectNode('Archive', 'Delete from model'),
    voice: 'delete Archive',
    call: callTool('delete_element', { element: 'Archive' }),
    expectedQuestion: 'Delete “Archive”?',
    expectedTitles: ['CRM flows to Billing', 'CRM influences Growth'],
  },
  {
    title: 'deleting a relationship that another view shows',
    model: addViewCopy(SHOP),
    async applyByTouch(canvas) {
      await canvas.tapConnection('CRM', 'Billing');
      await pressLabel('Delete from model');
    },
    voice: 'disconnect CRM from Billing',
    call: callTool('delete_relationship', { type: 'flow', source: 'CRM', target: 'Billing' }),
    expectedQuestion: 'Delete “CRM flows to Billing”?',
    expectedTitles: ['CRM influences Growth'],
  },
];

function getSortedTitles(model: Model, records: Iterable<{ id: string }>): string[] {
  return Array.from(records, ({ id }) => getRecordSummary(model, id).title).sort();
}

/** Everything but new ids and geometry, which each input chooses for itself. */
function getContent(model: Model) {
  return {
    elements: model.elements,
    relationships: [...model.relationships.values()].map(({ id: _id, ...fields }) => fields),
    views: [...model.views.keys()].map((id) =>
      getSortedTitles(model, [...getViewNodes(model, id), ...getViewConnections(model, id)]),
    ),
  };
}

/** Confirms the open dialog, if there is one, and returns its title. */
function confirmDialog({ feedback }): string | undefined {
  const [dialog] = feedback.getState().dialogs;
  dialog?.resolve(true);
  return dialog?.title;
}

async function editByTouch(model: Model, applyByTouch) {
  const app = await renderApp({ tier: 'pro' });
  const editor = await app.openModel(model);
  await applyByTouch(createCanvasDriver(editor));
  const question = await act(async () => confirmDialog(app.stores));
  return { question, content: getContent(editor.getState().model) };
}

async function editByVoice(model: Model, transcript: string) {
  const editor = createEditorStore(model, { tier: 'pro', isReadOnly: false });
  const requestConfirmation = jest.fn(async () => true);
  await buildInEditor(editor, transcript, { near: { x: 0, y: 0 }, requestConfirmation });
  const question = requestConfirmation.mock.calls[0]?.[0].title;
  return { question, model: editor.getState().model };
}

async function editByAgent(model: Model, call) {
  const harness = await createChatHarness({ model, replies: [[call]] });
  const run = harness.sendMessage();
  await flushPromises();
  const question = confirmDialog(harness.stores);
  await run;
  return { question, content: getContent(harness.getModel()) };
}

it.each(SCENARIOS)(
  'touch, voice and an agent get equal models by $title',
  async ({ model = SHOP, applyByTouch, voice, call, expectedQuestion, expectedTitles }) => {
    const byVoice = await editByVoice(model, voice);
    const byAgent = await editByAgent(model, call);
    const byTouch = await editByTouch(model, applyByTouch);

    const expected = { question: expectedQuestion, content: getContent(byVoice.model) };
    expect(getSortedTitles(byVoice.model, byVoice.model.relationships.values())).toEqual(
      expectedTitles,
    );
    expect(byVoice.question).toBe(expectedQuestion);
    expect(byAgent).toEqual(expected);
    expect(byTouch).toEqual(expected);
  },
);
