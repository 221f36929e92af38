import { createStore, type StoreApi } from 'zustand/vanilla';

import { logError } from '../../logging/log';
import { BUNDLED_SKILL_PACKS, DEFAULT_SKILL_PACK } from '../../agents/bundledPacks';
import type { SkillPack, SkillPackContent } from '../../agents/skillPack';
import { createId } from '../../model/ids';
import type { Database } from '../../storage/database';
import * as repository from '../../storage/skillPackRepository';

export interface SkillPackState {
  status: 'loading' | 'ready' | 'failed';
  /** The bundled packs, then the user's own. */
  packs: readonly SkillPack[];
  /** Does nothing once it has succeeded. */
  loadPacks(): Promise<void>;
  /** Without `packId` it adds a pack. Resolves with the id, and rejects when the write fails. */
  savePack(content: SkillPackContent, packId?: string): Promise<string>;
  deletePack(packId: string): Promise<void>;
}

export type SkillPackStore = StoreApi<SkillPackState>;

/** A chat whose pack was deleted uses the default one. */
export function selectSkillPack({ packs }: SkillPackState, packId: string): SkillPack {
  return packs.find(({ id }) => id === packId) ?? DEFAULT_SKILL_PACK;
}

export function createSkillPackStore(database: Database): SkillPackStore {
  return createStore<SkillPackState>((set, get) => ({
    status: 'loading',
    packs: BUNDLED_SKILL_PACKS,

    async loadPacks() {
      if (get().status === 'ready') return;
      try {
        const ownPacks = await repository.listSkillPacks(database);
        set({ status: 'ready', packs: [...BUNDLED_SKILL_PACKS, ...ownPacks] });
      } catch (error) {
        logError('Loading the skill packs failed', error);
        set({ status: 'failed' });
      }
    },

    async savePack(content, packId = createId()) {
      const pack = { ...content, id: packId, bundled: false };
      await repository.saveSkillPack(database, pack);
      const packsById = new Map(get().packs.map((other) => [other.id, other])).set(packId, pack);
      set({ packs: [...packsById.values()] });
      return packId;
    },

    async deletePack(packId) {
      await repository.deleteSkillPack(database, packId);
      set({ packs: get().packs.filter(({ id }) => id !== packId) });
    },
  }));
}
