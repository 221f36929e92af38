import type { Point } from '../../src/geometry/bounds';

/** True when the drag belongs to a gesture handler: any on the diagram, or one across a tile's list. */
function isHandledDrag(target: Element, offset: Point): boolean {
  const scrollAxis = Math.abs(offset.x) > Math.abs(offset.y) ? 'y' : 'x';
  const selector = `[data-testid="diagram-canvas"], [style*="touch-action: pan-${scrollAxis}"]`;
  return target.closest(selector) !== null;
}

/**
 * Chromium starts a fling when a moving finger lifts, even where `touch-action` forbids scrolling,
 * and discards the next tap because it stops that fling. A cancelled touchmove starts none.
 */
export function suppressFlings(): void {
  let startTouch: Touch | undefined;
  let isHandled: boolean | undefined;

  document.addEventListener('touchstart', (event) => {
    startTouch = event.touches[0];
    isHandled = undefined;
  });
  document.addEventListener(
    'touchmove',
    (event) => {
      const touch = event.touches[0];
      if (!touch || !startTouch || !(event.target instanceof Element)) return;
      isHandled ??= isHandledDrag(event.target, {
        x: touch.clientX - startTouch.clientX,
        y: touch.clientY - startTouch.clientY,
      });
      if (isHandled && event.cancelable) event.preventDefault();
    },
    { passive: false },
  );
}
