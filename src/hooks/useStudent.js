import { useSelector } from 'react-redux';
import { selectStudents } from '../state/account';

/** Returns null once the student is no longer on this device. */
export function useStudent(studentId) {
  return useSelector(
    state => selectStudents(state).find(({ id }) => id === studentId) ?? null,
  );
}
