import { buildModel } from '../../../test/support/modelBuilder';
import type { Command } from '../../model/commands/command';
import type { Model } from '../../model/records';
import { createEditorStore, type EditorStore } from './editorStore';

function createEditor(model: Model = buildModel({ elements: { A: 'Node', B: 'Node' } })) {
  return createEditorStore(model, { tier: 'pro', isReadOnly: false });
}

function buildRename(id: string, name: string): Command[] {
  return [{ type: 'updateElement', id, fields: { name } }];
}

function typeNames(editor: EditorStore, names: string[]): string | undefined {
  return names.reduce<string | undefined>(
    (stepId, name) => editor.getState().amendStep(stepId, buildRename('A', name)).stepId,
    undefined,
  );
}

function getName(editor: EditorStore, id = 'A') {
  return editor.getState().model.elements.get(id)?.name;
}

it('undoes a run of amendments as one step', () => {
  const editor = createEditor();
  typeNames(editor, ['C', 'CR', 'CRM']);

  editor.getState().undo();

  expect(getName(editor)).toBe('A');
});

it('redoes the last amendment', () => {
  const editor = createEditor();
  typeNames(editor, ['C', 'CR', 'CRM']);
  editor.getState().undo();

  editor.getState().redo();

  expect(getName(editor)).toBe('CRM');
});

it('reports the change from the previous amendment to subscribers', () => {
  const editor = createEditor();

  typeNames(editor, ['C', 'CR']);

  expect(editor.getState().lastChange.diff.elements).toMatchObject([
    { before: { name: 'C' }, after: { name: 'CR' } },
  ]);
});

it('leaves no step when an amendment restores the original', () => {
  const editor = createEditor();

  typeNames(editor, ['Ab', 'A']);

  expect(editor.getState().history.undoSteps).toEqual([]);
});

it('starts a new step after another edit', () => {
  const editor = createEditor();
  const stepId = typeNames(editor, ['C']);
  editor.getState().execute(buildRename('B', 'Other'));

  editor.getState().amendStep(stepId, buildRename('A', 'CR'));
  editor.getState().undo();

  expect(getName(editor, 'A')).toBe('C');
  expect(getName(editor, 'B')).toBe('Other');
});

it('keeps the previous amendment when a command is rejected', () => {
  const editor = createEditor();

  typeNames(editor, ['CRM', 'x'.repeat(121)]);

  expect(getName(editor)).toBe('CRM');
});

it('lets an imported name over the limit regain its length within one step', () => {
  const model = buildModel();
  const name = 'x'.repeat(200);
  const element = { id: 'A', type: 'Node', name, description: '', properties: [] } as const;
  const editor = createEditor({ ...model, elements: new Map([['A', element]]) });

  typeNames(editor, ['x'.repeat(199), `${'x'.repeat(199)}y`]);

  expect(getName(editor)).toBe(`${'x'.repeat(199)}y`);
});

it('changes nothing once the canvas is read-only', () => {
  const editor = createEditor();
  const stepId = typeNames(editor, ['C']);
  editor.setState({ isReadOnly: true });

  editor.getState().amendStep(stepId, buildRename('A', 'CR'));

  expect(getName(editor)).toBe('C');
});

it('undoes an extended step together with its extension', () => {
  const editor = createEditor();
  const { stepId } = editor.getState().execute(buildRename('A', 'CRM'));
  editor.getState().extendStep(stepId, buildRename('B', 'Billing'));

  editor.getState().undo();

  expect(getName(editor, 'A')).toBe('A');
  expect(getName(editor, 'B')).toBe('B');
});

it('makes the extension of an earlier step a step of its own', () => {
  const editor = createEditor();
  const { stepId } = editor.getState().execute(buildRename('A', 'CRM'));
  editor.getState().execute(buildRename('A', 'ERP'));
  editor.getState().extendStep(stepId, buildRename('B', 'Billing'));

  editor.getState().undo();

  expect(getName(editor, 'A')).toBe('ERP');
  expect(getName(editor, 'B')).toBe('B');
});
