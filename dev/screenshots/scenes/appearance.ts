import type { AppDriver } from '../../browser/appDriver';
import { openModel } from '../../browser/editorDriver';
import { expandPanel, openViewDetails, selectRecords } from '../../browser/panelDriver';
import { createReviewModel } from '../../reviewModel';
import type { Scene } from '../scene';

async function scrollToAppearance(app: AppDriver): Promise<void> {
  await app.page
    .getByRole('heading', { name: 'Appearance', exact: true })
    .evaluate((heading) => heading.scrollIntoView({ block: 'start' }));
}

export default [
  {
    name: 'appearance',
    options: { tier: 'pro' },
    async run(app, captureState) {
      await openModel(app, createReviewModel());
      await openViewDetails(app, 'Main view');
      await expandPanel(app, 'Main view');
      await app.getByLabel('Add a link to a view').scrollIntoViewIfNeeded();
      await captureState('view');
      await app.tapLabel('Add a legend');
      await captureState('legend');

      await selectRecords(app, ['Portal-node']);
      await app.tapLabel('Bold');
      await app.tapLabel('Figure: Box');
      await app.tapLabel('Symbol');
      await scrollToAppearance(app);
      await captureState('element');
      await app.tapLabel('Custom fill');
      const { x, y } = await app.getCenterOf(app.getByLabel('Hue'));
      await app.page.touchscreen.tap(x - 60, y);
      await captureState('colour');
      await app.tapLabel('Apply');
      await app.tapLabel('Label: Name');
      await captureState('label-menu');
      await app.tapLabel('Custom');
      await app.getByLabel('Label text').fill('${name}\n');
      await app.tapLabel('Add the field Status');
      await captureState('label');
      await app.tapLabel('Apply');
      await app.tapLabel('More options');
      await app.tapLabel('Line colour: Default');
      await app.tapLabel('Red');
      await app.tapLabel('Copy style');
      await captureState('more');

      await selectRecords(app, ['line']);
      await scrollToAppearance(app);
      await captureState('line');
      await selectRecords(app, ['Portal-node', 'Ledger-node', 'note']);
      await scrollToAppearance(app);
      await captureState('several');
    },
  },
] satisfies Scene[];
