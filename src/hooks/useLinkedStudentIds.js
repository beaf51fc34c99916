import { useSelector } from 'react-redux';
import { selectStudents } from '../state/account';

/** Returns a form's `studentIds` without those that left this device while it was open. */
export function useLinkedStudentIds(studentIds) {
  const students = useSelector(selectStudents);
  return studentIds.filter(studentId =>
    students.some(({ id }) => id === studentId),
  );
}
