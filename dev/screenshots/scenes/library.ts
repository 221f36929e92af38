import { createEmptyModel } from '../../../src/model/defaults';
import { buildStarterModel } from '../../../src/model/starterModel';
import { TEMPLATES } from '../../../src/model/templates';
import { createSampleModel } from '../../sampleModel';
import type { Scene } from '../scene';

const LONG_NAME = 'Zielarchitektur für die konzernweite Auftragsabwicklung – Целевая архитектура';

export default [
  {
    name: 'library-free',
    async run(app, captureState) {
      await app.waitForText('No canvases yet');
      await captureState('empty');
      await app.addCanvas(createSampleModel());
      await app.addCanvas(createEmptyModel({ name: LONG_NAME }));
      await captureState('notice');
      await app.tapLabel('New canvas');
      await app.waitForText('Pro coming soon');
      await captureState('upgrade');
      await app.tapLabel('Restore');
      await app.waitForText('Nothing to restore');
      await captureState('nothing-to-restore');
    },
  },
  {
    name: 'library-pro',
    options: { tier: 'pro' },
    async run(app, captureState) {
      for (const template of TEMPLATES) await app.addCanvas(buildStarterModel(template));
      await app.addCanvas(createSampleModel());
      await captureState('filled');

      await app.tapLabel('Actions for Order to delivery');
      await captureState('menu');
      await app.tapLabel('Rename');
      await captureState('rename');
      await app.tapLabel('Cancel');
      await app.tapLabel('Actions for Order to delivery');
      await app.tapLabel('Delete');
      await captureState('delete');
      await app.tapLabel('Cancel');

      await app.getByLabel('Search').fill('warehouse');
      await captureState('no-match');
      await app.tapLabel('Clear search');
      await app.tapLabel('Pro tier');
      await captureState('upgrade');
      await app.tapLabel('Close');

      await app.setDevSettings({ isSaveFailing: true });
      await app.addCanvas(createEmptyModel());
      await captureState('storage-error');
      await app.setDevSettings({ isSaveFailing: false, tier: 'free' });
      await captureState('read-only');
    },
  },
] satisfies Scene[];
