import { measureLayoutQuality } from '../../../test/support/layoutQuality';
import { addViewCopy, applyOrThrow, buildModel } from '../../../test/support/modelBuilder';
import { getViewNodes } from '../../model/queries/queries';
import type { Model } from '../../model/records';
import { getConfirmation } from '../../model/wording/confirmation';
import { createEditorStore } from '../editor/editorStore';
import { buildGhostModel, buildInEditor, planInEditor } from './voiceBuild';

const ORIGIN = { x: 0, y: 0 };
const OPTIONS = { near: ORIGIN, requestConfirmation: async () => true };
const MODEL = buildModel({ elements: { CRM: 'ApplicationComponent', Sales: 'BusinessActor' } });

async function dictateText(transcript: string, model: Model = MODEL, selectedIds: string[] = []) {
  const editor = createEditorStore(model, { tier: 'free', isReadOnly: false });
  editor.getState().setSelection(selectedIds);
  await buildInEditor(editor, transcript, OPTIONS);
  return editor;
}

it('builds several clauses as one undo step', async () => {
  const editor = await dictateText('add node Atlas, CRM runs on it, delete Sales and arrange');

  editor.getState().undo();

  expect(editor.getState().model).toEqual(MODEL);
});

it('marks the change as made by voice', async () => {
  expect((await dictateText('add node Atlas')).getState().lastChange.source).toBe('voice');
});

it('draws new elements and relationships on the active view', async () => {
  const { model } = (await dictateText('CRM reads data object Lead')).getState();

  expect(model).toMatchObject({ nodes: { size: 3 }, connections: { size: 1 } });
});

it('moves no existing node', async () => {
  const { nodes } = (await dictateText('add nodes Atlas and Zeus')).getState().model;

  expect(nodes.get('CRM-node')).toMatchObject({ x: 40, y: 40 });
});

it('arranges the business layer above the application layer', async () => {
  const { nodes } = (await dictateText('CRM serves Sales then arrange')).getState().model;

  expect(nodes.get('Sales-node')?.y).toBeLessThan(nodes.get('CRM-node')?.y ?? -Infinity);
});

it('shows an existing element that the view lacks instead of duplicating it', async () => {
  const model = applyOrThrow(MODEL, [{ type: 'deleteRecords', ids: ['CRM-node'] }]);

  const { nodes } = (await dictateText('add app CRM', model)).getState().model;

  expect([...nodes.values()].map(({ elementId }) => elementId)).toEqual(['Sales', 'CRM']);
});

it('takes "it" to mean the selected element', async () => {
  const { elements } = (await dictateText('rename it to Hub', MODEL, ['CRM-node'])).getState()
    .model;

  expect(elements.get('CRM')?.name).toBe('Hub');
});

it('brings the whole view on screen after arranging it', async () => {
  const { revealRequest } = (await dictateText('arrange')).getState();

  expect(revealRequest).toEqual({ ids: ['CRM-node', 'Sales-node'] });
});

it('removes only the shape for "from this view"', async () => {
  const { model } = (await dictateText('remove the CRM from this view')).getState();

  expect(model).toMatchObject({ elements: { size: 2 }, nodes: { size: 1 } });
});

it('opens a new view with what was said after it', async () => {
  const { model, activeViewId } = (
    await dictateText('add a view called target state and add CRM')
  ).getState();

  expect(getViewNodes(model, activeViewId)).toMatchObject([{ elementId: 'CRM' }]);
});

it('adds a note with the spoken text', async () => {
  const { nodes } = (await dictateText('add a note saying ask the vendor')).getState().model;

  expect([...nodes.values()].at(-1)).toMatchObject({ kind: 'note', label: 'Ask the vendor' });
});

it('places the ghosts where the build then puts the elements', async () => {
  const transcript = 'CRM runs on a linux server and stores leads in a postgres database';
  const state = createEditorStore(MODEL, { tier: 'free', isReadOnly: false }).getState();
  const getPositions = ({ nodes }: Model) => [...nodes.values()].map(({ x, y }) => ({ x, y }));

  const ghostModel = await buildGhostModel(state, planInEditor(state, transcript), {
    near: ORIGIN,
  });

  expect(getPositions(ghostModel)).toEqual(
    getPositions((await dictateText(transcript)).getState().model),
  );
});

it('builds nothing when the layout is aborted', async () => {
  const editor = createEditorStore(MODEL, { tier: 'free', isReadOnly: false });
  const controller = new AbortController();
  const { signal } = controller;
  const result = buildInEditor(editor, 'add node Atlas and arrange', { ...OPTIONS, signal });

  controller.abort();
  await result;

  expect(editor.getState().model).toBe(MODEL);
});

it.each([
  ['delete CRM', 'Delete “CRM”?'],
  ['delete CRM and Lead', 'Delete 2 items?'],
  ['change CRM to a data object', 'Change “CRM” to data object?'],
  ['delete Lead', undefined],
  ['disconnect CRM from Sales', undefined],
  ['add node Atlas, CRM runs on it, delete Atlas', undefined],
])('confirms "%s" with the title %j', (transcript, expectedTitle) => {
  const model = buildModel({
    elements: { CRM: 'ApplicationComponent', Sales: 'BusinessActor', Lead: 'DataObject' },
    relationships: [['CRM', 'serving', 'Sales']],
  });
  const state = createEditorStore(model, { tier: 'free', isReadOnly: false }).getState();

  const { operations } = planInEditor(state, transcript);

  expect(getConfirmation(model, operations)?.title).toBe(expectedTitle);
});

it.each([
  ['an empty view', buildModel()],
  ['a view with other nodes', buildModel({ elements: { Sales: 'BusinessActor' } })],
])('draws no line through a node or on another line on %s', async (_, initialModel) => {
  const editor = await dictateText(
    'Add an app called CRM. It reads data object Customer and runs on server Atlas.',
    initialModel,
  );
  const { model, activeViewId } = editor.getState();

  expect(measureLayoutQuality(model, activeViewId)).toMatchObject({
    throughNodeCount: 0,
    coincidentPairCount: 0,
  });
});

describe('during the layout', () => {
  function startBuild() {
    const editor = createEditorStore(MODEL, { tier: 'pro', isReadOnly: false });
    return { editor, result: buildInEditor(editor, 'add node Atlas and arrange', OPTIONS) };
  }

  it('reports that nothing was built when Pro expires', async () => {
    const { editor, result } = startBuild();

    editor.getState().setAccess({ tier: 'free', isReadOnly: true });

    expect(await result).toBeUndefined();
  });

  it('does not overwrite an edit', async () => {
    const { editor, result } = startBuild();
    const bounds = { x: 40, y: 40, width: 200, height: 100 };

    editor.getState().execute([{ type: 'resizeNode', id: 'CRM-node', bounds }]);
    await result;

    expect(editor.getState().model.nodes.get('CRM-node')).toMatchObject({
      width: 200,
      height: 100,
    });
  });

  it('plans again after an edit, and so reuses the element that the edit added', async () => {
    const { editor, result } = startBuild();

    editor
      .getState()
      .execute([
        { type: 'createElement', id: 'added', elementType: 'Node', fields: { name: 'Atlas' } },
      ]);
    await result;

    const { nodes } = editor.getState().model;
    expect([...nodes.values()].map(({ elementId }) => elementId)).toEqual([
      'CRM',
      'Sales',
      'added',
    ]);
  });
});

it('asks again when the model changes during the question', async () => {
  const editor = createEditorStore(addViewCopy(MODEL), { tier: 'pro', isReadOnly: false });
  const requestConfirmation = jest
    .fn(async () => false)
    .mockImplementationOnce(async () => {
      editor
        .getState()
        .execute([{ type: 'updateElement', id: 'CRM', fields: { description: 'New' } }]);
      return true;
    });

  await buildInEditor(editor, 'delete CRM', { near: ORIGIN, requestConfirmation });

  expect(requestConfirmation).toHaveBeenCalledTimes(2);
});
