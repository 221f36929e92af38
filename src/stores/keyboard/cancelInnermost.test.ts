import { buildModel } from '../../../test/support/modelBuilder';
import { createEditorStore } from '../editor/editorStore';
import { createWorkspaceStore } from '../editor/workspaceStore';
import { cancelInnermost } from './cancelInnermost';

it('ends one layer per call, from the innermost to the outermost', () => {
  const model = buildModel({ elements: { A: 'Node' } });
  const editor = createEditorStore(model, { tier: 'pro', isReadOnly: false });
  const workspace = createWorkspaceStore(editor);
  editor.getState().setSelection(['A-node']);
  workspace.setState({
    isConnecting: true,
    isAddingToSelection: true,
    typeRow: { likelyTypes: [] },
    isSketching: true,
    panels: ['chat'],
  });
  const layers = ['connecting', 'addingToSelection', 'typeRow', 'selection', 'sketching', 'panel'];

  function listActiveLayers() {
    const state = workspace.getState();
    const isActive = {
      connecting: state.isConnecting,
      addingToSelection: state.isAddingToSelection,
      typeRow: state.typeRow !== undefined,
      selection: editor.getState().selectedIds.length > 0,
      sketching: state.isSketching,
      panel: state.panels.length > 0,
    };
    return layers.filter((layer) => isActive[layer]);
  }

  for (let index = 0; index < layers.length; index += 1) {
    cancelInnermost(editor, workspace, () => workspace.setState({ isConnecting: false }));
    expect(listActiveLayers()).toEqual(layers.slice(index + 1));
  }
});
