import { useDeferredValue, useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useEditorState } from '../../../context/editorContext';
import type { FolderTables } from '../../../model/folders/folderContent';
import { getFolderPath } from '../../../model/folders/folderTree';
import type { MemberTree } from '../../../model/folders/memberTree';

/** Follows edits with a lower priority than typing, and ignores changes to a diagram's geometry. */
export function useMemberTree<Member>(buildTree: (tables: FolderTables) => MemberTree<Member>) {
  const tables = useDeferredValue(
    useEditorState(
      useShallow(({ model: { folders, elements, relationships, views } }) => ({
        folders,
        elements,
        relationships,
        views,
      })),
    ),
  );
  return useMemo(() => buildTree(tables), [buildTree, tables]);
}

/** The ids of the active view's folders, the top-level one first, and then of the view. */
export function useActiveViewPath(): string[] {
  const path = useEditorState(
    useShallow(({ model, activeViewId }) => [
      ...getFolderPath(model.folders, model.views.get(activeViewId)?.folderId).map(({ id }) => id),
      activeViewId,
    ]),
  );
  // The list renders every row again for a new path, which must not delay the view itself.
  return useDeferredValue(path);
}
