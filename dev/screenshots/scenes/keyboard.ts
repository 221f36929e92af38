import { createCommandBarDriver } from '../../browser/commandBarDriver';
import { openModel, waitForSheet } from '../../browser/editorDriver';
import { createFolderModel } from '../../folderModel';
import type { Scene } from '../scene';

export default [
  {
    name: 'keyboard',
    options: { tier: 'pro' },
    async run(app, captureState) {
      const bar = createCommandBarDriver(app);
      await openModel(app, createFolderModel());
      await bar.openByTouch();
      await captureState('command-bar');
      await bar.searchFor('pa', 'Payment providers, View');
      await captureState('results');
      await bar.searchFor('the loyalty app serves the customer', 'Build this sentence');
      await captureState('sentence');
      await bar.field.fill('zebra');
      await app.waitForText('Nothing matches');
      await captureState('no-results');
      await bar.searchFor('shortcuts', 'Keyboard shortcuts');
      await bar.runHighlighted();
      await waitForSheet(app, 'Done');
      await captureState('shortcuts');
    },
  },
] satisfies Scene[];
