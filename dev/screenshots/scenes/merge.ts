import { exportModel } from '../../../src/exchange/exportModel';
import type { Command } from '../../../src/model/commands/command';
import { findElementsByName } from '../../../src/model/identity';
import { getViewNodes, getFirstView } from '../../../src/model/queries/queries';
import { applyOrThrow, buildModel } from '../../../test/support/modelBuilder';
import type { Automation } from '../../AutomationBridge';
import type { AppDriver } from '../../browser/appDriver';
import { openModel, waitForEditor } from '../../browser/editorDriver';
import { importAndOpen, pickImportFile, pickUpdateFile } from '../../browser/exchangeDriver';
import { selectRecords } from '../../browser/panelDriver';
import { createSampleUpdate } from '../../sampleUpdate';
import type { Scene } from '../scene';

declare const lintel: Automation;

const FILE_NAME = 'order-to-delivery.xml';

async function executeInEditor(app: AppDriver, commands: Command[]): Promise<void> {
  const { canvas } = await app.readModel();
  await app.page.evaluate(
    async ([canvasId, json]) => {
      const editor = await lintel.stores.library.getState().openCanvas(canvasId);
      editor.getState().execute(JSON.parse(json) as Command[]);
    },
    [canvas.id, JSON.stringify(commands)] as const,
  );
}

export default [
  {
    name: 'merge',
    options: { tier: 'pro' },
    async run(app, captureState) {
      const { sent, returnedXml, localCommands } = createSampleUpdate();
      await importAndOpen(app, exportModel(sent));
      await executeInEditor(app, localCommands);
      await app.tapLabel('Back');

      await pickImportFile(app, FILE_NAME, returnedXml);
      await app.waitForText('This model is already here');
      await captureState('same-model');
      await app.tapLabel(/^Update “/);
      await app.waitForText('Changed on both sides');
      await captureState('conflicts');

      await app.tapLabel('In the file: Shared services');
      await app.tapLabel(/^Accept: Payment gateway/);
      await app.tapLabel(/^Handle order, Renamed/);
      await captureState('chosen');
      await app.tapLabel(/^Apply \d+ changes/);
      await waitForEditor(app);
      await captureState('applied');

      await pickUpdateFile(app, FILE_NAME, returnedXml);
      await captureState('no-changes');
      await app.tapLabel('Show all differences');
      await app.waitForText('No shared version to go by');
      await captureState('no-base');
    },
  },
  {
    name: 'merge-warnings',
    options: { tier: 'pro' },
    async run(app, captureState) {
      const sent = buildModel({
        elements: { Shop: 'ApplicationComponent', Billing: 'ApplicationComponent', Server: 'Node' },
        relationships: [['Server', 'serving', 'Shop']],
      });
      const renameShop = (name: string): Command => ({
        type: 'updateElement',
        id: 'Shop',
        fields: { name },
      });
      const connectionId = 'Server-serving-Shop-connection';
      const returned = applyOrThrow(sent, [
        renameShop('Online shop'),
        { type: 'reconnect', connectionId, end: 'target', nodeId: 'Billing-node' },
      ]);
      await importAndOpen(app, exportModel(sent));
      await executeInEditor(app, [renameShop('Web shop')]);
      await app.page.evaluate(
        (canvasId) => lintel.stores.library.getState().queueVersion(canvasId, { kind: 'export' }),
        (await app.readModel()).canvas.id,
      );
      await executeInEditor(app, [
        { type: 'createView', id: 'hosting', fields: { name: 'Hosting' } },
        ...['Server', 'Shop'].map((elementId, index): Command => ({
          type: 'createNode',
          id: `hosting-${elementId}`,
          viewId: 'hosting',
          content: { kind: 'element', elementId },
          position: { x: 300 * index, y: 0 },
        })),
        { type: 'showRelationships', nodeIds: ['hosting-Shop'] },
      ]);

      await pickUpdateFile(app, FILE_NAME, exportModel(returned));
      await app.waitForText('1 connector will be left out');
      await captureState('review');
    },
  },
  {
    name: 'merge-elements',
    options: { tier: 'pro' },
    async run(app, captureState) {
      const { sent } = createSampleUpdate();
      const ids = ['Web shop', 'Billing'].map((name) => findElementsByName(sent, name)[0]?.id);
      const nodes = getViewNodes(sent, getFirstView(sent).id);
      await openModel(app, sent);
      await selectRecords(
        app,
        nodes.filter(({ elementId }) => ids.includes(elementId)).map(({ id }) => id),
      );
      await app.tapLabel('More actions');
      await app.tapLabel('Merge into one');
      await app.waitForText('Keep “Billing”');
      await captureState('choice');
      await app.tapLabel(/^Keep “Web shop”/);
      await captureState('confirmation');
      await app.tapLabel('Merge');
      await captureState('merged');
    },
  },
] satisfies Scene[];
