import { readFileSync } from 'node:fs';

import { createEmptyModel } from '../../../src/model/defaults';
import { FREE_MAX_ELEMENT_COUNT } from '../../../src/model/limits';
import { buildStarterModel } from '../../../src/model/templates/starterModel';
import { generateModel } from '../../benchmarks/generatedModel';
import type { Automation } from '../../AutomationBridge';
import type { AppDriver } from '../../browser/appDriver';
import { createCanvasDriver } from '../../browser/canvasDriver';
import {
  dragFromPalette,
  openInspector,
  openModel,
  openPaletteGroup,
  pickRelationship,
  tapInSheet,
  tapToolbarAction,
  typeInlineText,
  waitForSheet,
} from '../../browser/editorDriver';
import { importAndOpen } from '../../browser/exchangeDriver';
import { createSampleModel } from '../../sampleModel';
import { tapInTypeRow } from '../../browser/sketchDriver';
import type { Scene } from '../scene';

declare const lintel: Automation;

const LONG_NAME =
  'Customer relationship management and marketing automation platform for the northern European retail division, second ed.';

/** Opens a canvas whose load stays pending, or fails. */
async function openUnavailableCanvas(app: AppDriver, isFailing: boolean): Promise<void> {
  await app.page.evaluate((shouldReject) => {
    lintel.stores.library.setState({
      openCanvas() {
        return new Promise<never>((_, reject) => shouldReject && reject(new Error('corrupt row')));
      },
    });
  }, isFailing);
  await app.tapLabel('Open Order to delivery');
}

/** Holds a transaction open, behind which a save waits. Returns the function that ends it. */
async function suspendSaving(app: AppDriver): Promise<() => Promise<void>> {
  const transaction = await app.page.evaluateHandle(() => {
    const controller = new AbortController();
    void lintel.stores.database.runTransaction(
      () => new Promise((resolve) => controller.signal.addEventListener('abort', resolve)),
    );
    return controller;
  });
  return () => transaction.evaluate((controller) => controller.abort());
}

/** A phone in landscape, and an iPad in split view. */
const OTHER_WINDOW_SIZES = [
  { width: 844, height: 390 },
  { width: 507, height: 834 },
  { width: 678, height: 1024 },
];

export default [
  {
    name: 'editor-opening',
    async run(app, captureState) {
      await app.addCanvas(createSampleModel());
      await openUnavailableCanvas(app, true);
      await app.waitForText("This canvas can't be read");
      await captureState('unreadable');
      await app.tapLabel('Back to canvases');
      await app.page.getByText("This canvas can't be read").waitFor({ state: 'detached' });
      await openUnavailableCanvas(app, false);
      await app.waitForText('Opening canvas…');
      await captureState('loading');
    },
  },
  {
    name: 'editor-views',
    options: { tier: 'pro' },
    async run(app, captureState) {
      await importAndOpen(app, readFileSync('dev/fixtures/harbour.xml'));
      await app.tapLabel('Edit');
      await captureState('imported');
      if (app.size !== 'phone') return;
      for (const windowSize of OTHER_WINDOW_SIZES) {
        await app.page.setViewportSize(windowSize);
        await tapToolbarAction(app, 'Zoom to fit');
        await captureState(`width-${windowSize.width}`);
      }
    },
  },
  {
    name: 'editor-start',
    options: { tier: 'free' },
    async run(app, captureState) {
      await openModel(app, createEmptyModel(), { hasHint: true });
      await captureState('first-hint');
      await openPaletteGroup(app, 'Technology');
      await captureState('palette');
      await app.tapLabel('Path, Pro');
      await captureState('locked-type');
      await openPaletteGroup(app, 'Business');
      await dragFromPalette(
        app,
        'Business actor',
        { x: app.size === 'phone' ? 200 : 520, y: 240 },
        () => captureState('dragging'),
      );
      await captureState('naming');
      await typeInlineText(app, 'Student');
      await captureState('connect-hint');
      await app.tapLabel('Got it');
      await app.tapLabel('Delete');
      await captureState('empty');
      await tapToolbarAction(app, 'Share');
      await captureState('share-menu');
    },
  },
  {
    name: 'editor-limit',
    options: { tier: 'free' },
    async run(app, captureState) {
      await openModel(app, generateModel({ elementCount: FREE_MAX_ELEMENT_COUNT }));
      await openPaletteGroup(app, 'Business');
      await app.tapLabel('Business actor');
      await app.waitForText('Element limit reached');
      await captureState('toast');
    },
  },
  {
    name: 'editor-select',
    options: { tier: 'pro' },
    async run(app, captureState) {
      const canvas = createCanvasDriver(app);
      await openModel(app, createSampleModel());
      await canvas.tapNode('Billing');
      await captureState('node');
      await app.tapLabel('More actions');
      await captureState('overflow');
      await app.tapLabel('Style and order');
      await captureState('style-menu');
      await app.tapLabel('Bring to front');
      await app.tapLabel('More actions');
      await app.tapLabel('Edit description');
      await captureState('description');
      await app.tapLabel('Done');
      await app.tapLabel('Delete');
      await captureState('delete-confirmation');
      await app.tapLabel('Cancel');
      await app.tapLabel('More actions');
      await app.tapLabel('Select more');
      await canvas.tapNode('Invoicing');
      await canvas.tapNode('Ship order');
      await captureState('adding');
      await app.tapLabel('Done');
      await captureState('several');
      await app.tapLabel('Align');
      await captureState('arrange');
      await app.tapLabel('Align left');
      await app.tapLabel('More actions');
      await app.tapLabel('Copy');
      await canvas.tapConnection('Handle order', 'Ship order');
      await captureState('connector');
      await openInspector(app);
      await captureState('inspector');
    },
  },
  {
    name: 'editor-connect',
    options: { tier: 'pro' },
    async run(app, captureState) {
      const canvas = createCanvasDriver(app);
      await openModel(app, createSampleModel());
      await canvas.tapNode('Cloud cluster');
      await canvas.tapConnectHandle('Cloud cluster');
      await captureState('hint');
      await canvas.tapNode('Billing');
      await waitForSheet(app, 'Reverse');
      await captureState('picker');
      await tapInSheet(app, 'Cancel');
      await tapToolbarAction(app, 'Zoom to fit');
      await captureState('cancelled');
      await canvas.tapNode('Order');
      await canvas.dragFromConnectHandle('Order', { x: 110, y: 310 });
      await app.getByLabel('Edit name').waitFor();
      await captureState('quick-add');
      await tapInTypeRow(app, 'More types');
      await waitForSheet(app, 'Search types');
      await captureState('more-types');
      await tapInSheet(app, 'Application component');
      await app.getByLabel('Edit name').fill('Bill');
      await captureState('suggestion');
      await app.tapLabel('Use existing Billing');
      await app.page.getByText('Use existing').waitFor({ state: 'detached' });
      await captureState('reused');
    },
  },
  {
    name: 'editor-association',
    async run(app, captureState) {
      const canvas = createCanvasDriver(app);
      await openModel(app, createSampleModel());
      await canvas.tapNode('Order');
      await canvas.dragFromConnectHandle('Order', 'Billing');
      await waitForSheet(app, 'Reverse');
      await captureState('only');
      await tapInSheet(app, 'Reverse');
      await captureState('reversed');
    },
  },
  {
    name: 'editor-nest',
    options: { tier: 'pro' },
    async run(app, captureState) {
      const model = buildStarterModel({
        name: LONG_NAME.slice(0, 80),
        viewName: LONG_NAME,
        viewpoint: 'Application Structure',
        elements: [
          { name: 'Sales', type: 'Grouping', column: 0, row: 0 },
          { name: LONG_NAME, type: 'ApplicationComponent', column: 0, row: 2 },
        ],
        relationships: [],
      });
      await openModel(app, model);
      await createCanvasDriver(app).dragNode(LONG_NAME, { x: 60, y: -160 });
      await waitForSheet(app, 'Just nest');
      await captureState('offer');
      await pickRelationship(app, 'Aggregation');
      await captureState('long-names');
    },
  },
  {
    name: 'editor-status',
    options: { tier: 'pro' },
    async run(app, captureState) {
      await openModel(app, createSampleModel());
      await app.waitForText('Saved · 13 elements');
      await captureState('saved');
      const resumeSaving = await suspendSaving(app);
      await tapToolbarAction(app, 'Snap');
      await app.waitForText('Saving… · 13 elements');
      await captureState('saving');
      await resumeSaving();
      await app.setDevSettings({ isSaveFailing: true });
      await tapToolbarAction(app, 'Snap');
      await app.getByLabel('Retry').waitFor();
      await captureState('save-failed');
      await app.setDevSettings({ isSaveFailing: false, tier: 'free' });
      await app.waitForText('Editing a saved canvas needs Pro.');
      await captureState('read-only');
      if (app.size !== 'phone') return;
      await app.tapLabel('More');
      await captureState('menu');
    },
  },
] satisfies Scene[];
