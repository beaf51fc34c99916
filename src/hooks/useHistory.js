import { useNavigation } from '@react-navigation/native';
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
  const navigation = useNavigation();

  useEffect(() => {
    const currentQuery = JSON.parse(queryKey);
    let isActive = true;
    let isReading = false;
    let isStale = true;
    let hasFailed = false;

    async function readHistory() {
      const isComplete = sync.hasPulledHistory(currentQuery.studentId);
      try {
        const history = await records.listHistory(currentQuery);
        return { status: 'ready', records: history, isComplete };
      } catch {
        return { ...LOADING, status: 'failed' };
      }
    }

    // Changes during a read, or while the screen is covered, cause one more read, not one each.
    async function refreshHistory() {
      if (isReading) return;
      isReading = true;
      while (isStale && isActive && navigation.isFocused()) {
        isStale = false;
        const history = await readHistory();
        hasFailed = history.status === 'failed';
        if (isActive) setResult({ queryKey, history });
      }
      isReading = false;
    }

    refreshHistory();
    const unsubscribers = [
      records.subscribe(() => {
        isStale = true;
        refreshHistory();
      }),
      navigation.addListener('focus', () => {
        isStale ||= hasFailed;
        refreshHistory();
      }),
    ];
    return () => {
      isActive = false;
      unsubscribers.forEach(unsubscribe => unsubscribe());
    };
  }, [records, sync, navigation, queryKey]);

  return result?.queryKey === queryKey ? result.history : LOADING;
}
