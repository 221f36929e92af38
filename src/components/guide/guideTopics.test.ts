import { searchTopics } from './guideTopics';

it.each([
  ['realisation', 'realization'],
  ['specialisation', 'specialization'],
  ['database', 'DataObject'],
  ['server', 'Node'],
  ['depends on', 'serving'],
])('finds the topic for "%s"', (query, expectedType) => {
  const types = searchTopics(query).flatMap(({ topics }) => topics.map(({ type }) => type));

  expect(types).toContain(expectedType);
});

it('finds "behaviour" in the definitions by its American spelling', () => {
  expect(searchTopics('behavior')).not.toEqual([]);
});
