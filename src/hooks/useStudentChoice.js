import { useState } from 'react';
import { useSelector } from 'react-redux';
import { selectActiveStudentId, selectStudents } from '../state/account';

/**
 * Returns `[student, setStudentId]`. `student` starts as `initialId`, else the active
 * student, else the first one, and is null on a device with no student.
 */
export function useStudentChoice(initialId) {
  const students = useSelector(selectStudents);
  const activeId = useSelector(selectActiveStudentId);
  const [studentId, setStudentId] = useState(initialId ?? activeId);
  const student = students.find(({ id }) => id === studentId) ?? students[0];
  return [student ?? null, setStudentId];
}
