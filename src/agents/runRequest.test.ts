import { callTool, createElement } from '../../dev/fakeLlm/scriptedReply';
import { createChatHarness, flushPromises, type QueuedReply } from '../../test/support/chatHarness';
import type { LlmFailure } from '../services/modelClient';
import { CONTINUE_REQUEST } from './chat';

const CREATE_CRM = [createElement('ApplicationComponent', 'CRM')];

function createPlanReply(stepCount: number, role = 'Enterprise architect'): QueuedReply {
  const steps = Array.from({ length: stepCount }, (_, index) => ({
    title: `Step ${index + 1}`,
    role,
    instruction: '',
  }));
  return [callTool('submit_plan', { steps })];
}

async function runToEnd(replies: QueuedReply[], mode: 'single' | 'multi' = 'single') {
  const harness = await createChatHarness({ replies, mode });
  await harness.sendMessage();
  const getCalledRoles = () =>
    harness.requests.map(({ messages }) =>
      messages[0]?.text.split('\n')[0]?.replace('Your role: ', ''),
    );
  return { ...harness, getCalledRoles };
}

describe('Single mode', () => {
  it('shows the request, the card and the reply in order', async () => {
    const { getMessages } = await runToEnd([CREATE_CRM, 'Added it.']);
    expect(getMessages()).toMatchObject([
      { role: 'user', text: 'Build it' },
      { role: 'tool', agentRole: 'Enterprise architect', toolCall: { title: 'Created 1 element' } },
      { role: 'agent', agentRole: 'Enterprise architect', text: 'Added it.', status: 'done' },
    ]);
  });

  it.each([
    ['large', 15],
    ['small', 6],
  ])('pauses with a %s context after %i calls', async (contextSize, callCount) => {
    const replies = Array(20).fill([callTool('describe_model')]);
    const { requests, sendMessage } = await createChatHarness({ replies, contextSize });
    await sendMessage();
    expect(requests).toHaveLength(callCount);
  });

  it('gives Continue what was read before the pause', async () => {
    const harness = await runToEnd(Array(15).fill([callTool('find_elements')]));
    await harness.sendMessage(CONTINUE_REQUEST);
    expect(harness.requests.at(-1)?.messages[1]?.text).toContain(
      '<earlier_results>\nfind_elements: Found 0 elements.\n</earlier_results>',
    );
  });

  it('offers an on-device model the short list of tools', async () => {
    const { requests, sendMessage } = await createChatHarness({ contextSize: 'small' });
    await sendMessage();
    expect(requests[0]?.toolNames).toHaveLength(11);
  });

  it('ends without a failure when no text follows the work', async () => {
    const { getMessages } = await runToEnd([CREATE_CRM, { code: 'emptyReply' }]);
    expect(getMessages().map(({ status }) => status)).toEqual(['done', 'done']);
  });

  it('fails when there is neither work nor text', async () => {
    const { getMessages } = await runToEnd([{ code: 'emptyReply' }]);
    expect(getMessages().at(-1)?.status).toBe('failed');
  });

  it('keeps the opening messages unchanged during a tool loop', async () => {
    const { requests } = await runToEnd([CREATE_CRM]);
    expect(requests[1]?.messages.slice(0, 2)).toEqual(requests[0]?.messages);
  });
});

describe('Multi mode', () => {
  it('runs the planner, the specialists and then the narrator', async () => {
    const { getCalledRoles } = await runToEnd([createPlanReply(1, 'view manager')], 'multi');
    expect(getCalledRoles()).toEqual(['Planner', 'View manager', 'Architecture narrator']);
  });

  it('gives the narrator no tool that edits', async () => {
    const { requests } = await runToEnd([createPlanReply(1)], 'multi');
    expect(requests.at(-1)?.toolNames).toEqual([
      'describe_model',
      'find_elements',
      'trace_impact',
      'query_table',
      'query_matrix',
    ]);
  });

  it('gives the 8th turn to the narrator when the plan is longer', async () => {
    const { getCalledRoles } = await runToEnd([createPlanReply(9)], 'multi');
    expect(getCalledRoles().slice(6)).toEqual(['Enterprise architect', 'Architecture narrator']);
  });

  it('marks the steps beyond the turn limit as skipped', async () => {
    const { getMessages } = await runToEnd([createPlanReply(7)], 'multi');
    expect(getMessages()[1]?.plan?.at(-1)?.status).toBe('skipped');
  });

  it('names the turn limit in the last message', async () => {
    const { getMessages } = await runToEnd([createPlanReply(7)], 'multi');
    expect(getMessages().at(-1)?.limit).toBe('turns');
  });

  it('gives a step with an unknown role to the first specialist', async () => {
    const { getCalledRoles } = await runToEnd([createPlanReply(1, 'Wizard')], 'multi');
    expect(getCalledRoles()).toEqual(['Planner', 'Enterprise architect', 'Architecture narrator']);
  });

  it('offers Continue after a plan in prose', async () => {
    const { getMessages } = await runToEnd(['1. Add a CRM\n2. Arrange it\nShall I?'], 'multi');
    expect(getMessages().at(-1)?.limit).toBe('noPlan');
  });

  it('continues a plan in prose with a specialist', async () => {
    const harness = await runToEnd(['First I add a CRM.', CREATE_CRM], 'multi');
    await harness.sendMessage(CONTINUE_REQUEST);
    expect(harness.getElementNames()).toEqual(['CRM']);
  });

  const REFUSED_CALL = callTool('update_element', { element: 'ERP', name: 'SAP' });

  it.each([
    ['done', [CREATE_CRM]],
    ['done', [[REFUSED_CALL], CREATE_CRM]],
    ['partial', [[...CREATE_CRM, REFUSED_CALL]]],
    ['refused', [[REFUSED_CALL]]],
    ['unchanged', []],
  ])('marks a step %s after the batches %j', async (status, batches) => {
    const { getMessages } = await runToEnd([createPlanReply(1), ...batches], 'multi');
    expect(getMessages()[1]?.plan?.[0]?.status).toBe(status);
  });

  it("ends on the planner's question", async () => {
    const { getMessages } = await runToEnd(['Which shop?'], 'multi');
    expect(getMessages().at(-1)).toMatchObject({ agentRole: 'Planner', text: 'Which shop?' });
  });
});

describe('a long run', () => {
  const LONG_REPORTS = Array.from({ length: 6 }, () => 'word '.repeat(500));

  it('still shows the narrator the plan', async () => {
    const { requests } = await runToEnd([createPlanReply(7), ...LONG_REPORTS], 'multi');
    expect(requests.at(-1)?.messages[1]?.text).toContain('Step 7 (skipped)');
  });

  it('still shows every agent the request that Continue refers to', async () => {
    const replies = [createPlanReply(7), ...LONG_REPORTS, 'Summary.'];
    const harness = await runToEnd([...replies, ...replies], 'multi');
    await harness.sendMessage(CONTINUE_REQUEST);
    const prompts = harness.requests.slice(8).map(({ messages }) => messages[1]?.text);
    expect(prompts).toEqual(Array(8).fill(expect.stringContaining('User: "Build it"')));
  });
});

describe('a full context', () => {
  it('restarts the turn from the changed model, without its tool rounds', async () => {
    const { requests } = await runToEnd([CREATE_CRM, { code: 'contextFull' }]);
    expect(requests.at(-1)?.messages.slice(1)).toEqual([
      { role: 'user', text: expect.stringContaining('\nApplicationComponent "CRM"\n') },
    ]);
  });

  it('is tried again without the whole model', async () => {
    const { requests } = await runToEnd([{ code: 'contextFull' }]);
    expect(requests[1]?.messages[1]?.text).not.toContain('Every element');
  });

  it('fails the message when there is nothing left to drop', async () => {
    const { getMessages } = await runToEnd([{ code: 'contextFull' }, { code: 'contextFull' }]);
    expect(getMessages().at(-1)).toMatchObject({ failure: { code: 'contextFull' } });
  });
});

describe('Retry', () => {
  it('replaces the failure and does not repeat the request', async () => {
    const harness = await runToEnd([{ code: 'timeout' }]);
    await harness.retryRequest();
    expect(harness.getMessages().map(({ text }) => text)).toEqual(['Build it', 'Done.']);
  });

  it('does not apply a batch again, even when the model resends it', async () => {
    const harness = await runToEnd([CREATE_CRM, { code: 'timeout' }, CREATE_CRM]);
    await harness.retryRequest();
    expect(harness.getElementNames()).toEqual(['CRM']);
  });

  it('tells the model what was already applied', async () => {
    const harness = await runToEnd([CREATE_CRM, { code: 'timeout' }]);
    await harness.retryRequest();
    expect(harness.requests.at(-1)?.messages[1]?.text).toContain(
      'Do not repeat them.\n"Enterprise architect": "Applied: Created 1 element.',
    );
  });

  it('resumes a plan at the step that failed', async () => {
    const harness = await runToEnd(
      [createPlanReply(2), 'First done.', { code: 'offline' }],
      'multi',
    );
    await harness.retryRequest();
    expect(harness.getCalledRoles().slice(3)).toEqual([
      'Enterprise architect',
      'Architecture narrator',
    ]);
  });
});

describe('a rate limit', () => {
  const RATE_LIMIT = { code: 'rateLimited', retryAfterMs: 7000 } as const;

  async function startRun(replies: QueuedReply[]) {
    const harness = await createChatHarness({ replies });
    jest.useFakeTimers({ now: 0, doNotFake: ['setImmediate'] });
    void harness.sendMessage();
    await flushPromises();
    return harness;
  }

  afterEach(() => jest.useRealTimers());

  it('shows when the call is repeated', async () => {
    const { getMessages } = await startRun([RATE_LIMIT]);
    expect(getMessages().at(-1)).toMatchObject({ status: 'pending', retryAt: 7000 });
  });

  it('repeats the call after the stated delay and no sooner', async () => {
    const { requests } = await startRun([RATE_LIMIT]);
    await jest.advanceTimersByTimeAsync(6999);
    const earlyCount = requests.length;
    await jest.advanceTimersByTimeAsync(1);
    expect(earlyCount).toBe(1);
    expect(requests).toHaveLength(2);
  });

  it.each<LlmFailure>([
    { code: 'overloaded', retryAfterMs: 9000 },
    { code: 'serverError', detail: 'Failed', retryAfterMs: 9000 },
    { code: 'modelLoading', retryAfterMs: 9000 },
  ])('also follows the stated delay of $code', async (failure) => {
    const { getMessages } = await startRun([failure]);
    expect(getMessages().at(-1)).toMatchObject({ status: 'pending', retryAt: 9000 });
  });

  it('retries 3 times automatically', async () => {
    const { requests } = await startRun(Array.from({ length: 9 }, () => RATE_LIMIT));
    await jest.advanceTimersByTimeAsync(600_000);
    expect(requests).toHaveLength(4);
  });

  it('fails the message after the last retry', async () => {
    const { getMessages } = await startRun(Array.from({ length: 9 }, () => RATE_LIMIT));
    await jest.advanceTimersByTimeAsync(600_000);
    expect(getMessages().at(-1)?.status).toBe('failed');
  });

  it('fails at once when the stated delay is over 2 minutes', async () => {
    const { getMessages } = await startRun([{ code: 'rateLimited', retryAfterMs: 3_600_000 }]);
    expect(getMessages().at(-1)?.status).toBe('failed');
  });

  it('is cut short by Retry', async () => {
    const harness = await startRun([RATE_LIMIT]);
    await harness.retryRequest();
    await flushPromises();
    expect(harness.getMessages().map(({ text }) => text)).toEqual(['Build it', 'Done.']);
  });

  it('makes no further call after Stop', async () => {
    const harness = await startRun([RATE_LIMIT]);
    harness.stopRun();
    await jest.advanceTimersByTimeAsync(600_000);
    expect(harness.requests).toHaveLength(1);
  });
});
