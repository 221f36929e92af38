import { runSubtask, runTaskInSlices, type PausableTask } from './pausableTask';

/** Each step takes longer than a time slice. */
function* runSlowSteps(): PausableTask<string> {
  for (const fraction of [0.25, 0.5]) {
    jest.setSystemTime(Date.now() + 100);
    yield fraction;
  }
  return 'result';
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['setTimeout'] }));
afterEach(() => jest.useRealTimers());

describe('runSubtask', () => {
  it('maps the progress into its range', () => {
    expect([...runSubtask(runSlowSteps(), 0.5, 1)]).toEqual([0.625, 0.75]);
  });
});

describe('runTaskInSlices', () => {
  it("resolves with the task's result", async () => {
    await expect(runTaskInSlices(runSlowSteps(), {})).resolves.toBe('result');
  });

  it('reports the progress after each time slice', async () => {
    const onProgress = jest.fn();

    await runTaskInSlices(runSlowSteps(), { onProgress });

    expect(onProgress.mock.calls).toEqual([[0.25], [0.5]]);
  });

  it('resolves with undefined when a timer aborts it between two slices', async () => {
    const controller = new AbortController();
    setTimeout(() => controller.abort(), 0);

    await expect(runTaskInSlices(runSlowSteps(), controller)).resolves.toBeUndefined();
  });
});
