import { BASE_URL_SCHEMA, DOWNLOAD_URL_SCHEMA, isLocalUrl } from './address';
import { describePrivacy } from './providerPrivacy';

describe('isLocalUrl', () => {
  it.each([
    'localhost',
    'studio',
    'Studio.LOCAL',
    '127.0.0.1',
    '10.1.2.3',
    '172.16.0.1',
    '172.31.255.255',
    '192.168.1.20',
    '[::1]',
    '[fd12:3456::1]',
    '[fe80::1]',
  ])('accepts %s', (host) => {
    expect(isLocalUrl(`http://${host}:11434`)).toBe(true);
  });

  it.each([
    'example.com',
    'studio.local.example.com',
    '192.168.1.20.example.com',
    'example.com/studio.local',
    '172.15.0.1',
    '172.32.0.1',
    '203.0.113.7',
    '3405803783',
    '[2001:db8::1]',
    '[fd::1]',
  ])('rejects %s', (host) => {
    expect(isLocalUrl(`http://${host}`)).toBe(false);
  });
});

describe('a base URL', () => {
  it.each([
    ['http://studio.local:11434', 'http://studio.local:11434'],
    ['  studio.local : 11434/ \n', 'http://studio.local:11434'],
    ['192.168.1.20', 'http://192.168.1.20:11434'],
    ['localhost:11434', 'http://localhost:11434'],
    ['[fd12:3456::1]', 'http://[fd12:3456::1]:11434'],
    ['HTTP://Studio.local', 'http://studio.local'],
    ['192.168.1.20:1234/v1/', 'http://192.168.1.20:1234/v1'],
    ['studio.local:1234/v1/chat/completions', 'http://studio.local:1234/v1'],
    ['http://studio.local:11434/api', 'http://studio.local:11434'],
    ['http://studio.local:11434/api/chat?key=1', 'http://studio.local:11434'],
    ['llm.example.com', 'https://llm.example.com'],
    ['llm.example.com/api/v1', 'https://llm.example.com/api/v1'],
  ])('typed as %j becomes %s', (text, expected) => {
    expect(BASE_URL_SCHEMA.parse(text)).toBe(expected);
  });

  it.each([
    [' ', "Enter the server's address."],
    ['http://', "isn't a valid address"],
    ['http:/studio.local', "isn't a valid address"],
    ['http//studio.local', "isn't a valid address"],
    ['studio.local:99999', "isn't a valid address"],
    ['ftp://studio.local', 'must start with http'],
    ['http://llm.example.com', 'Plain http works only'],
    ['https://me:secret@llm.example.com', 'user name and password'],
    ['0.0.0.0:11434', "server's own IP address"],
  ])('typed as %j is refused', (text, message) => {
    expect(BASE_URL_SCHEMA.safeParse(text).error?.issues).toMatchObject([
      { message: expect.stringContaining(message) },
    ]);
  });
});

describe('a download URL', () => {
  it('keeps its path and query', () => {
    expect(DOWNLOAD_URL_SCHEMA.parse(' files.example.com/My model.gguf?download=1 ')).toBe(
      'https://files.example.com/My%20model.gguf?download=1',
    );
  });

  it.each(['http://files.example.com/a.gguf', 'file:///a.gguf', ''])('refuses %j', (text) => {
    expect(DOWNLOAD_URL_SCHEMA.safeParse(text).success).toBe(false);
  });
});

describe('describePrivacy', () => {
  it.each([
    [{ kind: 'ollama', baseUrl: 'http://10.0.0.2:11434' }, true, 'prompts stay on your network'],
    [
      { kind: 'ollama', baseUrl: 'https://llm.example.com' },
      false,
      'prompts go to llm.example.com',
    ],
    [{ kind: 'anthropic' }, false, 'prompts go to Anthropic'],
    [{ kind: 'onDevice' }, true, 'prompts stay on this device'],
  ] as const)('describes %j', (config, isPrivate, privacyNote) => {
    expect(describePrivacy(config)).toEqual({ isPrivate, privacyNote });
  });
});
