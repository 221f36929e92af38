import { buildElementTree } from '../../model/folders/memberTree';
import { EmptyState } from '../ui/EmptyState';
import type { BrowseListProps } from './browseTabs';
import { BrowseTree } from './BrowseTree';
import { ElementRow } from './ElementRow';
import { useMemberTree } from './tree/useMemberTree';

export function ElementList({ query, ...callbacks }: BrowseListProps) {
  const tree = useMemberTree(buildElementTree);
  return (
    <BrowseTree
      {...{ tree, query }}
      stateKey="browse.elements"
      focusedKeys={[]}
      renderMember={(props) => <ElementRow {...props} {...callbacks} />}
      emptyState={
        tree.memberCount === 0 ? (
          <EmptyState
            icon="list-outline"
            title="No elements yet"
            detail="Each element that you add from the palette is listed here."
          />
        ) : (
          <EmptyState
            icon="search-outline"
            title="No elements match"
            detail="Try part of an element's name, type or folder."
          />
        )
      }
    />
  );
}
