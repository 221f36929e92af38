import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppearanceSettings } from '../../model/appearance/appearanceSettings';
import type { ClipboardContent } from '../../model/editing/copying/clipboard';

export type ClipboardStore = StoreApi<{ content?: ClipboardContent; style?: AppearanceSettings }>;

/** Shared by all canvases, and kept in memory only. */
export function createClipboardStore(): ClipboardStore {
  return createStore(() => ({}));
}
