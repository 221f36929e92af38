import { memo, useMemo } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { usePaletteDrag } from './paletteDragContext';
import { TypeTile, type TypeTileProps } from './TypeTile';

const ACTIVATION_DISTANCE = 8;
const HOLD_DURATION_MS = 350;

interface DraggableTileProps extends Pick<TypeTileProps, 'type' | 'hasFullLabel'> {
  /** The axis along which the tile's list scrolls. */
  scrollAxis: 'x' | 'y';
}

/** A drag starts across the list's scroll axis, or in any direction after a short hold. */
export const DraggableTile = memo(function DraggableTile({
  type,
  hasFullLabel,
  scrollAxis,
}: DraggableTileProps) {
  const { position, startDrag, endDrag, tapTile } = usePaletteDrag();
  const hasDragged = useSharedValue(false);

  const gesture = useMemo(() => {
    const addDragHandlers = (pan: PanGesture, isHold: boolean) =>
      pan
        .maxPointers(1)
        .onBegin(() => {
          'worklet';
          hasDragged.set(false);
        })
        .onStart(({ absoluteX, absoluteY }) => {
          'worklet';
          hasDragged.set(true);
          position.set({ x: absoluteX, y: absoluteY });
          scheduleOnRN(startDrag, type);
        })
        .onUpdate(({ absoluteX, absoluteY }) => {
          'worklet';
          position.set({ x: absoluteX, y: absoluteY });
        })
        .onEnd(({ absoluteX, absoluteY, translationX, translationY }, isSuccessful) => {
          'worklet';
          // The hold has cancelled the tile's press, so a slow tap ends here.
          const isSlowTap = isHold && Math.hypot(translationX, translationY) < ACTIVATION_DISTANCE;
          if (!isSuccessful) scheduleOnRN(endDrag, type, undefined);
          else if (isSlowTap) scheduleOnRN(tapTile, type);
          else scheduleOnRN(endDrag, type, { x: absoluteX, y: absoluteY });
        });
    const range: [number, number] = [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE];
    const crossPan =
      scrollAxis === 'y' ? Gesture.Pan().activeOffsetX(range) : Gesture.Pan().activeOffsetY(range);
    return Gesture.Race(
      addDragHandlers(crossPan, false).withTestId(`palette-${type}`),
      addDragHandlers(Gesture.Pan().activateAfterLongPress(HOLD_DURATION_MS), true),
    );
  }, [type, scrollAxis, position, hasDragged, startDrag, endDrag, tapTile]);

  return (
    <GestureDetector gesture={gesture} touchAction={`pan-${scrollAxis}`}>
      <View collapsable={false}>
        <TypeTile
          type={type}
          hasFullLabel={hasFullLabel}
          accessibilityHint="Adds it to the view"
          // A mouse reports a press also at the end of a drag.
          onPress={() => !hasDragged.get() && tapTile(type)}
        />
      </View>
    </GestureDetector>
  );
});
