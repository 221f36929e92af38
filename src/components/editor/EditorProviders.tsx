import { useEffect, useRef, useState, type ReactNode } from 'react';

import type { DiagramCanvasHandle } from '../../canvas/canvasContract';
import { EditorContext } from '../../context/editorContext';
import { useSizeClass } from '../../hooks/useSizeClass';
import type { EditorStore } from '../../stores/editor/editorStore';
import { followEditorState } from '../../stores/editor/followEditorState';
import { createWorkspaceStore } from '../../stores/editor/workspaceStore';
import { CanvasHandleContext } from './canvasHandleContext';
import { WorkspaceContext } from './workspace/workspaceContext';

export function EditorProviders({
  editor,
  children,
}: {
  editor: EditorStore;
  children: ReactNode;
}) {
  const canvasHandle = useRef<DiagramCanvasHandle>(null);
  const isWide = useSizeClass() === 'wide';
  const [workspace] = useState(() => createWorkspaceStore(editor, { isWide }));

  useEffect(() => workspace.getState().setIsWide(isWide), [workspace, isWide]);

  useEffect(() => {
    const unsubscribe = followEditorState(workspace, editor);
    return () => {
      unsubscribe();
      workspace.getState().finishTextEdit();
    };
  }, [workspace, editor]);

  return (
    <EditorContext value={editor}>
      <WorkspaceContext value={workspace}>
        <CanvasHandleContext value={canvasHandle}>{children}</CanvasHandleContext>
      </WorkspaceContext>
    </EditorContext>
  );
}
