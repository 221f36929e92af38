/** A browser clears a WebGL canvas after each frame, so react-native-view-shot would capture it blank. */
export function preserveDrawingBuffers(): void {
  HTMLCanvasElement.prototype.getContext = new Proxy(HTMLCanvasElement.prototype.getContext, {
    apply: (getContext, canvas, [type, options]) =>
      Reflect.apply(getContext, canvas, [type, { ...options, preserveDrawingBuffer: true }]),
  });
}
