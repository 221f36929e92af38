import { createSampleUpdate } from '../../../dev/sampleUpdate';
import { createIncomingFile, HARBOUR_XML } from '../../../test/support/exchangeFiles';
import { createTestStores } from '../../../test/support/testServices';
import { exportModel } from '../../exchange/exportModel';
import { findDifferences } from '../../model/comparison/differences';
import { findElementsByName } from '../../model/identity';
import { readVersionHeaders } from '../../storage/versions/versionRepository';

const { sent, returnedXml, localCommands } = createSampleUpdate();

beforeAll(() => {
  globalThis.requestAnimationFrame = setImmediate;
});

/** A canvas that was imported and then edited. */
async function setUpCanvas(tier = 'pro') {
  const { stores, services } = await createTestStores({ tier });
  const imports = stores.imports.getState();
  const getStatus = () => stores.imports.getState().job?.status;
  await imports.importFile(createIncomingFile(exportModel(sent)));
  const { canvasId } = getStatus();
  imports.dismissJob();
  const editor = await stores.library.getState().openCanvas(canvasId);
  editor.getState().execute(localCommands);

  async function pickUpdate(xml = returnedXml) {
    services.files.pickFiles.mockResolvedValue([createIncomingFile(xml)]);
    await imports.pickAndMerge(canvasId);
    const status = getStatus();
    imports.dismissJob();
    return status.update;
  }

  const getModel = () => editor.getState().model;
  return { stores, services, imports, canvasId, editor, getStatus, getModel, pickUpdate };
}

function getOwner(model): string {
  return findElementsByName(model, 'Billing')[0].properties[0].value;
}

describe('an import', () => {
  it('offers to update the canvas that has the model, and adds none yet', async () => {
    const { stores, imports, canvasId, getStatus } = await setUpCanvas();

    await imports.importFile(createIncomingFile(returnedXml));

    expect(getStatus()).toMatchObject({ code: 'alreadyHere', canvasIds: [canvasId] });
    expect(stores.library.getState().summaries.size).toBe(1);
  });

  it('adds a separate canvas when the user chooses that', async () => {
    const { stores, imports } = await setUpCanvas();
    await imports.importFile(createIncomingFile(returnedXml));

    await imports.chooseTarget(undefined);

    expect(stores.library.getState().summaries.size).toBe(2);
  });

  it('does not take another model with the same identifier for the same', async () => {
    const { imports, getStatus } = await setUpCanvas();
    const identifier = `identifier="${sent.canvas.exchangeId}"`;

    await imports.importFile(
      createIncomingFile(HARBOUR_XML.replace(/identifier=".*?"/, identifier)),
    );

    expect(getStatus().code).toBe('imported');
  });

  it('offers no update on the free tier', async () => {
    const { imports, getStatus } = await setUpCanvas('free');

    await imports.importFile(createIncomingFile(returnedXml));

    expect(getStatus().code).toBe('imported');
  });
});

describe('an update', () => {
  it.each([
    ['refused', 'not a model'],
    ['only reviewed', returnedXml],
  ])('changes nothing when the file is %s', async (_, xml) => {
    const { getModel, pickUpdate } = await setUpCanvas();
    const before = getModel();

    await pickUpdate(xml);

    expect(getModel()).toBe(before);
  });

  it('keeps the local value of a conflict by default', async () => {
    const { getModel, pickUpdate } = await setUpCanvas();

    await (await pickUpdate()).applyChoices();

    expect(getOwner(getModel())).toBe('Finance IT');
  });

  it("takes the file's value of a conflict once it is chosen", async () => {
    const { getModel, pickUpdate } = await setUpCanvas();
    const { review, applyChoices } = await pickUpdate();

    review.getState().setAccepted(review.getState().plan.conflicts, true);
    await applyChoices();

    expect(getOwner(getModel())).toBe('Shared services');
  });

  it('is one undo step', async () => {
    const { editor, getModel, pickUpdate } = await setUpCanvas();
    const before = getModel();
    await (await pickUpdate()).applyChoices();

    editor.getState().undo();

    expect(getModel()).toEqual(before);
  });

  it('is stored with a version before it and the next base', async () => {
    const { stores, services, canvasId, getModel, pickUpdate } = await setUpCanvas();
    await (await pickUpdate()).applyChoices();
    await stores.library.getState().saveAllCanvases();

    const restarted = (await createTestStores({ services })).stores;
    const { model } = (await restarted.library.getState().openCanvas(canvasId)).getState();
    const versions = await restarted.database.runTransaction((connection) =>
      readVersionHeaders(connection, canvasId),
    );

    expect(findDifferences(model, getModel())).toEqual([]);
    expect(versions.map(({ kind }) => kind).sort()).toEqual(['beforeMerge', 'import', 'merge']);
  });

  it('does not offer a declined change again', async () => {
    const { pickUpdate } = await setUpCanvas();
    const { review, applyChoices } = await pickUpdate();
    review.getState().setAccepted(review.getState().plan.changes.slice(0, 1), false);
    await applyChoices();

    const { plan } = (await pickUpdate()).review.getState();

    expect(plan).toMatchObject({ changes: [], conflicts: [] });
  });

  it('offers the changes again after Undo', async () => {
    const { editor, pickUpdate } = await setUpCanvas();
    await (await pickUpdate()).applyChoices();
    editor.getState().undo();

    expect((await pickUpdate()).review.getState().plan.changes).toHaveLength(4);
  });

  it('keeps an edit that is made during the review', async () => {
    const { editor, getModel, pickUpdate } = await setUpCanvas();
    const { applyChoices } = await pickUpdate();
    editor.getState().execute([{ type: 'createElement', id: 'late', elementType: 'Node' }]);

    expect((await applyChoices()).code).toBe('outdated');
    expect((await applyChoices()).code).toBe('applied');
    expect(getModel().elements.has('late')).toBe(true);
  });

  it('keeps an element that the file deletes and that is edited during the review', async () => {
    const { editor, getModel, pickUpdate } = await setUpCanvas();
    const { review, applyChoices } = await pickUpdate();
    const { id } = review.getState().plan.changes.find(({ kind }) => kind === 'deleted').subject;
    editor.getState().execute([{ type: 'updateElement', id, fields: { description: 'In use' } }]);
    await applyChoices();

    await applyChoices();

    expect(getModel().elements.has(id)).toBe(true);
  });

  it('is rejected when the canvas becomes read-only during the review', async () => {
    const { editor, pickUpdate } = await setUpCanvas();
    const { applyChoices } = await pickUpdate();
    editor.getState().setAccess({ tier: 'free', isReadOnly: true });

    expect(await applyChoices()).toEqual({ code: 'rejected', rejection: { code: 'readOnly' } });
  });
});

describe('Cancel during the comparison', () => {
  /** Dismisses the job as soon as the merge bases are loaded. */
  async function cancelComparison() {
    const { stores, services, imports, canvasId, editor } = await setUpCanvas();
    const { loadMergeBases } = stores.library.getState();
    const readBase = jest.fn(() => editor.getState().model.elements);
    stores.library.setState({
      async loadMergeBases(...parameters) {
        const [base] = await loadMergeBases(...parameters);
        imports.dismissJob();
        return [
          { ...base, model: Object.defineProperty(base.model, 'elements', { get: readBase }) },
        ];
      },
    });
    services.files.pickFiles.mockResolvedValue([createIncomingFile(returnedXml)]);
    await imports.pickAndMerge(canvasId);
    return { stores, readBase };
  }

  it('stops the comparison', async () => {
    expect((await cancelComparison()).readBase).not.toHaveBeenCalled();
  });

  it('shows no error', async () => {
    expect((await cancelComparison()).stores.feedback.getState().toast).toBeUndefined();
  });
});

describe('the review', () => {
  it('opens the view of a change that the active view does not show', async () => {
    const { review } = await (await setUpCanvas()).pickUpdate();
    const { plan, preview, showChange } = review.getState();

    showChange(plan.changes.find(({ subject }) => subject.table === 'views'));

    expect(preview.getState().activeViewId).toBe('providers');
  });

  it('focuses the change of a tapped node', async () => {
    const { review } = await (await setUpCanvas()).pickUpdate();

    review.getState().focusItem('gateway-node');

    expect(review.getState().focus).toEqual({ key: 'added gateway', isFromDiagram: true });
  });
});
