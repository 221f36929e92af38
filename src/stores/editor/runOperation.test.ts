import { buildModel } from '../../../test/support/modelBuilder';
import { planDeletion } from '../../model/editing/deletion';
import { planTypeChange } from '../../model/editing/typeChange';
import { createEditorStore } from './editorStore';
import { runOperation } from './runOperation';

const model = buildModel({
  elements: { A: 'Node', B: 'Node' },
  relationships: [['A', 'flow', 'B']],
});

function createEditor() {
  return createEditorStore(model, { tier: 'free', isReadOnly: false });
}

function planDeletionOfA(current, viewId) {
  return planDeletion(current, viewId, ['A']);
}

it('changes nothing when the user declines', async () => {
  const editor = createEditor();

  await runOperation(editor, planDeletionOfA, async () => false);

  expect(editor.getState().model).toBe(model);
});

it('asks again when the consequences change behind the dialog', async () => {
  const editor = createEditor();
  const messages: string[] = [];

  await runOperation(editor, planDeletionOfA, async ({ message }) => {
    messages.push(message);
    editor.getState().execute([
      {
        type: 'createRelationship',
        id: 'new',
        relationshipType: 'serving',
        sourceId: 'A',
        targetId: 'B',
      },
    ]);
    return true;
  });

  expect(messages).toEqual([
    'Its 1 relationship will be deleted too.',
    'Its 2 relationships will be deleted too.',
  ]);
});

it('reports a record that was deleted behind the dialog', async () => {
  const editor = createEditor();

  const outcome = await runOperation(editor, planDeletionOfA, async () => {
    editor.getState().execute([{ type: 'deleteRecords', ids: ['A'] }]);
    return true;
  });

  expect(outcome).toMatchObject({ status: 'rejected', rejection: { code: 'recordNotFound' } });
});

it('rejects a locked type without asking', async () => {
  const outcome = await runOperation(
    createEditor(),
    (current, viewId) => planTypeChange(current, viewId, 'A', 'Gap'),
    async () => false,
  );

  expect(outcome).toMatchObject({ status: 'rejected', rejection: { code: 'elementTypeLocked' } });
});
