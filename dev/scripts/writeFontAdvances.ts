import { writeFileSync } from 'node:fs';

import { measureFontAdvances } from '../fontAdvances';

const OUTPUT_PATH = 'src/model/appearance/fontAdvances.json';

void measureFontAdvances().then((table) => writeFileSync(OUTPUT_PATH, JSON.stringify(table)));
