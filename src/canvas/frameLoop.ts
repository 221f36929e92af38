const NOMINAL_FRAME_MS = 16;

export interface FrameLoop {
  /** Requests before the next frame are coalesced into one call. */
  requestFrame(): void;
  stop(): void;
}

/** Calls `onFrame` with the time since the previous frame, once per frame while it returns true. */
export function createFrameLoop(onFrame: (elapsedMs: number) => boolean): FrameLoop {
  let frameId: number | undefined;
  let previousTimeMs: number | undefined;

  function runFrame(): void {
    const timeMs = performance.now();
    const elapsedMs = previousTimeMs === undefined ? NOMINAL_FRAME_MS : timeMs - previousTimeMs;
    // `frameId` is still set, so a request that `onFrame` causes does not add a frame.
    const shouldContinue = onFrame(elapsedMs);
    previousTimeMs = shouldContinue ? timeMs : undefined;
    frameId = shouldContinue ? requestAnimationFrame(runFrame) : undefined;
  }

  return {
    requestFrame() {
      frameId ??= requestAnimationFrame(runFrame);
    },
    stop() {
      if (frameId !== undefined) cancelAnimationFrame(frameId);
      frameId = undefined;
      previousTimeMs = undefined;
    },
  };
}
