/** A browser scrolls even a clipping view to show a focused input, such as one in a sheet that is sliding in. */
export function preventClippedScrolling(): void {
  document.addEventListener(
    'scroll',
    ({ target }) => {
      if (target instanceof HTMLDivElement && getComputedStyle(target).overflowY === 'hidden')
        target.scrollTop = 0;
    },
    { capture: true },
  );
}
