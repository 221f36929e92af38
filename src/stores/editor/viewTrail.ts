import type { Model } from '../../model/records';

/** The views before and after the active one in the order of the visits, the nearest last. */
export interface ViewTrail {
  back: readonly string[];
  forward: readonly string[];
}

export type TrailDirection = keyof ViewTrail;

export const EMPTY_TRAIL: ViewTrail = { back: [], forward: [] };

/** The trail after a visit to another view from `leftViewId`. */
export function extendTrail({ back }: ViewTrail, leftViewId: string): ViewTrail {
  return { back: [...back, leftViewId], forward: [] };
}

/** One step along the trail, past deleted views. Undefined at its end. */
export function stepAlongTrail(
  trail: ViewTrail,
  direction: TrailDirection,
  { model, activeViewId }: { model: Model; activeViewId: string },
): { trail: ViewTrail; viewId: string } | undefined {
  const index = trail[direction].findLastIndex((id) => id !== activeViewId && model.views.has(id));
  const viewId = trail[direction][index];
  if (viewId === undefined) return undefined;
  const remainingIds = trail[direction].slice(0, index);
  return {
    viewId,
    trail:
      direction === 'back'
        ? { back: remainingIds, forward: [...trail.forward, activeViewId] }
        : { back: [...trail.back, activeViewId], forward: remainingIds },
  };
}
