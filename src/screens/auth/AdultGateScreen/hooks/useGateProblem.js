import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import {
  createGateProblem,
  getCooldownSeconds,
  INITIAL_GATE_ATTEMPTS,
  recordGateFailure,
} from '../../../../domain/adultGate';
import { createRandom } from '../../../../domain/random';
import { toRandomSeed } from '../../../../domain/runs';
import { selectPreference, setPreference } from '../../../../state/preferences';

/** The attempts are stored, so leaving the gate or the app does not end a cooldown. */
const ATTEMPTS_KEY = 'gateAttempts';

const createProblem = previous =>
  createGateProblem(createRandom(toRandomSeed(Math.random())), previous);

export function useGateProblem() {
  const dispatch = useDispatch();
  const attempts = useSelector(
    state => selectPreference(state, ATTEMPTS_KEY) ?? INITIAL_GATE_ATTEMPTS,
  );
  const [problem, setProblem] = useState(createProblem);
  const [hasFailed, setHasFailed] = useState(false);
  const [now, setNow] = useState(Date.now);
  const cooldownSeconds = getCooldownSeconds(attempts, now);
  const isCoolingDown = cooldownSeconds > 0;

  useEffect(() => {
    if (!isCoolingDown) {
      return undefined;
    }
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [isCoolingDown]);

  /** Returns whether `answer` is correct. A wrong one brings a new problem. */
  function checkAnswer(answer) {
    if (answer === problem.sum) {
      dispatch(setPreference(ATTEMPTS_KEY, INITIAL_GATE_ATTEMPTS));
      return true;
    }
    const failedAt = Date.now();
    setNow(failedAt);
    setHasFailed(true);
    setProblem(createProblem(problem));
    dispatch(
      setPreference(ATTEMPTS_KEY, recordGateFailure(attempts, failedAt)),
    );
    return false;
  }

  return { problem, hasFailed, cooldownSeconds, checkAnswer };
}
