import { screen, waitFor } from '@testing-library/react-native';

import { createCanvasDriver } from '../../support/canvasDriver';
import { buildJointModel, JOINT_CONNECTION_ID } from '../../support/jointModel';
import { applyOrThrow, buildModel } from '../../support/modelBuilder';
import { pressLabel, renderApp } from '../../support/renderApp';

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
