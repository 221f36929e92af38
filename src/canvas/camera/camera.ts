import type { Bounds, Size } from '../../geometry/bounds';
import { interpolatePoint } from '../../geometry/polyline';
import type { Viewport } from '../../model/records';
import type { Insets } from '../canvasContract';
import { getEasedProgress } from '../easing';
import { getMomentumTarget, MOMENTUM_DURATION_MS, type PointerSample } from './momentum';

const DURATIONS_MS = { command: 260, momentum: MOMENTUM_DURATION_MS };
/** Keeps the visible area usable when a sheet and the keyboard cover nearly everything. */
const MIN_VISIBLE_SIDE = 80;

export const DEFAULT_VIEWPORT: Viewport = { x: 0, y: 0, zoom: 1 };

/** The JavaScript thread's side of the camera. Pan and pinch move it on the UI thread and report back. */
export interface Camera {
  getViewport(): Viewport;
  /** The viewport at the end of the running animation, if there is one. */
  getTarget(): Viewport;
  /** Records a viewport that the UI thread already shows. */
  followTouch(viewport: Viewport): void;
  jumpTo(viewport: Viewport): void;
  animateTo(viewport: Viewport): void;
  /** Continues a pan that ended with `samples`, if it was fast enough. */
  startMomentum(samples: readonly PointerSample[]): void;
  /** Stays at the current viewport. Returns false when there was no momentum. */
  stopMomentum(): boolean;
  finishAnimation(): void;
  /** Returns true while the animation needs more frames. */
  advanceAnimation(elapsedMs: number): boolean;
}

interface CameraAnimation {
  cause: keyof typeof DURATIONS_MS;
  from: Viewport;
  to: Viewport;
  elapsedMs: number;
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

function interpolateViewport(from: Viewport, to: Viewport, fraction: number): Viewport {
  // The visible width changes linearly, like the origin, so every point moves in a straight line.
  const zoom = 1 / ((1 - fraction) / from.zoom + fraction / to.zoom);
  return { ...interpolatePoint(from, to, fraction), zoom };
}

export function createCamera(showViewport: (viewport: Viewport) => void): Camera {
  let viewport = DEFAULT_VIEWPORT;
  let animation: CameraAnimation | undefined;

  function followTouch(next: Viewport): void {
    animation = undefined;
    viewport = next;
  }

  function jumpTo(next: Viewport): void {
    followTouch(next);
    showViewport(next);
  }

  return {
    getViewport: () => viewport,
    getTarget: () => animation?.to ?? viewport,
    followTouch,
    jumpTo,

    animateTo(to) {
      animation = { cause: 'command', from: viewport, to, elapsedMs: 0 };
    },

    startMomentum(samples) {
      const to = getMomentumTarget(viewport, samples);
      if (to) animation = { cause: 'momentum', from: viewport, to, elapsedMs: 0 };
    },

    stopMomentum() {
      if (animation?.cause !== 'momentum') return false;
      animation = undefined;
      return true;
    },

    finishAnimation() {
      if (animation) jumpTo(animation.to);
    },

    advanceAnimation(elapsedMs) {
      if (!animation) return false;
      animation.elapsedMs += elapsedMs;
      const progress = getEasedProgress(animation.elapsedMs, DURATIONS_MS[animation.cause]);
      if (progress === 1) {
        jumpTo(animation.to);
        return false;
      }
      viewport = interpolateViewport(animation.from, animation.to, progress);
      showViewport(viewport);
      return true;
    },
  };
}
