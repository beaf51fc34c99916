import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import {
  buildReport,
  getPeriod,
  getPeriodStart,
  LONGEST_PERIOD,
} from '../domain/reports';
import { selectRecords } from '../state/records';
import { useActivities } from './useActivity';
import { useHistory } from './useHistory';
import { useToday } from './useToday';

function getCombinedStatus(histories) {
  const statuses = histories.map(history => history.status);
  return ['failed', 'loading', 'ready'].find(name => statuses.includes(name));
}

/**
 * Returns `{status, report, isComplete, hasTrials}` for one activity, one area or all of them.
 * It reads the longest period once, so a change of `periodId` or `areaId` needs no query.
 */
export function useReport({ studentId, periodId, areaId, activityId }) {
  const today = useToday();
  const from = useMemo(() => getPeriodStart(LONGEST_PERIOD, today), [today]);
  const trials = useHistory({ type: 'trials', studentId, from });
  const runs = useHistory({ type: 'activityRuns', studentId, from });
  const allActivities = useActivities(studentId);
  const progressRecords = useSelector(state =>
    selectRecords(state, 'activityProgress', studentId),
  );
  const status = getCombinedStatus([trials, runs]);

  const report = useMemo(() => {
    if (status !== 'ready') return null;
    return buildReport({
      trials: trials.records,
      runs: runs.records,
      activities: allActivities
        .filter(activity => !areaId || activity.area === areaId)
        .filter(activity => !activityId || activity.id === activityId),
      progressRecords,
      period: getPeriod(periodId),
      today,
    });
  }, [
    status,
    trials.records,
    runs.records,
    allActivities,
    areaId,
    activityId,
    progressRecords,
    periodId,
    today,
  ]);

  return {
    status,
    report,
    isComplete: trials.isComplete,
    hasTrials: trials.records.length > 0,
  };
}
