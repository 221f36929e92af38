import { readFileSync } from 'node:fs';

import { exportModel } from '../../../src/exchange/exportModel';
import type { Automation } from '../../AutomationBridge';
import { generateModel } from '../../benchmarks/generatedModel';
import type { AppDriver } from '../../browser/appDriver';
import { tapToolbarAction, waitForEditor } from '../../browser/editorDriver';
import { pickImportFile } from '../../browser/exchangeDriver';
import type { Scene } from '../scene';

declare const lintel: Automation;

const HARBOUR_XML = readFileSync('dev/fixtures/harbour.xml', 'utf8');
const FAULTY_XML = HARBOUR_XML.replace('>Harbour<', `>${'Harbour and hinterland, '.repeat(5)}<`)
  .replace('"DataObject"', '"DataLake"')
  .replace('"Influence" modifier="++"', '"Flow"')
  .replace('w="460"', 'w="460.4"');

/** Imports a file that never finishes loading, as if another app had opened it. */
async function openPendingFile(app: AppDriver): Promise<void> {
  await app.page.evaluate(() => {
    void lintel.stores.imports.getState().importFile({
      name: 'Landscape 2027.xml',
      readBytes() {
        return new Promise<never>(() => undefined);
      },
    });
  });
}

export default [
  {
    name: 'exchange',
    async run(app, captureState) {
      await openPendingFile(app);
      await captureState('working');
      await app.tapLabel('Cancel');

      await pickImportFile(app, 'Harbour.archimate', 'PK\x03\x04');
      await app.waitForText("Can't import this file");
      await captureState('refused');
      await app.tapLabel('Close');

      await pickImportFile(
        app,
        'Landscape 2027.xml',
        exportModel(generateModel({ elementCount: 216 })),
      );
      await app.waitForText('Too large for the free tier');
      await captureState('element-limit');
      await app.tapLabel('Close');

      await pickImportFile(app, 'Harbour.xml', FAULTY_XML);
      await app.tapLabel(/^Relationships to a missing element/);
      await captureState('report');
      await app.tapLabel('Close');

      await pickImportFile(app, 'Harbour.xml', HARBOUR_XML);
      await app.waitForText('Model imported');
      await captureState('clean-report');
      await app.tapLabel('Open canvas');
      await waitForEditor(app);
      await captureState('imported-view');

      await openPendingFile(app);
      await captureState('canvas-limit');
      await app.tapLabel('Close');

      await tapToolbarAction(app, 'Share');
      await captureState('export-locked');
    },
  },
  {
    name: 'exchange-unsaved',
    options: { tier: 'pro' },
    async run(app, captureState) {
      await app.setDevSettings({ isSaveFailing: true });
      await pickImportFile(app, 'Harbour.xml', HARBOUR_XML);
      await app.waitForText('Not saved yet');
      await captureState('report');
      await app.tapLabel('Close');

      await app.page.evaluate(() => {
        const { setExportProgress } = lintel.stores.feedback.getState();
        setExportProgress({ format: 'exchange', fraction: 0.4, cancel() {} });
      });
      await captureState('exporting');
    },
  },
] satisfies Scene[];
