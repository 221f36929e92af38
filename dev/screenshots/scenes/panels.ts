import { generateModel } from '../../benchmarks/generatedModel';
import { openModel, tapInSheet, tapToolbarAction } from '../../browser/editorDriver';
import {
  expandPanel,
  openFind,
  openViewDetails,
  openViews,
  selectRecords,
} from '../../browser/panelDriver';
import { createReviewModel } from '../../reviewModel';
import { createSampleModel } from '../../sampleModel';
import type { Scene } from '../scene';

const SELECTIONS_BY_STATE = {
  'long-name': ['Settlement-node'],
  relationship: ['Portal-access-Claim-connection'],
  influence: ['Handle claim-influence-Fast payout-connection'],
  forbidden: ['Claim-association-Settlement-connection'],
  note: ['note'],
  'view-reference': ['reference'],
  line: ['line'],
  several: ['Portal-node', 'Ledger-node', 'Portal-flow-Ledger-connection'],
  'element-in-no-view': ['Archive'],
};

export default [
  {
    name: 'panels-sample',
    async run(app, captureState) {
      await openModel(app, createSampleModel());
      await tapToolbarAction(app, 'Model checks');
      await app.waitForText('No issues found');
      await captureState('no-issues');
      await app.tapLabel('Close panel');
      await openViews(app);
      await captureState('one-view');
      await app.tapLabel('Close panel');
      await openViewDetails(app, 'Layered view');
      await captureState('view');
      await expandPanel(app, 'Layered view');
      await app.tapLabel('Show 7 more');
      await app.tapLabel('Billing, Application component');
      await captureState('element');
      await app.tapLabel('Add relationship');
      await captureState('relationship-target');
      await tapInSheet(app, 'Cancel');
      await app.tapLabel('Add property');
      await captureState('new-property');
      await app.tapLabel('Cancel');
      await app.tapLabel('Green fill');
      await app.getByLabel('Delete from model').scrollIntoViewIfNeeded();
      await captureState('element-actions');
    },
  },
  {
    name: 'panels-inspector',
    options: { tier: 'pro' },
    async run(app, captureState) {
      await openModel(app, createReviewModel());
      await openViewDetails(app, 'Main view');
      await expandPanel(app, 'Main view');
      await app.tapLabel('Colour by: Layer');
      await app.tapLabel('Status');
      await captureState('colour-by');
      for (const [stateName, ids] of Object.entries(SELECTIONS_BY_STATE)) {
        await selectRecords(app, ids);
        await captureState(stateName);
      }
      await selectRecords(app, ['Portal-node']);
      await app.tapLabel('Change type');
      await tapInSheet(app, 'Capability');
      await app.waitForText('Change “Portal” to capability?');
      await captureState('type-change');
      await app.tapLabel('Cancel');
      await app.setDevSettings({ tier: 'free' });
      await selectRecords(app, ['Ledger-node']);
      await captureState('read-only');
    },
  },
  {
    name: 'panels-review',
    options: { tier: 'pro' },
    async run(app, captureState) {
      await openModel(app, createReviewModel());
      await tapToolbarAction(app, 'Model checks');
      await app.waitForText('Invalid relationships');
      await captureState('findings');
      await app.tapLabel('Close panel');
      await openViews(app);
      await app.tapLabel('Elements');
      await captureState('elements');
      await app.getByLabel('Search elements and folders').fill('node');
      await captureState('elements-search');
      await app.getByLabel('Search elements and folders').fill('zebra');
      await captureState('elements-no-match');
      await app.tapLabel('Close panel');
      await openFind(app, '');
      await captureState('find-empty');
      await app.getByLabel('Name, type or description').fill('claim');
      await captureState('find-results');
      await app.getByLabel('Name, type or description').fill('zebra');
      await captureState('find-no-match');
    },
  },
  {
    name: 'panels-views',
    options: { tier: 'pro' },
    async run(app, captureState) {
      await openModel(app, generateModel({ elementCount: 2000, viewCount: 250 }));
      await openViews(app);
      await app.getByLabel('Open view View 2').locator('img').waitFor({ state: 'attached' });
      await captureState('many');
      await app.getByLabel('Search views and folders').fill('24');
      await captureState('search');
      await app.tapLabel('Actions for view View 24');
      await captureState('menu');
      await app.tapLabel('Delete');
      await captureState('delete');
      await app.tapLabel('Cancel');
      await app.getByLabel('Search views and folders').fill('zebra');
      await captureState('no-match');
    },
  },
] satisfies Scene[];
