import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MinimapHost } from '../../../canvas/Minimap';
import { createStyleHook } from '../../../theme/theme';
import { KeyboardCommands } from '../../keyboard/KeyboardCommands';
import { useAutoLayout } from '../../layout/useAutoLayout';
import { Palette } from '../../palette/Palette';
import { PresentationHost } from '../../presenting/PresentationHost';
import { TableHost } from '../../tables/TableHost';
import { useOpenTable } from '../../tables/useOpenTable';
import { OverlayProvider } from '../../ui/Overlay';
import { useActionTable, type ActionId } from '../actions/actionTable';
import { ActionTableContext } from '../actions/useActions';
import { CanvasOverlay } from '../overlays/CanvasOverlay';
import { EditorCanvas } from '../EditorCanvas';
import { EditorHeader } from '../bars/EditorHeader';
import { PanelHost } from './PanelHost';
import { SheetHost } from './SheetHost';
import { useRevealBesidePanels } from './useRevealBesidePanels';
import { useWorkspaceLayout } from './useWorkspaceLayout';

interface WorkspaceProps {
  header?: ReactNode;
  /** Replaces the notice of a failed save or a read-only canvas. */
  notice?: ReactNode;
  /** Limits the shortcuts and the command bar to these actions. */
  actionIds?: readonly ActionId[];
}

/** The canvas fills the area under the header and everything else overlays it, so no panel resizes it. */
export function Workspace({ header = <EditorHeader />, notice, actionIds }: WorkspaceProps) {
  const styles = useStyles();
  const layout = useWorkspaceLayout();
  const autoLayout = useAutoLayout();
  const actionTable = useActionTable(autoLayout.getMenuItems);
  const table = useOpenTable();
  useRevealBesidePanels();

  // The OverlayProvider is innermost, so that sheets and dialogs can read the editor's contexts.
  return (
    <ActionTableContext value={actionTable}>
      <OverlayProvider>
        <View style={styles.screen}>
          {header}
          <View style={styles.body}>
            <View aria-hidden={table !== undefined} style={StyleSheet.absoluteFill}>
              <EditorCanvas layout={layout} />
            </View>
            {table ? (
              <TableHost table={table} layout={layout} />
            ) : (
              <>
                <MinimapHost />
                <CanvasOverlay layout={layout} notice={notice} progress={autoLayout.progress} />
              </>
            )}
            <PanelHost layout={layout} />
            <Palette layout={layout} />
          </View>
          <SheetHost />
          <KeyboardCommands actionIds={actionIds} />
          <PresentationHost />
        </View>
      </OverlayProvider>
    </ActionTableContext>
  );
}

const useStyles = createStyleHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.canvasBackground },
  body: { flex: 1, overflow: 'hidden' },
}));
