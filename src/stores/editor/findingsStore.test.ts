import { buildModel } from '../../../test/support/modelBuilder';
import { createEditorStore } from './editorStore';
import { createFindingsStore } from './findingsStore';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createCheckedEditor() {
  const model = buildModel({ elements: { A: 'Node', B: 'Node' } });
  const editor = createEditorStore(model, { tier: 'pro', isReadOnly: false });
  const store = createFindingsStore(editor);
  const unsubscribe = store.subscribe(() => undefined);
  jest.runAllTimers();
  return {
    editor,
    store,
    unsubscribe,
    removeNode: () => editor.getState().execute([{ type: 'deleteRecords', ids: ['A-node'] }]),
    getRules: () => store.getState().findings.map(({ rule }) => rule),
  };
}

it('runs no check during an edit', () => {
  const { store, removeNode } = createCheckedEditor();

  removeNode();

  expect(store.getState()).toEqual({ findings: [], status: 'outdated' });
});

it('reports the findings of an edit after the delay', () => {
  const { removeNode, getRules } = createCheckedEditor();

  removeNode();
  jest.runAllTimers();

  expect(getRules()).toEqual(['unused-element']);
});

it('restarts the delay at each edit', () => {
  const { editor, store, removeNode } = createCheckedEditor();
  removeNode();
  jest.advanceTimersByTime(200);

  editor.getState().undo();
  jest.advanceTimersByTime(200);

  expect(store.getState().status).toBe('outdated');
});

it('schedules nothing for a viewport change', () => {
  const { editor } = createCheckedEditor();

  editor.getState().setViewport(editor.getState().activeViewId, { x: 10, y: 10, zoom: 2 });

  expect(jest.getTimerCount()).toBe(0);
});

it('reuses the findings for a later subscriber', () => {
  const { store, unsubscribe } = createCheckedEditor();
  unsubscribe();

  store.subscribe(() => undefined);

  expect(jest.getTimerCount()).toBe(0);
});

it('cancels a pending run when the last subscriber leaves', () => {
  const { removeNode, unsubscribe } = createCheckedEditor();
  removeNode();

  unsubscribe();

  expect(jest.getTimerCount()).toBe(0);
});

it('checks an edit that was made while it had no subscriber', () => {
  const { store, removeNode, unsubscribe, getRules } = createCheckedEditor();
  unsubscribe();
  removeNode();

  store.subscribe(() => undefined);
  jest.runAllTimers();

  expect(getRules()).toEqual(['unused-element']);
});
