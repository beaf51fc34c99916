import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { createCustomActivity } from '../content/activities';
import { selectCustomActivities } from '../state/planning';

/** The playable teacher-made activities of all students, as `[{activity, record, studentIds}]`. */
export function useCustomActivities() {
  const groups = useSelector(selectCustomActivities);
  return useMemo(
    () =>
      groups
        .map(group => ({
          ...group,
          activity: createCustomActivity(group.record),
        }))
        .filter(({ activity }) => activity),
    [groups],
  );
}
