import { readFileSync } from 'node:fs';

import { tapToolbarAction, waitForEditor } from '../../browser/editorDriver';
import { pickImportFile, pickImportFiles } from '../../browser/exchangeDriver';
import type { Scene } from '../scene';

const BAKERY_XML = readFileSync('dev/fixtures/bakery.archimate', 'utf8');
const PROPERTIES_CSV = 'ID,Key,Value';
const RELATIONS_CSV = 'ID,Type,Source,Target';

export default [
  {
    name: 'archi-files',
    options: { tier: 'pro' },
    async run(app, captureState) {
      await pickImportFile(app, 'properties.csv', PROPERTIES_CSV);
      await app.waitForText("Can't import these rows");
      await captureState('one-csv-file');
      await app.tapLabel('Close');

      await pickImportFiles(app, {
        'relations.csv': RELATIONS_CSV,
        'properties.csv': PROPERTIES_CSV,
      });
      await app.waitForText("Can't import these files");
      await captureState('incomplete-csv-set');
      await app.tapLabel('Close');

      await pickImportFile(
        app,
        'Bakery.archimate',
        BAKERY_XML.replace('id="bake"', 'id="bake" oven="2"'),
      );
      await app.tapLabel(/^Content that Lintel does not know/);
      await captureState('report');
      await app.tapLabel('Open canvas');
      await waitForEditor(app);
      await tapToolbarAction(app, 'Share');
      await captureState('export-menu');
      await app.tapLabel(/^Export as exchange XML/);
      await app.waitForText("Only Archi's format holds these");
      await captureState('export-losses');
    },
  },
] satisfies Scene[];
