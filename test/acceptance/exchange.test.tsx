import { act, screen, waitFor } from '@testing-library/react-native';

import { BAKERY_XML } from '../support/archiFiles';
import {
  buildChainModel,
  createIncomingFile,
  getPositionsByName,
  HARBOUR_XML,
  importOrThrow,
} from '../support/exchangeFiles';
import { pressLabel, renderApp } from '../support/renderApp';

const IMPORT_WAIT_OPTIONS = { timeout: 30_000 };

async function pressExport(): Promise<void> {
  await pressLabel('Share');
  await pressLabel(/^Export as exchange XML/);
}

it('check 6: imports an export as a new canvas with 5 elements, 4 relationships and the same positions', async () => {
  const { openModel, services, stores } = await renderApp({ tier: 'pro' });
  const original = buildChainModel();
  await openModel(original);
  await pressExport();
  await waitFor(() => expect(services.sharing.shareFile).toHaveBeenCalled());
  const [{ content }] = services.sharing.shareFile.mock.lastCall;
  await pressLabel('Back');

  services.files.pickFiles.mockResolvedValue([createIncomingFile(content)]);
  await pressLabel('Import');
  await screen.findByText('This model is already here', {}, IMPORT_WAIT_OPTIONS);
  await pressLabel(/^Add as a separate canvas/);

  expect(await screen.findByLabelText('5 elements', {}, IMPORT_WAIT_OPTIONS)).toBeOnTheScreen();
  expect(screen.getByLabelText('4 relationships')).toBeOnTheScreen();
  const library = stores.library.getState();
  const importedId = [...library.summaries.keys()].find((id) => id !== original.canvas.id);
  const editor = await act(() => library.openCanvas(importedId));
  expect(getPositionsByName(editor.getState().model)).toEqual({
    Clerk: [-120, -40],
    Ordering: [140, -40],
    Shop: [140, 120],
    Order: [400, 120],
    Server: [140, 280],
  });
});

it('imports a file opened from another app while a canvas is open', async () => {
  const { openModel, services } = await renderApp({ tier: 'pro' });
  await openModel(buildChainModel());
  const [notifyOfFile] = services.files.subscribeToOpenedFiles.mock.lastCall;

  await act(() => notifyOfFile(createIncomingFile(HARBOUR_XML)));
  await pressLabel('Open canvas');

  expect(await screen.findByText('Arrivals')).toBeOnTheScreen();
});

it('says what exchange XML leaves out of an Archi model, and exports for Archi instead', async () => {
  const { openModel, services } = await renderApp({ tier: 'pro' });
  // CanvasKit rejects a gradient's colours under the native Jest presets.
  const xml = BAKERY_XML.replace(/.*name="gradient".*\n/, '');
  await openModel(importOrThrow(xml).model);

  await pressExport();
  await screen.findByLabelText('Legends, 1');
  await pressLabel('Export for Archi instead');

  await waitFor(() => expect(services.sharing.shareFile).toHaveBeenCalled());
  expect(services.sharing.shareFile.mock.lastCall[0]).toEqual({
    title: 'Bakery',
    format: 'archimate',
    content: xml,
  });
});

it('opens the Upgrade sheet instead of exporting on the free tier', async () => {
  const { openModel, services } = await renderApp({ tier: 'free' });
  await openModel(buildChainModel());

  await pressExport();

  expect(await screen.findByText('Pro coming soon')).toBeOnTheScreen();
  expect(services.sharing.shareFile).not.toHaveBeenCalled();
});

it('offers a retry when the share sheet fails', async () => {
  const { openModel, services } = await renderApp({ tier: 'pro' });
  services.sharing.shareFile.mockRejectedValueOnce(new Error('ENOSPC'));
  await openModel(buildChainModel());

  await pressExport();
  await pressLabel('Retry');

  await waitFor(() => expect(services.sharing.shareFile).toHaveBeenCalledTimes(2));
});
