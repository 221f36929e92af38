/**
 * After a tap, a browser sends mouse events that a device does not. Those of a tap on the diagram
 * would blur the inline editor, or dismiss the sheet, that the same tap has just opened. Those of a
 * long press would dismiss the menu that it has opened.
 */
export function suppressEmulatedClicks(): void {
  document.addEventListener(
    'touchend',
    (event) => {
      const { target } = event;
      if (!(target instanceof Element)) return;
      const isOnDiagram = target.closest('[data-testid="diagram-canvas"]');
      const menuOverlay = document.querySelector('[role="menu"]')?.closest('[aria-modal]');
      const isBehindMenu = menuOverlay && !menuOverlay.contains(target);
      if ((isOnDiagram || isBehindMenu) && event.cancelable) event.preventDefault();
    },
    { passive: false },
  );
}
