import { EMPTY_DIFF } from './diff';
import { EMPTY_HISTORY, pushStep, replaceLastStep } from './history';

function createStep(id: string, changeCount: number) {
  return { id, diff: { ...EMPTY_DIFF, nodes: new Array(changeCount).fill({ id: 'node' }) } };
}

const getStepIds = ({ undoSteps }) => undoSteps.map(({ id }) => id);

it('keeps the last 500 steps', () => {
  const steps = Array.from({ length: 501 }, (_, index) => createStep(String(index), 1));

  expect(getStepIds(steps.reduce(pushStep, EMPTY_HISTORY))).toEqual(
    steps.slice(1).map(({ id }) => id),
  );
});

it('drops the oldest steps beyond 100,000 changes', () => {
  const steps = [createStep('first', 1), createStep('second', 50_000), createStep('third', 50_000)];

  expect(getStepIds(steps.reduce(pushStep, EMPTY_HISTORY))).toEqual(['second', 'third']);
});

it('keeps the latest step whatever its size', () => {
  const steps = [createStep('small', 1), createStep('large', 100_001)];

  expect(getStepIds(steps.reduce(pushStep, EMPTY_HISTORY))).toEqual(['large']);
});

it('applies the limit to a step that grows', () => {
  const history = [createStep('first', 1), createStep('second', 1)].reduce(pushStep, EMPTY_HISTORY);

  expect(getStepIds(replaceLastStep(history, createStep('second', 100_000)))).toEqual(['second']);
});
