import type { ClipboardService } from './clipboard';
import type { SqlConnection } from './database';
import type { EntitlementService } from './entitlement';
import type { FileService } from './files';
import type { HapticsService } from './haptics';
import type { HardwareInputService } from './hardwareInput';
import type { KeepAwakeService } from './keepAwake';
import type { KeyValueStore } from './keyValueStore';
import type { ProviderServices } from './providerServices';
import type { PrintingService, ScreenCaptureService, SharingService } from './sharing';
import type { SystemThemeService } from './systemTheme';
import type { VoiceServices } from './voiceServices';

/** Everything outside the JavaScript runtime. The entry point hands it to App. */
export interface Services extends ProviderServices, VoiceServices {
  entitlement: EntitlementService;
  keyValueStore: KeyValueStore;
  openDatabase(): Promise<SqlConnection>;
  files: FileService;
  clipboard: ClipboardService;
  sharing: SharingService;
  printing: PrintingService;
  screenCapture: ScreenCaptureService;
  haptics: HapticsService;
  hardwareInput: HardwareInputService;
  keepAwake: KeepAwakeService;
  systemTheme: SystemThemeService;
}
