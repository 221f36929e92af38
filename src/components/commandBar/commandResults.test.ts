import { buildModel } from '../../../test/support/modelBuilder';
import { listCommandResults } from './commandResults';

const MODEL = buildModel({
  elements: { Export: 'BusinessProcess', 'Web shop': 'ApplicationComponent' },
});
const ENTRIES = [
  { label: 'Auto-layout' },
  { label: 'Layered', menuTitle: 'Auto-layout' },
  { label: 'Export for Archi', menuTitle: 'Share' },
];

function listTitles(query: string, canBuild = false): string[] {
  return listCommandResults(query, { model: MODEL, entries: ENTRIES, canBuild }).map(
    (result) => result.entry?.label ?? result.recordId ?? result.kind,
  );
}

it('lists the actions without the items of their menus for a blank query', () => {
  expect(listTitles(' ')).toEqual(['Auto-layout']);
});

it('lists an action that starts with the query before one that contains it', () => {
  expect(listTitles('lay')).toEqual(['Layered', 'Auto-layout']);
});

it('lists an action before a record that the query only starts', () => {
  expect(listTitles('expo')).toEqual(['Export for Archi', 'Export']);
});

it('lists a record with exactly the typed name before an action', () => {
  expect(listTitles('export')).toEqual(['Export', 'Export for Archi']);
});

it('lists a named record before the sentence', () => {
  expect(listTitles('web sho', true)).toEqual(['Web shop', 'sentence']);
});

it('lists the sentence before a record that matches only by its type', () => {
  expect(listTitles('application component', true)).toEqual(['sentence', 'Web shop']);
});
