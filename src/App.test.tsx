import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { readdirSync } from 'node:fs';
import { AppState, BackHandler, DeviceEventEmitter, Platform } from 'react-native';

import { createIncomingFile, HARBOUR_XML } from '../test/support/exchangeFiles';
import { buildModel } from '../test/support/modelBuilder';
import { pressLabel, renderApp } from '../test/support/renderApp';
import { storeModel } from '../test/support/storedCanvas';
import { loadCanvas } from './storage/canvasLoading';

const createModel = (name = 'Landscape') =>
  buildModel({ name, elements: { CRM: 'ApplicationComponent' } });
const getCanvasNames = (stores) =>
  [...stores.library.getState().summaries.values()].map(({ name }) => name);

async function renderWithCanvases(names, options = { tier: 'pro' }) {
  const app = await renderApp(options);
  await act(async () =>
    names.forEach((name) => app.stores.library.getState().addCanvas(createModel(name))),
  );
  return app;
}

// Jest loads a module on its first use, so the other tests leave some unloaded.
it('loads every module above the device services without an error', () => {
  const fileNames = readdirSync(__dirname, { recursive: true, encoding: 'utf8' }).filter(
    (name) => /(?<!\.test)\.tsx?$/.test(name) && !name.startsWith('device'),
  );

  expect(fileNames).toContain('App.tsx');
  for (const name of fileNames) expect(() => jest.requireActual(`./${name}`)).not.toThrow();
});

describe('the canvas list', () => {
  it('stays usable when one canvas has a record that cannot be drawn', async () => {
    const { stores } = await renderWithCanvases(['Hosting']);
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
    const model = createModel();
    const elements = new Map([['CRM', { ...model.elements.get('CRM'), type: 'Damaged' }]]);

    await act(async () => stores.library.getState().addCanvas({ ...model, elements }));

    await screen.findByText("Can't be read");
    expect(screen.getByLabelText('Open Hosting')).toBeOnTheScreen();
    consoleError.mockRestore();
  });

  it('creates one canvas for a double tap on New canvas', async () => {
    const { stores } = await renderApp({ tier: 'pro' });
    const button = screen.getByLabelText('New canvas');

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(getCanvasNames(stores)).toEqual(['Untitled canvas']);
  });

  it('renames a canvas', async () => {
    await renderWithCanvases(['Landscape']);

    await pressLabel('Actions for Landscape');
    await pressLabel('Rename');
    fireEvent.changeText(await screen.findByLabelText('Name'), 'Target');
    await pressLabel('Rename');

    expect(await screen.findByLabelText('Open Target')).toBeOnTheScreen();
  });

  it('applies a rename when Pro expires behind its dialog', async () => {
    const { setDevSettings } = await renderWithCanvases(['Landscape']);
    await pressLabel('Actions for Landscape');
    await pressLabel('Rename');
    fireEvent.changeText(await screen.findByLabelText('Name'), 'Target');
    await setDevSettings({ tier: 'free' });

    await pressLabel('Rename');

    expect(await screen.findByLabelText('Open Target')).toBeOnTheScreen();
  });

  it('duplicates a canvas', async () => {
    await renderWithCanvases(['Landscape']);

    await pressLabel('Actions for Landscape');
    await pressLabel('Duplicate');

    expect(await screen.findByLabelText('Open Landscape copy')).toBeOnTheScreen();
  });

  it('deletes a canvas after a confirmation', async () => {
    await renderWithCanvases(['Landscape']);

    await pressLabel('Actions for Landscape');
    await pressLabel('Delete');
    await pressLabel('Delete');

    expect(await screen.findByText('No canvases yet')).toBeOnTheScreen();
  });

  it('shows only the canvases that match the search', async () => {
    await renderWithCanvases(['Landscape', 'Hosting']);

    await act(async () => fireEvent.changeText(screen.getByLabelText('Search'), 'host'));

    expect(screen.getAllByLabelText(/^Open /).map((card) => card.props.accessibilityLabel)).toEqual(
      ['Open Hosting'],
    );
  });
});

it.each(['Save', 'Back'])(
  'saves a Pro canvas on %s without waiting for the autosave',
  async (label) => {
    const { stores, openModel } = await renderApp({ tier: 'pro' });
    const model = createModel();
    const editor = await openModel(model);
    await screen.findByLabelText('Undo');
    await act(async () => {
      editor.getState().execute([{ type: 'updateElement', id: 'CRM', fields: { name: 'ERP' } }]);
    });

    await pressLabel(label);

    const storedModel = await act(() => loadCanvas(stores.database, model.canvas.id));
    expect(storedModel.elements.get('CRM').name).toBe('ERP');
  },
);

it('keeps a free canvas through a render error', async () => {
  const { stores } = await renderWithCanvases(['Landscape'], { tier: 'free' });
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  // An object is not a valid React child, so rendering this toast throws.
  await act(async () => stores.feedback.getState().showToast({ tone: 'info', title: {} }));

  await pressLabel('Back to canvases');

  await waitFor(() => expect(screen.getByLabelText('Open Landscape')).toBeOnTheScreen());
  consoleError.mockRestore();
});

it('shares the log of a render error from the error screen', async () => {
  const { stores, services } = await renderApp();
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  await act(async () => stores.feedback.getState().showToast({ tone: 'info', title: {} }));

  await pressLabel('Show log');
  await pressLabel('Share log');

  await waitFor(() =>
    expect(services.sharing.shareFile.mock.lastCall[0].content).toContain(
      'Showing a screen failed',
    ),
  );
  consoleError.mockRestore();
});

it('says in the import report that the canvas is not saved yet', async () => {
  const { stores, setDevSettings } = await renderApp({ tier: 'pro' });
  await setDevSettings({ isSaveFailing: true });

  await act(() => stores.imports.getState().importFile(createIncomingFile(HARBOUR_XML)));

  expect(await screen.findByText('Not saved yet')).toBeOnTheScreen();
});

it('opens a damaged canvas and names what was set aside', async () => {
  const { connection } = await storeModel(createModel());
  await connection.execute(`UPDATE elements SET data = json_set(data, '$.type', 7)`);
  await renderApp({ tier: 'pro', services: { openDatabase: async () => connection } });

  await pressLabel('Open Landscape');
  await pressLabel("Set aside: can't be read, 1");

  expect(screen.getByText('Element “CRM”')).toBeOnTheScreen();
});

it("applies the chosen appearance to the system's own controls", async () => {
  const { services } = await renderApp();
  await pressLabel('Settings');

  await pressLabel('Dark');

  expect(services.systemTheme.setAppearance).toHaveBeenLastCalledWith('dark');
});

it('starts a queued text dialog with its own text', async () => {
  const { stores } = await renderApp();
  const request = { title: 'Rename', label: 'Name', confirmLabel: 'Done', maxLength: 80 };
  await act(async () => {
    void stores.feedback.getState().requestText({ ...request, initialValue: 'First' });
    void stores.feedback.getState().requestText({ ...request, initialValue: 'Second' });
  });

  await pressLabel('Done');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Second');
});

describe('the life cycle', () => {
  it('keeps a free canvas when the activity is recreated', async () => {
    const { recreateActivity } = await renderWithCanvases(['Landscape'], { tier: 'free' });

    await recreateActivity();

    expect(await screen.findByLabelText('Open Landscape')).toBeOnTheScreen();
  });

  it('does not interrupt a download when the activity is recreated', async () => {
    const { stores, services, recreateActivity } = await renderApp();
    services.llmFiles.startDownload = () => ({ result: new Promise(() => undefined) });
    await act(async () => void stores.deviceLlms.getState().addLlmFromUrl('https://a.example'));

    await recreateActivity();

    expect(stores.deviceLlms.getState().llms).toMatchObject([{ status: 'downloading' }]);
  });

  it('asks for the launch file once, also after a render error', async () => {
    const { stores, services } = await renderApp();
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
    await act(async () => stores.feedback.getState().showToast({ tone: 'info', title: {} }));

    await pressLabel('Back to canvases');

    await screen.findByLabelText('New canvas');
    expect(services.files.subscribeToOpenedFiles).toHaveBeenCalledTimes(1);
    consoleError.mockRestore();
  });

  it.each(['inactive', 'background'])('saves an edit when the app becomes %s', async (status) => {
    AppState.addEventListener.mockClear();
    const { stores, openModel } = await renderApp({ tier: 'pro' });
    const model = createModel();
    const editor = await openModel(model);

    const storedModel = await act(async () => {
      editor.getState().execute([{ type: 'updateElement', id: 'CRM', fields: { name: 'ERP' } }]);
      for (const [, listener] of [...AppState.addEventListener.mock.calls]) listener(status);
      await new Promise(setImmediate);
      return loadCanvas(stores.database, model.canvas.id);
    });

    expect(storedModel.elements.get('CRM').name).toBe('ERP');
  });
});

if (Platform.OS === 'android') {
  describe('the back button on the canvas list', () => {
    async function pressBack(tier) {
      await renderWithCanvases(['Landscape'], { tier });
      const exitApp = jest.spyOn(BackHandler, 'exitApp').mockReset();
      await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
      return exitApp;
    }

    it('closes the app when every canvas is saved', async () => {
      expect(await pressBack('pro')).toHaveBeenCalledTimes(1);
    });

    it.each([
      ['Close Lintel', 1],
      ['Keep working', 0],
    ])('warns of a free canvas, and "%s" exits %i times', async (label, exitCount) => {
      const exitApp = await pressBack('free');

      await pressLabel(label);

      expect(exitApp).toHaveBeenCalledTimes(exitCount);
    });

    it('dismisses its own warning', async () => {
      const exitApp = await pressBack('free');
      await screen.findByLabelText('Close Lintel');

      await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

      expect(screen.queryByLabelText('Close Lintel')).toBeNull();
      expect(exitApp).not.toHaveBeenCalled();
    });
  });
}
