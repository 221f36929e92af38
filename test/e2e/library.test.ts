import { expect } from 'expect';

import { testApp } from './support/appTest';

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
