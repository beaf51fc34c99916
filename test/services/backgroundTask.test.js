import {
  createBackgroundTask,
  getRetryDelayMs,
} from '../../src/services/backgroundTask';

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

function createFailingTask() {
  const execute = jest.fn().mockRejectedValue(new Error('failed'));
  return { execute, task: createBackgroundTask({ execute, onError() {} }) };
}

describe('getRetryDelayMs', () => {
  it.each([
    [0, [500, 1000, 2000, 30_000]],
    [1, [1000, 2000, 4000, 60_000]],
  ])('doubles up to a minute, with a random value of %i', (value, expected) => {
    jest.spyOn(Math, 'random').mockReturnValue(value);

    expect([1, 2, 3, 5000].map(getRetryDelayMs)).toEqual(expected);
  });
});

describe('createBackgroundTask', () => {
  it('merges the requests made during a run into one more run', async () => {
    const execute = jest.fn().mockImplementationOnce(() => {
      task.requestRun();
      task.requestRun();
    });
    const task = createBackgroundTask({ execute });

    await task.requestRun();

    expect(execute).toHaveBeenCalledTimes(2);
  });

  it('does not shorten the backoff for a scheduled run', async () => {
    const { execute, task } = createFailingTask();
    await task.requestRun();

    task.scheduleRun(10);
    await jest.advanceTimersByTimeAsync(499);

    expect(execute).toHaveBeenCalledTimes(1);
  });

  it('does not retry after it is stopped', async () => {
    const { execute, task } = createFailingTask();
    await task.requestRun();

    task.stop();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(execute).toHaveBeenCalledTimes(1);
  });
});
