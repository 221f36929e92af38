import { openModel, tapInSheet, waitForSheet } from '../../browser/editorDriver';
import { createPresentationDriver } from '../../browser/presentationDriver';
import { createFolderModel } from '../../folderModel';
import type { Scene } from '../scene';

export default [
  {
    name: 'presenting',
    options: { tier: 'pro' },
    async run(app, captureState) {
      const presentation = createPresentationDriver(app);
      await openModel(app, createFolderModel(), { isReading: true });
      await captureState('reading');
      await app.tapLabel('Present');
      await tapInSheet(app, 'All in Current state');
      await captureState('choosing');
      await app.tapLabel('Order');
      await waitForSheet(app, 'Move Business processes up');
      await captureState('ordering');
      await app.tapLabel('Present 3 views');
      await presentation.showControls();
      await captureState('first');
      await presentation.swipeToNext();
      await presentation.waitForTitle('Application landscape');
      await presentation.pinchOpen();
      await presentation.waitForControlsToFade();
      await app.touch.dispatchTouches('touchStart', [presentation.getPoint(60, -60)]);
      await captureState('zoomed-pointer');
      await app.touch.dispatchTouches('touchEnd', []);
      await presentation.showControls();
      await app.tapLabel('Next slide');
      await captureState('last');
    },
  },
] satisfies Scene[];
