import type { ReactNode, Ref } from 'react';

import type { Bounds, Point } from '../geometry/bounds';
import type { PropertyLegend } from '../analysis/heatMaps/heatMap';
import type { SketchIntent } from '../sketch/interpretInk';
import type { Model } from '../model/records';
import type { Marks } from './marks';

export interface Insets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface ScreenCapture {
  /** The whole drawing surface, without what floats above it. */
  png: Uint8Array;
  /** In points, as is `visibleArea`. */
  surfaceWidth: number;
  visibleArea: Bounds;
  legend: PropertyLegend | undefined;
}

export interface DiagramCanvasHandle {
  zoomToFit(): void;
  /** Zooms about the centre of the visible area. */
  setZoom(zoom: number): void;
  /** Undefined when `windowPoint` is outside the canvas or under a panel at its top or sides. */
  toCanvasPoint(windowPoint: Point): Point | undefined;
  /** The part of the view that no panel covers, in canvas coordinates. */
  getVisibleBounds(): Bounds;
  /** The topmost node at `canvasPoint` that can contain nodes. */
  findContainerAt(canvasPoint: Point): string | undefined;
  /** Enters the mode in which the next tap picks a target, as tapping "+" does. */
  startConnecting(sourceId: string): void;
  cancelConnecting(): void;
  /** Without the selection and its handles. */
  captureScreen(): Promise<ScreenCapture>;
}

/** The canvas reads the editor store from EditorContext and executes its own geometric commands. */
export interface DiagramCanvasProps {
  ref?: Ref<DiagramCanvasHandle>;
  /** The margins that panels, sheets and the keyboard cover. Changing them moves the camera only to keep the selection visible or a fitted view fitted. */
  coveredInsets: Insets;
  /** While true, a tap adds an item to the selection or removes it. */
  isAddingToSelection: boolean;
  /** While true, every drag pans, there is no grid, nothing has handles and a long press does nothing. Taps still select. */
  isPanOnly?: boolean;
  /** Shows a minimap, in the MinimapHost, while the view is not wholly visible. */
  hasMinimap?: boolean;
  /** The width on the right that a panel may soon cover. A fitted view avoids it where that costs no zoom. */
  reservedWidth?: number;
  /** Outlines, badges and dimming that show changes or an impact. */
  marks?: Marks;
  /** What this model adds to the active view is drawn as ghosts: with `marks`, or else kept in the visible area. */
  ghostModel?: Model;
  /** Floats next to the selection, inside the visible area, and hides during gestures. */
  selectionMenu?: ReactNode;
  /** Centred on a node or connection, which is kept in the visible area. The canvas omits that item's label. */
  inlineEditor?: { itemId: string; content: ReactNode };
  /** Floats next to a node or connection, as the selection menu does. */
  typeRow?: { itemId: string; content: ReactNode };
  /** While true, one finger draws ink as a stylus does. */
  isSketching?: boolean;

  onDoubleTap(itemId: string): void;
  /** A tap on an item or on empty canvas, after the selection was updated. */
  onTap(itemId: string | undefined): void;
  /** True from a touch until no second tap of a double-tap can follow. */
  onInteractionChange(isInteracting: boolean): void;
  onConnectingChange(isConnecting: boolean): void;
  /** The ends are nodes or connections. */
  onConnect(sourceId: string, targetId: string): void;
  /** "+" was dragged onto empty canvas, or onto empty space inside an ancestor of the source. */
  onConnectToEmpty(sourceId: string, canvasPoint: Point): void;
  /** An end handle of the selected connection was dropped on a node. */
  onReconnect(connectionId: string, end: 'source' | 'target', nodeId: string): void;
  /** A drag, already committed, gave these nodes a new parent. */
  onNest(nodeIds: readonly string[], parentId: string): void;
  /** Called when ink is recognized. Without this callback, no pointer draws ink. */
  onSketch?(intent: SketchIntent): void;
  /** Called when a gesture ends, not per frame. */
  onZoomChange(zoom: number): void;
}
