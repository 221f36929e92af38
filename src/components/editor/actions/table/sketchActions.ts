import { useEditor } from '../../../../context/editorContext';
import { getOutermostNodes } from '../../../../model/editing/arrangement';
import { buildGroupCommands } from '../../../../model/editing/creation';
import { useWorkspace } from '../../workspace/workspaceContext';
import type { Action } from '../action';
import { useExecuteAll } from '../useExecuteAll';

export function useSketchActions() {
  const editor = useEditor();
  const workspaceStore = useWorkspace();
  const { executeAll } = useExecuteAll();
  return {
    sketch: {
      title: 'Sketch',
      icon: 'brush-outline',
      isEdit: true,
      isActive: ({ workspace }) => workspace.isSketching,
      run: ({ workspace }) => workspaceStore.setState({ isSketching: !workspace.isSketching }),
    },
    group: {
      title: 'Group',
      icon: 'browsers-outline',
      isEdit: true,
      isAvailable: ({ model, selectedIds }) => getOutermostNodes(model, selectedIds).length > 1,
      run({ model, selectedIds, workspace }) {
        const { commands, nodeId } = buildGroupCommands(
          model,
          getOutermostNodes(model, selectedIds),
        );
        if (!executeAll(commands)) return;
        workspace.startTextEdit(nodeId, 'name', editor.getState().history.undoSteps.at(-1)?.id);
      },
    },
  } satisfies Record<string, Action>;
}
