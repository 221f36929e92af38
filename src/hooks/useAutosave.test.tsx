import { renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { buildModel } from '../../test/support/modelBuilder';
import { createTestStores } from '../../test/support/testServices';
import { AppContext } from '../context/appContext';
import { loadCanvas } from '../storage/canvasLoading';
import { useAutosave } from './useAutosave';

async function editWithAutosave() {
  const { services, stores } = await createTestStores({ tier: 'pro' });
  const model = buildModel({ elements: { CRM: 'ApplicationComponent' } });
  const library = stores.library.getState();
  library.addCanvas(model);
  await library.saveAllCanvases();
  const editor = await library.openCanvas(model.canvas.id);

  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  renderHook(useAutosave, {
    wrapper: ({ children }) => <AppContext value={{ services, stores }}>{children}</AppContext>,
  });
  const renameElement = (name) =>
    editor.getState().execute([{ type: 'updateElement', id: 'CRM', fields: { name } }]);
  renameElement('ERP');

  async function readStoredName() {
    await new Promise(setImmediate);
    // Loading pauses on a timer between its time slices.
    jest.useRealTimers();
    return (await loadCanvas(stores.database, model.canvas.id)).elements.get('CRM').name;
  }
  return { renameElement, readStoredName };
}

afterEach(() => {
  jest.useRealTimers();
});

it('saves 1 s after an edit', async () => {
  const { readStoredName } = await editWithAutosave();

  jest.advanceTimersByTime(1000);

  expect(await readStoredName()).toBe('ERP');
});

it('waits while further edits follow', async () => {
  const { renameElement, readStoredName } = await editWithAutosave();

  jest.advanceTimersByTime(600);
  renameElement('HR');
  jest.advanceTimersByTime(600);

  expect(await readStoredName()).toBe('CRM');
});

it('saves at once when the app goes to the background', async () => {
  const { readStoredName } = await editWithAutosave();
  const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;

  handleAppStateChange('background');

  expect(await readStoredName()).toBe('ERP');
});
