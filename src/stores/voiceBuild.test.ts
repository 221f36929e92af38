import { applyOrThrow, buildModel } from '../../test/support/modelBuilder';
import type { Model } from '../model/records';
import { createEditorStore } from './editorStore';
import { buildInEditor } from './voiceBuild';

const ORIGIN = { x: 0, y: 0 };
const MODEL = buildModel({ elements: { CRM: 'ApplicationComponent', Sales: 'BusinessActor' } });

function dictate(transcript: string, model: Model = MODEL, selectedIds: string[] = []) {
  const editor = createEditorStore(model, { tier: 'free', isReadOnly: false });
  editor.getState().setSelection(selectedIds);
  buildInEditor(editor, transcript, ORIGIN);
  return editor;
}

it('builds several clauses as one undo step', () => {
  const editor = dictate('add node Atlas, CRM runs on it, delete Sales and arrange');

  editor.getState().undo();

  expect(editor.getState().model).toEqual(MODEL);
});

it('marks the change as made by voice', () => {
  expect(dictate('add node Atlas').getState().lastChange.source).toBe('voice');
});

it('draws new elements and relationships on the active view', () => {
  const { nodes, connections } = dictate('CRM reads data object Lead').getState().model;

  expect([nodes.size, connections.size]).toEqual([3, 1]);
});

it('moves no existing node', () => {
  const { nodes } = dictate('add nodes Atlas and Zeus').getState().model;

  expect(nodes.get('CRM-node')).toMatchObject({ x: 40, y: 40 });
});

it('arranges the business layer above the application layer', () => {
  const { nodes } = dictate('CRM serves Sales then arrange').getState().model;

  expect(nodes.get('Sales-node')?.y).toBeLessThan(nodes.get('CRM-node')?.y ?? -Infinity);
});

it('shows an existing element that the view lacks instead of duplicating it', () => {
  const model = applyOrThrow(MODEL, [{ type: 'deleteRecords', ids: ['CRM-node'] }]);

  const { elements, nodes } = dictate('add app CRM', model).getState().model;

  expect([elements.size, nodes.size]).toEqual([2, 2]);
});

it('takes "it" to mean the selected element', () => {
  const { elements } = dictate('rename it to Hub', MODEL, ['CRM-node']).getState().model;

  expect(elements.get('CRM')?.name).toBe('Hub');
});
