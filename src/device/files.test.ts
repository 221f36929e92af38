import type { IncomingFile } from '../services/files';

const mockLinking = {
  getInitialURL: jest.fn(),
  addEventListener: jest.fn(() => ({ remove: jest.fn() })),
};
const mockDelete = jest.fn();

jest.mock('react-native', () => ({ Linking: mockLinking }));
jest.mock('expo-document-picker', () => ({}));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri: string) => ({
    name: uri.split('/').at(-1),
    size: 3,
    bytes: async () => new Uint8Array(3),
    delete: mockDelete,
  })),
}));

/** Starts the app afresh with `launchUrl`, subscribes `subscriptionCount` times and lists the files. */
async function listOpenedFiles(
  launchUrl: string | null,
  subscriptionCount = 1,
): Promise<IncomingFile[]> {
  jest.resetModules();
  mockLinking.getInitialURL.mockResolvedValue(launchUrl);
  const { deviceFiles } = jest.requireActual('./files');
  const files: IncomingFile[] = [];
  for (let index = 0; index < subscriptionCount; index += 1)
    deviceFiles.subscribeToOpenedFiles((file) => files.push(file));
  await new Promise(setImmediate);
  return files;
}

it.each(['file:///app/Inbox/model.xml', 'content://mail/model.xml'])(
  'reports the file %s that launched the app',
  async (url) => {
    expect(await listOpenedFiles(url)).toMatchObject([{ name: 'model.xml' }]);
  },
);

it('reports the launching file only once', async () => {
  expect(await listOpenedFiles('file:///app/Inbox/model.xml', 2)).toMatchObject([
    { name: 'model.xml' },
  ]);
});

it('ignores a link that is not a file', async () => {
  expect(await listOpenedFiles('lintel://canvas')).toEqual([]);
});

it('reports a file that is opened while the app runs', async () => {
  const files = await listOpenedFiles(null);
  const [, handleEvent] = mockLinking.addEventListener.mock.lastCall;

  handleEvent({ url: 'content://files/later.archimate' });

  expect(files).toMatchObject([{ name: 'later.archimate' }]);
});

it.each([
  ['file:///var/mobile/Containers/Data/Application/1A/Documents/Inbox/model.xml', 1],
  ['file:///storage/emulated/0/Documents/Inbox/model.xml', 0],
])('deletes only the copy that iOS made, once it is read: %s', async (url, expectedDeleteCount) => {
  mockDelete.mockClear();
  const [file] = await listOpenedFiles(url);

  await file.readBytes();

  expect(mockDelete).toHaveBeenCalledTimes(expectedDeleteCount);
});
