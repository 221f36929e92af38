import { applyOrThrow, buildModel } from '../../../test/support/modelBuilder';
import { createEditorStore } from './editorStore';
import { followEditorState } from './followEditorState';
import { createWorkspaceStore } from './workspaceStore';

function createStores({ isWide = true, isReading = false } = {}) {
  const model = applyOrThrow(
    buildModel({ elements: { A: 'Node', B: 'Node' } }),
    ['first', 'second', 'third'].map((id) => ({ type: 'createView', id, fields: { name: id } })),
  );
  const editor = createEditorStore(model, { tier: 'pro', isReadOnly: false }, { isReading });
  const workspace = createWorkspaceStore(editor, { isWide });
  followEditorState(workspace, editor);
  return {
    ...editor.getState(),
    ...workspace.getState(),
    workspace,
    getPanels: () => workspace.getState().panels,
    getActiveViewId: () => editor.getState().activeViewId,
  };
}

describe('the inspector', () => {
  it('opens with a selection in a wide window', () => {
    const { setSelection, getPanels } = createStores();

    setSelection(['A-node']);

    expect(getPanels()).toEqual(['inspector']);
  });

  it.each([{ isWide: false }, { isReading: true }])('stays closed with %j', (options) => {
    const { setSelection, getPanels } = createStores(options);

    setSelection(['A-node']);

    expect(getPanels()).toEqual([]);
  });

  it('closes when nothing is selected any more', () => {
    const { setSelection, getPanels } = createStores();
    setSelection(['A-node']);

    setSelection([]);

    expect(getPanels()).toEqual([]);
  });

  it('opens only after the interaction that made the selection', () => {
    const { workspace, setSelection, getPanels } = createStores();
    workspace.setState({ isInteracting: true });
    setSelection(['A-node']);
    const panelsDuringInteraction = getPanels();

    workspace.setState({ isInteracting: false });

    expect(panelsDuringInteraction).toEqual([]);
    expect(getPanels()).toEqual(['inspector']);
  });

  it('uncovers the targets of a new connector', () => {
    const { workspace, setSelection, getPanels } = createStores();
    setSelection(['A-node']);

    workspace.setState({ isConnecting: true });

    expect(getPanels()).toEqual([]);
  });

  it('stays closed for the next selection once the user has closed it', () => {
    const { setSelection, closePanel, getPanels } = createStores();
    setSelection(['A-node']);
    closePanel('inspector');

    setSelection(['B-node']);

    expect(getPanels()).toEqual([]);
  });

  it('does not replace Find', () => {
    const { setSelection, openPanel, getPanels } = createStores();
    openPanel('find');

    setSelection(['A-node']);

    expect(getPanels()).toEqual(['find']);
  });

  it('opens beside the left panel', () => {
    const { setSelection, openPanel, getPanels } = createStores();
    openPanel('views');

    setSelection(['A-node']);

    expect(getPanels()).toEqual(['views', 'inspector']);
  });

  it('replaces the left panel when the window becomes narrow', () => {
    const { setSelection, openPanel, setIsWide, getPanels } = createStores();
    openPanel('views');
    setSelection(['A-node']);

    setIsWide(false);

    expect(getPanels()).toEqual(['inspector']);
  });
});

describe('the trail of views', () => {
  function visitViews() {
    const stores = createStores();
    for (const viewId of ['first', 'second', 'third']) stores.setActiveView(viewId);
    return stores;
  }

  it('leads back through the visits', () => {
    const { followTrail, getActiveViewId } = visitViews();

    followTrail('back');
    followTrail('back');

    expect(getActiveViewId()).toBe('first');
  });

  it('leads forward again', () => {
    const { followTrail, getActiveViewId } = visitViews();
    followTrail('back');
    followTrail('back');

    followTrail('forward');

    expect(getActiveViewId()).toBe('second');
  });

  it('has no way forward after a new visit', () => {
    const { followTrail, setActiveView, getActiveViewId } = visitViews();
    followTrail('back');
    setActiveView('first');

    followTrail('forward');

    expect(getActiveViewId()).toBe('first');
  });

  it('skips a deleted view', () => {
    const { followTrail, execute, getActiveViewId } = visitViews();
    execute([{ type: 'deleteRecords', ids: ['second'] }]);

    followTrail('back');

    expect(getActiveViewId()).toBe('first');
  });
});

describe('an open table', () => {
  function openSavedTable() {
    const stores = createStores();
    const table = { id: 'table', name: 'Nodes', kind: 'table', elementTypes: [], columns: [] };
    stores.execute([{ type: 'saveTable', table }]);
    stores.showTable({ id: 'table' });
    return { ...stores, isOpen: () => stores.workspace.getState().openTable !== undefined };
  }

  it('stays open while an element is inspected', () => {
    const { setSelection, isOpen } = openSavedTable();

    setSelection(['A']);

    expect(isOpen()).toBe(true);
  });

  it('closes when an element is revealed on the diagram', () => {
    const { revealRecord, isOpen } = openSavedTable();

    revealRecord('A');

    expect(isOpen()).toBe(false);
  });

  it('closes when Undo removes it', () => {
    const { undo, isOpen } = openSavedTable();

    undo();

    expect(isOpen()).toBe(false);
  });
});
