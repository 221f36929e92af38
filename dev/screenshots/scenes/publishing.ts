import { generateModel } from '../../benchmarks/generatedModel';
import type { AppDriver } from '../../browser/appDriver';
import { openModel, tapInSheet, tapToolbarAction, waitForSheet } from '../../browser/editorDriver';
import { createReviewModel } from '../../reviewModel';
import { createSampleModel } from '../../sampleModel';
import type { Scene } from '../scene';

async function openReportSheet(app: AppDriver): Promise<void> {
  await tapToolbarAction(app, 'Share');
  await app.tapLabel(/^Report/);
  await waitForSheet(app, 'Web page');
}

export default [
  {
    name: 'publishing-report',
    options: { tier: 'pro' },
    async run(app, captureState) {
      await openModel(app, createReviewModel());
      await openReportSheet(app);
      await captureState('choosing');

      const request = new Promise<() => Promise<void>>((resolve) => {
        void app.page.route('**/pdf', (route) => resolve(() => route.fulfill({ body: '' })));
      });
      await tapInSheet(app, /^Export \d+ views?$/);
      const respondWithNothing = await request;
      await captureState('working');
      await respondWithNothing();
      await app.waitForText("Couldn't make the report");
      await captureState('failed');
    },
  },
  {
    name: 'publishing-report-free',
    async run(app, captureState) {
      await openModel(app, createSampleModel());
      await tapToolbarAction(app, 'Share');
      await app.getByLabel(/^Report/).waitFor();
      await captureState('menu');
      await app.tapLabel(/^Report/);
      await tapInSheet(app, 'PDF');
      await captureState('locked');
      await tapInSheet(app, 'See Pro');
      await waitForSheet(app, /^Restore/);
      await captureState('upgrade');
    },
  },
  {
    name: 'publishing-report-refused',
    options: { tier: 'pro' },
    async run(app, captureState) {
      await openModel(app, generateModel({ elementCount: 20_500, viewCount: 410 }));
      await openReportSheet(app);
      await app.waitForText('Too much for one report');
      await captureState('too-large');
    },
  },
] satisfies Scene[];
