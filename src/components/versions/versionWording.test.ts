import { describeVersion, groupVersionsByDay } from './versionWording';

const NOW = new Date(2027, 0, 10, 14, 20).getTime();
const NO_CHANGES = { added: 0, changed: 0, deleted: 0, layout: 0 };

it.each([
  [{ changeCounts: { ...NO_CHANGES, added: 3, changed: 1 } }, '14:20', '3 added, 1 changed'],
  [{ changeCounts: { ...NO_CHANGES, layout: 2 } }, '14:20', '2 views rearranged'],
  [{ kind: 'export', changeCounts: NO_CHANGES }, 'Exported', '14:20 · No changes'],
  [{ kind: 'import', fileName: 'shop.xml' }, 'Imported', '14:20 · shop.xml'],
  [{ kind: 'beforeAgent', name: 'Approved' }, 'Approved', '14:20 · Earliest version'],
])('describes %j', (fields, title, detail) => {
  const version = { sequence: 1, kind: 'timed', createdAt: NOW, ...fields };

  expect(describeVersion(version)).toEqual({ title, detail });
});

it('groups versions under their day', () => {
  const versions = [10, 10, 9, 2, -5].map((day) => ({
    createdAt: new Date(2027, 0, day, 9).getTime(),
  }));

  const days = groupVersionsByDay(versions, NOW);

  expect(days.map((day) => [day.title, day.versions.length])).toEqual([
    ['Today', 2],
    ['Yesterday', 1],
    ['2 Jan', 1],
    ['26 Dec 2026', 1],
  ]);
});
