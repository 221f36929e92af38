import { createMemoryStore } from '../../../dev/services/memoryStore';
import { flushPromises } from '../../../test/support/chatHarness';
import { logCounts } from '../../logging/log';
import { createLogStore, formatLog } from './logStore';

const getDetails = (log) => log.getState().entries.map(({ detail }) => detail);

it('keeps 100 entries', () => {
  const log = createLogStore(createMemoryStore());

  for (let index = 0; index < 150; index += 1) logCounts('Failed', { index });

  expect(getDetails(log)).toHaveLength(100);
});

it('puts the latest entry first', () => {
  const log = createLogStore(createMemoryStore());

  for (let index = 0; index < 150; index += 1) logCounts('Failed', { index });

  expect(getDetails(log)[0]).toBe('index: 149');
});

it('counts a repeated entry', () => {
  const log = createLogStore(createMemoryStore());

  for (const index of [1, 2, 1]) logCounts('Failed', { index });

  expect(log.getState().entries).toMatchObject([{ detail: 'index: 1', count: 2 }, { count: 1 }]);
});

it('keeps the entries of the previous launch below those logged during this one', async () => {
  const keyValueStore = createMemoryStore();
  createLogStore(keyValueStore);
  logCounts('Failed', { launch: 1 });
  await flushPromises();

  const log = createLogStore(keyValueStore);
  logCounts('Failed', { launch: 2 });
  await flushPromises();

  expect(getDetails(log)).toEqual(['launch: 2', 'launch: 1']);
});

it('stays cleared after a restart', async () => {
  const keyValueStore = createMemoryStore();
  const log = createLogStore(keyValueStore);
  logCounts('Failed', { launch: 1 });
  log.getState().clearEntries();
  await flushPromises();

  const restartedLog = createLogStore(keyValueStore);
  await flushPromises();

  expect(getDetails(restartedLog)).toEqual([]);
});

it('records its own failed write without writing again', async () => {
  const setItem = jest.fn().mockRejectedValue(new Error('database or disk is full'));
  createLogStore({ ...createMemoryStore(), setItem });

  logCounts('Failed', { launch: 1 });
  await flushPromises();

  expect(setItem).toHaveBeenCalledTimes(1);
});

it('formats the entries as text', () => {
  const entry = { time: 0, event: 'Saving a canvas failed', detail: 'Error', count: 3 };

  expect(formatLog([entry], 'Lintel 1.0.0')).toBe(
    'Lintel 1.0.0\n\n1970-01-01T00:00:00.000Z Saving a canvas failed (3 times)\nError\n',
  );
});
