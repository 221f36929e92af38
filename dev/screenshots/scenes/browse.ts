import { applyOrThrow } from '../../../test/support/modelBuilder';
import { createCanvasDriver } from '../../browser/canvasDriver';
import { openModel, tapInSheet, waitForSheet } from '../../browser/editorDriver';
import { expandPanel, openViews, waitForPanel } from '../../browser/panelDriver';
import { createFolderModel } from '../../folderModel';
import { createReviewModel } from '../../reviewModel';
import type { Scene } from '../scene';

function createSpecializedModel() {
  const conceptType = 'ApplicationComponent';
  return applyOrThrow(createReviewModel(), [
    { type: 'createSpecialization', id: 'package', conceptType, name: 'Package' },
    { type: 'createSpecialization', id: 'microservice', conceptType, name: 'Microservice' },
    { type: 'setSpecialization', ids: ['Ledger'], specializationId: 'package' },
    { type: 'createFolder', id: 'systems', fields: { name: 'Systems' } },
    { type: 'createFolder', id: 'finance', parentId: 'systems', fields: { name: 'Finance' } },
    { type: 'moveToFolder', ids: ['Ledger'], folderId: 'finance' },
  ]);
}

export default [
  {
    name: 'browse-reading',
    options: { tier: 'pro' },
    async run(app, captureState) {
      await openModel(app, createFolderModel(), { isReading: true });
      await openViews(app);
      await app.tapLabel('Current state, 2');
      await app.tapLabel('Migration, 1');
      await app.tapLabel('Warehouse, 1');
      await app.getByLabel('Open view Start page').locator('img').waitFor({ state: 'attached' });
      await captureState('folders');
      await app.getByLabel('Search views and folders').fill('finance');
      await captureState('search');
      await app.getByLabel('Search views and folders').fill('zebra');
      await captureState('no-match');
    },
  },
  {
    name: 'browse-editing',
    options: { tier: 'pro' },
    async run(app, captureState) {
      await openModel(app, createFolderModel());
      await openViews(app);
      await app.tapLabel('Actions for folder Target state');
      await captureState('folder-menu');
      await app.tapLabel('Delete with its contents');
      await captureState('delete-folder');
      await app.tapLabel('Cancel');
      await app.tapLabel('Actions for view Roadmap');
      await app.tapLabel('Select more');
      await app.tapLabel('All in Current state');
      await captureState('selecting');
      await app.tapLabel('Move');
      await waitForSheet(app, 'Move to Finance');
      await captureState('moving');
      await tapInSheet(app, 'Move to Finance');
      await app.waitForText('Moved 3 items');
      await app.tapLabel('Elements');
      await captureState('elements');
    },
  },
  {
    name: 'browse-specialization',
    options: { tier: 'pro' },
    async run(app, captureState) {
      await openModel(app, createSpecializedModel(), { isReading: true });
      await createCanvasDriver(app).tapNode('Ledger');
      await waitForPanel(app, 'Ledger');
      await captureState('details');
      await app.tapLabel('Edit');
      await expandPanel(app, 'Ledger');
      await app.tapLabel('Specialization: Package');
      await captureState('menu');
    },
  },
] satisfies Scene[];
