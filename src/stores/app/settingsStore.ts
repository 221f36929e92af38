import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import { DEFAULT_GRID_SIZE } from '../../model/defaults';
import type { KeyValueStore } from '../../services/keyValueStore';
import type { ThemePreference } from '../../services/systemTheme';

export interface Settings {
  appearance: ThemePreference;
  /** The grid size of new canvases. */
  gridSize: number;
  hasDismissedCanvasHint: boolean;
  isPaletteFolded: boolean;
}

const DEFAULT_SETTINGS: Settings = {
  appearance: 'system',
  gridSize: DEFAULT_GRID_SIZE,
  hasDismissedCanvasHint: false,
  isPaletteFolded: false,
};

/** `setState` changes and stores a setting. */
export function createSettingsStore(keyValueStore: KeyValueStore) {
  return createStore<Settings>()(
    persist(() => DEFAULT_SETTINGS, {
      name: 'lintel.settings',
      storage: createJSONStorage(() => keyValueStore),
      skipHydration: true,
    }),
  );
}

export type SettingsStore = ReturnType<typeof createSettingsStore>;
