import {
  createGateProblem,
  getCooldownSeconds,
  INITIAL_GATE_ATTEMPTS,
  recordGateFailure,
} from '../../src/domain/adultGate';
import { createRandom } from '../../src/domain/random';

function createProblems(problemCount) {
  const random = createRandom(7);
  const problems = [];
  while (problems.length < problemCount) {
    problems.push(createGateProblem(random, problems.at(-1)));
  }
  return problems;
}

const recordFailures = times =>
  times.reduce(
    (attempts, now) => recordGateFailure(attempts, now),
    INITIAL_GATE_ATTEMPTS,
  );

it('draws each operand from 2 to 9', () => {
  const operands = createProblems(500).flatMap(({ left, right }) => [
    left,
    right,
  ]);
  expect([...new Set(operands)].sort()).toEqual([2, 3, 4, 5, 6, 7, 8, 9]);
});

it('never repeats the previous sum', () => {
  const sums = createProblems(500).map(problem => problem.sum);
  expect(sums.filter((sum, index) => sum === sums[index - 1])).toEqual([]);
});

it('has no cooldown after two wrong answers', () => {
  expect(getCooldownSeconds(recordFailures([1000, 2000]), 2000)).toBe(0);
});

it.each([
  [3000, 30],
  [32_999, 1],
  [33_000, 0],
])(
  'after a third wrong answer at 3000 ms, at %i ms has %i s of cooldown left',
  (now, expectedSeconds) => {
    expect(getCooldownSeconds(recordFailures([1000, 2000, 3000]), now)).toBe(
      expectedSeconds,
    );
  },
);

it('ends a cooldown when the clock is set back', () => {
  expect(getCooldownSeconds(recordFailures([1000, 2000, 3000]), 0)).toBe(0);
});
