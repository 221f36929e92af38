import { buildModel } from '../../../../test/support/modelBuilder';
import { getRelationshipLinks } from './relationshipLinks';

function getLinkTexts(relationships: [string, 'flow' | 'serving', string][]): string[] {
  const model = buildModel({ elements: { CRM: 'Node', Shop: 'Node' }, relationships });
  return getRelationshipLinks(model, 'CRM').map((link) => `${link.phrase} ${link.otherName}`);
}

it('lists outgoing relationships before incoming ones', () => {
  const texts = getLinkTexts([
    ['Shop', 'flow', 'CRM'],
    ['Shop', 'serving', 'CRM'],
    ['CRM', 'flow', 'Shop'],
  ]);

  expect(texts).toEqual(['Flows to Shop', 'Flow from Shop', 'Served by Shop']);
});

it('lists a self relationship once', () => {
  expect(getLinkTexts([['CRM', 'serving', 'CRM']])).toEqual(['Serves CRM']);
});
