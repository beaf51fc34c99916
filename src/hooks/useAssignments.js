import { shallowEqual, useSelector } from 'react-redux';
import { selectAssignments } from '../state/planning';

/** The assignments of all `studentIds`, unordered. */
export function useAssignments(studentIds) {
  return useSelector(
    state => studentIds.flatMap(id => selectAssignments(state, id)),
    shallowEqual,
  );
}
