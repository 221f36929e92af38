import { useEffect, useRef, useState, type ReactNode } from 'react';

import { logError } from '../../logging/log';
import { useEditor } from '../../context/editorContext';
import { useExecute } from '../../hooks/useExecute';
import { useFeedback } from '../../hooks/useFeedback';
import { computeLayoutAsync, type LayoutOptions } from '../../layout/layoutView';
import { getViewConnections, getViewNodes } from '../../model/queries/queries';
import type { Model } from '../../model/records';
import type { MenuItem } from '../../stores/app/feedbackStore';
import { buildLayoutMenuItems } from './layoutMenuItems';
import { LayoutProgressCard } from './LayoutProgressCard';

interface AutoLayout {
  getMenuItems(): MenuItem[];
  /** A floating card while a long layout runs, otherwise null. */
  progress: ReactNode;
}

function listViewItems(model: Model, viewId: string) {
  return [...getViewNodes(model, viewId), ...getViewConnections(model, viewId)];
}

/** Records are immutable, so an unchanged view has the identical ones. */
function hasViewChanged(before: Model, after: Model, viewId: string): boolean {
  const itemsBefore = new Set(listViewItems(before, viewId));
  const itemsAfter = listViewItems(after, viewId);
  return (
    itemsAfter.length !== itemsBefore.size || itemsAfter.some((item) => !itemsBefore.has(item))
  );
}

export function useAutoLayout(): AutoLayout {
  const editor = useEditor();
  const execute = useExecute();
  const { showToast } = useFeedback();
  const runningLayout = useRef<AbortController>(undefined);
  const [status, setStatus] = useState<{ title: string; fraction: number }>();

  useEffect(() => () => runningLayout.current?.abort(), []);

  function cancelLayout(): void {
    runningLayout.current?.abort();
    setStatus(undefined);
  }

  async function runLayout(options: LayoutOptions): Promise<void> {
    cancelLayout();
    runningLayout.current = new AbortController();
    const { model, activeViewId: viewId } = editor.getState();
    const title = options.algorithm === 'connectors' ? 'Tidying connectors…' : 'Laying out…';
    const command = await computeLayoutAsync(model, viewId, {
      ...options,
      signal: runningLayout.current.signal,
      onProgress: (fraction) => setStatus({ title, fraction }),
    });
    if (!command) return;

    setStatus(undefined);
    if (hasViewChanged(model, editor.getState().model, viewId)) {
      return showToast({
        tone: 'warning',
        title: 'Layout not applied',
        detail: 'The view changed while it was being laid out. Run the layout again.',
      });
    }
    const { stepId, rejections } = execute([command], 'layout');
    if (!stepId && !rejections.some(Boolean)) showToast({ tone: 'info', title: 'Already tidy' });
    const { activeViewId, requestReveal } = editor.getState();
    if (stepId && options.algorithm !== 'connectors' && activeViewId === viewId)
      requestReveal(options.nodeIds ?? listViewItems(model, viewId).map(({ id }) => id));
  }

  function startLayout(options: LayoutOptions): void {
    runLayout(options).catch((error: unknown) => {
      logError('Laying out a view failed', error);
      setStatus(undefined);
      showToast({
        tone: 'error',
        title: "Couldn't lay out this view",
        detail: 'Nothing has changed. Try a smaller selection or another layout.',
      });
    });
  }

  return {
    getMenuItems: () => buildLayoutMenuItems(editor.getState(), startLayout),
    progress: status ? <LayoutProgressCard {...status} onCancel={cancelLayout} /> : null,
  };
}
