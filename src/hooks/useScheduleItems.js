import { useSelector } from 'react-redux';
import { selectVisibleItems } from '../state/schedule';

/**
 * The visible items of one `kind` (schedule, task, taskStep, sensory or safety), in order.
 * `options` are `{parentId, studentId}`; the student defaults to the active child.
 */
export function useScheduleItems(kind, options) {
  return useSelector(state => selectVisibleItems(state, kind, options));
}
