import { useSelector } from 'react-redux';
import { selectAccount } from '../state/account';
import { selectSyncStatus } from '../state/sync';

const SUMMARIES = {
  storageError: { tone: 'error', icon: 'warning' },
  needsSignIn: { tone: 'error', icon: 'key' },
  refused: { tone: 'warning', icon: 'alert-circle' },
  offline: { tone: 'info', icon: 'cloud-offline' },
  unsent: { tone: 'info', icon: 'cloud-upload' },
  saved: { tone: 'success', icon: 'cloud-done' },
};

function selectSummaryId(state) {
  const status = selectSyncStatus(state);
  if (status.hasStorageError) return 'storageError';
  if (selectAccount(state).needsSignIn) return 'needsSignIn';
  if (status.refusedCount > 0) return 'refused';
  if (status.unsentCount > 0) return 'unsent';
  return status.isOnline ? 'saved' : 'offline';
}

/** The most pressing fact about sync: `{id, tone, icon, count}`, where `count` is of unsent records. */
export function useSyncSummary() {
  const id = useSelector(selectSummaryId);
  const count = useSelector(state => selectSyncStatus(state).unsentCount);
  return { id, count, ...SUMMARIES[id] };
}
