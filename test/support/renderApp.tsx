import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Dimensions, View } from 'react-native';

import { AutomationBridge, type Automation } from '../../dev/AutomationBridge';
import type { DevSettings } from '../../dev/devControls';
import { App } from '../../src/App';
import type { Model } from '../../src/model/records';
import { startAppRuntime } from '../../src/stores/appRuntime';
import { createTestServices, type TestOptions } from './testServices';

const WINDOW_SIZES = {
  landscape: { width: 1194, height: 834 },
  phone: { width: 390, height: 844 },
};

/** Presses the topmost control with this accessibility label, once there is one. */
export async function pressLabel(label: string | RegExp): Promise<void> {
  const control = (await screen.findAllByLabelText(label)).at(-1);
  await act(async () => void fireEvent.press(control));
}

/** Renders the whole app on test services and waits for the canvas list. */
export async function renderApp({
  size = 'landscape',
  ...options
}: TestOptions & { size?: keyof typeof WINDOW_SIZES } = {}) {
  // Every test draws the tiles and previews anew, at a cost that grows with the square of `scale`.
  const metrics = { ...WINDOW_SIZES[size], scale: 1, fontScale: 1 };
  Dimensions.set({ window: metrics, screen: metrics });
  const context = await createTestServices(options);
  const runtime = startAppRuntime(context.services);
  const { stores } = runtime;

  const createTree = (key: string) => (
    <App key={key} runtime={runtime}>
      <AutomationBridge controls={context.controls} />
    </App>
  );
  // Queries need a root view that outlasts a recreation.
  render(createTree('first'), { wrapper: View });
  const getAutomation = (): Automation => globalThis.lintel;
  await waitFor(() => {
    expect(getAutomation()?.controls).toBe(context.controls);
    expect(stores.library.getState().status).not.toBe('loading');
  });

  return {
    ...context,
    stores,

    /** As Android does after a change of font size or language: a new tree in the same process. */
    recreateActivity: () => screen.rerenderAsync(createTree('recreated')),

    async setDevSettings(settings: Partial<DevSettings>) {
      context.controls.setState(settings);
      await act(() => stores.entitlement.getState().refreshEntitlement());
    },

    /** Adds the model to the list, opens it by its card and returns its editor store. */
    async openModel(model: Model) {
      await act(async () => void stores.library.getState().addCanvas(model));
      await pressLabel(`Open ${model.canvas.name}`);
      return act(() => stores.library.getState().openCanvas(model.canvas.id));
    },
  };
}
