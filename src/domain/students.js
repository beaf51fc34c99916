/** Joins the labels of the `students` whose id is in `studentIds`, in class order. */
export function formatStudentLabels(students, studentIds) {
  return students
    .filter(({ id }) => studentIds.includes(id))
    .map(({ displayLabel }) => displayLabel)
    .join(', ');
}
