import { applyOrThrow, buildModel } from '../../../test/support/modelBuilder';
import { createEditorStore } from './editorStore';

const model = applyOrThrow(buildModel({ elements: { CRM: 'ApplicationComponent' } }), [
  { type: 'createView', id: 'second' },
  { type: 'createElement', id: 'Server', elementType: 'Node' },
  {
    type: 'createNode',
    id: 'Server-node',
    viewId: 'second',
    content: { kind: 'element', elementId: 'Server' },
    position: { x: 0, y: 0 },
  },
]);

const createEditor = () => createEditorStore(model, { tier: 'pro', isReadOnly: false }).getState;
const createRename = (name) => ({ type: 'updateElement', id: 'CRM', fields: { name } });

it('undoes a whole batch in one step', () => {
  const getEditor = createEditor();
  getEditor().execute([createRename('ERP'), { type: 'deleteRecords', ids: ['Server'] }]);

  getEditor().undo();

  expect(getEditor().model).toEqual(model);
});

it('redoes an undone step', () => {
  const getEditor = createEditor();
  getEditor().execute([createRename('ERP')]);
  getEditor().undo();

  getEditor().redo();

  expect(getEditor().model.elements.get('CRM').name).toBe('ERP');
});

it('discards the redo steps at a new edit', () => {
  const getEditor = createEditor();
  getEditor().execute([createRename('ERP')]);
  getEditor().undo();

  getEditor().execute([createRename('HR')]);

  expect(getEditor().history.redoSteps).toEqual([]);
});

it('deselects a deleted record', () => {
  const getEditor = createEditor();
  getEditor().setSelection(['CRM-node']);

  getEditor().execute([{ type: 'deleteRecords', ids: ['CRM'] }]);

  expect(getEditor().selectedIds).toEqual([]);
});

it('reveals an element on the view that shows it', () => {
  const getEditor = createEditor();

  getEditor().revealRecord('Server');

  expect(getEditor()).toMatchObject({ activeViewId: 'second', selectedIds: ['Server-node'] });
});

it('keeps the viewport when the renaming of its view is undone', () => {
  const getEditor = createEditor();
  getEditor().execute([{ type: 'updateView', id: 'second', fields: { name: 'Hosting' } }]);
  getEditor().setViewport('second', { x: 10, y: 20, zoom: 2 });

  getEditor().undo();

  expect(getEditor().viewports.get('second')).toEqual({ x: 10, y: 20, zoom: 2 });
});

it('opens the view in which an undone step changed something', () => {
  const getEditor = createEditor();
  getEditor().execute([{ type: 'moveNodes', ids: ['Server-node'], offset: { x: 40, y: 0 } }]);

  getEditor().undo();

  expect(getEditor().activeViewId).toBe('second');
});

it('does not retain its changes through the initial state', () => {
  const editor = createEditorStore(model, { tier: 'pro', isReadOnly: false });

  editor.getState().execute([createRename('ERP')]);

  expect(editor.getInitialState().lastChange.next).toBeUndefined();
});
