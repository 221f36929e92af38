import {
  findAndroidRecognizer,
  findIosRecognizer,
  type RecognitionCapabilities,
} from './speechRecognizer';

const LOCALES = ['en-GB', 'en-US', 'nl-NL'];
const ANDROID_RECIPIENT = "this device's speech service (usually Google)";

function createCapabilities({
  isAvailable = true,
  supportsOnDevice = true,
  installedLocales = LOCALES,
} = {}): RecognitionCapabilities {
  return {
    isRecognitionAvailable: () => isAvailable,
    supportsOnDeviceRecognition: () => supportsOnDevice,
    getSupportedLocales: async () => ({ locales: LOCALES, installedLocales }),
  };
}

describe('on iOS', () => {
  it.each(['en-GB', 'en-GB-u-hc-h23'])('stays on the device for the locale %s', async (locale) => {
    expect(await findIosRecognizer(createCapabilities(), locale, 'en-GB')).toEqual({
      locale: 'en-GB',
    });
  });

  it.each(['nl-NL', 'en-NL'])('names Apple for the device locale %s', async (locale) => {
    expect(await findIosRecognizer(createCapabilities(), locale, locale)).toEqual({
      locale: 'en-US',
      audioRecipient: 'Apple',
    });
  });

  it.each(['nl-NL', 'en-US', undefined])(
    'names Apple when the app is en-GB and the system language is %s',
    async (systemLanguage) => {
      expect(await findIosRecognizer(createCapabilities(), 'en-GB', systemLanguage)).toEqual({
        locale: 'en-GB',
        audioRecipient: 'Apple',
      });
    },
  );

  it('names Apple when the device has no on-device model', async () => {
    expect(
      await findIosRecognizer(createCapabilities({ supportsOnDevice: false }), 'en-GB', 'en-GB'),
    ).toEqual({ locale: 'en-GB', audioRecipient: 'Apple' });
  });

  it('finds nothing when recognition is unavailable', async () => {
    const capabilities = createCapabilities({ isAvailable: false, supportsOnDevice: false });

    expect(await findIosRecognizer(capabilities, 'en-GB', 'en-GB')).toBeUndefined();
  });
});

describe('on Android', () => {
  it('stays on the device with any installed English model', async () => {
    const capabilities = createCapabilities({ installedLocales: ['nl-NL', 'en-US'] });

    expect(await findAndroidRecognizer(capabilities, 'nl-NL', 33)).toEqual({ locale: 'en-US' });
  });

  it('offers the download when no English model is installed', async () => {
    const capabilities = createCapabilities({ installedLocales: ['nl-NL'] });

    expect(await findAndroidRecognizer(capabilities, 'en-GB', 33)).toEqual({
      locale: 'en-GB',
      audioRecipient: ANDROID_RECIPIENT,
      canInstallLanguage: true,
    });
  });

  it('names the speech service when the installed models cannot be listed', async () => {
    const capabilities = {
      ...createCapabilities(),
      getSupportedLocales: () => Promise.reject(new Error('error_14')),
    };

    expect(await findAndroidRecognizer(capabilities, 'en-GB', 33)).toMatchObject({
      locale: 'en-GB',
      audioRecipient: ANDROID_RECIPIENT,
    });
  });

  it('does not trust the on-device flag of Android 12', async () => {
    expect(await findAndroidRecognizer(createCapabilities(), 'en-GB', 32)).toEqual({
      locale: 'en-GB',
      audioRecipient: ANDROID_RECIPIENT,
      canInstallLanguage: false,
    });
  });

  it('finds nothing without a speech service', async () => {
    const capabilities = createCapabilities({ isAvailable: false, supportsOnDevice: false });

    expect(await findAndroidRecognizer(capabilities, 'en-GB', 34)).toBeUndefined();
  });
});
