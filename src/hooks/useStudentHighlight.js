import { useTranslation } from 'react-i18next';
import { getStudentHighlight } from '../domain/classSummary';
import { findSideBias } from '../domain/reports';
import { useActivity } from './useActivity';
import { useHistory } from './useHistory';

/** Exceeds the side-bias window, which skips trials with no selection. */
const TRIAL_QUERY_LIMIT = 30;
const RUN_QUERY_LIMIT = 30;
/** These highlights would be wrong for a history that has only partly arrived. */
const HISTORY_KINDS = [
  'sideBias',
  'playedYesterday',
  'playedEarlier',
  'noRuns',
];

/** Returns one line about the recent history of `studentId`, whose `plan` is that of `date`. */
export function useStudentHighlight(studentId, plan, date) {
  const { t } = useTranslation();
  const runs = useHistory({
    type: 'activityRuns',
    studentId,
    limit: RUN_QUERY_LIMIT,
  });
  const trials = useHistory({
    type: 'trials',
    studentId,
    limit: TRIAL_QUERY_LIMIT,
  });
  const { kind, activityId, ...details } = getStudentHighlight({
    plan,
    runs: runs.records,
    sideBias: findSideBias(trials.records),
    date,
  });
  const activity = useActivity(activityId, studentId);
  if (HISTORY_KINDS.includes(kind) && !runs.isComplete) {
    return t('teacher.highlights.pending');
  }
  return t(`teacher.highlights.${kind}`, {
    ...details,
    activity: activity?.title ?? t('teacher.deletedActivity'),
  });
}
