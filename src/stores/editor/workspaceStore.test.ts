import { buildModel } from '../../../test/support/modelBuilder';
import { createEditorStore } from './editorStore';
import { followEditorState } from './followEditorState';
import { createWorkspaceStore } from './workspaceStore';

function createStores(panels = []) {
  const model = buildModel({
    elements: { A: 'Node', B: 'Node' },
    relationships: [['A', 'flow', 'B']],
  });
  const editor = createEditorStore(model, { tier: 'pro', isReadOnly: false });
  const workspace = createWorkspaceStore(editor);
  workspace.setState({ panels });
  followEditorState(workspace, editor);
  return { editor, workspace, actions: workspace.getState() };
}

describe('panels', () => {
  it('returns to the inspector when the panel above it closes', () => {
    const { workspace, actions } = createStores(['inspector']);

    actions.openPanel('find');
    actions.openPanel('chat');
    actions.closePanel('chat');

    expect(workspace.getState().panels).toEqual(['inspector']);
  });

  it('closes the open panel when it is toggled', () => {
    const { workspace, actions } = createStores(['chat']);

    actions.togglePanel('chat');

    expect(workspace.getState().panels).toEqual([]);
  });
});

describe('inline text', () => {
  it('commits the typed name when the selection changes', () => {
    const { editor, actions } = createStores();

    actions.startTextEdit('A-node', 'name');
    actions.setDraftText('Server');
    editor.getState().setSelection(['B-node']);

    expect(editor.getState().model.elements.get('A')?.name).toBe('Server');
  });

  it("reverts a blank name to the type's label", () => {
    const { editor, actions } = createStores();

    actions.startTextEdit('A-node', 'name');
    actions.setDraftText('  ');
    actions.finishTextEdit();

    expect(editor.getState().model.elements.get('A')?.name).toBe('Node');
  });

  it("stores a connection's label as its relationship's name", () => {
    const { editor, actions } = createStores();

    actions.startTextEdit('A-flow-B-connection', 'name');
    actions.setDraftText('orders');
    actions.finishTextEdit();

    expect(editor.getState().model.relationships.get('A-flow-B')?.name).toBe('orders');
  });

  it('joins the typed name to the given undo step', () => {
    const { editor, actions } = createStores();
    const { stepId } = editor.getState().execute([{ type: 'deleteRecords', ids: ['B'] }]);

    actions.startTextEdit('A-node', 'name', stepId);
    actions.setDraftText('Server');
    actions.finishTextEdit();
    editor.getState().undo();

    expect([...editor.getState().model.elements.values()].map(({ name }) => name).sort()).toEqual([
      'A',
      'B',
    ]);
  });

  it('leaves no undo step when nothing was typed', () => {
    const { editor, actions } = createStores();

    actions.startTextEdit('A-node', 'description');
    actions.finishTextEdit();

    expect(editor.getState().history.undoSteps).toEqual([]);
  });

  it('closes the editor when its element is deleted', () => {
    const { editor, workspace, actions } = createStores();

    actions.startTextEdit('A-node', 'name');
    actions.setDraftText('Server');
    editor.getState().execute([{ type: 'deleteRecords', ids: ['A'] }]);

    expect(workspace.getState()).toMatchObject({ isEditingText: false, draft: undefined });
  });
});
