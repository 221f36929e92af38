import { createTestStores } from '../../test/support/testServices';
import { savePendingState } from '../stores/appRuntime';
import { installUncaughtErrorHandler } from './uncaughtErrors';

const ERROR = new TypeError('x is not a function');

/** Resolves with the arguments of React Native's handler, once that is called. */
function reportFatalError(stores): Promise<unknown[]> {
  return new Promise((resolve) => {
    let handler = (...parameters) => resolve(parameters);
    globalThis.ErrorUtils = {
      getGlobalHandler: () => handler,
      setGlobalHandler: (nextHandler) => (handler = nextHandler),
    };
    installUncaughtErrorHandler(() => savePendingState(stores));
    handler(ERROR, true);
  });
}

afterEach(() => {
  jest.useRealTimers();
  delete globalThis.ErrorUtils;
});

it("stores a fatal error in the log before React Native's handler runs", async () => {
  const { stores, services } = await createTestStores();
  jest.useFakeTimers();

  await reportFatalError(stores);

  expect(await services.keyValueStore.getItem('lintel.log')).toContain(
    'TypeError: is not a function',
  );
});

it("calls React Native's handler when saving never ends", async () => {
  const { stores } = await createTestStores();
  stores.library.setState({ saveAllCanvases: () => new Promise(() => undefined) });
  jest.useFakeTimers();

  const report = reportFatalError(stores);
  await jest.advanceTimersByTimeAsync(1000);

  expect(await report).toEqual([ERROR, true]);
});
