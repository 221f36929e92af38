import { buildModel } from '../../../test/support/modelBuilder';
import { createElementLinker } from './elementLinks';

const MODEL = buildModel({
  elements: { CRM: 'Node', 'CRM (legacy)': 'Node', Order: 'DataObject' },
});

function getLinkedIds(text) {
  return createElementLinker(MODEL, text)({ text }).flatMap(({ elementId }) => elementId ?? []);
}

it('links the longest name that fits', () => {
  expect(getLinkedIds('CRM (legacy) feeds CRM.')).toEqual(['CRM (legacy)', 'CRM']);
});

it('links neither a part of a word nor another spelling', () => {
  expect(getLinkedIds('Orders arrive in order.')).toEqual([]);
});

it('keeps the text around a name', () => {
  const spans = createElementLinker(MODEL, 'The CRM.')({ text: 'The CRM.' });

  expect(spans.map(({ text }) => text)).toEqual(['The ', 'CRM', '.']);
});
