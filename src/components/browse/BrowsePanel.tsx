import { useCallback, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';

import { createMatrix } from '../../analysis/matrices/defaultMatrices';
import { createTable } from '../../analysis/tables/defaultTables';
import { useEditor, useEditorState } from '../../context/editorContext';
import { useSizeClass } from '../../hooks/useSizeClass';
import { buildViewTree } from '../../model/folders/memberTree';
import type { Model } from '../../model/records';
import type { SavedTable } from '../../model/savedTable';
import { formatCount } from '../../model/wording/wording';
import type { MenuItem } from '../../stores/app/feedbackStore';
import { canEdit } from '../../stores/editor/editorStore';
import { SPACING } from '../../theme/tokens';
import { usePanelState } from '../editor/workspace/usePanelState';
import { useWorkspace } from '../editor/workspace/workspaceContext';
import { TABLE_ICONS } from '../tables/list/TableList';
import { useTableActions } from '../tables/useTableActions';
import { MenuButton } from '../ui/MenuButton';
import { PanelHeader } from '../ui/PanelHeader';
import { SearchField } from '../ui/SearchField';
import { SegmentedControl } from '../ui/SegmentedControl';
import { BROWSE_TABS, type BrowseTabName } from './browseTabs';
import { useFolderActions } from './folders/useFolderActions';
import { useViewActions } from './useViewActions';

interface BrowsePanelProps {
  onClose(): void;
  /** Must show the inspector. */
  onShowDetails(): void;
}

export function BrowsePanel({ onClose, onShowDetails }: BrowsePanelProps) {
  const editor = useEditor();
  const viewCount = useEditorState((state) => state.model.views.size);
  const elementCount = useEditorState((state) => state.model.elements.size);
  const isEditable = useEditorState(canEdit);
  const isPhone = useSizeClass() === 'phone';
  const { addView } = useViewActions();
  const { addFolder } = useFolderActions();
  const { applyTable } = useTableActions();
  const { closeTable } = useWorkspace().getInitialState();
  const [tabName, setTabName] = usePanelState<BrowseTabName>('browse.tab', 'views');
  const [query, setQuery] = usePanelState('browse.query', '');
  const deferredQuery = useDeferredValue(query);
  const { List, searchPlaceholder } =
    BROWSE_TABS.find(({ value }) => value === tabName) ?? BROWSE_TABS[0];
  // An open table covers the record that a row leads to, and on a phone so does the panel.
  const onNavigate = useCallback(() => {
    closeTable();
    if (isPhone) onClose();
  }, [isPhone, onClose, closeTable]);
  // A tablet's reading toolbar has Browse, which names the panel and closes it.
  const hasHeader = isEditable || isPhone;

  function showTab(name: BrowseTabName): void {
    setTabName(name);
    setQuery('');
  }

  async function createView(): Promise<void> {
    if (!(await addView())) return;
    showTab('views');
    onNavigate();
  }

  async function createFolder(): Promise<void> {
    const isForElements = tabName === 'elements';
    const parent = isForElements ? undefined : buildViewTree(editor.getState().model).folder;
    if (await addFolder(parent?.id)) showTab(isForElements ? 'elements' : 'views');
  }

  function addTable(createDefinition: (model: Model) => SavedTable): void {
    showTab('tables');
    onNavigate();
    applyTable(createDefinition(editor.getState().model));
  }

  function getNewItems(): MenuItem[] {
    return [
      { label: 'New view', icon: 'layers-outline', onPress: createView },
      { label: 'New folder', icon: 'folder-outline', onPress: createFolder },
      { label: 'New table', icon: TABLE_ICONS.table, onPress: () => addTable(createTable) },
      { label: 'New matrix', icon: TABLE_ICONS.matrix, onPress: () => addTable(createMatrix) },
    ];
  }

  return (
    <View style={styles.panel}>
      {hasHeader && (
        <PanelHeader
          title="Browse"
          detail={`${formatCount(viewCount, 'view')} · ${formatCount(elementCount, 'element')}`}
          trailing={
            isEditable && (
              <MenuButton icon="add" label="New" color="accent" getItems={getNewItems} />
            )
          }
          onClose={onClose}
        />
      )}
      <View style={[styles.controls, !hasHeader && styles.topControls]}>
        <SegmentedControl label="List" options={BROWSE_TABS} value={tabName} onChange={showTab} />
        <SearchField placeholder={searchPlaceholder} value={query} onChangeText={setQuery} />
      </View>
      <List query={query === '' ? '' : deferredQuery} {...{ onNavigate, onShowDetails }} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1 },
  controls: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  topControls: { paddingTop: SPACING.lg },
});
