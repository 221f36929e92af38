import { useEffect, useEffectEvent, useRef, type PointerEvent } from 'react';

import type {
  HardwareInputService,
  KeyListenerProps,
  PointerAreaProps,
  StylusEvent,
} from '../../src/services/hardwareInput';

/** A browser reports a trackpad's pinch as a wheel with Control, at this many pixels per e-fold. */
const PINCH_DISTANCE = 100;
const MAX_PINCH_DELTA = 25;

function KeyListener({ onKey }: KeyListenerProps) {
  const handleKey = useEffectEvent((event: KeyboardEvent) => {
    const pressPhase = event.repeat ? 'repeat' : 'down';
    const isUsed = onKey({
      phase: event.type === 'keyup' ? 'up' : pressPhase,
      code: event.code,
      character: event.key,
      hasCommand: event.metaKey || event.ctrlKey,
      hasShift: event.shiftKey,
      hasAlt: event.altKey,
    });
    if (!isUsed) return;
    event.preventDefault();
    event.stopPropagation();
  });

  useEffect(() => {
    const controller = new AbortController();
    const options = { capture: true, signal: controller.signal };
    window.addEventListener('keydown', (event) => handleKey(event), options);
    window.addEventListener('keyup', (event) => handleKey(event), options);
    return () => controller.abort();
  }, []);

  return null;
}

function PointerArea({ onScroll, onStylus, children }: PointerAreaProps) {
  const areaRef = useRef<HTMLDivElement>(null);

  const handleWheel = useEffectEvent((event: WheelEvent, area: HTMLDivElement) => {
    event.preventDefault();
    const { left, top } = area.getBoundingClientRect();
    const point = { x: event.clientX - left, y: event.clientY - top };
    const pinchDelta = Math.min(Math.max(event.deltaY, -MAX_PINCH_DELTA), MAX_PINCH_DELTA);
    onScroll(
      event.ctrlKey
        ? { point, offset: { x: 0, y: 0 }, scale: Math.exp(-pinchDelta / PINCH_DISTANCE) }
        : { point, offset: { x: -event.deltaX, y: -event.deltaY }, scale: 1 },
    );
  });

  // React's own wheel listener is passive, and could not keep the browser from zooming the page.
  useEffect(() => {
    const area = areaRef.current;
    const controller = new AbortController();
    area?.addEventListener('wheel', (event) => handleWheel(event, area), {
      passive: false,
      signal: controller.signal,
    });
    return () => controller.abort();
  }, []);

  function reportStylus(phase: StylusEvent['phase'], event: PointerEvent) {
    if (event.pointerType !== 'pen') return;
    const { left, top } = event.currentTarget.getBoundingClientRect();
    onStylus({ phase, x: event.clientX - left, y: event.clientY - top });
  }

  return (
    <div
      ref={areaRef}
      style={{ position: 'absolute', inset: 0 }}
      onPointerDownCapture={(event) => reportStylus('down', event)}
      onPointerMoveCapture={(event) => event.buttons !== 0 && reportStylus('move', event)}
      onPointerUpCapture={(event) => reportStylus('up', event)}
      onPointerCancelCapture={(event) => reportStylus('cancel', event)}
    >
      {children}
    </div>
  );
}

export const browserHardwareInput: HardwareInputService = { KeyListener, PointerArea };
