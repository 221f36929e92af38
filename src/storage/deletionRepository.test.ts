import { buildModel } from '../../test/support/modelBuilder';
import { storeModel } from '../../test/support/storedCanvas';
import { listCanvasHeaders } from './canvasRepository';
import {
  listDeletedCanvases,
  markCanvasDeleted,
  purgeCanvases,
  purgeExpiredCanvases,
} from './deletionRepository';

const DAY_MS = 86_400_000;
const model = buildModel({ elements: { CRM: 'ApplicationComponent' } });

const listDays = (firstDay, lastDay) =>
  Array.from({ length: lastDay - firstDay + 1 }, (_, index) => firstDay + index);

/** Deletes on day 0 of the clock, and checks the expiry on each of `clockDays`. */
async function isKeptAfter(clockDays) {
  const { database } = await storeModel(model);
  await markCanvasDeleted(database, model.canvas.id, 0);
  for (const day of clockDays) await purgeExpiredCanvases(database, day * DAY_MS);
  return (await listDeletedCanvases(database)).length === 1;
}

it('keeps a canvas for 30 days', async () => {
  expect(await isKeptAfter(listDays(1, 30))).toBe(true);
});

it('purges a canvas on the 31st day', async () => {
  expect(await isKeptAfter(listDays(1, 31))).toBe(false);
});

it.each([
  ['jumps ten years ahead', [3650]],
  ['jumps ahead on the 29th day and stays there', [...listDays(1, 29), 3650, 3650.9]],
  ['was years behind at the deletion', listDays(20_000, 20_029)],
  ['is set back and corrected', [1, -20_000, ...listDays(2, 30)]],
  ['alternates between two dates', listDays(1, 99).map((index) => (index % 2) * 3650)],
])('does not purge early when the clock %s', async (_, clockDays) => {
  expect(await isKeptAfter(clockDays)).toBe(true);
});

it('still purges after a clock that was ahead is corrected', async () => {
  expect(await isKeptAfter([3650, ...listDays(1, 32)])).toBe(false);
});

it('does not purge a canvas that is not in Recently deleted', async () => {
  const { database } = await storeModel(model);

  await purgeCanvases(database, [model.canvas.id]);

  expect(await listCanvasHeaders(database)).toHaveLength(1);
});
