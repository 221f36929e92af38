import { screen, waitFor } from '@testing-library/react-native';

import { createCanvasDriver } from '../../support/canvasDriver';
import { buildModel, buildModelOfSize } from '../../support/modelBuilder';
import { pressLabel, renderApp } from '../../support/renderApp';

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

it('shows no hint on a canvas of six elements', async () => {
  const app = await renderApp();

  await app.openModel(buildModelOfSize(6));

  await screen.findByLabelText('Undo');
  expect(screen.queryByText(/^Tap an element, then/)).toBeNull();
});
