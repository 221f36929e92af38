import { v4 } from 'uuid';

const UUID_BYTE_COUNT = 16;

/** Hermes has no `crypto`. A record id must be unique, not unpredictable, so Math.random suffices. */
export function createId(): string {
  return v4({ random: Uint8Array.from({ length: UUID_BYTE_COUNT }, () => Math.random() * 256) });
}
