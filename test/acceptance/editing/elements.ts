import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createCanvasDriver } from '../../support/canvasDriver';
import { buildModel } from '../../support/modelBuilder';
import { pressLabel, renderApp } from '../../support/renderApp';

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
