import { act, screen } from '@testing-library/react-native';

import { createCanvasDriver } from '../../support/canvasDriver';
import { applyOrThrow, buildModel } from '../../support/modelBuilder';
import { pressLabel, renderApp } from '../../support/renderApp';
import { createTestStores } from '../../support/testServices';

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
