import { deviceClipboard } from '../../src/device/clipboard';
import { createUnavailableEntitlementService } from '../../src/device/unavailableEntitlement';
import type { Services } from '../../src/services/services';
import { browserFiles } from './browserFiles';
import { browserHardwareInput } from './browserHardwareInput';
import { browserSharingServices } from './browserSharing';
import type { BrowserStorage } from './browserStorage';
import { createFakeKeepAwake } from './fakeKeepAwake';
import { createProviderStandIns } from './providerStandIns';
import { createVoiceStandIns } from './voiceStandIns';

/** The device's services where a browser supports them, and stand-ins for the others. */
export function createBrowserServices({ keyValueStore, openDatabase }: BrowserStorage): Services {
  return {
    entitlement: createUnavailableEntitlementService(keyValueStore),
    keyValueStore,
    openDatabase,
    files: browserFiles,
    clipboard: deviceClipboard,
    haptics: { playFeedback: () => undefined },
    hardwareInput: browserHardwareInput,
    keepAwake: createFakeKeepAwake(),
    systemTheme: { setAppearance: () => undefined },
    ...browserSharingServices,
    ...createProviderStandIns(),
    ...createVoiceStandIns(),
  };
}
