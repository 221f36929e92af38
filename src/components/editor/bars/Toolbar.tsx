import { Fragment } from 'react';
import { View } from 'react-native';

import { isRunning } from '../../../agents/chat';
import { useEditorState } from '../../../context/editorContext';
import { useSizeClass } from '../../../hooks/useSizeClass';
import { canEdit } from '../../../stores/editor/editorStore';
import { createStyleHook } from '../../../theme/theme';
import { SPACING } from '../../../theme/tokens';
import { useChatEntry } from '../../chat/useChat';
import { Button } from '../../ui/Button';
import { ActionButton, ActionMenuButton } from '../actions/ActionButton';
import {
  EDITING_TOOLBAR,
  PHONE_EDITING_MENU,
  PHONE_EDITING_TOOLBAR,
  PHONE_READING_MENU,
  PHONE_READING_MENU_WITH_SHEET,
  PHONE_READING_TOOLBAR,
  READING_TOOLBAR,
  TITLED_ACTION_IDS,
  type ActionList,
} from '../actions/actionLists';
import { useActions, useActionStatus } from '../actions/useActions';
import { useWorkspaceLayout } from '../workspace/useWorkspaceLayout';

export function Separator() {
  return <View style={useStyles().separator} />;
}

export function ActionButtons({ list, hasTitles }: { list: ActionList; hasTitles?: boolean }) {
  return list.map((section, sectionIndex) => (
    <Fragment key={section[0]}>
      {sectionIndex > 0 && <Separator />}
      {section.map((id) => (
        <ActionButton key={id} id={id} hasTitle={hasTitles && TITLED_ACTION_IDS.includes(id)} />
      ))}
    </Fragment>
  ));
}

export function ChatButton() {
  const styles = useStyles();
  const { runAction } = useActions();
  const { title, isActive, isLocked } = useActionStatus('chat');
  const isAgentWorking = useChatEntry((entry) => entry.chat !== undefined && isRunning(entry.chat));
  return (
    <Button
      aria-label={title}
      label={isAgentWorking && !isActive ? 'Working…' : title}
      icon={isLocked ? 'lock-closed' : 'sparkles'}
      variant={isActive || isLocked ? 'tinted' : 'primary'}
      aria-selected={isActive}
      onPress={() => runAction('chat')}
      style={styles.chatButton}
    />
  );
}

export function EditButton() {
  const { runAction } = useActions();
  const { title, icon, isAvailable } = useActionStatus('edit');
  return isAvailable && <Button label={title} icon={icon} onPress={() => runAction('edit')} />;
}

export function Toolbar() {
  const styles = useStyles();
  const isWide = useSizeClass() === 'wide';
  const isEditable = useEditorState(canEdit);
  return (
    <View role="toolbar" style={styles.toolbar}>
      {isEditable ? (
        <ActionButtons list={EDITING_TOOLBAR} hasTitles={isWide} />
      ) : (
        <>
          <ActionButtons list={READING_TOOLBAR} hasTitles />
          <Separator />
          <EditButton />
        </>
      )}
      <ChatButton />
    </View>
  );
}

export function PhoneToolbar() {
  const isEditable = useEditorState(canEdit);
  const { sheetPanel } = useWorkspaceLayout();
  const readingMenu = sheetPanel ? PHONE_READING_MENU_WITH_SHEET : PHONE_READING_MENU;
  return (
    <View role="toolbar" style={useStyles().phoneToolbar}>
      <ActionButtons list={isEditable ? PHONE_EDITING_TOOLBAR : PHONE_READING_TOOLBAR} />
      <ActionMenuButton label="More" list={isEditable ? PHONE_EDITING_MENU : readingMenu} />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  toolbar: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  phoneToolbar: { flexDirection: 'row', alignItems: 'center' },
  separator: {
    width: 1,
    height: 24,
    marginHorizontal: SPACING.xs + 2,
    backgroundColor: colors.border,
  },
  chatButton: { marginLeft: SPACING.sm },
}));
