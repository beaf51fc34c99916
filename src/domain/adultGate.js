const MIN_OPERAND = 2;
const MAX_OPERAND = 9;
const FAILURE_LIMIT = 3;
const COOLDOWN_MS = 30_000;

export const INITIAL_GATE_ATTEMPTS = { failureCount: 0, lockedAt: null };

/** An addition problem whose sum differs from that of `previous`, so a repeated guess fails. */
export function createGateProblem(random, previous) {
  const pickOperand = () => random.nextInteger(MIN_OPERAND, MAX_OPERAND);
  const [left, right] = [pickOperand(), pickOperand()];
  const problem = { left, right, sum: left + right };
  return problem.sum === previous?.sum
    ? createGateProblem(random, previous)
    : problem;
}

/** The third consecutive wrong answer starts a cooldown at `now`. */
export function recordGateFailure({ failureCount }, now) {
  return failureCount + 1 >= FAILURE_LIMIT
    ? { failureCount: 0, lockedAt: now }
    : { failureCount: failureCount + 1, lockedAt: null };
}

/** The seconds left of a cooldown. A clock that was set back cannot lengthen it. */
export function getCooldownSeconds({ lockedAt }, now) {
  if (lockedAt === null || now < lockedAt) {
    return 0;
  }
  return Math.max(0, Math.ceil((lockedAt + COOLDOWN_MS - now) / 1000));
}
