import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useEditorState } from '../../../context/editorContext';
import { useSizeClass } from '../../../hooks/useSizeClass';
import { canEdit } from '../../../stores/editor/editorStore';
import { useOpenTable } from '../../tables/useOpenTable';
import { CanvasTitle } from './CanvasTitle';
import { HeaderBar } from './HeaderBar';
import { TableHeader } from './TableHeader';
import { PhoneToolbar, Toolbar } from './Toolbar';
import { ViewSwitcher } from './ViewSwitcher';

export function EditorHeader() {
  const isPhone = useSizeClass() === 'phone';
  const { width, height } = useWindowDimensions();
  // While it is editing, a phone has no footer to lead to the other views.
  const hasViewSwitcher = useEditorState(
    (state) => isPhone && canEdit(state) && state.model.views.size > 1,
  );
  const viewSwitcher = hasViewSwitcher && <ViewSwitcher chevron="chevron-down" />;
  const isLandscape = width > height;
  const table = useOpenTable();
  if (table) return <TableHeader table={table} />;
  return (
    <HeaderBar title={<CanvasTitle />} secondRow={!isLandscape && viewSwitcher}>
      {isLandscape && viewSwitcher && <View style={styles.inlineSwitcher}>{viewSwitcher}</View>}
      {isPhone ? <PhoneToolbar /> : <Toolbar />}
    </HeaderBar>
  );
}

const styles = StyleSheet.create({ inlineSwitcher: { maxWidth: '45%' } });
