import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { buildModel } from '../../test/support/modelBuilder';
import { summarizePlan } from '../../test/support/planSummary';

const EXISTING_MODEL = buildModel({
  elements: {
    CRM: 'ApplicationComponent',
    Billing: 'ApplicationComponent',
    'Web shop': 'ApplicationComponent',
    Customer: 'BusinessActor',
    Buyer: 'BusinessRole',
    'Handle order': 'BusinessProcess',
    'Ship order': 'BusinessProcess',
    Invoice: 'DataObject',
    'Order intake': 'ApplicationService',
    'Cloud cluster': 'Node',
    'Next-day delivery': 'Goal',
    'Sales and Marketing': 'BusinessFunction',
  },
  relationships: [['CRM', 'flow', 'Billing']],
});

/** Each line holds a transcript, a tab, and the expected result of `summarizePlan`. */
function readPhrases(tableName: string): string[][] {
  const path = join(__dirname, '../../test/fixtures/phrases', `${tableName}.tsv`);
  const lines = readFileSync(path, 'utf8').trim().split(/\r?\n/);
  return lines.map((line) => line.split('\t'));
}

describe.each([
  ['elements', buildModel()],
  ['relationships', buildModel()],
  ['descriptions', buildModel()],
  ['existingModel', EXISTING_MODEL],
])('the phrase table %s', (tableName, model) => {
  it.each(readPhrases(tableName))('plans "%s"', (transcript, expectedSummary) => {
    expect(summarizePlan(transcript, model)).toBe(expectedSummary);
  });
});

it('plans nothing for fillers alone', () => {
  expect(summarizePlan('hmm, okay, let me think')).toBe('');
});
