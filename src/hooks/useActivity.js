import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import {
  ACTIVITIES,
  createCustomActivity,
  getActivity,
} from '../content/activities';
import { selectRecords } from '../state/records';

const useActivityRecords = studentId =>
  useSelector(state => selectRecords(state, 'activities', studentId));

/** The built-in activities, then those that a teacher made for the student. */
export function useActivities(studentId) {
  const records = useActivityRecords(studentId);
  return useMemo(
    () => [...ACTIVITIES, ...records.map(createCustomActivity).filter(Boolean)],
    [records],
  );
}

/** Returns undefined for an id that is neither built in nor stored. */
export function useActivity(activityId, studentId) {
  const record = useActivityRecords(studentId).find(
    ({ id }) => id === activityId,
  );
  return useMemo(
    () => (record ? createCustomActivity(record) : getActivity(activityId)),
    [record, activityId],
  );
}
