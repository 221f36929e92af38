import { useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { Insets } from '../../canvas/canvasContract';
import { DiagramCanvas } from '../../canvas/DiagramCanvas';
import { useEditorState } from '../../context/editorContext';
import { useAnchor } from '../../hooks/useAnchor';
import { useFeedback } from '../../hooks/useFeedback';
import { listChangeLocations } from '../../model/comparison/locateReviewedChange';
import { getSortedViews } from '../../model/queries/queries';
import { getRecordSummary } from '../../model/wording/recordSummary';
import { formatCount } from '../../model/wording/wording';
import type { MenuItem } from '../../stores/app/feedbackStore';
import type { ReviewState, ReviewStore } from '../../stores/review/reviewStore';
import { SPACING } from '../../theme/tokens';
import { FooterRow } from '../editor/bars/FooterRow';
import { ZoomButton } from '../editor/bars/ZoomButton';
import { useCanvasHandle } from '../editor/canvasHandleContext';
import { useWorkspace } from '../editor/workspace/workspaceContext';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { buildReviewMarks } from './reviewMarks';

const FOOTER_HEIGHT = 72;
const MIN_READABLE_ZOOM = 0.75;

/** A diagram that only pans has no gesture that edits. */
function ignoreGesture(): void {}

/** The views that show a change, or all views when none does. */
function listViewItems({ plan, preview }: ReviewState): MenuItem[] {
  const { model, activeViewId, setActiveView } = preview.getState();
  const counts = new Map<string, number>();
  for (const change of [...plan.conflicts, ...plan.changes]) {
    for (const { viewId } of listChangeLocations(model, change))
      counts.set(viewId, (counts.get(viewId) ?? 0) + 1);
  }
  return getSortedViews(model)
    .filter(({ id }) => counts.size === 0 || counts.has(id) || id === activeViewId)
    .map(({ id }) => ({
      label: getRecordSummary(model, id).title,
      detail: formatCount(counts.get(id) ?? 0, 'change'),
      isChecked: id === activeViewId,
      onPress: () => setActiveView(id),
    }));
}

function ViewButton({ review }: { review: ReviewStore }) {
  const [anchorRef, measureAnchor] = useAnchor();
  const { showMenu } = useFeedback();
  const name = useEditorState((state) => getRecordSummary(state.model, state.activeViewId).title);
  const viewId = useEditorState((state) => state.activeViewId);
  // No mark on the diagram says that the whole view is new.
  const isNew = useStore(review, ({ plan }) => !plan.ours.views.has(viewId));
  return (
    <Button
      ref={anchorRef}
      variant="plain"
      icon="layers-outline"
      label={isNew ? `New: ${name}` : name}
      accessibilityHint="Lists the views that have changes"
      style={styles.viewButton}
      onPress={async () =>
        showMenu({ anchor: await measureAnchor(), items: listViewItems(review.getState()) })
      }
    />
  );
}

/** Revealing a change only zooms out, and a large view is fitted at a zoom that hides its names. */
function useZoomToFocus(review: ReviewStore): void {
  const canvasHandle = useCanvasHandle();
  const workspace = useWorkspace();
  const focus = useStore(review, (state) => state.focus);
  useEffect(() => {
    const { selectedIds, requestReveal } = review.getState().preview.getState();
    if (!focus || focus.isFromDiagram || selectedIds.length === 0) return;
    if (workspace.getState().zoom >= MIN_READABLE_ZOOM) return;
    canvasHandle.current?.setZoom(MIN_READABLE_ZOOM);
    requestReveal(selectedIds);
  }, [focus, review, workspace, canvasHandle]);
}

/** The preview with its marks. `insets` are the margins that the list and the system cover. */
export function ReviewCanvas({ review, insets }: { review: ReviewStore; insets: Insets }) {
  const canvasHandle = useCanvasHandle();
  const workspace = useWorkspace();
  const plan = useStore(review, (state) => state.plan);
  const acceptedKeys = useStore(review, (state) => state.acceptedKeys);
  const marks = useMemo(() => buildReviewMarks(plan, acceptedKeys), [plan, acceptedKeys]);
  useZoomToFocus(review);
  return (
    <View style={StyleSheet.absoluteFill}>
      <DiagramCanvas
        ref={canvasHandle}
        isPanOnly
        isAddingToSelection={false}
        coveredInsets={{ ...insets, bottom: insets.bottom + FOOTER_HEIGHT }}
        marks={marks}
        onTap={review.getInitialState().focusItem}
        onZoomChange={(zoom) => workspace.setState({ zoom })}
        onDoubleTap={ignoreGesture}
        onInteractionChange={ignoreGesture}
        onConnectingChange={ignoreGesture}
        onConnect={ignoreGesture}
        onConnectToEmpty={ignoreGesture}
        onReconnect={ignoreGesture}
        onNest={ignoreGesture}
      />
      <View style={[styles.overlay, insets]}>
        <FooterRow
          leading={<ViewButton review={review} />}
          renderTrailing={(isCompact) => (
            <>
              {!isCompact && <ZoomButton />}
              <IconButton
                icon="scan-outline"
                label="Zoom to fit"
                onPress={() => canvasHandle.current?.zoomToFit()}
              />
            </>
          )}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    justifyContent: 'flex-end',
    padding: SPACING.lg,
    pointerEvents: 'box-none',
  },
  viewButton: { flexShrink: 1 },
});
