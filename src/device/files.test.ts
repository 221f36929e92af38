const mockLinking = {
  getInitialURL: jest.fn(),
  addEventListener: jest.fn(() => ({ remove: jest.fn() })),
};

jest.mock('react-native', () => ({ Linking: mockLinking }));
jest.mock('expo-document-picker', () => ({}));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri: string) => ({ name: uri.split('/').at(-1), size: 3 })),
}));

/** Starts the app afresh with `launchUrl`, subscribes `subscriptionCount` times and lists the files. */
async function listOpenedFiles(launchUrl: string | null, subscriptionCount = 1): Promise<string[]> {
  jest.resetModules();
  mockLinking.getInitialURL.mockResolvedValue(launchUrl);
  const { deviceFiles } = jest.requireActual('./files');
  const names: string[] = [];
  for (let index = 0; index < subscriptionCount; index += 1)
    deviceFiles.subscribeToOpenedFiles(({ name }) => names.push(name));
  await new Promise(setImmediate);
  return names;
}

it.each(['file:///app/Inbox/model.xml', 'content://mail/model.xml'])(
  'reports the file %s that launched the app',
  async (url) => {
    expect(await listOpenedFiles(url)).toEqual(['model.xml']);
  },
);

it('reports the launching file only once', async () => {
  expect(await listOpenedFiles('file:///app/Inbox/model.xml', 2)).toEqual(['model.xml']);
});

it('ignores a link that is not a file', async () => {
  expect(await listOpenedFiles('lintel://canvas')).toEqual([]);
});

it('reports a file that is opened while the app runs', async () => {
  const names = await listOpenedFiles(null);
  const [, handleEvent] = mockLinking.addEventListener.mock.lastCall;

  handleEvent({ url: 'content://files/later.archimate' });

  expect(names).toEqual(['later.archimate']);
});
