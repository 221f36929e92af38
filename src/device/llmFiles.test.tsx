import {
  createNativeError,
  nativeFileSystem,
  nativeModules,
} from '../../test/support/nativeModules';

import { Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { CANCELED_PICK, preparePick, writeFile } from '../../test/support/nativeFiles';
import { classifyDownloadError } from '../api/onDevice/llmInstallation';
import { deviceLlmFiles } from './llmFiles';

const { getDocumentAsync } = nativeModules.ExpoDocumentPicker;
const { FileSystemDownloadTask } = nativeFileSystem;
const isAndroid = Platform.OS === 'android';

describe('a model download', () => {
  const FILE_NAME = 'a.part';
  const URL = 'https://models.example/a.gguf';

  afterEach(() => jest.restoreAllMocks());

  /** The native task stays pending until the test settles it. */
  function startDownload(resumeData?: string) {
    const nativeCall = {};
    for (const method of ['start', 'resume']) {
      jest.spyOn(FileSystemDownloadTask.prototype, method).mockImplementation(function (...args) {
        return new Promise((resolve, reject) =>
          Object.assign(nativeCall, { task: this, method, args, resolve, reject }),
        );
      });
    }
    const onProgress = jest.fn();
    const request = { url: URL, fileName: FILE_NAME, resumeData, onProgress };
    return { download: deviceLlmFiles.startDownload(request), nativeCall, onProgress };
  }

  it('completes when the native call resolves', async () => {
    const { download, nativeCall } = startDownload();

    nativeCall.resolve(nativeCall.args[1].uri);

    expect(await download.result).toBe('completed');
  });

  it('is written to the model directory', async () => {
    const { nativeCall } = startDownload();

    nativeCall.resolve(nativeCall.args[1].uri);

    expect(nativeCall.args[1].uri).toEqual(`${Paths.cache.uri}models/a.part`);
  });

  it.each([
    [{ bytesWritten: 5n, totalBytes: 9n }, [5, 9]],
    [{ bytesWritten: 5, totalBytes: -1 }, [5, undefined]],
  ])('reports progress event %# in numbers', (event, expectedArguments) => {
    const { nativeCall, onProgress } = startDownload();

    nativeCall.task.emit('progress', event);

    expect(onProgress.mock.calls).toEqual([expectedArguments]);
  });

  it('returns the resume data of a pause', async () => {
    const { download, nativeCall } = startDownload();

    const pausing = download.pause();
    nativeCall.resolve(null);

    expect(await pausing).toBe('mock-resume-data');
    expect(await download.result).toBe('paused');
  });

  it('reports no progress after it is cancelled', async () => {
    const { download, nativeCall, onProgress } = startDownload();

    download.cancel();
    nativeCall.task.emit('progress', { bytesWritten: 5, totalBytes: 9 });

    expect(onProgress).not.toHaveBeenCalled();
  });

  it.each([
    ['Unable to download a file: HTTP 404', { code: 'httpError', status: 404 }],
    ['Unable to download a file: server returned HTTP 503', { code: 'httpError', status: 503 }],
    ['Unable to download a file: unexpected end of stream', { code: 'interrupted' }],
  ])('classifies the error "%s"', async (message, expectedFailure) => {
    const { download, nativeCall } = startDownload();

    nativeCall.reject(createNativeError('ERR_UNABLE_TO_DOWNLOAD', message));

    expect(await download.result.catch(classifyDownloadError)).toEqual(expectedFailure);
  });

  it('can be recovered from a partial file on Android only', () => {
    writeFile(deviceLlmFiles.getUri(FILE_NAME), '12345');

    expect(deviceLlmFiles.recoverResumeData(FILE_NAME)).toBe(isAndroid ? '5' : undefined);
  });

  it("resumes at the partial file's end on Android, and from the stored data on iOS", () => {
    writeFile(deviceLlmFiles.getUri(FILE_NAME), '12345');

    const { nativeCall } = startDownload('900');

    expect(nativeCall.method).toBe('resume');
    expect(nativeCall.args[2]).toEqual(isAndroid ? '5' : '900');
  });

  it('starts again on Android when the system has purged the partial file', () => {
    expect(startDownload('900').nativeCall.method).toBe(isAndroid ? 'start' : 'resume');
  });
});

describe('a picked model file', () => {
  it('can be read from the model directory', async () => {
    preparePick('GGUF.gguf');

    await (await deviceLlmFiles.pickFile()).copyTo('a.part');
    deviceLlmFiles.renameFile('a.part', 'a.gguf');

    expect([...(await deviceLlmFiles.readPrefix('a.gguf', 2))]).toEqual([71, 71]);
  });

  it("leaves Android's original, and not iOS's temporary copy", async () => {
    const [source] = preparePick('a.gguf');

    await (await deviceLlmFiles.pickFile()).copyTo('a.part');

    expect(source.exists).toBe(isAndroid);
  });

  it('is undefined when the picker is cancelled', async () => {
    getDocumentAsync.mockResolvedValue(CANCELED_PICK);

    expect(await deviceLlmFiles.pickFile()).toBeUndefined();
  });
});
