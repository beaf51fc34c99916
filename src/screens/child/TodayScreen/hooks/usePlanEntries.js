import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { getDailyPlan } from '../../../../domain/assignments';
import { useActivities } from '../../../../hooks/useActivity';
import { selectRecords } from '../../../../state/records';

/** The cards of `date`. An assignment whose activity is not on this device has none. */
export function usePlanEntries(date) {
  const assignments = useSelector(state => selectRecords(state, 'assignments'));
  const activities = useActivities();
  return useMemo(() => {
    const entries = getDailyPlan(assignments, date)
      .map(({ id, activityId, isHomework, status }) => ({
        id,
        assignmentId: id,
        activity: activities.find(activity => activity.id === activityId),
        isHomework,
        isStamped: status === 'done',
      }))
      .filter(entry => entry.activity);
    const nextEntry = entries.find(entry => !entry.isStamped);
    return entries.map(entry => ({ ...entry, isNext: entry === nextEntry }));
  }, [assignments, activities, date]);
}
