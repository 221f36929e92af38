import { readFileSync } from 'node:fs';

import { createDevControls, type DevSettings } from '../../dev/devControls';
import { addWriteFailures } from '../../dev/services/failingConnection';
import { createFakeEntitlementService } from '../../dev/services/fakeEntitlement';
import { createFakeKeepAwake } from '../../dev/services/fakeKeepAwake';
import { createMemoryStore } from '../../dev/services/memoryStore';
import { createProviderStandIns } from '../../dev/services/providerStandIns';
import { createVoiceStandIns } from '../../dev/services/voiceStandIns';
import type { Services } from '../../src/services/services';
import { createAppStores } from '../../src/stores/appStores';
import { createFakeHardwareInput } from './fakeHardwareInput';
import { createLoopbackNetwork } from './loopbackNetwork';
import { openSqlJsConnection } from './sqlJsConnection';

export interface TestOptions extends Partial<DevSettings> {
  /** Replaces single services. Pass an earlier result's `services` to simulate a restart. */
  services?: Partial<Services>;
}

/** A real SQLite, the dev fakes, and Jest mocks for what only leaves the app. */
export async function createTestServices({
  services: overrides,
  ...devSettings
}: TestOptions = {}) {
  const controls = createDevControls(devSettings);
  const connection = await openSqlJsConnection();
  const services: Services = {
    entitlement: createFakeEntitlementService(controls),
    keyValueStore: createMemoryStore(),
    openDatabase: async () => addWriteFailures(connection, controls),
    files: {
      pickFile: jest.fn(),
      pickFiles: jest.fn(async () => []),
      subscribeToOpenedFiles: jest.fn(() => () => undefined),
    },
    clipboard: { readText: jest.fn(async () => '') },
    sharing: {
      shareFile: jest.fn(async () => undefined),
      deleteSharedFiles: jest.fn(async () => undefined),
    },
    printing: {
      printDocument: jest.fn(async () => undefined),
      createPdf: jest.fn(async () => Buffer.from('%PDF')),
    },
    screenCapture: { captureView: jest.fn(async () => readFileSync('assets/logo.png')) },
    haptics: { playFeedback: jest.fn() },
    hardwareInput: createFakeHardwareInput(),
    keepAwake: createFakeKeepAwake(),
    systemTheme: { setAppearance: jest.fn() },
    ...createProviderStandIns(createLoopbackNetwork()),
    ...createVoiceStandIns(),
    ...overrides,
  };
  return { services, controls, connection };
}

/** The app's stores, started, without a screen. */
export async function createTestStores(options: TestOptions = {}) {
  const context = await createTestServices(options);
  const stores = createAppStores(context.services);
  await stores.entitlement.getState().refreshEntitlement();
  await stores.library.getState().loadSummaries();

  async function setDevSettings(settings: Partial<DevSettings>) {
    context.controls.setState(settings);
    await stores.entitlement.getState().refreshEntitlement();
  }

  return { ...context, stores, setDevSettings };
}
