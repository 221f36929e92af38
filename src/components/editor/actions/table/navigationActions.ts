import { useChecksSummary } from '../../bars/useChecksSummary';
import { useCanvasHandle } from '../../canvasHandleContext';
import type { Action } from '../action';

export function useNavigationActions() {
  const canvasHandle = useCanvasHandle();
  const checks = useChecksSummary();
  return {
    browse: {
      title: 'Views',
      icon: 'layers-outline',
      getDetail: ({ model, activeViewId }) => model.views.get(activeViewId)?.name,
      run: ({ workspace }) => workspace.togglePanel('views'),
    },
    find: {
      title: 'Find',
      icon: 'search-outline',
      shortcut: { key: 'f', hasCommand: true },
      isActive: ({ workspace }) => workspace.panels.at(-1) === 'find',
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
