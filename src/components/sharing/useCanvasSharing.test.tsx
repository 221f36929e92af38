import { screen, waitFor } from '@testing-library/react-native';

import { buildModel } from '../../../test/support/modelBuilder';
import { pressLabel, renderApp } from '../../../test/support/renderApp';

async function openShareMenu(options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  await app.openModel(buildModel({ name: 'Orders & billing', elements: { Billing: 'Node' } }));
  await pressLabel('Share');
  return app;
}

it('prints the whole view under the name of the canvas', async () => {
  const { services } = await openShareMenu();

  await pressLabel('Print whole view');

  await waitFor(() =>
    expect(services.printing.printHtml).toHaveBeenCalledWith(
      expect.stringContaining('<h1>Orders &#38; billing</h1>'),
      'landscape',
    ),
  );
});

it('shares the captured screen from the button that opened the menu', async () => {
  const { services } = await openShareMenu();

  await pressLabel(/^Share screen/);

  await waitFor(() =>
    expect(services.sharing.shareFile).toHaveBeenCalledWith(
      { title: 'Orders & billing', format: 'png', content: new Uint8Array([1]) },
      { x: 0, y: 0, width: 44, height: 44 },
    ),
  );
});

it('reports a failed share', async () => {
  const sharing = { shareFile: () => Promise.reject(new Error('disk full')) };
  await openShareMenu({ services: { sharing } });

  await pressLabel(/^Share screen/);

  expect(await screen.findByText('The image could not be shared')).toBeOnTheScreen();
});
