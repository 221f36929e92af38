import { createIncomingFile, HARBOUR_XML } from '../../../test/support/exchangeFiles';
import { buildModel, buildModelOfSize } from '../../../test/support/modelBuilder';
import { createTestStores } from '../../../test/support/testServices';
import { exportModel } from '../../exchange/exportModel';
import { waitForPaint } from './waitForPaint';

beforeAll(() => {
  globalThis.requestAnimationFrame = setImmediate;
});

async function setUpImport(options = {}) {
  const { stores, services } = await createTestStores(options);
  const store = stores.imports;
  return {
    ...store.getState(),
    store,
    stores,
    services,
    getStatus: () => store.getState().job?.status,
    getCanvasCount: () => stores.library.getState().summaries.size,
    waitForStatus: (isExpected) =>
      new Promise((resolve) =>
        store.subscribe(({ job }) => job && isExpected(job.status) && resolve(job)),
      ),
  };
}

it('shows progress before it reads the file', async () => {
  const { importFile, getStatus } = await setUpImport();
  const readBytes = jest.fn(async () => Buffer.from(HARBOUR_XML));

  const completion = importFile({ name: 'harbour.xml', readBytes });

  expect(getStatus()).toEqual({ code: 'working', step: 'opening' });
  expect(readBytes).not.toHaveBeenCalled();
  await completion;
});

it('exports an import byte for byte after a restart from SQLite', async () => {
  const { importFile, getStatus, stores, services } = await setUpImport({ tier: 'pro' });
  await importFile(createIncomingFile(HARBOUR_XML));
  await stores.library.getState().saveAllCanvases();

  const restarted = await createTestStores({ services });
  const editor = await restarted.stores.library.getState().openCanvas(getStatus().canvasId);

  expect(exportModel(editor.getState().model)).toBe(HARBOUR_XML);
});

it.each([
  ['for reading', () => undefined, true],
  ['for editing once it was left so', (editor) => editor.getState().setIsReading(false), false],
])('opens an imported canvas %s, after a restart', async (_, changeMode, expected) => {
  const { importFile, getStatus, stores, services } = await setUpImport({ tier: 'pro' });
  await importFile(createIncomingFile(HARBOUR_XML));
  await stores.library.getState().saveAllCanvases();
  changeMode(await stores.library.getState().openCanvas(getStatus().canvasId));
  await stores.library.getState().saveAllCanvases();

  const restarted = await createTestStores({ services });
  const editor = await restarted.stores.library.getState().openCanvas(getStatus().canvasId);

  expect(editor.getState().isReading).toBe(expected);
});

it('imports 25 elements on the free tier', async () => {
  const { importFile, getCanvasCount } = await setUpImport();

  await importFile(createIncomingFile(exportModel(buildModelOfSize(25))));

  expect(getCanvasCount()).toBe(1);
});

it('says how many elements exceed 25 on the free tier', async () => {
  const { importFile, getStatus } = await setUpImport();

  await importFile(createIncomingFile(exportModel(buildModelOfSize(28))));

  expect(getStatus()).toEqual({ code: 'elementLimitExceeded', excessElementCount: 3 });
});

it('adds no canvas with over 25 elements on the free tier', async () => {
  const { importFile, getCanvasCount } = await setUpImport();

  await importFile(createIncomingFile(exportModel(buildModelOfSize(28))));

  expect(getCanvasCount()).toBe(0);
});

describe('with two free canvases', () => {
  async function setUpFullLibrary() {
    const context = await setUpImport();
    [buildModel(), buildModel()].forEach(context.stores.library.getState().addCanvas);
    return context;
  }

  it('opens the Upgrade sheet instead of the picker', async () => {
    const { pickAndImport, stores, services } = await setUpFullLibrary();

    await pickAndImport();

    expect(stores.feedback.getState().isUpgradeOpen).toBe(true);
    expect(services.files.pickFiles).not.toHaveBeenCalled();
  });

  it('explains the limit for a file from another app', async () => {
    const { importFile, getStatus } = await setUpFullLibrary();

    await importFile(createIncomingFile(HARBOUR_XML));

    expect(getStatus()).toEqual({ code: 'canvasLimitReached' });
  });
});

it('refuses an oversized file without reading it', async () => {
  const { importFile, getStatus } = await setUpImport();

  await importFile({
    name: 'huge.xml',
    byteCount: 2 ** 30,
    readBytes: () => Promise.reject(new Error('read')),
  });

  expect(getStatus().refusal).toEqual({ code: 'tooLarge' });
});

it('refuses a file that cannot be read', async () => {
  const { importFile, getStatus } = await setUpImport();

  await importFile({ name: 'gone.xml', readBytes: () => Promise.reject(new Error('ENOENT')) });

  expect(getStatus().refusal).toEqual({ code: 'unreadable' });
});

it.each(['opening', 'checking', 'parsing', 'building'])(
  'adds no canvas when the user leaves while %s',
  async (step) => {
    const { importFile, dismissJob, waitForStatus, getStatus, getCanvasCount } =
      await setUpImport();

    await Promise.all([
      waitForStatus((status) => status.step === step).then(dismissJob),
      importFile(createIncomingFile(HARBOUR_XML)),
    ]);

    expect(getStatus()).toBeUndefined();
    expect(getCanvasCount()).toBe(0);
  },
);

it('adds no canvas when Cancel is delivered after the last step has run', async () => {
  const { importFile, dismissJob, waitForStatus, getCanvasCount } = await setUpImport();

  await Promise.all([
    waitForStatus((status) => status.step === 'building')
      .then(waitForPaint)
      .then(dismissJob),
    importFile(createIncomingFile(HARBOUR_XML)),
  ]);

  expect(getCanvasCount()).toBe(0);
});

it.each([
  ['an imported file', 100],
  ['a file that is too large to read', 2 ** 30],
])('deletes the copy of %s', async (_, byteCount) => {
  const { importFile } = await setUpImport();
  const deleteCopy = jest.fn();

  await importFile({ ...createIncomingFile(HARBOUR_XML), byteCount, deleteCopy });

  expect(deleteCopy).toHaveBeenCalledTimes(1);
});

it('opens one picker for a double tap', async () => {
  const { pickAndImport, services } = await setUpImport();
  services.files.pickFiles.mockResolvedValue([]);

  await Promise.all([pickAndImport(), pickAndImport()]);

  expect(services.files.pickFiles).toHaveBeenCalledTimes(1);
});

it('shows a failure of the picker', async () => {
  const { pickAndImport, services, stores } = await setUpImport();
  services.files.pickFiles.mockRejectedValue(new Error('copy failed'));

  await pickAndImport();

  expect(stores.feedback.getState().toast.title).toBe('The file could not be opened');
});

it('imports a file that arrived during another import once that is dismissed', async () => {
  const { importFile, dismissJob, waitForStatus } = await setUpImport();
  await Promise.all(
    ['first.xml', 'second.xml'].map((name) => importFile(createIncomingFile(HARBOUR_XML, name))),
  );

  dismissJob();

  expect((await waitForStatus(({ code }) => code === 'imported')).files[0].name).toBe('second.xml');
});
