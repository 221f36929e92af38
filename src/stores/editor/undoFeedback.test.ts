import { applyOrThrow, buildModel } from '../../../test/support/modelBuilder';
import { getFirstView } from '../../model/queries/queries';
import { createFeedbackStore } from '../app/feedbackStore';
import { createEditorStore } from './editorStore';
import { moveInHistory, showUndoToast } from './undoFeedback';

const MODEL = applyOrThrow(
  buildModel({ elements: { A: 'Node', B: 'Node' }, relationships: [['A', 'flow', 'B']] }),
  [
    { type: 'createView', id: 'second', fields: { name: 'Hosting' } },
    { type: 'createElement', id: 'Server', elementType: 'Node', fields: { name: 'Server' } },
    { type: 'createElement', id: 'Unshown', elementType: 'Goal', fields: { name: 'Unshown' } },
    {
      type: 'createNode',
      id: 'Server-node',
      viewId: 'second',
      content: { kind: 'element', elementId: 'Server' },
      position: { x: 0, y: 0 },
    },
  ],
);
const MAIN_VIEW_ID = getFirstView(MODEL).id;

function executeStep(command) {
  const editor = createEditorStore(MODEL, { tier: 'pro', isReadOnly: false });
  const feedback = createFeedbackStore();
  const { stepId } = editor.getState().execute([command]);
  return { editor, feedback, stepId };
}

function undoStep(command) {
  const { editor, feedback } = executeStep(command);
  moveInHistory(editor, feedback, 'undo');
  return { editor, feedback, ...editor.getState(), toast: feedback.getState().toast };
}

describe('Undo', () => {
  it('brings a moved node on screen, without a toast', () => {
    expect(
      undoStep({ type: 'moveNodes', ids: ['A-node'], offset: { x: 0, y: 4000 } }),
    ).toMatchObject({
      revealRequest: { ids: ['A-node'] },
      toast: undefined,
    });
  });

  it('opens the view that shows a renamed element', () => {
    expect(
      undoStep({ type: 'updateElement', id: 'Server', fields: { name: 'Host' } }),
    ).toMatchObject({
      activeViewId: 'second',
      revealRequest: { ids: ['Server-node'] },
      toast: { title: 'Undid renaming “Server”', detail: 'Now showing “Hosting”.' },
    });
  });

  it('opens a restored view', () => {
    expect(undoStep({ type: 'deleteRecords', ids: ['second'] })).toMatchObject({
      activeViewId: 'second',
      toast: { title: 'Undid deleting the view “Hosting”' },
    });
  });

  it.each([
    ['Undid editing “A”', { type: 'updateElement', id: 'A', fields: { description: 'Text' } }],
    ['Undid renaming “Unshown”', { type: 'updateElement', id: 'Unshown', fields: { name: 'Aim' } }],
    ['Undid adding “Goal”', { type: 'createElement', id: 'new', elementType: 'Goal' }],
    [
      'Undid renaming the view “Hosting”',
      { type: 'updateView', id: 'second', fields: { name: 'X' } },
    ],
    ['Undid renaming the canvas', { type: 'updateCanvas', fields: { name: 'X' } }],
  ])('names a change that the view does not show: %s', (title, command) => {
    expect(undoStep(command)).toMatchObject({ activeViewId: MAIN_VIEW_ID, toast: { title } });
  });
});

it('names a redone deletion', () => {
  const { editor, feedback } = undoStep({ type: 'deleteRecords', ids: ['A', 'B'] });

  moveInHistory(editor, feedback, 'redo');

  expect(feedback.getState().toast.title).toBe('Redid deleting 2 elements');
});

describe("a toast's Undo", () => {
  function offerUndo() {
    const context = executeStep({
      type: 'setJoints',
      connectionId: 'A-flow-B-connection',
      joints: [{ x: 200, y: 200 }],
    });
    const { editor, feedback, stepId } = context;
    showUndoToast(editor, feedback, stepId, { tone: 'info', title: 'Joint deleted' });
    return { ...context, pressUndo: feedback.getState().toast.action.onPress };
  }
  const REVERSE = { type: 'reverseRelationship', id: 'A-flow-B' };

  it('undoes its step', () => {
    const { editor, pressUndo } = offerUndo();

    pressUndo();

    expect(editor.getState().model).toEqual(MODEL);
  });

  it.each([
    ['a later edit', (editor) => editor.execute([REVERSE])],
    ["the toolbar's Undo", (editor) => editor.undo()],
    ['the expiry of Pro', (editor) => editor.setAccess({ tier: 'free', isReadOnly: true })],
  ])('is withdrawn by %s', (_, changeEditor) => {
    const { editor, feedback } = offerUndo();

    changeEditor(editor.getState());

    expect(feedback.getState().toast).toBeUndefined();
  });

  it('does not undo a later edit while it fades out', () => {
    const { editor, pressUndo } = offerUndo();
    const { model } = editor.getState().execute([REVERSE]);

    pressUndo();

    expect(editor.getState().model).toBe(model);
  });

  it('leaves a newer toast on screen', () => {
    const { editor, feedback } = offerUndo();
    feedback.getState().showToast({ tone: 'info', title: 'Copied' });

    editor.getState().execute([REVERSE]);

    expect(feedback.getState().toast.title).toBe('Copied');
  });
});
