import type { Point } from '../../geometry/bounds';
import { getDistance } from '../../geometry/polyline';
import { canConnectItems } from './connectDrag';
import type { GestureContext } from './gestureContext';
import type { Press } from './press';

export const DOUBLE_TAP_TIMEOUT_MS = 350;
/** In surface points. */
export const DOUBLE_TAP_DISTANCE = 32;

/** Turns taps into selections, double taps and connectors. */
export interface TapHandler {
  handleTap(press: Press): void;
  /** The item whose connector waits for a tap on its target. */
  getConnectingSourceId(): string | undefined;
  setConnectingSourceId(sourceId: string | undefined): void;
  isAwaitingSecondTap(): boolean;
  /** Makes the next tap a first tap. */
  clearLastTap(): void;
}

function toggleId(ids: readonly string[], id: string): string[] {
  return ids.includes(id) ? ids.filter((otherId) => otherId !== id) : [...ids, id];
}

export function createTapHandler(
  getContext: () => GestureContext,
  onDoubleTapTimeout: () => void,
): TapHandler {
  let connectingSourceId: string | undefined;
  let lastTap: { itemId: string; point: Point } | undefined;
  let frameId: number | undefined;
  let timerId: ReturnType<typeof setTimeout> | undefined;

  function clearLastTap(): void {
    if (frameId !== undefined) cancelAnimationFrame(frameId);
    clearTimeout(timerId);
    lastTap = undefined;
  }

  function recordTap(itemId: string, point: Point): void {
    lastTap = { itemId, point };
    // The timeout starts with the next frame, so rendering the new selection does not use it up.
    frameId = requestAnimationFrame(() => {
      timerId = setTimeout(() => {
        clearLastTap();
        onDoubleTapTimeout();
      }, DOUBLE_TAP_TIMEOUT_MS);
    });
  }

  function setConnectingSourceId(sourceId: string | undefined): void {
    const wasConnecting = connectingSourceId !== undefined;
    connectingSourceId = sourceId;
    if (wasConnecting !== (sourceId !== undefined))
      getContext().delegate.onConnectingChange(!wasConnecting);
  }

  function selectItem(itemId: string | undefined, point: Point): void {
    const { editor, delegate } = getContext();
    if (!delegate.isAddingToSelection) {
      editor.setSelection(itemId === undefined ? [] : [itemId]);
      if (itemId !== undefined) recordTap(itemId, point);
    } else if (itemId !== undefined) {
      editor.setSelection(toggleId(editor.selectedIds, itemId));
    }
    delegate.onTap(itemId);
  }

  return {
    handleTap({ surfacePoint, shape, handle }) {
      const { scene, delegate } = getContext();
      const previousTap = lastTap;
      const sourceId = connectingSourceId;
      clearLastTap();
      if (sourceId !== undefined) {
        setConnectingSourceId(undefined);
        if (shape && canConnectItems(scene, sourceId, shape.id))
          delegate.onConnect(sourceId, shape.id);
        return;
      }
      const isRepeated =
        previousTap && getDistance(previousTap.point, surfacePoint) <= DOUBLE_TAP_DISTANCE;
      if (isRepeated && previousTap.itemId === shape?.id) return delegate.onDoubleTap(shape.id);
      if (handle?.kind === 'connect') return setConnectingSourceId(handle.shape.id);
      // A corner or end handle lies next to other items, which a tap should still reach.
      const isOnJoint = handle?.kind === 'joint' || handle?.kind === 'segment';
      selectItem((isOnJoint ? handle.shape : (shape ?? handle?.shape))?.id, surfacePoint);
    },
    getConnectingSourceId: () => connectingSourceId,
    setConnectingSourceId,
    isAwaitingSecondTap: () => lastTap !== undefined,
    clearLastTap,
  };
}
