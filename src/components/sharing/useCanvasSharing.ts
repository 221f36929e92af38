import { useRef } from 'react';

import { useDrawingKit } from '../../canvas/DrawingFontsProvider';
import { useServices, useStores } from '../../context/appContext';
import { useEditor } from '../../context/editorContext';
import type { Bounds } from '../../geometry/bounds';
import { runTaskInSlices } from '../../tasks/pausableTask';
import { logError } from '../../logging/log';
import { renderScreenImage, renderViewImage } from '../../publishing/pictures';
import { createViewPage } from '../../publishing/report/viewPage';
import { createViewSvg } from '../../publishing/svg/viewSvg';
import { getViewTitle } from '../../publishing/viewTitle';
import type { Toast } from '../../stores/app/feedbackStore';
import { waitForPaint } from '../../stores/library/waitForPaint';
import { useColors } from '../../theme/theme';
import { useCanvasHandle } from '../editor/canvasHandleContext';
import { getFailureAdvice } from '../settings/failureAdvice';

const WORKING_TOAST: Toast = { tone: 'info', title: 'Preparing the picture…' };
const NO_LABELS_TOAST: Toast = {
  tone: 'warning',
  title: 'The picture has no names',
  detail: 'This view is too large for one picture. Printing and SVG keep every name.',
};
const NOTHING_VISIBLE_TOAST: Toast = {
  tone: 'warning',
  title: 'There is nothing to print here',
  detail: 'Move to a part of the view, or choose Print whole view.',
};
const FAILURE_TITLES = {
  shareScreen: "Couldn't share the picture",
  shareView: "Couldn't share the picture",
  printScreen: "Couldn't print the view",
  printView: "Couldn't print the view",
  exportSvg: "Couldn't export the view",
};

export type SharingJob = keyof typeof FAILURE_TITLES;

/** Opens the system's share sheet or print dialog. */
type Delivery = () => Promise<void>;

/** Returns a function that shares or prints the open view. `anchor` is for the iPad's popover. */
export function useCanvasSharing(): (job: SharingJob, anchor?: Bounds) => Promise<void> {
  const { sharing, printing } = useServices();
  const { feedback } = useStores();
  const { showToast, dismissToast } = feedback.getInitialState();
  const editor = useEditor();
  const canvasHandle = useCanvasHandle();
  const kit = useDrawingKit();
  const colors = useColors();
  const isPreparingRef = useRef(false);

  async function prepareJob(job: SharingJob, anchor?: Bounds): Promise<Delivery | undefined> {
    const canvas = canvasHandle.current;
    const { model, activeViewId } = editor.getState();
    const heading = getViewTitle(model, activeViewId);
    const shareFile = (format: 'png' | 'svg', content: string | Uint8Array) => () =>
      sharing.shareFile({ title: heading.title, format, content }, anchor);

    switch (job) {
      case 'shareScreen': {
        const capture = await canvas?.captureScreen();
        return capture && shareFile('png', renderScreenImage(kit, capture, heading, colors));
      }
      case 'shareView': {
        const { png, hasLabels } = await runTaskInSlices(
          renderViewImage(kit, model, activeViewId, heading),
        );
        if (!hasLabels) showToast(NO_LABELS_TOAST);
        return shareFile('png', png);
      }
      case 'exportSvg':
        return shareFile('svg', createViewSvg(model, activeViewId));
      case 'printScreen':
      case 'printView': {
        const area = job === 'printScreen' ? canvas?.getVisibleBounds() : undefined;
        const page = createViewPage(model, activeViewId, area);
        if (!page) showToast(NOTHING_VISIBLE_TOAST);
        return page && (() => printing.printDocument(page));
      }
    }
  }

  async function runJob(job: SharingJob, anchor?: Bounds): Promise<void> {
    if (isPreparingRef.current) return;
    isPreparingRef.current = true;
    try {
      showToast(WORKING_TOAST);
      await waitForPaint();
      const deliver = await prepareJob(job, anchor).finally(() => {
        isPreparingRef.current = false;
        if (feedback.getState().toast === WORKING_TOAST) dismissToast();
      });
      await deliver?.();
    } catch (error) {
      logError(`The sharing job ${job} failed`, error);
      showToast({
        tone: 'error',
        title: FAILURE_TITLES[job],
        detail: getFailureAdvice(error),
        action: { label: 'Retry', onPress: () => void runJob(job, anchor) },
      });
    }
  }

  return runJob;
}
