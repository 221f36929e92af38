import { useSyncExternalStore } from 'react';

import type { Finding } from '../../model/checks/finding';
import type { FindingsState } from '../../stores/editor/findingsStore';
import { useWorkspaceState } from '../editor/workspace/workspaceContext';

/** The open canvas's findings, which follow an edit after a short pause. All callers share one run. */
export function useFindings(): Finding[] {
  const store = useWorkspaceState((state) => state.findings);
  return useSyncExternalStore(store.subscribe, () => store.getState().findings);
}

export function useFindingsStatus(): FindingsState['status'] {
  const store = useWorkspaceState((state) => state.findings);
  return useSyncExternalStore(store.subscribe, () => store.getState().status);
}
