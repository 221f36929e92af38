import { useNavigation } from '@react-navigation/native';
import type { RefObject } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useEditorState } from '../../../context/editorContext';
import { useExecute } from '../../../hooks/useExecute';
import { useFeedback } from '../../../hooks/useFeedback';
import { useSizeClass } from '../../../hooks/useSizeClass';
import { MAX_CANVAS_NAME_LENGTH } from '../../../model/limits';
import type { MenuItem } from '../../../stores/app/feedbackStore';
import { createStyleHook } from '../../../theme/theme';
import { MIN_TOUCH_SIZE, SPACING } from '../../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { IconButton } from '../../ui/IconButton';
import { Touchable } from '../../ui/Touchable';
import { PhoneToolbar, Toolbar } from './Toolbar';
import { formatCanvasStatus } from './statusWording';
import { useSaveStatus } from './useSaveStatus';
import { useToolbarActions } from '../actions/useToolbarActions';
import { ViewSwitcher } from './ViewSwitcher';

function CanvasTitle() {
  const styles = useStyles();
  const execute = useExecute();
  const { requestText } = useFeedback();
  const name = useEditorState((state) => state.model.canvas.name);
  const elementCount = useEditorState((state) => state.model.elements.size);
  const isReadOnly = useEditorState((state) => state.isReadOnly);
  const saveStatus = useSaveStatus();
  const status = formatCanvasStatus({ saveStatus, isReadOnly, elementCount });

  async function renameCanvas(): Promise<void> {
    const newName = await requestText({
      title: 'Rename canvas',
      label: 'Name',
      initialValue: name,
      confirmLabel: 'Rename',
      maxLength: MAX_CANVAS_NAME_LENGTH,
    });
    if (newName !== undefined && newName !== name)
      execute([{ type: 'updateCanvas', fields: { name: newName } }]);
  }

  const texts = (
    <>
      <AppText variant="cardTitle" numberOfLines={1}>
        {name}
      </AppText>
      <AppText
        variant="caption"
        color={saveStatus === 'failed' ? 'error' : 'mutedText'}
        numberOfLines={1}
      >
        {status}
      </AppText>
    </>
  );
  if (isReadOnly) return <View style={styles.title}>{texts}</View>;
  return (
    <Touchable
      aria-label={`${name}, ${status}. Rename canvas`}
      onPress={() => void renameCanvas()}
      style={styles.title}
    >
      {texts}
    </Touchable>
  );
}

interface EditorHeaderProps {
  captureRef: RefObject<View | null>;
  getLayoutItems(): MenuItem[];
}

export function EditorHeader({ captureRef, getLayoutItems }: EditorHeaderProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const isPhone = useSizeClass() === 'phone';
  const { width, height } = useWindowDimensions();
  const actions = useToolbarActions(captureRef, getLayoutItems);
  // A phone has no footer to name the active view.
  const hasViewSwitcher = useEditorState((state) => isPhone && state.model.views.size > 1);
  const isLandscape = width > height;
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.bar}>
      <View style={[styles.row, isPhone && styles.phoneRow]}>
        <IconButton icon="chevron-back" label="Back" onPress={navigation.goBack} />
        <View style={styles.titleArea}>
          <CanvasTitle />
        </View>
        {hasViewSwitcher && isLandscape && (
          <View style={styles.inlineSwitcher}>
            <ViewSwitcher chevron="chevron-down" />
          </View>
        )}
        {isPhone ? <PhoneToolbar actions={actions} /> : <Toolbar actions={actions} />}
      </View>
      {hasViewSwitcher && !isLandscape && (
        <View style={styles.switcherRow}>
          <ViewSwitcher chevron="chevron-down" />
        </View>
      )}
    </SafeAreaView>
  );
}

const useStyles = createStyleHook((colors) => ({
  bar: {
    backgroundColor: colors.surfaceBackground,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  row: {
    minHeight: 59,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: SPACING.md,
  },
  phoneRow: { minHeight: 52, paddingHorizontal: SPACING.xs },
  inlineSwitcher: { maxWidth: '45%' },
  switcherRow: { paddingHorizontal: SPACING.xs, borderTopWidth: 1, borderTopColor: colors.border },
  titleArea: { flex: 1, flexDirection: 'row', paddingRight: SPACING.sm },
  title: { flexShrink: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
}));
