import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { setTimeout } from 'node:timers/promises';
import { AppState } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { traceBox } from '../../dev/sketchStrokes';
import type { ElementType } from '../../src/notation/elementTypes';
import { createCanvasDriver, drawWithStylus } from '../support/canvasDriver';
import { buildJointModel, JOINT_CONNECTION_ID } from '../support/jointModel';
import { listRows } from '../support/layoutDriver';
import { applyOrThrow, buildModel, buildModelOfSize } from '../support/modelBuilder';
import { pressLabel, renderApp } from '../support/renderApp';
import { createTestStores } from '../support/testServices';

async function dragFromPalette(type: ElementType): Promise<void> {
  await screen.findByLabelText('Search types');
  const dropEvent = { absoluteX: 600, absoluteY: 400 };
  await act(async () =>
    fireGestureHandler(getByGestureTestId(`palette-${type}`), [
      { absoluteX: 50, absoluteY: 280 },
      dropEvent,
      dropEvent,
    ]),
  );
}

it('check 1: a third free canvas opens the Upgrade sheet and is not created', async () => {
  const { stores } = await renderApp({ tier: 'free' });
  for (let count = 0; count < 2; count += 1) {
    await pressLabel('New canvas');
    await pressLabel('Back');
  }

  await pressLabel('New canvas');

  expect(await screen.findByText('Lintel Pro')).toBeOnTheScreen();
  expect(stores.library.getState().summaries.size).toBe(2);
});

it('check 2: refuses a 26th element on the free tier with a toast', async () => {
  const app = await renderApp({ tier: 'free' });
  const editor = await app.openModel(buildModelOfSize(25));
  await createCanvasDriver(editor).tapNode('Element 1');

  await dragFromPalette('ApplicationComponent');

  expect(await screen.findByText('A free canvas holds up to 25 elements.')).toBeOnTheScreen();
  expect(screen.getByText('Not saved · 25 of 25 elements')).toBeOnTheScreen();
  expect(editor.getState().model.elements.size).toBe(25);
});

it('check 3: lists assignment and excludes flow from a business actor to a business role', async () => {
  const app = await renderApp({ tier: 'pro' });
  const editor = await app.openModel(
    buildModel({ elements: { Clerk: 'BusinessActor', Approver: 'BusinessRole' } }),
  );
  const canvas = createCanvasDriver(editor);

  await canvas.tapNode('Clerk');
  await canvas.tapConnectHandle('Clerk');
  await canvas.tapNode('Approver');

  expect(await screen.findByText('Assignment')).toBeOnTheScreen();
  expect(screen.queryByText(/flow/i)).toBeNull();
});

it('check 4: a joint dragged to (113, 47) lands at (120, 40), and a long press removes it', async () => {
  const app = await renderApp();
  const editor = await app.openModel(buildJointModel());
  const canvas = createCanvasDriver(editor);
  const getJoints = () => editor.getState().model.connections.get(JOINT_CONNECTION_ID)?.joints;
  await canvas.tapConnection('Web shop', 'Billing');

  await canvas.dragBetween({ x: 200, y: 100 }, { x: 113, y: 47 });
  expect(getJoints()).toEqual([{ x: 120, y: 40 }]);

  await canvas.longPressAt({ x: 120, y: 40 });
  expect(getJoints()).toEqual([]);
  expect(await screen.findByText('Joint deleted')).toBeOnTheScreen();
});

it('check 5: shows a name typed on the canvas in the canvas and the inspector', async () => {
  const app = await renderApp({ tier: 'pro' });
  const editor = await app.openModel(buildModel({ elements: { Billing: 'ApplicationComponent' } }));

  await createCanvasDriver(editor).doubleTapNode('Billing');
  const input = await screen.findByLabelText('Edit name');
  await act(async () => fireEvent.changeText(input, 'Invoicing'));
  await act(async () => fireEvent(input, 'submitEditing'));

  expect(editor.getState().model.elements.get('Billing')?.name).toBe('Invoicing');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Invoicing');
});

it('check 11: Upgrade shows "Pro coming soon", with Purchase disabled and Restore enabled', async () => {
  await renderApp({ tier: 'free' });

  await pressLabel('Free tier');

  expect(await screen.findByText('Pro coming soon')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Purchase' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Restore' })).toBeEnabled();
});

it('keeps an element when its deletion is cancelled', async () => {
  const app = await renderApp();
  const editor = await app.openModel(
    buildModel({ elements: { A: 'Node', B: 'Node' }, relationships: [['A', 'flow', 'B']] }),
  );

  await createCanvasDriver(editor).tapNode('A');
  await pressLabel('Delete');
  await screen.findByText('Its 1 relationship will be deleted too.');
  await pressLabel('Cancel');

  expect(editor.getState().model.elements.size).toBe(2);
});

it('disables Save on the free tier', async () => {
  const app = await renderApp({ tier: 'free' });

  await app.openModel(buildModel());

  expect(await screen.findByLabelText('Save')).toBeDisabled();
});

it('opens the Upgrade sheet from AI on the free tier', async () => {
  const app = await renderApp({ tier: 'free' });
  await app.openModel(buildModel());

  await pressLabel('AI');

  expect(await screen.findByText('Pro coming soon')).toBeOnTheScreen();
});

it('saves on Retry after a failed save', async () => {
  const app = await renderApp({ tier: 'pro' });
  await app.openModel(buildModel());
  await app.setDevSettings({ isSaveFailing: true });
  await pressLabel('Snap');
  await screen.findByText('Save failed · 0 elements');
  await app.setDevSettings({ isSaveFailing: false });

  await pressLabel('Retry');

  expect(await screen.findByText('Saved · 0 elements')).toBeOnTheScreen();
});

it('pastes a copied element into another canvas', async () => {
  const app = await renderApp();
  const source = await app.openModel(
    buildModel({ name: 'Source', elements: { Billing: 'ApplicationComponent' } }),
  );
  await createCanvasDriver(source).tapNode('Billing');
  await pressLabel('More actions');
  await pressLabel('Copy');
  await pressLabel('Back');
  const target = await app.openModel(buildModel({ name: 'Target' }));
  await screen.findByText('Not saved · 0 of 25 elements');

  await pressLabel('Paste');

  expect([...target.getState().model.elements.values()]).toMatchObject([{ name: 'Billing' }]);
});

it('refuses a whole duplicate that would pass the element limit', async () => {
  const app = await renderApp({ tier: 'free' });
  const editor = await app.openModel(buildModelOfSize(13));
  await createCanvasDriver(editor).tapNode('Element 1');
  await pressLabel('More actions');
  await pressLabel('Select all');

  await pressLabel('Duplicate');

  expect(await screen.findByText('Element limit reached')).toBeOnTheScreen();
  expect(editor.getState().model.elements.size).toBe(13);
});

it('brings a shape to the front through Style and order', async () => {
  const app = await renderApp();
  const editor = await app.openModel(buildModel({ elements: { A: 'Node', B: 'Node' } }));
  await createCanvasDriver(editor).tapNode('A');
  await pressLabel('More actions');
  await pressLabel('Style and order');

  await pressLabel('Bring to front');

  const { nodes } = editor.getState().model;
  expect(nodes.get('A-node').zIndex).toBeGreaterThan(nodes.get('B-node').zIndex);
});

it('asks for another type when a relationship is not valid reversed', async () => {
  const app = await renderApp();
  const editor = await app.openModel(
    buildModel({
      elements: { Shop: 'ApplicationComponent', Order: 'DataObject' },
      relationships: [['Shop', 'access', 'Order']],
    }),
  );
  await createCanvasDriver(editor).tapConnection('Shop', 'Order');
  await pressLabel('Close panel');

  await pressLabel('Reverse');
  await pressLabel('Association, Order is associated with Shop');

  expect([...editor.getState().model.relationships.values()]).toMatchObject([
    { type: 'association', sourceId: 'Order', targetId: 'Shop' },
  ]);
});

it('brings a related element onto the view with its connector', async () => {
  const app = await renderApp();
  const model = buildModel({
    elements: { A: 'Node', B: 'Node' },
    relationships: [['A', 'flow', 'B']],
  });
  const editor = await app.openModel(
    applyOrThrow(model, [{ type: 'deleteRecords', ids: ['B-node'] }]),
  );
  await createCanvasDriver(editor).tapNode('A');

  await pressLabel('More actions');
  await pressLabel('Add related');
  await pressLabel('All related');

  await waitFor(() => expect(editor.getState().model.nodes.size).toBe(2));
  expect(editor.getState().model.connections.size).toBe(1);
});

it('offers no palette and no editing once Pro has lapsed', async () => {
  const app = await renderApp({ tier: 'pro' });
  const editor = await app.openModel(buildModel({ elements: { A: 'Node' } }));
  await createCanvasDriver(editor).tapNode('A');

  await app.setDevSettings({ tier: 'free' });

  expect(await screen.findByText('Read-only · 1 element')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Search types')).toBeNull();
  expect(screen.queryByLabelText('Delete')).toBeNull();
});

it('moves a relationship to the element on which its end is dropped', async () => {
  const app = await renderApp();
  const editor = await app.openModel(
    buildModel({
      elements: { A: 'Node', B: 'Node', C: 'Node' },
      relationships: [['A', 'flow', 'B']],
    }),
  );
  const canvas = createCanvasDriver(editor);
  await canvas.tapConnection('A', 'B');

  await canvas.dragBetween({ x: 260, y: 70 }, { x: 550, y: 70 });

  expect(editor.getState().model.relationships.get('A-flow-B')).toMatchObject({
    type: 'flow',
    targetId: 'C',
  });
});

it('says so when a saved canvas cannot be read', async () => {
  const earlierRun = await createTestStores({ tier: 'pro' });
  const library = earlierRun.stores.library.getState();
  library.addCanvas(buildModel({ name: 'Damaged', elements: { A: 'Node' } }));
  await library.saveAllCanvases();
  await earlierRun.connection.execute('DROP TABLE nodes');
  await renderApp({ tier: 'pro', services: earlierRun.services });

  await pressLabel('Open Damaged');

  expect(await screen.findByText("This canvas can't be read")).toBeOnTheScreen();
});

it('refuses a reversal that would duplicate a relationship', async () => {
  const app = await renderApp();
  const model = buildModel({
    elements: { A: 'Node', B: 'Node' },
    relationships: [
      ['A', 'flow', 'B'],
      ['B', 'flow', 'A'],
    ],
  });
  const editor = await app.openModel(
    applyOrThrow(model, [{ type: 'deleteRecords', ids: ['B-flow-A-connection'] }]),
  );
  await createCanvasDriver(editor).tapConnection('A', 'B');

  await pressLabel('Reverse');

  expect(await screen.findByText('Already connected that way')).toBeOnTheScreen();
  expect(editor.getState().model.relationships.get('A-flow-B')?.sourceId).toBe('A');
});

it('commits a half-typed name when the app goes to the background', async () => {
  const addEventListener = jest.mocked(AppState.addEventListener).mockClear();
  const app = await renderApp();
  const editor = await app.openModel(buildModel({ elements: { A: 'Node' } }));
  await createCanvasDriver(editor).doubleTapNode('A');
  const input = await screen.findByLabelText('Edit name');
  await act(async () => fireEvent.changeText(input, 'Gateway'));

  await act(async () => {
    for (const [, listener] of addEventListener.mock.calls) listener('background');
  });

  expect(editor.getState().model.elements.get('A')?.name).toBe('Gateway');
});

it('shows the first-canvas hint on a canvas that starts with elements', async () => {
  const app = await renderApp();

  await app.openModel(
    buildModel({ elements: { A: 'Node', B: 'Node' }, relationships: [['A', 'flow', 'B']] }),
  );

  expect(await screen.findByText(/^Tap an element, then/)).toBeOnTheScreen();
});

it('ends the first-canvas hint when two elements are connected', async () => {
  const app = await renderApp();
  const editor = await app.openModel(buildModel({ elements: { A: 'Node', B: 'Node' } }));
  const canvas = createCanvasDriver(editor);
  await canvas.tapNode('A');
  await canvas.dragFromConnectHandle('A', 'B');

  await pressLabel(/^Serving, /);

  await waitFor(() => expect(screen.queryByText(/^Tap an element, then/)).toBeNull());
});

it('keeps a visible view clear of the palette when editing starts', async () => {
  const app = await renderApp();
  const editor = await app.openModel(
    buildModel({ elements: { A: { type: 'Node', x: 40, y: 200 } } }),
  );
  const canvas = createCanvasDriver(editor);
  await pressLabel('Read');
  const { activeViewId, setViewport } = editor.getState();
  await act(async () => setViewport(activeViewId, { x: 0, y: 0, zoom: 1 }));
  await canvas.readSnapshot();

  await pressLabel('Edit');

  const { visibleArea } = await canvas.readSnapshot();
  expect((await canvas.getNodePoint('A')).x).toBeGreaterThan(visibleArea.x);
});

it('shows no hint on a canvas of six elements', async () => {
  const app = await renderApp();

  await app.openModel(buildModelOfSize(6));

  await screen.findByLabelText('Undo');
  expect(screen.queryByText(/^Tap an element, then/)).toBeNull();
});

it('keeps Back in the header while a canvas opens', async () => {
  const { stores } = await renderApp();
  await act(async () => stores.library.getState().addCanvas(buildModel({ name: 'Large' })));
  await act(async () =>
    stores.library.setState({ openCanvas: () => new Promise(() => undefined) }),
  );

  await pressLabel('Open Large');

  await screen.findByText('Opening canvas…');
  expect(screen.getByLabelText('Back')).toBeOnTheScreen();
});

it("names the active view in a phone's header when there are several", async () => {
  const app = await renderApp({ size: 'phone' });
  const editor = await app.openModel(
    applyOrThrow(buildModel(), [
      { type: 'createView', id: 'hosting', fields: { name: 'Hosting' } },
    ]),
  );

  await act(async () => editor.getState().setActiveView('hosting'));

  expect(await screen.findByLabelText('Views')).toHaveTextContent(/Hosting/);
});

describe('a box drawn with a stylus', () => {
  async function drawBox(editor): Promise<void> {
    const corner = await createCanvasDriver(editor).toWindowPoint({ x: 40, y: -100 });
    await drawWithStylus(traceBox({ ...corner, width: 100, height: 40 }));
  }

  it('is one undo step together with its corrected type', async () => {
    const app = await renderApp({ tier: 'pro' });
    const editor = await app.openModel(buildModel({ elements: { CRM: 'ApplicationComponent' } }));
    const listTypes = () => [...editor.getState().model.elements.values()].map(({ type }) => type);

    await drawBox(editor);
    const typeRow = within(await screen.findByTestId('type-row'));
    await act(async () => fireEvent.press(typeRow.getByLabelText('Data object')));
    expect(listTypes()).toEqual(['ApplicationComponent', 'DataObject']);
    await pressLabel('Undo');

    expect(listTypes()).toEqual(['ApplicationComponent']);
    expect(screen.queryByTestId('type-row')).toBeNull();
  });

  it('is refused as a 26th element on the free tier', async () => {
    const app = await renderApp({ tier: 'free' });
    const editor = await app.openModel(buildModelOfSize(25));

    await drawBox(editor);

    expect(await screen.findByText('A free canvas holds up to 25 elements.')).toBeOnTheScreen();
    expect(editor.getState().model.elements.size).toBe(25);
  });
});

describe('auto-layout', () => {
  async function openChain() {
    const app = await renderApp({ tier: 'pro' });
    return app.openModel(
      buildModel({
        elements: {
          Ship: 'BusinessProcess',
          Order: 'BusinessProcess',
          CRM: 'ApplicationComponent',
        },
        relationships: [['Order', 'triggering', 'Ship']],
      }),
    );
  }

  /** Returns a function that starts a layout whose first time slice expires at once. */
  async function prepareLongLayout(): Promise<() => void> {
    await pressLabel('Auto-layout');
    const menuItem = await screen.findByLabelText('Layered');
    return () =>
      act(() => {
        let time = Date.now();
        const clock = jest.spyOn(Date, 'now').mockImplementation(() => (time += 100));
        fireEvent.press(menuItem);
        clock.mockRestore();
      });
  }

  it('applies a layout as one undo step', async () => {
    const editor = await openChain();

    await pressLabel('Auto-layout');
    await pressLabel('Layered');

    await waitFor(() =>
      expect(listRows(editor.getState().model)).toEqual([['Order', 'Ship'], ['CRM']]),
    );
    expect(editor.getState().history.undoSteps).toHaveLength(1);
  });

  it('lays out only the selection on request', async () => {
    const editor = await openChain();
    act(() => editor.getState().setSelection(['Ship-node', 'Order-node']));

    await pressLabel('Auto-layout');
    await pressLabel('Layered: selection only');

    await waitFor(() =>
      expect(listRows(editor.getState().model)).toEqual([['Order', 'Ship', 'CRM']]),
    );
  });

  it('changes nothing after Cancel on the progress card', async () => {
    const editor = await openChain();
    const startLayout = await prepareLongLayout();
    startLayout();

    fireEvent.press(screen.getByLabelText('Cancel'));
    await act(() => setTimeout(0));

    expect(screen.queryByLabelText('Layout progress')).toBeNull();
    expect(editor.getState().history.undoSteps).toEqual([]);
  });

  it('discards the result when the view changed in the meantime', async () => {
    const editor = await openChain();
    const startLayout = await prepareLongLayout();
    startLayout();

    act(() => void editor.getState().execute([{ type: 'deleteRecords', ids: ['CRM-node'] }]));

    expect(await screen.findByText('Layout not applied')).toBeOnTheScreen();
    expect(listRows(editor.getState().model)).toEqual([['Ship', 'Order']]);
  });
});
