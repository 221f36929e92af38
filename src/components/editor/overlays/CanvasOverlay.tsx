import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useStores } from '../../../context/appContext';
import { useEditorState } from '../../../context/editorContext';
import { useFeedback } from '../../../hooks/useFeedback';
import { useSizeClass } from '../../../hooks/useSizeClass';
import { describeRejection } from '../../../model/commands/rejection';
import { formatCount } from '../../../model/wording/wording';
import { canEdit } from '../../../stores/editor/editorStore';
import { SPACING } from '../../../theme/tokens';
import { AgentActivityBar } from '../../chat/AgentActivityBar';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { EditorFooter } from '../bars/EditorFooter';
import { EmptyViewHint } from './EmptyViewHint';
import { FloatingBar } from '../bars/FloatingBar';
import { ModeBar } from '../bars/ModeBar';
import { ReadingFooter } from '../bars/ReadingFooter';
import { useWorkspaceState } from '../workspace/workspaceContext';
import type { WorkspaceLayout } from '../workspace/workspaceLayout';
import { SaveFailureNotice } from './SaveFailureNotice';
import { SelectionMenuDock } from './SelectionMenu';
import { useClipboard } from '../actions/useClipboard';
import { isActiveViewEmpty, useFloatingBars } from '../bars/useFloatingBars';
import { useSaveStatus } from '../bars/useSaveStatus';

function StatusNotice() {
  const { openUpgrade } = useFeedback();
  const isReadOnly = useEditorState((state) => state.isReadOnly);
  if (useSaveStatus() === 'failed') return <SaveFailureNotice isFloating style={styles.notice} />;
  if (!isReadOnly) return null;
  return (
    <FloatingBar icon="lock-closed-outline" text={describeRejection({ code: 'readOnly' }).detail}>
      <Button variant="link" label="See Pro" onPress={openUpgrade} style={styles.link} />
    </FloatingBar>
  );
}

function PasteBar() {
  const nodeCount = useStore(useStores().clipboard, (state) => state.content?.nodes.length ?? 0);
  const { pasteClipboard, clearClipboard } = useClipboard();
  return (
    <FloatingBar icon="clipboard-outline" text={`${formatCount(nodeCount, 'item')} copied`}>
      <Button variant="link" label="Paste" onPress={pasteClipboard} style={styles.link} />
      <IconButton
        icon="close-outline"
        label="Clear copied items"
        color="mutedText"
        onPress={clearClipboard}
      />
    </FloatingBar>
  );
}

/** The first-canvas hint of a view that has nodes. */
function HintBar() {
  const { settings } = useStores();
  return (
    <FloatingBar
      icon="bulb-outline"
      text="Tap an element, then its green “+” to connect it. Double-tap to rename."
    >
      <Button
        variant="link"
        label="Got it"
        onPress={() => settings.setState({ hasDismissedCanvasHint: true })}
        style={styles.link}
      />
    </FloatingBar>
  );
}

/** Everything that floats over the uncovered part of the canvas. Touches pass between the cards. */
export function CanvasOverlay({
  layout,
  notice = (
    <>
      <StatusNotice />
      <AgentActivityBar />
    </>
  ),
  progress,
}: {
  layout: WorkspaceLayout;
  notice?: ReactNode;
  progress: ReactNode;
}) {
  const isPhone = useSizeClass() === 'phone';
  const isEditable = useEditorState(canEdit);
  const isViewEmpty = useEditorState(isActiveViewEmpty);
  const hasGhosts = useWorkspaceState((state) => state.ghostModel !== undefined);
  const { hasHintBar, hasPasteBar } = useFloatingBars();

  return (
    <View style={[styles.overlay, layout.overlayInsets]}>
      <View style={styles.stack}>
        {notice}
        {progress}
      </View>
      <View style={[styles.stack, styles.middle]}>
        {isViewEmpty && !hasGhosts && <EmptyViewHint isEditable={isEditable} />}
      </View>
      <View style={styles.stack}>
        {/* Above the bars, so that its appearance never moves a bar from under a finger. */}
        <SelectionMenuDock />
        <ModeBar>
          {hasHintBar && <HintBar />}
          {hasPasteBar && <PasteBar />}
          {isEditable && !isPhone && <EditorFooter />}
          {!isEditable && !layout.sheetPanel && <ReadingFooter />}
        </ModeBar>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', padding: SPACING.lg, pointerEvents: 'box-none' },
  stack: { alignItems: 'center', gap: SPACING.sm, pointerEvents: 'box-none' },
  middle: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
  notice: { width: '100%', maxWidth: 420 },
  link: { paddingHorizontal: SPACING.md },
});
