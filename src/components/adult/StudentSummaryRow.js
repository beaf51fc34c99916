import { useTranslation } from 'react-i18next';
import { getDailyPlan } from '../../domain/assignments';
import { getPlanProgress } from '../../domain/classSummary';
import { useAssignments } from '../../hooks/useAssignments';
import { useStudentHighlight } from '../../hooks/useStudentHighlight';
import { useToday } from '../../hooks/useToday';
import Avatar from '../Avatar';
import ListRow from './ListRow';
import ProgressRing from './ProgressRing';

/** A student's progress on today's plan, with one line from the recent history. */
export default function StudentSummaryRow({ student, onPress }) {
  const { t } = useTranslation();
  const date = useToday();
  const plan = getDailyPlan(useAssignments([student.id]), date);
  const progress = getPlanProgress(plan);
  const highlight = useStudentHighlight(student.id, plan, date);
  const progressLabel = t(
    plan.length > 0 ? 'teacher.planProgress' : 'teacher.noPlan',
    progress,
  );
  return (
    <ListRow
      label={`${student.displayLabel}, ${progressLabel}, ${highlight}`}
      description={highlight}
      title={student.displayLabel}
      leading={<Avatar student={student} size={50} />}
      trailing={<ProgressRing {...progress} />}
      onPress={onPress}
    />
  );
}
