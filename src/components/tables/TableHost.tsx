import { useIsFocused } from '@react-navigation/native';
import { useWindowDimensions, View } from 'react-native';

import { useHardwareBack } from '../../hooks/useHardwareBack';
import type { SavedTable } from '../../model/savedTable';
import { createStyleHook } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import { SaveFailureNotice } from '../editor/overlays/SaveFailureNotice';
import { useWorkspace } from '../editor/workspace/workspaceContext';
import type { WorkspaceLayout } from '../editor/workspace/workspaceLayout';
import { MatrixPage } from './matrix/MatrixPage';
import { TablePage } from './table/TablePage';

/** Covers the diagram with a table or a matrix, which keeps clear of the panels and the keyboard. */
export function TableHost({ table, layout }: { table: SavedTable; layout: WorkspaceLayout }) {
  const styles = useStyles();
  const { closeTable } = useWorkspace().getInitialState();
  const { left, right, bottom } = layout.overlayInsets;
  const width = useWindowDimensions().width - left - right;
  useHardwareBack(closeTable, useIsFocused());

  return (
    <View style={[styles.host, { paddingLeft: left, paddingRight: right, paddingBottom: bottom }]}>
      <SaveFailureNotice style={styles.notice} />
      {table.kind === 'table' ? (
        <TablePage key={table.id} definition={table} width={width} />
      ) : (
        <MatrixPage key={table.id} definition={table} width={width} />
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  notice: { margin: SPACING.md },
  host: { flex: 1, backgroundColor: colors.surfaceBackground },
}));
