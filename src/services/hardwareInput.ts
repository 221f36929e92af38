import type { ComponentType, ReactNode } from 'react';

import type { Point } from '../geometry/bounds';

export interface Modifiers {
  /** Command on Apple keyboards, Control on others. */
  hasCommand: boolean;
  hasShift: boolean;
}

export interface KeyEvent extends Modifiers {
  phase: 'down' | 'repeat' | 'up';
  /** The physical key, named as by `KeyboardEvent.code`. */
  code: string;
  /** What the key types in the active layout, where the platform reports it. */
  character: string | undefined;
  hasAlt: boolean;
}

export interface KeyListenerProps {
  /** Returns true when the app used the key. */
  onKey(event: KeyEvent): boolean;
}

/** One step of a wheel, or of a trackpad's scroll or pinch. Coordinates are the pointer area's. */
export interface ScrollStep {
  point: Point;
  /** How far the content moves. */
  offset: Point;
  scale: number;
}

/** Coordinates are the pointer area's. */
export interface StylusEvent extends Point {
  phase: 'down' | 'move' | 'up' | 'cancel';
}

export interface PointerAreaProps {
  onScroll(step: ScrollStep): void;
  /** A worklet that never changes. It receives a stylus even while other touches are down. */
  onStylus(event: StylusEvent): void;
  children: ReactNode;
}

/** Components, because the native libraries offer only hooks and views. */
export interface HardwareInputService {
  /** Holds the system's key focus while it is mounted, so it must not be while a text field has it. */
  KeyListener: ComponentType<KeyListenerProps>;
  /** Fills its parent. */
  PointerArea: ComponentType<PointerAreaProps>;
}
