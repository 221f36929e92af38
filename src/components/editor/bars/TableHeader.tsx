import { StyleSheet, View } from 'react-native';

import { useEditorState } from '../../../context/editorContext';
import { useSizeClass } from '../../../hooks/useSizeClass';
import type { SavedTable } from '../../../model/savedTable';
import { canEdit } from '../../../stores/editor/editorStore';
import { ActionMenuButton } from '../actions/ActionButton';
import {
  PHONE_TABLE_MENU,
  PHONE_TABLE_TOOLBAR,
  TABLE_EDITING_TOOLBAR,
  TABLE_READING_TOOLBAR,
} from '../actions/actionLists';
import { useWorkspace } from '../workspace/workspaceContext';
import { CanvasTitle } from './CanvasTitle';
import { HeaderBar } from './HeaderBar';
import { ActionButtons, ChatButton, EditButton } from './Toolbar';

/** The editor's header while a table takes the diagram's place. */
export function TableHeader({ table }: { table: SavedTable }) {
  const isPhone = useSizeClass() === 'phone';
  const isEditable = useEditorState(canEdit);
  const { closeTable } = useWorkspace().getInitialState();
  return (
    <HeaderBar
      title={<CanvasTitle subject={`${table.name} · ${table.kind}`} />}
      back={{ label: 'Back to the view', onPress: closeTable }}
    >
      <View role="toolbar" style={styles.toolbar}>
        {isPhone ? (
          <>
            <ActionButtons list={PHONE_TABLE_TOOLBAR} />
            <ActionMenuButton label="More" list={PHONE_TABLE_MENU} />
          </>
        ) : (
          <>
            <ActionButtons
              list={isEditable ? TABLE_EDITING_TOOLBAR : TABLE_READING_TOOLBAR}
              hasTitles
            />
            <EditButton />
            <ChatButton />
          </>
        )}
      </View>
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
