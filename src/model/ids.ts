import { v4, v5 } from 'uuid';

const UUID_BYTE_COUNT = 16;

/** Hermes has no `crypto`. A record id must be unique, not unpredictable, so Math.random suffices. */
export function createId(): string {
  return v4({ random: Uint8Array.from({ length: UUID_BYTE_COUNT }, () => Math.random() * 256) });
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
