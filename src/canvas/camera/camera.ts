import type { Bounds, Size } from '../../geometry/bounds';
import type { Viewport } from '../../model/records';
import type { Insets } from '../canvasContract';
import type { CameraCommand } from './cameraMotion';

/** Keeps the visible area usable when a sheet and the keyboard cover nearly everything. */
const MIN_VISIBLE_SIDE = 80;

export const DEFAULT_VIEWPORT: Viewport = { x: 0, y: 0, zoom: 1 };

/** The JavaScript thread's copy of the camera. Touches and animations move it on the UI thread and report back. */
export interface Camera {
  getViewport(): Viewport;
  /** The viewport at the end of a running `animateTo`, or else the current one. */
  getTarget(): Viewport;
  /** Records a viewport of the UI thread, unless it predates the last command. */
  followReport(report: { viewport: Viewport; commandId: number; isAnimating: boolean }): void;
  jumpTo(viewport: Viewport): void;
  animateTo(viewport: Viewport): void;
  finishAnimation(): void;
}

/** The part of the surface that no panel covers. */
export function getVisibleArea({ width, height }: Size, insets: Insets): Bounds {
  return {
    x: insets.left,
    y: insets.top,
    width: Math.max(width - insets.left - insets.right, MIN_VISIBLE_SIDE),
    height: Math.max(height - insets.top - insets.bottom, MIN_VISIBLE_SIDE),
  };
}

export function createCamera(sendCommand: (command: CameraCommand) => void): Camera {
  let viewport = DEFAULT_VIEWPORT;
  let target: Viewport | undefined;
  let commandId = 0;

  function jumpTo(next: Viewport): void {
    viewport = next;
    target = undefined;
    commandId += 1;
    sendCommand({ kind: 'rest', commandId, viewport });
  }

  return {
    getViewport: () => viewport,
    getTarget: () => target ?? viewport,
    jumpTo,

    followReport(report) {
      if (report.commandId !== commandId) return;
      viewport = report.viewport;
      if (!report.isAnimating) target = undefined;
    },

    animateTo(to) {
      target = to;
      commandId += 1;
      sendCommand({ kind: 'timing', commandId, from: viewport, to });
    },

    finishAnimation() {
      if (target) jumpTo(target);
    },
  };
}
