import type { Command } from '../../../src/model/commands/command';
import { buildStarterModel } from '../../../src/model/templates/starterModel';
import { TEMPLATES } from '../../../src/model/templates/templates';
import type { VersionRequest } from '../../../src/stores/library/canvasSession';
import type { Automation } from '../../AutomationBridge';
import type { AppDriver } from '../../browser/appDriver';
import { openModel } from '../../browser/editorDriver';
import {
  deleteCanvas,
  executeCommands,
  openRecentlyDeleted,
  openVersion,
  openVersions,
} from '../../browser/versionDriver';
import { createSampleModel } from '../../sampleModel';
import type { Scene } from '../scene';

declare const lintel: Automation;

const MODEL = createSampleModel();
const [FIRST_ID = '', SECOND_ID = ''] = MODEL.elements.keys();

/** Each version is saved, and then its edit is made. */
const HISTORY: { minutesAgo: number; request: VersionRequest; edit: Command }[] = [
  {
    minutesAgo: 1600,
    request: { kind: 'import', fileName: 'order-to-delivery.archimate' },
    edit: { type: 'createElement', id: 'goal', elementType: 'Goal' },
  },
  {
    minutesAgo: 1500,
    request: { kind: 'named', name: 'Steering committee' },
    edit: { type: 'updateElement', id: FIRST_ID, fields: { name: 'Business customer' } },
  },
  {
    minutesAgo: 95,
    request: { kind: 'beforeAgent' },
    edit: { type: 'deleteRecords', ids: [SECOND_ID] },
  },
  {
    minutesAgo: 40,
    request: { kind: 'beforeMerge' },
    edit: { type: 'moveNodes', ids: [...MODEL.nodes.keys()].slice(-1), offset: { x: 40, y: 0 } },
  },
  {
    minutesAgo: 12,
    request: { kind: 'timed' },
    edit: { type: 'createElement', id: 'driver', elementType: 'Driver' },
  },
];

async function createHistory(app: AppDriver): Promise<void> {
  for (const { minutesAgo, request, edit } of HISTORY) {
    await app.page.evaluate(
      async ([canvasId, json, createdAt]) => {
        const { library, database } = lintel.stores;
        await library.getState().saveVersion(canvasId, JSON.parse(json) as VersionRequest);
        await database.runTransaction((connection) =>
          connection.run(
            'UPDATE versions SET created_at = ? WHERE sequence = (SELECT max(sequence) FROM versions)',
            [createdAt],
          ),
        );
      },
      [MODEL.canvas.id, JSON.stringify(request), Date.now() - minutesAgo * 60_000] as const,
    );
    await executeCommands(app, MODEL.canvas.id, [edit]);
  }
}

export default [
  {
    name: 'versions',
    options: { tier: 'pro' },
    async run(app, captureState) {
      await openModel(app, MODEL, { isReading: true });
      await openVersions(app);
      await app.waitForText('No versions yet');
      await captureState('none');
      await app.tapLabel('Back');

      await createHistory(app);
      await openVersions(app);
      await app.waitForText('Steering committee');
      await captureState('list');
      await app.tapLabel('Save a named version');
      await captureState('name');
      await app.tapLabel('Cancel');

      await openVersion(app, /^Steering committee/);
      await captureState('preview');
      await app.tapLabel('Compare with today');
      await app.waitForText(/^Changes since/);
      await captureState('comparison');
      await app.tapLabel('Back');
      await app.tapLabel('Restore');
      await app.waitForText('Restore this version?');
      await captureState('restore');
      await app.tapLabel('Restore');
      await app.waitForText('Version restored');
      await captureState('restored');
    },
  },
  {
    name: 'versions-deleted',
    options: { tier: 'pro' },
    async run(app, captureState) {
      const models = [MODEL, ...TEMPLATES.slice(0, 2).map((item) => buildStarterModel(item))];
      for (const model of models) {
        await app.addCanvas(model);
        await deleteCanvas(app, model.canvas.name);
      }
      await captureState('toast');
      await openRecentlyDeleted(app);
      await app.getByLabel('Delete all').waitFor();
      await captureState('list');
      await app.tapLabel(`Restore ${MODEL.canvas.name}`);
      await captureState('restore');
      await app.tapLabel('Cancel');
      await app.tapLabel('Delete all');
      await captureState('delete');
      await app.tapLabel('Delete permanently');
      await app.waitForText('No deleted canvases');
      await captureState('none');
      await app.setDevSettings({ tier: 'free' });
      await captureState('free');
    },
  },
] satisfies Scene[];
