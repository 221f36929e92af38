import { v4, v5 } from 'uuid';

const UUID_BYTE_COUNT = 16;

/** Hermes has no `crypto`. A record id must be unique, not unpredictable, so Math.random suffices. */
export function createId(): string {
  const random = new Uint8Array(UUID_BYTE_COUNT);
  for (let index = 0; index < UUID_BYTE_COUNT; index++) random[index] = Math.random() * 256;
  return v4({ random });
}

/** The same `sourceIds` always give the same UUID. */
export function deriveId(...sourceIds: string[]): string {
  return v5(sourceIds.join(' '), v5.URL);
}

/** A map by id that can be asked for an optional reference, and has no entry for an absent one. */
export interface IdMap<Item> extends ReadonlyMap<string, Item> {
  get(id: string | undefined): Item | undefined;
  has(id: string | undefined): boolean;
}
