import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Services } from '../services/services';
import { deviceClipboard } from './clipboard';
import { deviceFiles } from './files';
import { deviceHaptics } from './haptics';
import { deviceHardwareInput } from './hardwareInput';
import { createDeviceKeepAwake } from './keepAwake';
import { devicePrinting } from './printing';
import { createDeviceProviderServices } from './providerServices';
import { deviceScreenCapture } from './screenCapture';
import { deviceSharing } from './sharing';
import { openSqliteConnection } from './sqliteConnection';
import { deviceSystemTheme } from './systemTheme';
import { createUnavailableEntitlementService } from './unavailableEntitlement';
import { createDeviceVoiceServices } from './voiceServices';

export function createDeviceServices(): Services {
  return {
    entitlement: createUnavailableEntitlementService(AsyncStorage),
    keyValueStore: AsyncStorage,
    openDatabase: openSqliteConnection,
    files: deviceFiles,
    clipboard: deviceClipboard,
    sharing: deviceSharing,
    printing: devicePrinting,
    screenCapture: deviceScreenCapture,
    haptics: deviceHaptics,
    hardwareInput: deviceHardwareInput,
    keepAwake: createDeviceKeepAwake(),
    systemTheme: deviceSystemTheme,
    ...createDeviceProviderServices(),
    ...createDeviceVoiceServices(),
  };
}
