import { buildModel } from '../../../test/support/modelBuilder';
import { createTestStores } from '../../../test/support/testServices';

const CSV = 'Name,Type,Owner\nCRM,,Sales\nHub,Node,IT';

beforeAll(() => {
  globalThis.requestAnimationFrame = setImmediate;
});

function createFile(text = CSV) {
  return { name: 'Systems.csv', readBytes: async () => Buffer.from(text), deleteCopy: jest.fn() };
}

async function setUpCanvas(model = buildModel({ elements: { CRM: 'ApplicationComponent' } })) {
  const { stores, services } = await createTestStores({ tier: 'pro' });
  const { canvasId } = stores.library.getState().addCanvas(model);
  const editor = await stores.library.getState().openCanvas(canvasId);
  const getStatus = () => stores.rowImports.getState().job?.status;
  return { ...stores.rowImports.getState(), stores, services, editor, model, getStatus };
}

it('applies all rows as one undo step', async () => {
  const { importFile, applyRows, editor, model } = await setUpCanvas();
  await importFile(createFile(), { editor });
  await applyRows();
  expect(editor.getState().model.elements.size).toBe(2);

  editor.getState().undo();

  expect(editor.getState().model.elements).toEqual(model.elements);
});

it('queues a version before the rows apply', async () => {
  const { importFile, applyRows, editor, stores } = await setUpCanvas();
  const queued = [];
  stores.library.setState({
    queueVersion: (_, request) => queued.push([request, editor.getState().model.elements.size]),
  });
  await importFile(createFile(), { editor });

  await applyRows();

  expect(queued).toEqual([[{ kind: 'beforeRows', fileName: 'Systems.csv' }, 1]]);
});

it('previews again when the canvas changed under the preview', async () => {
  const { importFile, applyRows, editor, getStatus } = await setUpCanvas();
  await importFile(createFile(), { editor });
  editor.getState().execute([{ type: 'deleteRecords', ids: ['CRM'] }]);

  await applyRows();

  expect(getStatus().isRefreshed).toBe(true);
  expect(editor.getState().model.elements.size).toBe(0);
});

it('applies nothing when the canvas has become read-only', async () => {
  const { importFile, applyRows, editor, model } = await setUpCanvas();
  await importFile(createFile(), { editor });
  editor.getState().setAccess({ tier: 'free', isReadOnly: true });

  await applyRows();

  expect(editor.getState().model).toBe(model);
});

describe('between two time slices of applying', () => {
  function interruptFirstPause(interrupt) {
    let time = 0;
    jest.spyOn(Date, 'now').mockImplementation(() => (time += 1000));
    jest.spyOn(globalThis, 'setTimeout').mockImplementationOnce((resume) => {
      interrupt();
      return setImmediate(resume);
    });
  }

  afterEach(() => jest.restoreAllMocks());

  it('Cancel applies nothing', async () => {
    const { importFile, applyRows, dismissJob, editor, model } = await setUpCanvas();
    await importFile(createFile(), { editor });
    interruptFirstPause(dismissJob);

    await applyRows();

    expect(editor.getState().model).toBe(model);
  });

  it('an Undo is kept, and the rows are previewed again', async () => {
    const { importFile, applyRows, editor, model, getStatus } = await setUpCanvas();
    editor.getState().execute([{ type: 'updateElement', id: 'CRM', fields: { name: 'Hub' } }]);
    await importFile(createFile(), { editor });
    interruptFirstPause(editor.getState().undo);

    await applyRows();

    expect(editor.getState().model).toEqual(model);
    expect(getStatus()).toMatchObject({ code: 'preview', isRefreshed: true });
  });
});

it('undoes the rows and their shapes on a blank canvas in one step', async () => {
  const { importFile, applyRows, editor, model } = await setUpCanvas(buildModel());
  await importFile(createFile(), { editor, elementType: 'Node' });
  await applyRows();

  editor.getState().undo();

  expect(editor.getState().model).toEqual(model);
});

it('draws pasted rows on a blank canvas', async () => {
  const { pasteCells, applyRows, editor, services } = await setUpCanvas(buildModel());
  services.clipboard.readText.mockResolvedValue('Hub\nDepot');
  await pasteCells({ editor, elementType: 'Node' });

  await applyRows();

  expect(editor.getState().model.nodes.size).toBe(2);
});

it("makes a canvas from a spreadsheet that the list's Import receives", async () => {
  const { applyRows, stores } = await setUpCanvas();
  await stores.imports.getState().importFile(createFile());

  const canvasId = await applyRows();

  expect(stores.library.getState().summaries.get(canvasId).name).toBe('Systems');
});

it('refuses an oversized file without reading it, and deletes its copy', async () => {
  const { importFile, getStatus } = await setUpCanvas();
  const file = { ...createFile(), byteCount: 33 * 1024 * 1024, readBytes: jest.fn() };

  await importFile(file, {});

  expect(getStatus().refusal.fault).toEqual({ code: 'tooLarge' });
  expect(file.readBytes).not.toHaveBeenCalled();
  expect(file.deleteCopy).toHaveBeenCalledTimes(1);
});

it('shows no preview after a cancellation', async () => {
  const { importFile, dismissJob, getStatus } = await setUpCanvas();
  const completion = importFile(createFile(), {});

  dismissJob();
  await completion;

  expect(getStatus()).toBeUndefined();
});

describe('a correction', () => {
  async function setUpPreview() {
    const context = await setUpCanvas();
    await context.importFile(createFile('Name\nHub'), { editor: context.editor });
    return context;
  }

  it('is shown before its plan is ready', async () => {
    const { updateOptions, getStatus } = await setUpPreview();

    const completion = updateOptions({ elementType: 'Node' });

    expect(getStatus()).toMatchObject({ isPlanning: true, options: { elementType: 'Node' } });
    await completion;
  });

  it('replaces the plan of an earlier one', async () => {
    const { updateOptions, getStatus } = await setUpPreview();

    await Promise.all([
      updateOptions({ elementType: 'Node' }),
      updateOptions({ elementType: 'Device' }),
    ]);

    expect(getStatus().plan.outcomes.added).toMatchObject([{ type: 'Device' }]);
  });

  it('keeps the outdated plan from being applied', async () => {
    const { updateOptions, applyRows, editor } = await setUpPreview();
    await updateOptions({ elementType: 'Node' });

    await Promise.all([updateOptions({ elementType: 'Device' }), applyRows()]);

    expect(editor.getState().model.elements.size).toBe(1);
  });
});

it('lists a changed element under the spelling that it keeps', async () => {
  const { importFile, editor, getStatus } = await setUpCanvas();

  await importFile(createFile('Name,Owner\ncrm,Sales'), { editor });

  expect(getStatus().plan.outcomes.changed).toMatchObject([{ title: 'CRM' }]);
});
