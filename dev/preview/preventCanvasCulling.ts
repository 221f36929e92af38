/**
 * Without a GPU, Chromium omits the top of a WebGL canvas when an opaque sheet covers its bottom.
 * It skips that culling for a rotated element, and this rotation moves nothing by a whole pixel.
 */
export function preventCanvasCulling(): void {
  const style = document.createElement('style');
  style.textContent = 'canvas { transform: rotate(0.001deg) }';
  document.head.append(style);
}
