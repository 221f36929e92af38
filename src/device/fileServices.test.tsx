import { createNativeError, nativeModules } from '../../test/support/nativeModules';

import { Directory, File, Paths } from 'expo-file-system';
import { Linking } from 'react-native';

import { CANCELED_PICK, preparePick, writeFile } from '../../test/support/nativeFiles';
import { deviceFiles } from './files';
import { deviceLlmFiles } from './llmFiles';
import { deviceSharing } from './sharing';

const { getDocumentAsync } = nativeModules.ExpoDocumentPicker;
const { shareAsync } = nativeModules.ExpoSharing;
const INBOX = 'file:///var/mobile/Containers/Data/Application/1A/Documents/Inbox';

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
