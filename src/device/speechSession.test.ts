import { EventEmitter } from 'node:events';

import { startSpeechSession } from './speechSession';

const emitter = new EventEmitter();
const emitEvent = (name, event?) => emitter.emit(name, event);
const recognition = {
  start: jest.fn(),
  stop: jest.fn(),
  abort: jest.fn(),
  addListener(name, listener) {
    emitter.on(name, listener);
    return { remove: () => emitter.off(name, listener) };
  },
};

afterEach(() => {
  emitter.removeAllListeners();
  jest.clearAllMocks();
});

function startListening() {
  const options = { vocabulary: [], onResult: jest.fn(), onEnd: jest.fn() };
  return { ...options, session: startSpeechSession(recognition, { locale: 'en-GB' }, options) };
}

describe('a speech session', () => {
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
  ])('ends after the error %s with the failure %s', (error, failure) => {
    const { onEnd } = startListening();

    emitEvent('error', { error });
    emitEvent('end');

    expect(onEnd.mock.calls).toEqual([[failure]]);
  });

  it('releases the microphone and calls nothing back after an abort', () => {
    const { session, onEnd } = startListening();
    emitEvent('start');

    session.abort();
    emitEvent('end');

    expect(recognition.abort).toHaveBeenCalledTimes(1);
    expect(onEnd).not.toHaveBeenCalled();
  });

  it('ends without a failure when the recognizer ends it', () => {
    const { onEnd } = startListening();

    emitEvent('start');
    emitEvent('end');

    expect(onEnd.mock.calls).toEqual([[undefined]]);
  });

  it('ends when it is stopped before the recognizer has started', () => {
    const { session, onEnd } = startListening();

    session.stop();
    emitEvent('end');

    expect(onEnd).toHaveBeenCalledTimes(1);
  });

  it('ignores the late end of an aborted session', () => {
    startListening().session.abort();
    const { onEnd } = startListening();

    emitEvent('error', { error: 'aborted' });
    emitEvent('end');

    expect(onEnd).not.toHaveBeenCalled();
  });
});
