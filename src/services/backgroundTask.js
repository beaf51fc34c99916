const BASE_DELAY_MS = 1000;
const MAX_DELAY_MS = 60_000;

/** Exponential backoff, with jitter so that a classroom does not retry in step. */
export function getRetryDelayMs(failureCount) {
  const ceilingMs = Math.min(
    MAX_DELAY_MS,
    BASE_DELAY_MS * 2 ** (failureCount - 1),
  );
  return ceilingMs * (0.5 + Math.random() / 2);
}

/**
 * Runs `execute` one call at a time, and retries it with backoff until it
 * succeeds. Requests that arrive during a call cause one more call.
 */
export function createBackgroundTask({ execute, onError }) {
  let activeRun = null;
  let timer = null;
  let failureCount = 0;
  let isRequested = false;
  let isStopped = false;

  function cancelTimer() {
    clearTimeout(timer);
    timer = null;
  }

  async function executeRequests() {
    while (isRequested && !isStopped) {
      isRequested = false;
      cancelTimer();
      try {
        await execute();
        failureCount = 0;
      } catch (error) {
        if (isStopped) break;
        failureCount += 1;
        onError(error);
        cancelTimer();
        scheduleRun(getRetryDelayMs(failureCount));
      }
    }
    activeRun = null;
  }

  /** Resolves when the task is idle again, whether or not it succeeded. */
  function requestRun() {
    isRequested = true;
    activeRun ??= Promise.resolve().then(executeRequests);
    return activeRun;
  }

  /** Does not shorten a pending delay, so frequent calls respect the backoff. */
  function scheduleRun(delayMs) {
    if (!timer && !isStopped) timer = setTimeout(requestRun, delayMs);
  }

  return {
    requestRun,
    scheduleRun,
    isRequested: () => isRequested,
    stop() {
      isStopped = true;
      cancelTimer();
    },
  };
}
