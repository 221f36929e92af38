import { createNativeError, nativeModules, nativeViewShot } from '../../test/support/nativeModules';

import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { AppState, Platform, Settings } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { PROVIDER_LABELS } from '../api/providerCatalog';
import { getKeyRef } from '../storage/apiKeyRepository';
import { deviceHardwareInput } from './hardwareInput';
import { createDeviceKeepAwake } from './keepAwake';
import { devicePrinting } from './printing';
import { createDeviceProviderServices } from './providerServices';
import { deviceScreenCapture } from './screenCapture';
import { createDeviceVoiceServices } from './voiceServices';

jest.mock('llama.rn', () => ({}));
jest.mock('react-native/Libraries/Settings/Settings', () => ({ default: { get: jest.fn() } }));

describe('the key listener', () => {
  const { KeyListener } = deviceHardwareInput;
  const { startListening, stopListening, addListener } = nativeModules.ExpoKeyEvent;

  beforeEach(() => addListener.mockReturnValue({ remove: jest.fn() }));

  it('reports Control as the command modifier', () => {
    const onKey = jest.fn();
    const { unmount } = render(<KeyListener onKey={onKey} />);
    const [, emitKeyPress] = addListener.mock.calls.find(([name]) => name === 'onKeyPress');

    act(() => emitKeyPress({ key: Platform.OS === 'ios' ? '29' : '54', ctrlKey: true }));

    expect(onKey).toHaveBeenCalledWith(
      expect.objectContaining({ phase: 'down', code: 'KeyZ', hasCommand: true }),
    );
    unmount();
  });

  it('holds the key focus only while it is mounted', async () => {
    const { unmount } = render(<KeyListener onKey={jest.fn()} />);
    await waitFor(() => expect(startListening).toHaveBeenCalledTimes(1));

    unmount();

    expect(stopListening).toHaveBeenCalledTimes(1);
  });
});

describe('the pointer area', () => {
  const { PointerArea } = deviceHardwareInput;

  function renderPointerArea() {
    const onScroll = jest.fn();
    render(<PointerArea onScroll={onScroll} onStylus={jest.fn()} />);
    return onScroll;
  }

  /** Begins and activates the gesture with `fields`, and then updates it with `change`. */
  function fireGesture(testId: string, fields: object, change: object): Promise<void> {
    const events = [fields, fields, { ...fields, ...change }];
    return act(async () => fireGestureHandler(getByGestureTestId(testId), events));
  }

  if (Platform.OS === 'android') {
    it('moves the content against the direction of the wheel', () => {
      const onScroll = renderPointerArea();

      fireEvent(screen.getByTestId('pointer-area'), 'mouseWheel', {
        nativeEvent: { x: 10, y: 20, notchesRight: 1, notchesUp: 2 },
      });

      expect(onScroll.mock.calls).toEqual([
        [{ point: { x: 10, y: 20 }, offset: { x: -64, y: 128 }, scale: 1 }],
      ]);
    });
  } else {
    it("reports a trackpad's pan as an offset", async () => {
      const onScroll = renderPointerArea();

      await fireGesture(
        'trackpad-pan',
        { numberOfPointers: 0, x: 10, y: 20, translationX: 0, translationY: 0 },
        { translationX: 5, translationY: -30 },
      );

      expect(onScroll).toHaveBeenLastCalledWith({
        point: { x: 10, y: 20 },
        offset: { x: 5, y: -30 },
        scale: 1,
      });
    });

    it("reports a trackpad's pinch as a scale about the pointer", async () => {
      const onScroll = renderPointerArea();

      await fireGesture(
        'trackpad-pinch',
        { numberOfPointers: 0, focalX: 10, focalY: 20, scale: 1 },
        { scale: 1.5 },
      );

      expect(onScroll).toHaveBeenLastCalledWith({
        point: { x: 10, y: 20 },
        offset: { x: 0, y: 0 },
        scale: 1.5,
      });
    });

    it('leaves the pan and the pinch of fingers to the canvas', async () => {
      const onScroll = renderPointerArea();

      await fireGesture('trackpad-pan', { numberOfPointers: 1 }, { translationX: 5 });
      await fireGesture('trackpad-pinch', { numberOfPointers: 2 }, { scale: 1.5 });

      expect(onScroll).not.toHaveBeenCalled();
    });
  }
});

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

describe('speech', () => {
  const native = nativeModules.ExpoSpeechRecognition;
  const { speech } = createDeviceVoiceServices();
  const ON_DEVICE = { locale: 'en-GB' };
  const NETWORK = { locale: 'en-GB', audioRecipient: 'Apple' };
  const emitEvent = (name, event?) => ExpoSpeechRecognitionModule.emit(name, event);

  afterEach(() => emitEvent('end'));

  function startListening(recognizer = ON_DEVICE) {
    const options = { vocabulary: [], onResult: jest.fn(), onEnd: jest.fn() };
    return { ...options, session: speech.startListening(recognizer, options) };
  }

  if (Platform.OS === 'ios') {
    it.each([
      [['en-US', 'es-US'], undefined],
      [['es-US', 'en-US'], 'Apple'],
      [undefined, 'Apple'],
    ])('with the system languages %j goes to %s', async (languages, expectedRecipient) => {
      const dateFormat = jest.spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions');
      dateFormat.mockReturnValueOnce({ locale: 'en-US' });
      Settings.get.mockImplementation((key) => (key === 'AppleLanguages' ? languages : undefined));
      native.getSupportedLocales.mockResolvedValue({ locales: ['en-US', 'es-US'] });
      native.supportsOnDeviceRecognition.mockReturnValue(true);
      native.isRecognitionAvailable.mockReturnValue(true);

      expect((await speech.findRecognizer()).audioRecipient).toBe(expectedRecipient);
    });
  }

  it.each([
    [ON_DEVICE, 'requestMicrophonePermissionsAsync'],
    [NETWORK, 'requestPermissionsAsync'],
  ])('with %j reports the refusal of %s', async (recognizer, method) => {
    native[method].mockResolvedValue({ granted: false, status: 'denied', canAskAgain: false });

    expect(await speech.requestPermission(recognizer)).toBe('refused');
  });

  it('requires on-device recognition, in the checked locale, when it is promised', () => {
    startListening();

    expect(native.start).toHaveBeenLastCalledWith(
      expect.objectContaining({ lang: 'en-GB', requiresOnDeviceRecognition: true }),
    );
  });

  it('delivers the first alternative of a result that follows a stop', () => {
    const { onResult, session } = startListening();

    session.stop();
    emitEvent('result', { results: [{ transcript: 'CRM' }, { transcript: 'Sea' }], isFinal: true });

    expect(onResult.mock.calls).toEqual([['CRM', true]]);
  });

  it('ignores a result without alternatives', () => {
    const { onResult } = startListening();

    emitEvent('result', { results: [], isFinal: true });

    expect(onResult).not.toHaveBeenCalled();
  });

  it.each([
    ['not-allowed', 'permissionRefused'],
    ['no-speech', 'nothingHeard'],
    ['language-not-supported', 'unavailable'],
    ['network', 'network'],
    ['audio-capture', 'interrupted'],
    ['aborted', undefined],
  ])('ends after the error %s with the failure %s', (error, failure) => {
    const { onEnd } = startListening();

    emitEvent('error', { error });
    emitEvent('end');

    expect(onEnd.mock.calls).toEqual([[failure]]);
  });

  it('releases the microphone and calls nothing back after an abort', () => {
    const { session, onEnd } = startListening();

    session.abort();
    emitEvent('end');

    expect(native.abort).toHaveBeenCalledTimes(1);
    expect(onEnd).not.toHaveBeenCalled();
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
