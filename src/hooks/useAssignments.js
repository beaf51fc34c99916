import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { selectRecords } from '../state/records';
import { useActivities } from './useActivity';

/** A student's assignments whose activity is on this device, which are those that Today shows. */
export function useAssignments(studentId) {
  const assignments = useSelector(state =>
    selectRecords(state, 'assignments', studentId),
  );
  const activities = useActivities(studentId);
  return useMemo(
    () =>
      assignments.filter(({ activityId }) =>
        activities.some(({ id }) => id === activityId),
      ),
    [assignments, activities],
  );
}
