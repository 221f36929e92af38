import { createEmptyModel } from '../../../src/model/defaults';
import type { Scene } from '../scene';

export default [
  {
    name: 'settings',
    async run(app, captureState) {
      await app.tapLabel('Settings');
      await captureState('top');
      await app.getByLabel('Licences').scrollIntoViewIfNeeded();
      await captureState('about');
      await app.tapLabel('Licences');
      await captureState('licenses');
      await app.getByLabel('Search licences').fill('ax');
      await app.tapLabel('axios');
      await captureState('license-text');
    },
  },
  {
    name: 'settings-log',
    options: { tier: 'pro' },
    async run(app, captureState) {
      await app.tapLabel('Settings');
      await app.getByLabel('Problem log').scrollIntoViewIfNeeded();
      await app.tapLabel('Problem log');
      await captureState('empty');
      await app.setDevSettings({ isSaveFailing: true });
      await app.addCanvas(createEmptyModel());
      await app.page.getByText('Saving a canvas failed').first().tap();
      await captureState('entries');
    },
  },
] satisfies Scene[];
