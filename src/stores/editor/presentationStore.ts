import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Model } from '../../model/records';

export interface Slides {
  /** The model at the start, so that an agent's edit changes nothing in front of the audience. */
  model: Model;
  /** Never empty. */
  viewIds: readonly string[];
  index: number;
}

export interface PresentationState {
  /** Set while presenting. */
  slides?: Slides;
  /** Skips the ids that are no view of `model`, and does nothing when none is left. */
  startPresenting(model: Model, viewIds: readonly string[]): void;
  /** Stays on the last view. */
  showNext(): void;
  /** Stays on the first view. */
  showPrevious(): void;
  exitPresentation(): void;
}

export type PresentationStore = StoreApi<PresentationState>;

export function createPresentationStore(): PresentationStore {
  return createStore<PresentationState>((set, get) => {
    function moveIndex(offset: number): void {
      const { slides } = get();
      if (!slides) return;
      const index = slides.index + offset;
      if (index >= 0 && index < slides.viewIds.length) set({ slides: { ...slides, index } });
    }

    return {
      startPresenting(model, requestedIds) {
        const viewIds = requestedIds.filter((id) => model.views.has(id));
        if (viewIds.length > 0) set({ slides: { model, viewIds, index: 0 } });
      },
      showNext: () => moveIndex(1),
      showPrevious: () => moveIndex(-1),
      exitPresentation: () => set({ slides: undefined }),
    };
  });
}
