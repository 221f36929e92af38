import { writeFileSync } from 'node:fs';

import { createLicenseCatalog } from '../licenseCatalog';
import { buildBundles } from '../productionBundles';

const OUTPUT_PATH = 'src/components/settings/licenseCatalog.json';

buildBundles();
writeFileSync(OUTPUT_PATH, JSON.stringify(createLicenseCatalog()));
