import { act, screen, waitFor } from '@testing-library/react-native';

import { addViewCopy, buildModel } from '../../../test/support/modelBuilder';
import { pressLabel, renderApp } from '../../../test/support/renderApp';

const MODEL = addViewCopy(buildModel({ name: 'Orders & billing', elements: { Billing: 'Node' } }));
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
