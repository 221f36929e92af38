import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { describeError } from '../../logging/describeError';
import { setLogSink, type LogEntry } from '../../logging/log';
import type { KeyValueStore } from '../../services/keyValueStore';
import { parseStoredJson } from '../../storage/storedJson';

/** Not in the database, whose failures the log must be able to record. */
const STORAGE_KEY = 'lintel.log';
const MAX_ENTRY_COUNT = 100;

const ENTRIES_SCHEMA = z.array(
  z.object({ time: z.number(), event: z.string(), detail: z.string(), count: z.number() }),
);

/** Equal entries are kept as one, with the time of the latest, so retries displace nothing. */
export interface CountedLogEntry extends LogEntry {
  count: number;
}

export interface LogState {
  /** Newest first. */
  entries: readonly CountedLogEntry[];
  clearEntries(): void;
  /** Resolves when every entry so far is written, or its write has failed. */
  flushEntries(): Promise<void>;
}

export type LogStore = StoreApi<LogState>;

function addEntry(entries: readonly CountedLogEntry[], entry: CountedLogEntry): CountedLogEntry[] {
  const equal = entries.find(
    ({ event, detail }) => event === entry.event && detail === entry.detail,
  );
  const others = entries.filter((other) => other !== equal);
  return [{ ...entry, count: entry.count + (equal?.count ?? 0) }, ...others].slice(
    0,
    MAX_ENTRY_COUNT,
  );
}

export function formatLog(entries: readonly CountedLogEntry[], heading: string): string {
  const paragraphs = entries.map(
    ({ time, event, detail, count }) =>
      `${new Date(time).toISOString()} ${event}${count > 1 ? ` (${count} times)` : ''}\n${detail}`,
  );
  return `${[heading, ...paragraphs].join('\n\n')}\n`;
}

/** Receives the app's log entries and keeps the latest on the device. */
export function createLogStore(keyValueStore: KeyValueStore): LogStore {
  const store = createStore<LogState>((set) => ({
    entries: [],
    clearEntries() {
      set({ entries: [] });
      saveEntries();
    },
    flushEntries: (): Promise<void> => lastTask,
  }));

  function appendEntry(entry: LogEntry): void {
    store.setState(({ entries }) => ({ entries: addEntry(entries, { ...entry, count: 1 }) }));
  }

  /** Does not go through the sink, which would start another write. */
  function appendStorageError(error: unknown): void {
    appendEntry({
      time: Date.now(),
      event: 'Storing the log failed',
      detail: describeError(error),
    });
  }

  async function loadEntries(): Promise<void> {
    const stored = parseStoredJson(ENTRIES_SCHEMA, await keyValueStore.getItem(STORAGE_KEY));
    if (stored)
      store.setState(({ entries }) => ({ entries: entries.reduceRight(addEntry, stored) }));
  }

  let lastTask = loadEntries().catch(appendStorageError);

  function saveEntries(): void {
    lastTask = lastTask
      .then(() => keyValueStore.setItem(STORAGE_KEY, JSON.stringify(store.getState().entries)))
      .catch(appendStorageError);
  }

  setLogSink((entry) => {
    appendEntry(entry);
    saveEntries();
  });
  return store;
}
