import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useEditorState } from '../../../context/editorContext';
import { useSizeClass } from '../../../hooks/useSizeClass';
import { createStyleHook } from '../../../theme/theme';
import { SPACING } from '../../../theme/tokens';
import { WindowControlsSpacer } from '../../shell/WindowControlsSpacer';
import { IconButton } from '../../ui/IconButton';
import { CanvasTitle } from './CanvasTitle';
import { PhoneToolbar, Toolbar } from './Toolbar';
import { ViewSwitcher } from './ViewSwitcher';

export function EditorHeader() {
  const styles = useStyles();
  const navigation = useNavigation();
  const isPhone = useSizeClass() === 'phone';
  const { width, height } = useWindowDimensions();
  // A phone has no footer to name the active view.
  const hasViewSwitcher = useEditorState((state) => isPhone && state.model.views.size > 1);
  const isLandscape = width > height;
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.bar}>
      <View style={[styles.row, isPhone && styles.phoneRow]}>
        <WindowControlsSpacer />
        <IconButton icon="chevron-back" label="Back" onPress={navigation.goBack} />
        <View style={styles.titleArea}>
          <CanvasTitle />
        </View>
        {hasViewSwitcher && isLandscape && (
          <View style={styles.inlineSwitcher}>
            <ViewSwitcher chevron="chevron-down" />
          </View>
        )}
        {isPhone ? <PhoneToolbar /> : <Toolbar />}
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
}));
