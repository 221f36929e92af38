import { createNativeError, nativeModules, nativeViewShot } from '../../test/support/nativeModules';

import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { File, Paths } from 'expo-file-system';
import { AppState } from 'react-native';

import { PROVIDER_LABELS } from '../api/providerCatalog';
import { getKeyRef } from '../storage/apiKeyRepository';
import { createDeviceKeepAwake } from './keepAwake';
import { devicePrinting } from './printing';
import { createDeviceProviderServices } from './providerServices';
import { deviceScreenCapture } from './screenCapture';

jest.mock('llama.rn', () => ({}));

describe('printing', () => {
  const { print, printToFileAsync } = nativeModules.ExpoPrint;
  const PAGE = { html: '<p>Harbour</p>', orientation: 'landscape' };
  const PDF_URI = `${Paths.cache.uri}Print/1.pdf`;

  it('passes the page with its size and margins', async () => {
    await devicePrinting.printDocument(PAGE);

    expect(print).toHaveBeenCalledWith({
      ...PAGE,
      width: 842,
      height: 595,
      margins: { top: 36, right: 36, bottom: 36, left: 36 },
    });
  });

  it('resolves when the user closes the dialog', async () => {
    print.mockRejectedValue(createNativeError('ERR_PRINT_INCOMPLETE'));

    await expect(devicePrinting.printDocument(PAGE)).resolves.toBeUndefined();
  });

  it('rejects when the job fails', async () => {
    print.mockRejectedValue(createNativeError('ERR_PRINTING_JOB_FAILED'));

    await expect(devicePrinting.printDocument(PAGE)).rejects.toThrow('JOB_FAILED');
  });

  it('returns the bytes of a PDF and leaves no file behind', async () => {
    const file = new File(PDF_URI);
    file.create({ intermediates: true });
    file.write('%PDF');
    printToFileAsync.mockResolvedValue({ uri: PDF_URI, numberOfPages: 1 });

    const bytes = await devicePrinting.createPdf(PAGE);

    expect([...bytes]).toEqual([37, 80, 68, 70]);
    expect(file.exists).toBe(false);
  });
});

describe('a screen capture', () => {
  const VIEW_REF = { current: 42 };

  it('is returned as bytes', async () => {
    nativeViewShot.captureRef.mockResolvedValue('iVBORw==');

    const bytes = await deviceScreenCapture.captureView(VIEW_REF);

    expect([...bytes]).toEqual([137, 80, 78, 71]);
  });

  it('needs no temporary file', async () => {
    nativeViewShot.captureRef.mockResolvedValue('iVBORw==');

    await deviceScreenCapture.captureView(VIEW_REF);

    expect(nativeViewShot.captureRef.mock.lastCall).toMatchObject([
      42,
      { format: 'png', result: 'base64' },
    ]);
  });

  it('rejects when the view cannot be drawn', async () => {
    nativeViewShot.captureRef.mockRejectedValue(new Error('Failed to capture view snapshot'));

    await expect(deviceScreenCapture.captureView(VIEW_REF)).rejects.toThrow('Failed to capture');
  });
});

describe('the secure store', () => {
  const native = nativeModules.ExpoSecureStore;
  const { secureStore } = createDeviceProviderServices();
  const THIS_DEVICE_ONLY = { keychainAccessible: native.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

  it.each(Object.keys(PROVIDER_LABELS))('keeps the key of %s on this device', async (kind) => {
    await secureStore.setItem(getKeyRef(kind), 'secret');

    expect(native.setValueWithKeyAsync.mock.calls).toEqual([
      ['secret', getKeyRef(kind), THIS_DEVICE_ONLY],
    ]);
  });

  it('returns null for a key that a backup did not restore', async () => {
    native.getValueWithKeyAsync.mockResolvedValue(null);

    expect(await secureStore.getItem('key')).toBeNull();
  });

  it('rejects when the keychain is locked', async () => {
    native.getValueWithKeyAsync.mockRejectedValue(createNativeError('ERR_KEY_CHAIN'));

    await expect(secureStore.getItem('key')).rejects.toThrow('ERR_KEY_CHAIN');
  });

  it('deletes a key', async () => {
    await secureStore.removeItem('key');

    expect(native.deleteValueWithKeyAsync).toHaveBeenCalledWith('key', THIS_DEVICE_ONLY);
  });
});

it.each([
  [{ isConnected: false }, false],
  [{ isConnected: true, isInternetReachable: false }, true],
  [{}, true],
])('takes the network state %j as connected: %s', async (state, isExpectedConnected) => {
  nativeModules.ExpoNetwork.getNetworkStateAsync.mockResolvedValue(state);

  expect(await createDeviceProviderServices().network.isConnected()).toBe(isExpectedConnected);
});

describe('keeping the screen awake', () => {
  const { activate, deactivate } = nativeModules.ExpoKeepAwake;

  it('lasts until the last lock is released', () => {
    const keepAwake = createDeviceKeepAwake();
    const [releaseFirst, releaseSecond] = [keepAwake.acquireLock(), keepAwake.acquireLock()];

    releaseFirst();
    releaseFirst();
    const earlyCallCount = deactivate.mock.calls.length;
    releaseSecond();

    expect(earlyCallCount).toBe(0);
    expect(deactivate).toHaveBeenCalledTimes(1);
  });

  it('is applied again to the next activity after a rejection', async () => {
    activate.mockRejectedValueOnce(createNativeError('ERR_MISSING_ACTIVITY'));
    createDeviceKeepAwake().acquireLock();
    await new Promise(setImmediate);

    AppState.addEventListener.mock.lastCall[1]('active');

    expect(activate).toHaveBeenCalledTimes(2);
  });
});

describe('text decoding', () => {
  it("runs beside Expo's TextDecoder, which reads only UTF-8", () => {
    expect(() => new TextDecoder('utf-16le')).toThrow(RangeError);
  });

  it.each([
    ['utf-8', [0xef, 0xbb, 0xbf, 0xc3, 0xa9, 0xe2, 0x82, 0xac]],
    ['utf-16le', [0xff, 0xfe, 0xe9, 0x00, 0xac, 0x20]],
    ['utf-16be', [0xfe, 0xff, 0x00, 0xe9, 0x20, 0xac]],
    ['windows-1252', [0xe9, 0x80]],
  ])('reads %s', (encoding, bytes) => {
    expect(legacyHookDecode(Uint8Array.from(bytes), encoding)).toBe('é€');
  });
});
