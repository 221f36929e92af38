import { useMemo } from 'react';

import { useEditor } from '../../context/editorContext';
import { useFeedback } from '../../hooks/useFeedback';
import { useWorkspace } from '../editor/workspace/workspaceContext';
import { useJumpToRecord } from '../records/useJumpToRecord';
import { createElementLinker } from './elementLinks';
import { ElementPressContext } from './MarkdownSpans';
import { MarkdownText } from './MarkdownText';

/** An agent's text, in which a tap on an element's name goes to that element. */
export function ReplyText({ text, onReveal }: { text: string; onReveal?: () => void }) {
  const editor = useEditor();
  const { openPanel } = useWorkspace().getInitialState();
  const { showToast } = useFeedback();
  const jumpToRecord = useJumpToRecord({
    onNavigate: () => onReveal?.(),
    onShowDetails: () => openPanel('inspector'),
  });
  // The names are those of the model when the text appears, so that an edit parses no reply again.
  const splitSpan = useMemo(
    () => createElementLinker(editor.getState().model, text),
    [editor, text],
  );

  function showElement(elementId: string): void {
    if (editor.getState().model.elements.has(elementId)) jumpToRecord(elementId);
    else showToast({ tone: 'info', title: 'That element has been deleted' });
  }

  return (
    <ElementPressContext value={showElement}>
      <MarkdownText text={text} splitSpan={splitSpan} />
    </ElementPressContext>
  );
}
