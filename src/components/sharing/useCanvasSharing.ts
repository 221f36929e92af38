import { useRef, type RefObject } from 'react';
import type { View } from 'react-native';

import { logError } from '../../logging/log';
import { renderViewImage } from '../../canvas/drawing/viewImages';
import { useDrawingKit } from '../../canvas/DrawingFontsProvider';
import { useServices, useStores } from '../../context/appContext';
import { useEditor } from '../../context/editorContext';
import type { Bounds } from '../../geometry/bounds';
import { getViewNodes } from '../../model/queries/queries';
import type { EditorState } from '../../stores/editor/editorStore';
import type { MenuItem, Toast } from '../../stores/app/feedbackStore';
import { TRANSITION_DURATION_MS } from '../../theme/tokens';
import { createPrintDocument } from './printDocument';

interface SharingAction extends Pick<MenuItem, 'label' | 'detail' | 'icon' | 'hasDividerAbove'> {
  subject: 'screen' | 'view';
  destination: 'share' | 'print';
}

const ACTIONS: readonly SharingAction[] = [
  {
    label: 'Share screen',
    detail: 'What you see now',
    icon: 'crop-outline',
    subject: 'screen',
    destination: 'share',
  },
  {
    label: 'Share whole view',
    detail: 'A sharp image on white',
    icon: 'image-outline',
    subject: 'view',
    destination: 'share',
  },
  {
    label: 'Print screen',
    icon: 'print-outline',
    hasDividerAbove: true,
    subject: 'screen',
    destination: 'print',
  },
  { label: 'Print whole view', icon: 'print-outline', subject: 'view', destination: 'print' },
];

const WORKING_TOAST: Toast = { tone: 'info', title: 'Preparing the image…' };
const NO_LABELS_TOAST: Toast = {
  tone: 'warning',
  title: 'The image has no names',
  detail: 'This view is too large to read in one image. Use Share screen for a part of it.',
};
const FAILURE_TITLES = {
  share: 'The image could not be shared',
  print: 'The image could not be printed',
};

function getImageTitle({ model, activeViewId }: EditorState): string {
  const viewName = model.views.size > 1 ? model.views.get(activeViewId)?.name : undefined;
  return viewName ? `${model.canvas.name} – ${viewName}` : model.canvas.name;
}

/** Lets the menu close and the last state change reach the screen. */
function waitForTransition(): Promise<void> {
  return new Promise((resolve) =>
    requestAnimationFrame(() => setTimeout(resolve, TRANSITION_DURATION_MS)),
  );
}

/** Returns a function that builds the print and share items of a menu. `anchor` is for the iPad's popover. */
export function useCanvasSharing(
  captureRef: RefObject<View | null>,
): (anchor?: Bounds) => MenuItem[] {
  const { sharing, printing, screenCapture } = useServices();
  const { feedback } = useStores();
  const editor = useEditor();
  const kit = useDrawingKit();
  const isRenderingRef = useRef(false);

  /** Handles and the selection menu do not belong in the picture. */
  async function captureScreen(): Promise<Uint8Array> {
    const { selectedIds, setSelection } = editor.getState();
    setSelection([]);
    await waitForTransition();
    return screenCapture.captureView(captureRef).finally(() => setSelection(selectedIds));
  }

  async function renderView(): Promise<Uint8Array | undefined> {
    feedback.getState().showToast(WORKING_TOAST);
    await waitForTransition();
    const { model, activeViewId } = editor.getState();
    const image = renderViewImage(kit, model, activeViewId);
    if (feedback.getState().toast === WORKING_TOAST) feedback.getState().dismissToast();
    if (image && !image.hasLabels) feedback.getState().showToast(NO_LABELS_TOAST);
    return image?.png;
  }

  async function runAction(action: SharingAction, anchor: Bounds | undefined): Promise<void> {
    if (isRenderingRef.current) return;
    isRenderingRef.current = true;
    try {
      const png = await (action.subject === 'screen' ? captureScreen() : renderView()).finally(
        () => {
          isRenderingRef.current = false;
        },
      );
      if (!png) return;
      const title = getImageTitle(editor.getState());
      if (action.destination === 'share')
        return await sharing.shareFile({ title, format: 'png', content: png }, anchor);
      const { html, orientation } = createPrintDocument(title, png);
      await printing.printHtml(html, orientation);
    } catch (error) {
      logError('Sharing or printing a view failed', error);
      feedback.getState().showToast({
        tone: 'error',
        title: FAILURE_TITLES[action.destination],
        detail: 'Your canvas is unchanged.',
        action: { label: 'Retry', onPress: () => void runAction(action, anchor) },
      });
    }
  }

  return (anchor) => {
    const { model, activeViewId } = editor.getState();
    const isViewEmpty = getViewNodes(model, activeViewId).length === 0;
    return ACTIONS.map((action) => ({
      ...action,
      isDisabled: isViewEmpty && action.subject === 'view',
      onPress: () => void runAction(action, anchor),
    }));
  };
}
