import { useDeferredValue, useMemo } from 'react';
import { useDebounce } from 'use-debounce';
import { useShallow } from 'zustand/react/shallow';

import { useEditorState } from '../../../context/editorContext';
import type { FolderTables } from '../../../model/folders/folderContent';
import { getFolderPath } from '../../../model/folders/folderTree';
import type { MemberTree } from '../../../model/folders/memberTree';

const TYPING_PAUSE_MS = 400;

/**
 * Building a tree reads the whole model. So it ignores changes to a diagram's geometry, and follows
 * typing only at its pauses.
 */
export function useMemberTree<Member>(buildTree: (tables: FolderTables) => MemberTree<Member>) {
  const latestTables = useEditorState(
    useShallow(({ model: { folders, elements, relationships, views } }) => ({
      folders,
      elements,
      relationships,
      views,
    })),
  );
  const isTyping = useEditorState(({ textInput }) => textInput !== undefined);
  const [pausedTables] = useDebounce(isTyping ? latestTables : undefined, TYPING_PAUSE_MS, {
    leading: true,
  });
  const tables = useDeferredValue((isTyping && pausedTables) || latestTables);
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
