import { getPeriodStart, LONGEST_PERIOD } from '../../domain/reports';
import {
  DAY_MS,
  listUncachedDays,
  writeHistoryBlock,
} from '../../storage/historyBlockTable';
import { createBackgroundTask } from '../backgroundTask';
import { readPullState } from '../sync/pullStateEntry';

const CACHED_TYPES = ['trials', 'activityRuns'];

/**
 * Writes, in the background, a history block for each past day that a report can show.
 * Today has none, so a child's own trials cause no work here.
 */
export function createHistoryCache(session) {
  async function cacheDays(type, studentId) {
    const nowMs = session.clock.now();
    const dayIndexes = await session.read(context =>
      listUncachedDays(context, {
        type,
        studentId,
        fromMs: Date.parse(getPeriodStart(LONGEST_PERIOD, nowMs)),
        toMs: nowMs - (nowMs % DAY_MS),
      }),
    );
    // One statement per day: other reads run in between, and a failure is no storage error.
    for (const dayIndex of dayIndexes) {
      await session.read(context =>
        writeHistoryBlock(context, { type, studentId, dayIndex }),
      );
    }
  }

  async function cacheHistory() {
    const { students } = await session.read(readPullState);
    for (const { id } of students) {
      for (const type of CACHED_TYPES) await cacheDays(type, id);
    }
  }

  const task = createBackgroundTask({
    execute: cacheHistory,
    onError: ({ message }) =>
      session.logEvent('historyCacheFailed', { message }),
  });
  return { refresh: task.requestRun, stop: task.stop };
}
