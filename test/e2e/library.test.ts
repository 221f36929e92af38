import { expect } from 'expect';

import type { Automation } from '../../dev/AutomationBridge';
import { buildModel } from '../support/modelBuilder';
import { testApp, waitUntil } from './support/appTest';

declare const lintel: Automation;

async function addCanvases(app, canvasCount: number): Promise<void> {
  for (let index = 1; index <= canvasCount; index += 1)
    await app.addCanvas(buildModel({ name: `Canvas ${index}`, elements: { A: 'Node' } }));
}

testApp(
  'check 1: a third free canvas opens the Upgrade sheet and is not created',
  { tier: 'free' },
  async (app) => {
    for (let count = 0; count < 2; count += 1) {
      await app.tapLabel('New canvas');
      await app.tapLabel('Back');
    }

    await app.tapLabel('New canvas');

    await app.waitForText('Lintel Pro');
    expect(await app.page.getByLabel('Open Untitled canvas').count()).toBe(2);
  },
);

testApp(
  'check 11: Upgrade shows "Pro coming soon", with Purchase disabled and Restore enabled',
  { size: 'phone' },
  async (app) => {
    await app.tapLabel('Free tier');

    await app.waitForText('Pro coming soon');
    expect(await app.getByLabel('Purchase').isDisabled()).toBe(true);
    expect(await app.getByLabel('Restore').isEnabled()).toBe(true);
  },
);

testApp('the list scrolls to a duplicate', { tier: 'pro', size: 'phone' }, async (app) => {
  await addCanvases(app, 6);
  await app.tapLabel('Actions for Canvas 1');

  await app.tapLabel('Duplicate');

  await waitUntil(async () => {
    expect((await app.getByLabel('Open Canvas 1 copy').boundingBox())?.y).toBeGreaterThan(0);
  });
});

testApp('a duplicate loads no other preview again', { tier: 'pro' }, async (app) => {
  await addCanvases(app, 4);
  await app.getByLabel('Open Canvas 1').locator('img').waitFor({ state: 'attached' });
  const loadedIds = await app.page.evaluateHandle(() => {
    const ids: string[] = [];
    const { loadPreview } = lintel.stores.library.getState();
    lintel.stores.library.setState({
      loadPreview(id) {
        ids.push(id);
        return loadPreview(id);
      },
    });
    return ids;
  });

  await app.tapLabel('Actions for Canvas 1');
  await app.tapLabel('Duplicate');

  await app.getByLabel('Open Canvas 1 copy').locator('img').waitFor({ state: 'attached' });
  expect(await loadedIds.jsonValue()).toHaveLength(1);
});
