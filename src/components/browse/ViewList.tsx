import { StyleSheet } from 'react-native';

import { useEditorState } from '../../context/editorContext';
import { buildViewTree, listMembers, type MemberTree } from '../../model/folders/memberTree';
import type { View } from '../../model/records';
import type { MenuItem } from '../../stores/app/feedbackStore';
import { canEdit } from '../../stores/editor/editorStore';
import { SPACING } from '../../theme/tokens';
import { useWorkspace } from '../editor/workspace/workspaceContext';
import { AppText } from '../ui/AppText';
import { EmptyState } from '../ui/EmptyState';
import type { BrowseListProps } from './browseTabs';
import { BrowseTree } from './BrowseTree';
import { useActiveViewPath, useMemberTree } from './tree/useMemberTree';
import { useViewActions } from './useViewActions';
import { ViewRow } from './ViewRow';

export function ViewList({ query, ...callbacks }: BrowseListProps) {
  const tree = useMemberTree(buildViewTree);
  const activeViewPath = useActiveViewPath();
  const isEditable = useEditorState(canEdit);
  const { addView } = useViewActions();
  const { startPresentation } = useWorkspace().getInitialState();
  const hasHint = isEditable && tree.memberCount === 1 && query === '';

  function getFolderItems(subtree: MemberTree<View>): MenuItem[] {
    const presentItem: MenuItem = {
      label: 'Present this folder',
      icon: 'play-outline',
      isDisabled: subtree.memberCount === 0,
      onPress: () => startPresentation(listMembers(subtree).map(({ id }) => id)),
    };
    const newViewItem: MenuItem = {
      label: 'New view inside',
      icon: 'layers-outline',
      onPress: async () => (await addView(subtree.folder?.id)) && callbacks.onNavigate(),
    };
    return isEditable ? [presentItem, newViewItem] : [presentItem];
  }

  return (
    <BrowseTree
      {...{ tree, query, getFolderItems }}
      stateKey="browse.views"
      focusedKeys={activeViewPath}
      renderMember={(props) => <ViewRow {...props} {...callbacks} />}
      emptyState={
        <EmptyState
          icon="search-outline"
          title="No views match"
          detail="Try part of a view's name, folder, viewpoint or description."
        />
      }
      footer={
        hasHint ? (
          <AppText variant="caption" color="mutedText" style={styles.hint}>
            Each view shows a part of the same model. Add one for another audience or question, and
            reuse what you have from Elements.
          </AppText>
        ) : undefined
      }
    />
  );
}

const styles = StyleSheet.create({ hint: { padding: SPACING.lg } });
