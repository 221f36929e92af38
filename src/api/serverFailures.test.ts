import { VALID_API_KEY } from '../../dev/providerServer/dialect';
import { startLoopbackServer } from '../../dev/providerServer/loopbackServer';
import { startServerClient, type ServerName } from '../../test/support/serverClientDriver';
import { closeAfterTest } from '../../test/support/testProvider';
import type { LlmFailure } from '../services/modelClient';
import { CLOUD_KINDS } from '../services/providerConfig';

type Row = [name: ServerName, status: number, body: unknown, code: LlmFailure['code']];

const createError = (error: object) => ({ error: { message: 'Failed', ...error } });
const createQuotaError = (quotaId: string) =>
  createError({
    status: 'RESOURCE_EXHAUSTED',
    details: [
      { '@type': 'google.rpc.QuotaFailure', violations: [{ quotaId }] },
      { '@type': 'google.rpc.RetryInfo', retryDelay: '34.07s' },
    ],
  });
const createChoice = (finish_reason: string) => ({
  choices: [{ finish_reason, message: { content: 'Partial' } }],
});
const createIncomplete = (reason: string) => ({
  status: 'incomplete',
  incomplete_details: { reason },
  output: [{ type: 'function_call', call_id: 'a', name: 'layout', arguments: '{}' }],
});

const ROWS: Row[] = [
  ['openai', 429, createError({ type: 'insufficient_quota' }), 'noCredit'],
  ['openai', 429, createError({ code: 'credit_balance_exhausted' }), 'noCredit'],
  ['openai', 429, createError({ code: 'organization_usage_limit_exceeded' }), 'noCredit'],
  ['openai', 429, createError({ code: 'project_spend_limit_exceeded' }), 'noCredit'],
  ['openai', 429, createError({ code: 'rate_limit_exceeded' }), 'rateLimited'],
  ['openai', 429, createError({ code: 'slow_down' }), 'rateLimited'],
  ['openai', 503, createError({ code: 'server_is_overloaded' }), 'overloaded'],
  ['openai', 404, createError({ message: 'The model does not exist' }), 'modelNotFound'],
  ['openai', 400, createError({ code: 'context_length_exceeded' }), 'contextFull'],
  ['openai', 200, createIncomplete('max_output_tokens'), 'truncated'],
  ['openai', 200, createIncomplete('content_filter'), 'refused'],
  ['openai', 200, { output: [{ type: 'message', content: [{ type: 'refusal' }] }] }, 'refused'],
  ['openai', 200, { status: 'failed', output: [], ...createError({}) }, 'providerError'],
  ['xai', 401, { error: 'No credentials presented' }, 'keyRejected'],
  ['xai', 403, { code: 'Denied', error: 'The API key is blocked' }, 'keyRejected'],
  ['xai', 429, { code: 'Exhausted', error: 'Your team has used all credits' }, 'noCredit'],
  ['xai', 403, { error: 'Your team has reached its spending limit' }, 'noCredit'],
  ['xai', 429, { error: 'Too many requests' }, 'rateLimited'],
  ['anthropic', 402, createError({ type: 'billing_error' }), 'noCredit'],
  ['anthropic', 400, createError({ message: 'You reached your API usage limits' }), 'noCredit'],
  ['anthropic', 400, createError({ message: 'Your credit balance is too low' }), 'noCredit'],
  [
    'anthropic',
    429,
    createError({ details: { error_code: 'enforced_spend_limit_reached' } }),
    'noCredit',
  ],
  ['anthropic', 529, createError({ type: 'overloaded_error' }), 'overloaded'],
  ['anthropic', 400, createError({ message: 'prompt is too long' }), 'contextFull'],
  ['anthropic', 200, { stop_reason: 'max_tokens', content: [] }, 'truncated'],
  ['anthropic', 200, { stop_reason: 'model_context_window_exceeded', content: [] }, 'truncated'],
  ['anthropic', 200, { stop_reason: 'refusal', content: [] }, 'refused'],
  ['anthropic', 200, { stop_reason: 'schema_enforcement_failed', content: [] }, 'malformedReply'],
  ['google', 403, createError({ status: 'PERMISSION_DENIED' }), 'keyRejected'],
  ['google', 402, createError({}), 'noCredit'],
  ['google', 429, createQuotaError('GenerateRequestsPerDayPerProject'), 'noCredit'],
  ['google', 503, createError({ status: 'UNAVAILABLE' }), 'overloaded'],
  ['google', 400, createError({ status: 'FAILED_PRECONDITION' }), 'providerError'],
  ['google', 200, { promptFeedback: { blockReason: 'SAFETY' } }, 'refused'],
  ['google', 200, { candidates: [{ finishReason: 'SAFETY' }] }, 'refused'],
  ['google', 200, { candidates: [{ finishReason: 'MAX_TOKENS' }] }, 'truncated'],
  ['google', 200, { candidates: [{ finishReason: 'MALFORMED_FUNCTION_CALL' }] }, 'malformedReply'],
  ['google', 200, { candidates: [{ finishReason: 'STOP', content: {} }] }, 'emptyReply'],
  ['google', 200, {}, 'emptyReply'],
  ['aimlapi', 403, { status: 403, message: 'You have run out of credits' }, 'noCredit'],
  ['aimlapi', 403, { status: 403, message: 'Model not allowed' }, 'providerError'],
  ['aimlapi', 403, '<html>Blocked. Image credits</html>', 'providerError'],
  ['aimlapi', 502, '<html>Bad gateway</html>', 'overloaded'],
  ['aimlapi', 503, { status: 503, message: 'Unavailable' }, 'overloaded'],
  ['aimlapi', 400, createError({ code: 'content_policy_violation' }), 'refused'],
  ['aimlapi', 200, createError({}), 'providerError'],
  ['aimlapi', 200, createChoice('length'), 'truncated'],
  ['aimlapi', 200, createChoice('content_filter'), 'refused'],
  ['ollama', 400, { error: 'gemma does not support tools' }, 'toolsUnsupported'],
  ['ollama', 404, { error: "model 'model-a' not found" }, 'modelNotFound'],
  ['ollama', 500, { error: 'error parsing tool call: raw=' }, 'malformedReply'],
  ['ollama', 500, { error: 'unable to load model' }, 'providerError'],
  ['ollama', 503, { error: 'server busy' }, 'overloaded'],
  ['ollama', 200, { done_reason: 'length', message: { content: 'Partial' } }, 'truncated'],
  [
    'compatible',
    400,
    createError({ message: 'exceeds the available context size' }),
    'contextFull',
  ],
  ['compatible', 503, createError({ message: 'Loading model' }), 'modelLoading'],
  ['openai', 408, createError({}), 'serverError'],
  ['openai', 409, createError({}), 'serverError'],
  ['anthropic', 500, createError({ type: 'api_error' }), 'serverError'],
  ['google', 504, createError({ status: 'DEADLINE_EXCEEDED' }), 'serverError'],
  ['aimlapi', 524, '<html>A timeout occurred</html>', 'serverError'],
  ['compatible', 500, createError({}), 'providerError'],
  ['compatible', 403, '', 'accessDenied'],
  ['compatible', 403, createError({ message: 'Model not allowed' }), 'providerError'],
];

async function waitForRequest(requests: unknown[]): Promise<void> {
  while (requests.length === 0) await new Promise(setImmediate);
}

afterEach(() => jest.useRealTimers());

it.each(ROWS)('%s: status %i with %j is %s', async (name, status, body, code) => {
  const { server, getFailure } = await startServerClient(name);
  server.enqueueResponse({ status, body });

  expect((await getFailure())?.code).toBe(code);
});

it.each(CLOUD_KINDS)('%s: a wrong key is rejected', async (kind) => {
  const { getFailure } = await startServerClient(kind, { apiKey: 'wrong' });

  expect(await getFailure()).toEqual({ code: 'keyRejected' });
});

describe('the delay of a rate limit', () => {
  it.each<[ServerName, Record<string, string>, unknown, number | undefined]>([
    ['openai', { 'retry-after-ms': '1500', 'retry-after': '2' }, {}, 1500],
    ['anthropic', { 'retry-after': '7' }, {}, 7000],
    ['aimlapi', { 'Retry-After': '0' }, {}, 0],
    ['google', {}, createQuotaError('GenerateRequestsPerMinute'), 34_070],
    ['openai', { 'retry-after': 'Thu, 01 Jan 2026 00:00:30 GMT' }, {}, 30_000],
    ['openai', { 'retry-after': 'Wed, 31 Dec 2025 00:00:00 GMT' }, {}, 0],
    ['xai', {}, '<html>Slow down</html>', undefined],
  ])('is read for %s from %j', async (name, headers, body, retryAfterMs) => {
    const { server, getFailure } = await startServerClient(name);
    const now = jest.spyOn(Date, 'now').mockReturnValue(Date.UTC(2026, 0, 1));
    server.enqueueResponse({ status: 429, headers, body });

    const failure = await getFailure().finally(() => now.mockRestore());

    expect(failure).toEqual({ code: 'rateLimited', retryAfterMs });
  });
});

it.each([
  [503, 'overloaded'],
  [500, 'serverError'],
])('reads retry-after with status %i', async (status, code) => {
  const { server, getFailure } = await startServerClient('openai');
  server.enqueueResponse({ status, headers: { 'retry-after': '9' }, body: {} });

  expect(await getFailure()).toMatchObject({ code, retryAfterMs: 9000 });
});

it('does not call a 500 transient when the provider says not to retry', async () => {
  const { server, getFailure } = await startServerClient('anthropic');
  server.enqueueResponse({ status: 500, headers: { 'x-should-retry': 'false' }, body: {} });

  expect((await getFailure())?.code).toBe('providerError');
});

it.each([
  [403, { code: 'accessDenied' }],
  [500, { code: 'providerError', detail: 'The server answered with status 500.' }],
  [404, { code: 'providerError', detail: expect.stringContaining('No Ollama server answered') }],
])('a local server that answers every request with %i gives %j', async (status, failure) => {
  const server = closeAfterTest(
    await startLoopbackServer((_, response) => response.writeHead(status).end()),
  );
  const { getFailure } = await startServerClient('ollama', { baseUrl: server.origin });

  expect(await getFailure()).toEqual(failure);
});

it.each([VALID_API_KEY, 'test-key...', 'te***86'])('hides the key echoed as %s', async (echo) => {
  const { server, getFailure } = await startServerClient('openai');
  server.enqueueResponse({ status: 400, body: { error: { message: `Bad token ${echo} here` } } });

  expect(await getFailure()).toEqual({ code: 'providerError', detail: 'Bad token [key] here' });
});

it('reports an offline device', async () => {
  const { getFailure } = await startServerClient('openai', { isOnline: false });

  expect(await getFailure()).toEqual({ code: 'offline' });
});

it('sends no cloud request from an offline device', async () => {
  const { server, getFailure } = await startServerClient('openai', { isOnline: false });

  await getFailure();

  expect(server.requests).toEqual([]);
});

it('reports a missing key', async () => {
  const { getFailure } = await startServerClient('google', { apiKey: undefined });

  expect(await getFailure()).toEqual({ code: 'keyMissing' });
});

it('sends no cloud request without a key', async () => {
  const { server, getFailure } = await startServerClient('google', { apiKey: undefined });

  await getFailure();

  expect(server.requests).toEqual([]);
});

it('reports a cloud provider that cannot be reached as offline', async () => {
  const { server, getFailure } = await startServerClient('openai');
  await server.close();

  expect(await getFailure()).toEqual({ code: 'offline' });
});

it.each<ServerName>(['ollama', 'compatible'])('names an unreachable %s server', async (name) => {
  const { server, endpoint, getFailure } = await startServerClient(name);
  await server.close();

  expect(await getFailure()).toEqual({ code: 'serverUnreachable', baseUrl: endpoint.baseUrl });
});

it('names a local server that stays silent for 10 seconds', async () => {
  const requests: unknown[] = [];
  const silentServer = await startLoopbackServer((request) => requests.push(request));
  const { getFailure } = await startServerClient('ollama', { baseUrl: silentServer.origin });
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] });
  const failure = getFailure().finally(silentServer.close);
  await waitForRequest(requests);

  jest.advanceTimersByTime(10_000);

  expect(await failure).toEqual({ code: 'serverUnreachable', baseUrl: silentServer.origin });
});

describe('a request without an answer', () => {
  async function startUnansweredRequest() {
    const { server, controller, getFailure } = await startServerClient('openai');
    jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] });
    server.enqueueHang();
    const failure = getFailure();
    await waitForRequest(server.chatRequests);
    return { controller, failure };
  }

  it('times out after 60 seconds', async () => {
    const { failure } = await startUnansweredRequest();

    jest.advanceTimersByTime(60_000);

    expect(await failure).toEqual({ code: 'timeout' });
  });

  it('can be cancelled until then', async () => {
    const { controller, failure } = await startUnansweredRequest();
    await jest.advanceTimersByTimeAsync(59_999);

    controller.abort();

    expect(await failure).toEqual({ code: 'cancelled' });
  });
});
