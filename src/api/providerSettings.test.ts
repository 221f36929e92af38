import { parseProviderDraft } from './providerSettings';

const DRAFT = { baseUrl: '', apiKey: 'sk-abc123', model: ' model-a ' };
const REQUIREMENTS = { hasSavedKey: false, isLlmRequired: true };

it.each([
  ' sk-abc123\n',
  'sk-abc\r\n123',
  '\u200Bsk-abc123\u00A0',
  '"sk-abc123"',
  '“sk-abc123”',
  'Bearer sk-abc123',
  'Authorization: Bearer sk-abc123',
  "export OPENAI_API_KEY='sk-abc123'",
])('reads the key pasted as %j', (apiKey) => {
  const { settings } = parseProviderDraft('openai', { ...DRAFT, apiKey }, REQUIREMENTS);

  expect(settings).toEqual({ kind: 'openai', apiKey: 'sk-abc123', model: 'model-a' });
});

it('refuses a key that a provider showed abbreviated', () => {
  const { errors } = parseProviderDraft('openai', { ...DRAFT, apiKey: 'sk-…c123' }, REQUIREMENTS);

  expect(errors).toEqual({
    apiKey: "This key has characters that keys don't contain. Copy it again.",
  });
});

it('names every missing field', () => {
  const { errors } = parseProviderDraft('xai', { ...DRAFT, apiKey: '', model: '' }, REQUIREMENTS);

  expect(errors).toEqual({
    apiKey: 'Enter your API key.',
    model: 'Choose a model, or type its name.',
  });
});

it('needs no key when one is saved', () => {
  const requirements = { ...REQUIREMENTS, hasSavedKey: true };

  const { settings } = parseProviderDraft('xai', { ...DRAFT, apiKey: '' }, requirements);

  expect(settings).toEqual({ kind: 'xai', model: 'model-a' });
});

it('needs no key for a self-hosted server', () => {
  const draft = { ...DRAFT, baseUrl: 'studio.local', apiKey: '' };

  expect(parseProviderDraft('ollama', draft, REQUIREMENTS).settings).toEqual({
    kind: 'ollama',
    baseUrl: 'http://studio.local:11434',
    model: 'model-a',
  });
});

it('ignores an address for a cloud provider', () => {
  const draft = { ...DRAFT, baseUrl: 'https://llm.example.com' };

  expect(parseProviderDraft('openai', draft, REQUIREMENTS).settings?.baseUrl).toBeUndefined();
});
