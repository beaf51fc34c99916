import {
  countIncompleteStreams,
  findBackfill,
  findPermanentStream,
  hasPulledScope,
  INITIAL_PULL_STATE,
} from '../../domain/pullState';
import {
  countQueueEntries,
  resetRefusedEntries,
} from '../../storage/queueTable';
import { createBackgroundTask } from '../backgroundTask';
import { applyPage } from './applyPage';
import { createLiveUpdates } from './liveUpdates';
import { readPullState } from './pullStateEntry';
import { pushQueue } from './push';

/** Collects the writes of one action into one request. */
const PUSH_DELAY_MS = 250;

/**
 * Pushes, then pulls. One task does both, so a page that was requested before an
 * edit was acknowledged can never be stored after it.
 */
export function createSyncService(session, { records, media, saveClock }) {
  const { api, clock, network } = session;
  let pullState = INITIAL_PULL_STATE;
  let isConnected = true;
  let shouldRetryRefused = true;
  let isPushBlocked = false;
  let subscriptions = [];

  const publishStatus = status => session.emit('syncStatusChanged', status);
  const canConnect = () => isConnected && !session.needsSignIn();
  const getPullStatus = () => ({
    lastSyncedAt: pullState.lastSyncedAt,
    hasPulled: hasPulledScope(pullState, 'current'),
  });

  async function readUnsentCounts(context) {
    const { queuedCount, refusedCount } = await countQueueEntries(context);
    const unsentMedia = await media.listUnsentEntries(context);
    const refusedMedia = unsentMedia.filter(({ state }) => state === 'refused');
    return {
      unsentCount: queuedCount + unsentMedia.length,
      refusedCount: refusedCount + refusedMedia.length,
    };
  }

  const publishUnsentCounts = async () =>
    publishStatus(await session.read(readUnsentCounts));

  // A failed count is corrected by the next sync.
  const refreshUnsentCounts = () => publishUnsentCounts().catch(() => {});

  async function pullPage({ scope, studentId, cursor }) {
    const page = await clock.synchronize(() =>
      session.authorize(token =>
        api.pullChanges(token, { scope, studentId, since: cursor }),
      ),
    );
    const result = await session.transact(context =>
      applyPage(context, { scope, studentId, cursor }, page),
    );
    const hasCompletedStream =
      countIncompleteStreams(result.pullState) <
      countIncompleteStreams(pullState);
    pullState = result.pullState;

    session.emit('studentsChanged', pullState.students);
    records.publishStoredChanges(result.changes);
    if (hasCompletedStream) session.emit('recordsStored');
    if (result.hasPurgedMedia) {
      await media.deletePurgedFiles();
      task.scheduleRun(PUSH_DELAY_MS);
    }
    if (page.renewedToken) await session.renewToken(page.renewedToken);
    await saveClock();
    return page.hasMore;
  }

  /** Pulls the scope's permanent stream, then its backfills. */
  async function pullScope(scope, shouldYield) {
    let hasMore = true;
    while (hasMore) {
      hasMore = await pullPage(findPermanentStream(pullState, scope));
      if (hasMore && shouldYield()) return;
    }
    while (findBackfill(pullState, scope)) {
      await pullPage(findBackfill(pullState, scope));
      if (shouldYield()) return;
    }
  }

  async function synchronize() {
    await records.flush();
    await publishUnsentCounts();
    if (!canConnect()) return;

    publishStatus({ isSyncing: true });
    if (shouldRetryRefused) {
      await session.transact(resetRefusedEntries);
      shouldRetryRefused = false;
    }
    await pushQueue(session, publishUnsentCounts).catch(error => {
      isPushBlocked = error.kind !== 'network';
      throw error;
    });
    isPushBlocked = false;
    pullState = await session.read(readPullState);
    await pullScope('current', () => false);
    publishStatus({ ...getPullStatus(), isOnline: isConnected });
    media.requestTransfers();

    // A new edit or a live update does not wait for years of history.
    await pullScope('history', task.isRequested);
    await publishUnsentCounts();
    publishStatus({
      isSyncing: false,
      hasStorageError: records.hasFailedWrite(),
    });
    if (findBackfill(pullState, 'current')) task.requestRun();
    if (!task.isRequested()) records.cacheHistory();
  }

  function handleSyncError(error) {
    const isNetworkError = error.kind === 'network';
    publishStatus({
      isSyncing: false,
      isOnline: isConnected && !isNetworkError,
    });
    if (!isNetworkError) {
      session.logEvent('syncFailed', { message: error.message });
    }
  }

  const task = createBackgroundTask({
    execute: synchronize,
    onError: handleSyncError,
  });
  const liveUpdates = createLiveUpdates(session, {
    canConnect,
    // The server announces each push, so one that full storage cannot acknowledge would loop.
    onChange: () => {
      if (!isPushBlocked) task.requestRun();
    },
  });

  function reconnect() {
    liveUpdates.connect();
    return task.requestRun();
  }

  function handleConnectionChange(isNowConnected) {
    if (isNowConnected === isConnected) return;
    isConnected = isNowConnected;
    publishStatus({ isOnline: isConnected });
    reconnect();
  }

  return {
    reconnect,

    async load(context) {
      pullState = await readPullState(context);
      return {
        students: pullState.students,
        status: { ...getPullStatus(), ...(await readUnsentCounts(context)) },
      };
    },

    /** A failed request is not an error here: `start` repeats it in the background. */
    async pullFirstPage() {
      pullState = await session.read(readPullState);
      // A returning profile has its data, and must push its queue before it pulls.
      if (pullState.lastSyncedAt) return;
      await pullPage(findPermanentStream(pullState, 'current')).catch(
        handleSyncError,
      );
    },

    start() {
      subscriptions = [
        network.subscribeToConnection(handleConnectionChange),
        network.subscribeToForeground(reconnect),
      ];
      reconnect();
    },

    stop() {
      subscriptions.forEach(unsubscribe => unsubscribe());
      task.stop();
      liveUpdates.disconnect();
    },

    /** Also sends refused records again. Resolves when the attempt has ended. */
    async syncNow() {
      shouldRetryRefused = true;
      await task.requestRun();
      await media.requestTransfers();
    },

    /** Counts a local change at once, and sends it shortly afterwards. */
    handleLocalChange() {
      task.scheduleRun(PUSH_DELAY_MS);
      refreshUnsentCounts();
    },

    refreshUnsentCounts,

    hasPulledHistory: studentId =>
      hasPulledScope(pullState, 'history', studentId),
  };
}
