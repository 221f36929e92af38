import type { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';

import { logRejection } from '../logging/log';
import type { SpeechRecognizer } from '../services/voiceServices';

export type RecognitionCapabilities = Pick<
  typeof ExpoSpeechRecognitionModule,
  'isRecognitionAvailable' | 'supportsOnDeviceRecognition' | 'getSupportedLocales'
>;

const DEFAULT_LOCALE = 'en-US';
const ANDROID_RECIPIENT = "this device's speech service (usually Google)";

/** Android 13. Earlier versions treat on-device recognition as a preference only. */
const MIN_ON_DEVICE_API_LEVEL = 33;

/** The phrase parser reads English, so only English locales qualify. */
function findEnglishLocale(locales: readonly string[], deviceLocale: string): string | undefined {
  return locales.find(
    (locale) => locale.startsWith('en-') && `${deviceLocale}-`.startsWith(`${locale}-`),
  );
}

/**
 * iOS silently ignores `requiresOnDeviceRecognition` for a locale without an on-device model, and
 * reports support only for its default speech locale, which it does not name. That default follows
 * `systemLanguage`, the user's first language. `appLocale` does not: Lintel is English only, so a
 * Spanish-language device in the US reports en-US. The answer is trusted only where both agree.
 */
export async function findIosRecognizer(
  recognition: RecognitionCapabilities,
  appLocale: string,
  systemLanguage: string | undefined,
): Promise<SpeechRecognizer | undefined> {
  const { locales } = await recognition.getSupportedLocales({});
  const locale = findEnglishLocale(locales, appLocale);
  if (locale && locale === systemLanguage && recognition.supportsOnDeviceRecognition())
    return { locale };
  if (!recognition.isRecognitionAvailable()) return undefined;
  return { locale: locale ?? DEFAULT_LOCALE, audioRecipient: 'Apple' };
}

/** Android recognizes on the device only with a language model that is already installed. */
export async function findAndroidRecognizer(
  recognition: RecognitionCapabilities,
  deviceLocale: string,
  apiLevel: number,
): Promise<SpeechRecognizer | undefined> {
  const hasOnDeviceService =
    apiLevel >= MIN_ON_DEVICE_API_LEVEL && recognition.supportsOnDeviceRecognition();
  const networkSupport = { locales: [deviceLocale], installedLocales: [] };
  // An on-device service that cannot list its models rejects, but the network service still works.
  const onDeviceSupport = hasOnDeviceService
    ? await recognition.getSupportedLocales({}).catch(logRejection('Listing speech models failed'))
    : undefined;
  const { locales, installedLocales } = onDeviceSupport ?? networkSupport;

  const installedLocale =
    findEnglishLocale(installedLocales, deviceLocale) ??
    installedLocales.find((locale) => locale.startsWith('en-'));
  if (installedLocale) return { locale: installedLocale };
  if (!recognition.isRecognitionAvailable()) return undefined;
  return {
    locale: findEnglishLocale(locales, deviceLocale) ?? DEFAULT_LOCALE,
    audioRecipient: ANDROID_RECIPIENT,
    canInstallLanguage: hasOnDeviceService,
  };
}
