import { getDocumentAsync } from 'expo-document-picker';
import { Linking } from 'react-native';

import type { IncomingFile } from '../services/files';
import { deviceFiles } from './files';

const mockExistingUris = new Set<string>();

jest.mock('react-native', () => ({
  Linking: { getInitialURL: jest.fn(), addEventListener: jest.fn(() => ({ remove: jest.fn() })) },
}));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri: string) => ({
    name: decodeURIComponent(uri).split('/').at(-1),
    size: 3,
    exists: mockExistingUris.has(uri),
    delete: () => mockExistingUris.delete(uri),
  })),
}));

/** Subscribes one new listener `subscriptionCount` times, and lists the files that it receives. */
async function listOpenedFiles(
  launchUrl: string | null,
  subscriptionCount = 1,
): Promise<IncomingFile[]> {
  Linking.getInitialURL.mockResolvedValue(launchUrl);
  const files: IncomingFile[] = [];
  const listener = (file: IncomingFile) => files.push(file);
  for (let index = 0; index < subscriptionCount; index += 1)
    deviceFiles.subscribeToOpenedFiles(listener);
  await new Promise(setImmediate);
  return files;
}

function pickFileAt(uri: string): Promise<IncomingFile | undefined> {
  getDocumentAsync.mockResolvedValue({ assets: [{ uri, name: 'model.xml', size: null }] });
  return deviceFiles.pickFile();
}

it.each([
  ['file:///app/Inbox/My%20model.xml', 'My model.xml'],
  ['content://storage/document/primary%3Amodel.archimate', 'model.archimate'],
  ['content://mail/attachments/0.1', 'Shared file'],
])('reports the launch URL %s as the file "%s"', async (url, expectedName) => {
  expect(await listOpenedFiles(url)).toMatchObject([{ name: expectedName }]);
});

it('reports the launch file once to a listener that subscribes twice', async () => {
  expect(await listOpenedFiles('file:///app/Inbox/model.xml', 2)).toHaveLength(1);
});

it('reports the launch file of a second activity in the same runtime', async () => {
  await listOpenedFiles('content://files/first.xml');

  expect(await listOpenedFiles('content://files/second.xml')).toMatchObject([
    { name: 'second.xml' },
  ]);
});

it('ignores a link that is not a file', async () => {
  expect(await listOpenedFiles('lintel://canvas')).toEqual([]);
});

it('reports a file that is opened while the app runs', async () => {
  const files = await listOpenedFiles(null);
  const [, handleEvent] = Linking.addEventListener.mock.lastCall;

  handleEvent({ url: 'content://files/later.archimate' });

  expect(files).toMatchObject([{ name: 'later.archimate' }]);
});

it.each([
  ['file:///var/mobile/Containers/Data/Application/1A/Documents/Inbox/model.xml', false],
  ['file:///storage/emulated/0/Documents/Inbox/model.xml', true],
])('deletes an opened file only if iOS copied it: %s', async (url, isExpectedToRemain) => {
  mockExistingUris.add(url);
  const [file] = await listOpenedFiles(url);

  file.deleteCopy?.();

  expect(mockExistingUris.has(url)).toBe(isExpectedToRemain);
});

it("deletes the picker's cached copy", async () => {
  mockExistingUris.add('file:///cache/1.xml');

  (await pickFileAt('file:///cache/1.xml')).deleteCopy();

  expect(mockExistingUris.has('file:///cache/1.xml')).toBe(false);
});

it('measures a picked file whose provider reports no size', async () => {
  expect((await pickFileAt('file:///cache/2.xml')).byteCount).toBe(3);
});
