import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useServices } from './useServices';

const LOADING = { status: 'loading', records: [], isComplete: false };

/**
 * Reads `records.listHistory(query)`, and again after each stored change. Returns
 * `{status, records, isComplete}`: `status` is loading, ready or failed, `records` are
 * newest first, and `isComplete` is false until the student's first history pull has ended.
 */
export function useHistory(query) {
  const { records, sync } = useServices();
  const queryKey = JSON.stringify(query);
  const [result, setResult] = useState(null);
  // A covered screen keeps its result, and reads again when it returns.
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused) return undefined;
    const currentQuery = JSON.parse(queryKey);
    let isActive = true;
    let isReading = false;
    let isStale = false;

    async function readHistory() {
      const isComplete = sync.hasPulledHistory(currentQuery.studentId);
      try {
        const history = await records.listHistory(currentQuery);
        return { status: 'ready', records: history, isComplete };
      } catch {
        return { ...LOADING, status: 'failed' };
      }
    }

    // Changes that arrive during a read cause one more read, not one each.
    async function refreshHistory() {
      isStale = true;
      if (isReading) return;
      isReading = true;
      while (isStale && isActive) {
        isStale = false;
        const history = await readHistory();
        if (isActive) setResult({ queryKey, history });
      }
      isReading = false;
    }

    refreshHistory();
    const unsubscribe = records.subscribe(refreshHistory);
    return () => {
      isActive = false;
      unsubscribe();
    };
  }, [records, sync, queryKey, isFocused]);

  return result?.queryKey === queryKey ? result.history : LOADING;
}
