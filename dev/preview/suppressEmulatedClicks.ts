/**
 * After a tap, a browser sends mouse events that a device does not. Those of a tap on the diagram
 * would blur the inline editor, or dismiss the sheet, that the same tap has just opened.
 */
export function suppressEmulatedClicks(): void {
  document.addEventListener(
    'touchend',
    (event) => {
      const isOnDiagram =
        event.target instanceof Element && event.target.closest('[data-testid="diagram-canvas"]');
      if (isOnDiagram && event.cancelable) event.preventDefault();
    },
    { passive: false },
  );
}
