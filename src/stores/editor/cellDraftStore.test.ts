import { createPortfolioModel } from '../../../dev/portfolioModel';
import { createCellDraftStore } from './cellDraftStore';
import { createEditorStore } from './editorStore';

const OWNER = { kind: 'property', name: 'Owner' };

function startEdit(column = OWNER) {
  const editor = createEditorStore(createPortfolioModel(), { tier: 'pro', isReadOnly: false });
  const draft = createCellDraftStore(editor, editor.getState().execute).getState();
  draft.startEdit({ elementId: 'CRM', column });
  const getElement = () => editor.getState().model.elements.get('CRM');
  const getOwner = () => getElement().properties.find(({ name }) => name === 'Owner')?.value;
  return { editor, draft, getElement, getOwner };
}

it('commits the typed text when another cell is opened', () => {
  const { draft, getOwner } = startEdit();

  draft.setText(' Marketing ');
  draft.startEdit({ elementId: 'Ledger', column: OWNER });

  expect(getOwner()).toBe('Marketing');
});

it('commits the typed text before the canvas becomes read-only', () => {
  const { editor, draft, getOwner } = startEdit();

  draft.setText('Marketing');
  editor.getState().setAccess({ tier: 'free', isReadOnly: true });

  expect(getOwner()).toBe('Marketing');
});

it('discards a cancelled text', () => {
  const { draft, getOwner } = startEdit();

  draft.setText('Marketing');
  draft.cancelEdit();
  draft.commitEdit();

  expect(getOwner()).toBe('Sales');
});

it('does not overwrite an edit made meanwhile when nothing was typed', () => {
  const { editor, draft, getOwner } = startEdit();
  const properties = [{ name: 'Owner', value: 'Support' }];

  editor.getState().execute([{ type: 'updateElement', id: 'CRM', fields: { properties } }]);
  draft.commitEdit();

  expect(getOwner()).toBe('Support');
});

it('removes the property of a cleared cell', () => {
  const { draft, getOwner } = startEdit();

  draft.setText('');
  draft.commitEdit();

  expect(getOwner()).toBeUndefined();
});

it('keeps the name when its cell is cleared', () => {
  const { draft, getElement } = startEdit({ kind: 'name' });

  draft.setText(' ');
  draft.commitEdit();

  expect(getElement().name).toBe('CRM');
});

it('ignores the text of an element that was deleted meanwhile', () => {
  const { editor, draft } = startEdit();

  draft.setText('Marketing');
  editor.getState().execute([{ type: 'deleteRecords', ids: ['CRM'] }]);
  draft.commitEdit();

  expect(editor.getState().history.undoSteps).toHaveLength(1);
});
