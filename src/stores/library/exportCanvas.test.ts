import { HARBOUR_XML, importOrThrow } from '../../../test/support/exchangeFiles';
import { createTestStores } from '../../../test/support/testServices';
import { exportCanvas } from './exportCanvas';

/** Each reading of the clock is 20 ms later, so that a small model takes several time slices. */
async function setUpSlowExport() {
  const { stores } = await createTestStores({ tier: 'pro' });
  const { model } = importOrThrow(HARBOUR_XML);
  stores.library.getState().addCanvas(model);
  let time = Date.now();
  jest.spyOn(Date, 'now').mockImplementation(() => (time += 20));
  return {
    stores,
    runExport: () => exportCanvas(stores, model, 'exchange'),
    loadVersions: () => stores.library.getState().loadMergeBases(model.canvas.id),
    cancelOnProgress: () => stores.feedback.subscribe((state) => state.exportProgress?.cancel()),
  };
}

afterEach(() => jest.restoreAllMocks());

it('resolves with the file', async () => {
  const { runExport } = await setUpSlowExport();

  expect(await runExport()).toBe(HARBOUR_XML);
});

it('saves the exported model as a version', async () => {
  const { runExport, loadVersions } = await setUpSlowExport();

  await runExport();

  expect(await loadVersions()).toMatchObject([{ kind: 'export' }]);
});

it('saves no version after Cancel', async () => {
  const { runExport, loadVersions, cancelOnProgress } = await setUpSlowExport();
  cancelOnProgress();

  await runExport();

  expect(await loadVersions()).toEqual([]);
});

it('hides its progress after Cancel', async () => {
  const { stores, runExport, cancelOnProgress } = await setUpSlowExport();
  cancelOnProgress();

  await runExport();

  expect(stores.feedback.getState().exportProgress).toBeUndefined();
});
