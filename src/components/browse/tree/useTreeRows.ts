import { useMemo, useState } from 'react';

import type { FolderMember } from '../../../model/folders/folderSections';
import type { MemberTree } from '../../../model/folders/memberTree';
import { buildTreeRows, filterTree } from '../../../model/folders/treeRows';
import { usePanelState } from '../../editor/workspace/usePanelState';

/** A tree of at most this many members starts with all folders expanded. */
const MAX_EXPANDED_MEMBER_COUNT = 30;

interface Expansion {
  isExpandedByDefault: boolean;
  overrides: ReadonlyMap<string, boolean>;
  /** The `focusedKeys` that were last expanded, joined. */
  focusSignature?: string;
}

const SEARCH_EXPANSION: Expansion = { isExpandedByDefault: true, overrides: new Map() };

function expandKeys(expansion: Expansion, keys: readonly string[], isExpanded: boolean): Expansion {
  const overrides = new Map(expansion.overrides);
  for (const key of keys) overrides.set(key, isExpanded);
  return { ...expansion, overrides };
}

interface TreeRowsOptions {
  query: string;
  /** The key of the expansion in the workspace's `panelStates`. */
  stateKey: string;
  /** The path to a member, which is expanded whenever it changes. */
  focusedKeys: readonly string[];
}

/** A search starts with every folder expanded, and leaves the folders as they were when it ends. */
export function useTreeRows<Member extends FolderMember>(
  tree: MemberTree<Member>,
  { query, stateKey, focusedKeys }: TreeRowsOptions,
) {
  const [browsing, setBrowsing] = usePanelState<Expansion>(stateKey, {
    isExpandedByDefault: tree.memberCount <= MAX_EXPANDED_MEMBER_COUNT,
    overrides: new Map(),
  });
  const [search, setSearch] = useState({ query, expansion: SEARCH_EXPANSION });
  const focusSignature = focusedKeys.join('\n');
  if (browsing.focusSignature !== focusSignature)
    setBrowsing({ ...expandKeys(browsing, focusedKeys, true), focusSignature });
  if (search.query !== query) setSearch({ query, expansion: SEARCH_EXPANSION });

  const isSearching = query.trim() !== '';
  const expansion = isSearching ? search.expansion : browsing;
  const filteredTree = useMemo(() => filterTree(tree, query), [tree, query]);
  const rows = useMemo(() => {
    const { overrides, isExpandedByDefault } = expansion;
    return buildTreeRows(filteredTree, (key) => overrides.get(key) ?? isExpandedByDefault);
  }, [filteredTree, expansion]);

  function setExpanded(key: string, isExpanded: boolean): void {
    const next = expandKeys(expansion, [key], isExpanded);
    if (isSearching) setSearch({ query, expansion: next });
    else setBrowsing(next);
  }

  return { rows, filteredTree, setExpanded };
}
