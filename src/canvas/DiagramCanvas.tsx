import { useImperativeHandle, useMemo, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { useServices } from '../context/appContext';
import { useEditorState } from '../context/editorContext';
import { containsPoint, getCenter, type Point, type Size } from '../geometry/bounds';
import { useColors } from '../theme/theme';
import { getVisibleArea } from './camera/camera';
import type { DiagramCanvasProps } from './canvasContract';
import type { CanvasLayout } from './canvasController';
import { CanvasSurface } from './CanvasSurface';
import { FloatingView } from './FloatingView';
import { LegendCard } from './LegendCard';
import { Minimap } from './Minimap';
import { useCanvasController } from './useCanvasController';
import { useFramePicture } from './useFramePicture';
import { useScreenCapture } from './useScreenCapture';
import { useScrolling } from './useScrolling';

function useCanvasLayout(props: DiagramCanvasProps, measuredSize: Size | undefined): CanvasLayout {
  const windowSize = useWindowDimensions();
  const { width, height } = measuredSize ?? windowSize;
  const { top, right, bottom, left } = props.coveredInsets;
  const { reservedWidth } = props;
  const isMeasured = measuredSize !== undefined;
  const editedId = props.inlineEditor?.itemId;
  const typeRowId = props.typeRow?.itemId;
  return useMemo(() => {
    const size = { width, height };
    const visibleArea = getVisibleArea(size, { top, right, bottom, left });
    return { size, visibleArea, isMeasured, reservedWidth, editedId, typeRowId };
  }, [width, height, top, right, bottom, left, isMeasured, reservedWidth, editedId, typeRowId]);
}

export function DiagramCanvas({ ref, ...props }: DiagramCanvasProps) {
  const { selectionMenu, inlineEditor, typeRow } = props;
  const rootRef = useRef<View>(null);
  const windowOriginRef = useRef<Point>({ x: 0, y: 0 });
  const [measuredSize, setMeasuredSize] = useState<Size>();
  const layout = useCanvasLayout(props, measuredSize);
  const { visibleArea } = layout;
  const { controller, camera, gesture, trackStylus, ink } = useCanvasController(props, layout);
  const { PointerArea } = useServices().hardwareInput;
  const handleScroll = useScrolling(controller.handleScroll);
  const picture = useFramePicture(controller);
  const { surfaceRef, captureScreen } = useScreenCapture(controller, layout);
  const { menuCenter, typeRowCenter, editorAnchor, legend, minimapContent } = useStore(
    controller.status,
  );
  const gridSize = useEditorState((state) => state.model.canvas.gridSize);
  const { canvasBackground } = useColors();

  function measureOrigin() {
    rootRef.current?.measureInWindow((x, y) => {
      windowOriginRef.current = { x, y };
    });
  }

  function handleLayout({
    nativeEvent: {
      layout: { width, height },
    },
  }: LayoutChangeEvent) {
    // A screen below another in the stack can report a size of 0.
    if (width > 0 && height > 0) setMeasuredSize({ width, height });
    measureOrigin();
  }

  useImperativeHandle(ref, () => ({
    ...controller.actions,
    captureScreen,
    toCanvasPoint(windowPoint) {
      measureOrigin();
      const origin = windowOriginRef.current;
      const point = { x: windowPoint.x - origin.x, y: windowPoint.y - origin.y };
      const area = { ...visibleArea, height: layout.size.height - visibleArea.y };
      return containsPoint(area, point) ? controller.toCanvasPoint(point) : undefined;
    },
  }));

  const { x: left, y: top, width, height } = visibleArea;
  const floatingProps = { visibleArea, camera };
  return (
    <View ref={rootRef} style={[styles.root, { backgroundColor: canvasBackground }]}>
      <PointerArea onScroll={handleScroll} onStylus={trackStylus}>
        <GestureDetector gesture={gesture}>
          <View
            accessible
            role="img"
            aria-label="Diagram"
            accessibilityHint="Browse lists its elements"
            testID="diagram-canvas"
            collapsable={false}
            style={StyleSheet.absoluteFill}
            onLayout={handleLayout}
          >
            <View
              ref={surfaceRef}
              collapsable={false}
              style={[styles.root, { backgroundColor: canvasBackground }]}
            >
              <CanvasSurface
                camera={camera}
                picture={picture}
                gridSize={gridSize}
                hasGrid={!props.isPanOnly}
                ink={ink}
              />
            </View>
          </View>
        </GestureDetector>
      </PointerArea>
      <View
        testID="diagram-visible-area"
        style={[styles.visibleArea, { left, top, width, height }]}
      >
        {legend ? <LegendCard legend={legend} areaWidth={width} /> : null}
      </View>
      {minimapContent && (
        <Minimap {...floatingProps} content={minimapContent} onSelectPoint={controller.centerOn} />
      )}
      {selectionMenu && menuCenter ? (
        <FloatingView {...floatingProps} center={menuCenter}>
          {selectionMenu}
        </FloatingView>
      ) : null}
      {typeRow && typeRowCenter ? (
        <FloatingView {...floatingProps} center={typeRowCenter}>
          {typeRow.content}
        </FloatingView>
      ) : null}
      {inlineEditor && editorAnchor ? (
        <FloatingView {...floatingProps} center={getCenter(editorAnchor)}>
          {inlineEditor.content}
        </FloatingView>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, overflow: 'hidden' },
  visibleArea: { position: 'absolute', pointerEvents: 'none' },
});
