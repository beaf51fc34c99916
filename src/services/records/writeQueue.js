import { getRecordIdentity } from '../../domain/recordTypes';
import { createBackgroundTask } from '../backgroundTask';

/**
 * Holds local writes until SQLite has committed them, in order. A write that
 * fails, as on full storage, stays in memory and is retried.
 */
export function createWriteQueue(session, onStored) {
  const pendingWrites = [];
  let hasFailed = false;

  async function commitWrites() {
    const writes = [...pendingWrites];
    if (writes.length === 0) return;
    const changes = await session.transact(async context => {
      const storedChanges = [];
      for (const { execute } of writes) {
        storedChanges.push(...(await execute(context)));
      }
      return storedChanges;
    });
    pendingWrites.splice(0, writes.length);
    hasFailed = false;
    onStored(changes);
  }

  const task = createBackgroundTask({
    execute: commitWrites,
    onError() {
      hasFailed = true;
    },
  });

  return {
    /** `execute(context)` resolves the changes that it stored. Never rejects. */
    async enqueue(execute, changes = []) {
      const write = { execute, identities: changes.map(getRecordIdentity) };
      pendingWrites.push(write);
      await task.requestRun();
      return { isStored: !pendingWrites.includes(write) };
    },

    listPendingIdentities: () =>
      new Set(pendingWrites.flatMap(write => write.identities)),

    hasFailed: () => hasFailed,
    flush: task.requestRun,
    stop: task.stop,
  };
}
