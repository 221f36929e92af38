import { isPanelShown } from '../../../../stores/editor/workspaceStore';
import { useChecksSummary } from '../../bars/useChecksSummary';
import { useCanvasHandle } from '../../canvasHandleContext';
import type { Action } from '../action';
import { isDiagramShown } from './selectionQueries';

/** Two steps double the zoom. */
const ZOOM_STEP = Math.SQRT2;

export function useNavigationActions() {
  const canvasHandle = useCanvasHandle();
  const checks = useChecksSummary();
  return {
    browse: {
      title: 'Browse',
      icon: 'folder-outline',
      shortcut: { key: 'b', hasCommand: true },
      isActive: ({ workspace }) => isPanelShown(workspace, 'views'),
      getDetail: ({ model, activeViewId }) => model.views.get(activeViewId)?.name,
      run: ({ workspace }) => workspace.togglePanel('views'),
    },
    find: {
      title: 'Find',
      icon: 'search-outline',
      shortcut: { key: 'f', hasCommand: true },
      isActive: ({ workspace }) => isPanelShown(workspace, 'find'),
      run: ({ workspace }) => workspace.togglePanel('find'),
    },
    checks: {
      title: 'Model checks',
      icon: checks.icon,
      getDetail: () => checks.detail,
      run: ({ workspace }) => workspace.togglePanel('checks'),
    },
    zoomIn: {
      title: 'Zoom in',
      icon: 'add-outline',
      shortcut: { key: '+', hasCommand: true },
      isAvailable: isDiagramShown,
      run: ({ workspace }) => canvasHandle.current?.setZoom(workspace.zoom * ZOOM_STEP),
    },
    zoomOut: {
      title: 'Zoom out',
      icon: 'remove-outline',
      shortcut: { key: '-', hasCommand: true },
      isAvailable: isDiagramShown,
      run: ({ workspace }) => canvasHandle.current?.setZoom(workspace.zoom / ZOOM_STEP),
    },
    zoomToFit: {
      title: 'Zoom to fit',
      icon: 'scan-outline',
      shortcut: { key: '0', hasCommand: true },
      isAvailable: isDiagramShown,
      run: () => canvasHandle.current?.zoomToFit(),
    },
  } satisfies Record<string, Action>;
}
