import { createEmptyModel } from '../../../src/model/defaults';
import { buildStarterModel } from '../../../src/model/templates/starterModel';
import { TEMPLATES } from '../../../src/model/templates/templates';
import type { Automation } from '../../AutomationBridge';
import { createSampleModel } from '../../sampleModel';
import type { Scene } from '../scene';

declare const lintel: Automation;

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
  {
    name: 'library-faults',
    options: { tier: 'pro' },
    async run(app, captureState) {
      for (const status of ['loading', 'unreadable', 'newerVersion'] as const) {
        await app.page.evaluate((state) => lintel.stores.library.setState(state), { status });
        await captureState(status === 'newerVersion' ? 'newer-version' : status);
      }

      await app.setDevSettings({ tier: 'free' });
      await app.page.evaluate(() => {
        lintel.services.entitlement.restore = () => new Promise(() => undefined);
      });
      await app.tapLabel('Free tier');
      await app.tapLabel('Restore');
      await captureState('restoring');

      // An object is not a valid React child, so rendering this toast throws.
      await app.page.evaluate(() =>
        lintel.stores.feedback.getState().showToast({ tone: 'info', title: {} as string }),
      );
      await app.waitForText('Something went wrong');
      // The development build covers the page with a report of the error.
      await app.page.addStyleTag({ content: '#error-overlay, #error-toast { display: none }' });
      await captureState('error-screen');
      await app.tapLabel('Show log');
      await captureState('error-log');
      app.consoleErrors.length = 0;
    },
  },
] satisfies Scene[];
