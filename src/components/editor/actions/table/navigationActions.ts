import { isPanelShown } from '../../../../stores/editor/workspaceStore';
import { useChecksSummary } from '../../bars/useChecksSummary';
import { useCanvasHandle } from '../../canvasHandleContext';
import type { Action } from '../action';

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
    zoomToFit: {
      title: 'Zoom to fit',
      icon: 'scan-outline',
      shortcut: { key: '0', hasCommand: true },
      run: () => canvasHandle.current?.zoomToFit(),
    },
  } satisfies Record<string, Action>;
}
