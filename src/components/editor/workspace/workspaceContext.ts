import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { WorkspaceState, WorkspaceStore } from '../../../stores/editor/workspaceStore';

export const WorkspaceContext = createContext<WorkspaceStore | undefined>(undefined);

export function useWorkspace(): WorkspaceStore {
  const workspace = use(WorkspaceContext);
  if (!workspace) throw new Error('WorkspaceContext has no provider above this component');
  return workspace;
}

export function useWorkspaceState<Selection>(
  selector: (state: WorkspaceState) => Selection,
): Selection {
  return useStore(useWorkspace(), selector);
}
