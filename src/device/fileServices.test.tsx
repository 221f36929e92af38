import {
  createNativeError,
  nativeFileSystem,
  nativeModules,
} from '../../test/support/nativeModules';

import { Directory, File, Paths } from 'expo-file-system';
import { Linking, Platform } from 'react-native';

import { classifyDownloadError } from '../api/onDevice/llmInstallation';
import { deviceFiles } from './files';
import { deviceLlmFiles } from './llmFiles';
import { deviceSharing } from './sharing';

const { getDocumentAsync } = nativeModules.ExpoDocumentPicker;
const { shareAsync } = nativeModules.ExpoSharing;
const { FileSystemDownloadTask } = nativeFileSystem;
const INBOX = 'file:///var/mobile/Containers/Data/Application/1A/Documents/Inbox';
const CANCELED_PICK = { canceled: true, assets: null };
const isAndroid = Platform.OS === 'android';

function writeFile(uri: string, content = 'abc'): File {
  const file = new File(uri);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  return file;
}

/** Makes the next picker return a cached copy of each file, with no size, as some providers do. */
function preparePick(...names: string[]): File[] {
  const copies = names.map((name, index) => writeFile(`${Paths.cache.uri}picker/${index}`, name));
  const assets = copies.map(({ uri }, index) => ({ uri, name: names[index], size: null }));
  getDocumentAsync.mockResolvedValue({ canceled: false, assets });
  return copies;
}

describe('the document picker', () => {
  it('returns the name of a file', async () => {
    preparePick('a.xml');

    const file = await deviceFiles.pickFile();

    expect(file.name).toBe('a.xml');
  });

  it('returns the size of a file', async () => {
    preparePick('a.xml');

    const file = await deviceFiles.pickFile();

    expect(file.byteCount).toBe(5);
  });

  it('returns the bytes of a file', async () => {
    preparePick('a.xml');

    const file = await deviceFiles.pickFile();

    expect((await file.readBytes())[0]).toBe(97);
  });

  it('returns several files', async () => {
    preparePick('elements.csv', 'relations.csv');

    const files = await deviceFiles.pickFiles();

    expect(files.map(({ name }) => name)).toEqual(['elements.csv', 'relations.csv']);
  });

  it('allows several files of any type', async () => {
    preparePick('elements.csv', 'relations.csv');

    await deviceFiles.pickFiles();

    expect(getDocumentAsync.mock.lastCall[0]).toMatchObject({ multiple: true, type: ['*/*'] });
  });

  it('returns no file when it is cancelled', async () => {
    getDocumentAsync.mockResolvedValue(CANCELED_PICK);

    expect(await deviceFiles.pickFile()).toBeUndefined();
  });

  it('returns an empty list when a multiple pick is cancelled', async () => {
    getDocumentAsync.mockResolvedValue(CANCELED_PICK);

    expect(await deviceFiles.pickFiles()).toEqual([]);
  });

  it('rejects when the provider cannot deliver the file', async () => {
    getDocumentAsync.mockRejectedValue(createNativeError('ERR_FAILED_TO_READ_DOCUMENT'));

    await expect(deviceFiles.pickFile()).rejects.toThrow('ERR_FAILED_TO_READ_DOCUMENT');
  });

  it('deletes its cached copy', async () => {
    const [copy] = preparePick('a.xml');

    (await deviceFiles.pickFile()).deleteCopy();

    expect(copy.exists).toBe(false);
  });
});

describe('"Open with"', () => {
  function emitUrl(url: string): void {
    Linking.addEventListener.mock.lastCall[1]({ url });
  }

  /** `earlyUrl` arrives as an event before the initial URL is known. */
  async function launchWith(launchUrl: string | null, earlyUrl?: string) {
    Linking.getInitialURL.mockResolvedValue(launchUrl);
    const files = [];
    deviceFiles.subscribeToOpenedFiles((file) => files.push(file));
    if (earlyUrl) emitUrl(earlyUrl);
    await new Promise(setImmediate);
    return files;
  }

  it.each([
    ['file:///app/My%20model.xml', 'My model.xml'],
    ['content://storage/document/primary%3Amodel.archimate', 'model.archimate'],
    ['content://mail/attachments/0.1', 'Shared file'],
  ])('reports the launch URL %s as the file "%s"', async (url, expectedName) => {
    expect(await launchWith(url)).toMatchObject([{ name: expectedName }]);
  });

  it('reports a file once that is both an event and the initial URL', async () => {
    expect(await launchWith('content://files/a.xml', 'content://files/a.xml')).toHaveLength(1);
  });

  it('reports the launch file of a second activity in the same runtime', async () => {
    await launchWith('content://files/first.xml');

    expect(await launchWith('content://files/second.xml')).toMatchObject([{ name: 'second.xml' }]);
  });

  it('does not report an imported Inbox copy to a reconnected scene', async () => {
    const { uri } = writeFile(`${INBOX}/model.xml`);
    const [file] = await launchWith(uri);

    file.deleteCopy();

    expect(await launchWith(uri)).toEqual([]);
  });

  it('ignores a link that is not a file', async () => {
    expect(await launchWith('lintel://canvas')).toEqual([]);
  });

  it('reports a file each time that it is opened while the app runs', async () => {
    const files = await launchWith('content://files/a.xml');

    emitUrl('content://files/a.xml');

    expect(files).toHaveLength(2);
  });

  it("does not delete the user's own file", async () => {
    const original = writeFile('file:///storage/emulated/0/Documents/Inbox/model.xml');
    const [file] = await launchWith(original.uri);

    file.deleteCopy?.();

    expect(original.exists).toBe(true);
  });

  it('rejects the read of a file that has gone', async () => {
    const [file] = await launchWith('content://files/gone.xml');

    await expect(file.readBytes()).rejects.toThrow();
  });
});

describe('sharing', () => {
  const EXPORT = { title: 'Harbour', format: 'xml', content: '<model>é</model>' };

  async function shareFile(file = EXPORT, anchor?): Promise<File> {
    await deviceSharing.shareFile(file, anchor);
    return new File(shareAsync.mock.lastCall[0]);
  }

  it('hands over a file under a safe name', async () => {
    const file = await shareFile({ ...EXPORT, title: '../Harbour' });

    expect(file.name).toBe('Harbour.xml');
  });

  it('hands over text as UTF-8', async () => {
    const file = await shareFile({ ...EXPORT, title: '../Harbour' });

    expect(await file.text()).toBe('<model>é</model>');
  });

  it('hands over bytes unchanged', async () => {
    const file = await shareFile({ ...EXPORT, format: 'zip', content: Uint8Array.of(80, 0, 255) });

    expect([...(await file.bytes())]).toEqual([80, 0, 255]);
  });

  it("passes the format's types and the iPad's anchor", async () => {
    const anchor = { x: 1, y: 2, width: 44, height: 44 };

    await shareFile({ ...EXPORT, format: 'pdf' }, anchor);

    expect(shareAsync.mock.lastCall[1]).toMatchObject({
      mimeType: 'application/pdf',
      UTI: 'com.adobe.pdf',
      anchor,
    });
  });

  it('does not overwrite a file that an earlier receiver can read', async () => {
    const firstFile = await shareFile();

    await shareFile({ ...EXPORT, content: 'later' });

    expect(await firstFile.text()).toBe('<model>é</model>');
  });

  it('rejects and keeps no file when the share sheet cannot open', async () => {
    shareAsync.mockRejectedValue(createNativeError('ERR_SHARING_IN_PROGRESS'));

    await expect(shareFile()).rejects.toThrow('ERR_SHARING_IN_PROGRESS');

    expect(new File(shareAsync.mock.lastCall[0]).exists).toBe(false);
  });

  it('deletes every shared file, and no model file', async () => {
    writeFile(deviceLlmFiles.getUri('a.gguf'));
    await shareFile();
    await shareFile({ ...EXPORT, format: 'png' });

    await deviceSharing.deleteSharedFiles();

    expect(new Directory(Paths.cache).list().map(({ name }) => name)).toEqual(['models']);
  });

  it('has nothing to delete on a first launch', async () => {
    await expect(deviceSharing.deleteSharedFiles()).resolves.toBeUndefined();
  });
});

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
