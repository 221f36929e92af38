import type { Automation } from '../AutomationBridge';
import { startProviderServer, type ProviderServer } from '../providerServer/providerServer';
import type { AppDriver } from './appDriver';

declare const lintel: Automation;

/** Runs `body` with every cloud provider's address replaced by a loopback server. */
export async function runWithProviderServer(
  app: AppDriver,
  body: (server: ProviderServer) => Promise<void>,
): Promise<void> {
  const server = await startProviderServer();
  try {
    await app.page.evaluate(
      (baseUrls) => void Object.assign(lintel.services.cloudBaseUrls, baseUrls),
      server.cloudBaseUrls,
    );
    await body(server);
  } finally {
    await server.close();
  }
}

export async function openProviderScreen(app: AppDriver): Promise<void> {
  if (app.size === 'phone') await app.tapLabel('Settings');
  await app.tapLabel(/^AI provider/);
  await app.waitForText('Cloud');
}

/** Where the list and the detail are separate pages, returns to the list. */
export async function showProviderList(app: AppDriver): Promise<void> {
  if (!(await app.getByText('Cloud').isVisible())) await app.tapLabel('Back');
}

export async function openProvider(app: AppDriver, label: string): Promise<void> {
  await showProviderList(app);
  await app.tapLabel(new RegExp(`^${label}, `));
}
