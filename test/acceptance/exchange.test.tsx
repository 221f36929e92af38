import { act, screen, waitFor } from '@testing-library/react-native';

import { BAKERY_XML } from '../support/archiFiles';
import {
  buildChainModel,
  createIncomingFile,
  getPositionsByName,
  HARBOUR_XML,
  importOrThrow,
} from '../support/exchangeFiles';
import { addViewCopy, buildModel } from '../support/modelBuilder';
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

it("saves an export as Archi's CSV as a base for updates", async () => {
  const { openModel, services, stores } = await renderApp({ tier: 'pro' });
  const model = buildChainModel();
  await openModel(model);

  await pressLabel('Share');
  await pressLabel(/^Export as Archi's CSV/);

  await waitFor(() => expect(services.sharing.shareFile).toHaveBeenCalled());
  const bases = await act(() => stores.library.getState().loadMergeBases(model.canvas.id));
  expect(bases).toMatchObject([{ kind: 'export', model: { elements: model.elements } }]);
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

describe('sharing', () => {
  const MODEL = addViewCopy(
    buildModel({ name: 'Orders & billing', elements: { Billing: 'Node' } }),
  );
  const ANCHOR = { x: 0, y: 0, width: 44, height: 44 };

  async function openShareMenu(options?: Parameters<typeof renderApp>[0]) {
    const app = await renderApp(options);
    const editor = await app.openModel(MODEL);
    await pressLabel('Share');
    return { ...app, editor };
  }

  async function openReportSheet(options?: Parameters<typeof renderApp>[0]) {
    const app = await openShareMenu(options);
    await pressLabel(/^Report/);
    return app;
  }

  describe('the open view', () => {
    it('is printed as vectors under its name on the free tier', async () => {
      const { services } = await openShareMenu();

      await pressLabel('Print');
      await pressLabel('Print whole view');

      await waitFor(() =>
        expect(services.printing.printDocument).toHaveBeenCalledWith({
          html: expect.stringMatching(/<h2>Main view<\/h2>[^]*>Billing<\/tspan>/),
          orientation: 'landscape',
        }),
      );
    });

    it('is shared as a picture with its name, from the button that opened the menu', async () => {
      const { services } = await openShareMenu();

      await pressLabel('Picture');
      await pressLabel(/^Share screen/);

      await waitFor(() =>
        expect(services.sharing.shareFile).toHaveBeenCalledWith(
          { title: 'Main view', format: 'png', content: expect.anything() },
          ANCHOR,
        ),
      );
    });

    it('reports a failed share', async () => {
      const { services } = await openShareMenu();
      services.sharing.shareFile.mockRejectedValue(new Error('disk full'));

      await pressLabel('Picture');
      await pressLabel(/^Share screen/);

      expect(await screen.findByText("Couldn't share the picture")).toBeOnTheScreen();
    });

    it('is not exported as SVG on the free tier', async () => {
      const { services, stores } = await openShareMenu();

      await pressLabel('Picture');
      await pressLabel(/^Export view as SVG/);

      expect(stores.feedback.getState().isUpgradeOpen).toBe(true);
      expect(services.sharing.shareFile).not.toHaveBeenCalled();
    });
  });

  describe('a report', () => {
    it('is printed on the free tier', async () => {
      const { services } = await openReportSheet();

      await pressLabel('Print 2 views');

      await waitFor(() => expect(services.printing.printDocument).toHaveBeenCalledTimes(1));
    });

    it.each(['PDF', 'Web page'])('as %s leads to Upgrade on the free tier', async (format) => {
      const { stores } = await openReportSheet();

      await pressLabel(format);
      await pressLabel('See Pro');

      expect(stores.feedback.getState().isUpgradeOpen).toBe(true);
    });

    it('is not shared when it was cancelled during the conversion to PDF', async () => {
      const { services } = await openReportSheet({ tier: 'pro' });
      let finishPdf;
      services.printing.createPdf.mockReturnValue(new Promise((resolve) => (finishPdf = resolve)));
      await pressLabel('Export 2 views');
      await screen.findByText('Laying out the pages…');

      await pressLabel('Cancel');
      await act(async () => finishPdf(new Uint8Array([1])));

      expect(services.sharing.shareFile).not.toHaveBeenCalled();
    });

    it('can be tried again after a failure', async () => {
      const { services } = await openReportSheet({ tier: 'pro' });
      services.printing.createPdf.mockRejectedValueOnce(new Error('web view crashed'));
      await pressLabel('Export 2 views');
      await screen.findByText("Couldn't make the report");

      await pressLabel('Export 2 views');

      await waitFor(() =>
        expect(services.sharing.shareFile).toHaveBeenCalledWith(
          { title: 'Orders & billing', format: 'pdf', content: Buffer.from('%PDF') },
          ANCHOR,
        ),
      );
    });
  });
});
