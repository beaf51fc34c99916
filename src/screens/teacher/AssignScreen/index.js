import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import AdultScreen from '../../../components/adult/AdultScreen';
import Button from '../../../components/adult/Button';
import Columns, { Column } from '../../../components/adult/Columns';
import NoStudentsCard from '../../../components/adult/NoStudentsCard';
import SectionHeading from '../../../components/adult/SectionHeading';
import StudentChips from '../../../components/adult/StudentChips';
import SyncBadge from '../../../components/adult/SyncBadge';
import WeekStrip from '../../../components/adult/WeekStrip';
import { getDailyPlan } from '../../../domain/assignments';
import { addDays, DAYS_PER_WEEK, getWeekStart } from '../../../domain/weeks';
import { useAssignments } from '../../../hooks/useAssignments';
import { useToday } from '../../../hooks/useToday';
import { ROUTES } from '../../../navigation/routeNames';
import { selectStudents } from '../../../state/account';
import CopyWeekButton from './components/CopyWeekButton';
import DailyPlanCard from './components/DailyPlanCard';

/** The store holds 35 days of assignments, which always cover this many whole weeks. */
const PAST_WEEK_COUNT = 4;

/** The plans of one day (`params.date`), for the whole class or for `params.studentId`. */
export default function AssignScreen({ navigation, route }) {
  const { t } = useTranslation();
  const today = useToday();
  const { date = today, studentId = null } = route.params ?? {};
  const allStudents = useSelector(selectStudents);
  const students = allStudents.filter(
    ({ id }) => !studentId || id === studentId,
  );
  const studentIds = students.map(({ id }) => id);
  const assignments = useAssignments(studentIds);
  const plan = getDailyPlan(assignments, date);
  const weekStart = getWeekStart(today);
  const isPast = date < today;
  const changeDate = newDate => navigation.setParams({ date: newDate });

  const openForm = ids =>
    navigation.navigate(ROUTES.addAssignments, {
      studentIds: ids,
      date: isPast ? today : date,
    });

  const splitIndex = Math.ceil(students.length / 2);
  const renderPlan = student => (
    <DailyPlanCard
      key={student.id}
      student={student}
      plan={plan.filter(assignment => assignment.studentId === student.id)}
      onAdd={isPast ? undefined : () => openForm([student.id])}
    />
  );

  if (allStudents.length === 0) {
    return (
      <AdultScreen title={t('assign.title')}>
        <NoStudentsCard />
      </AdultScreen>
    );
  }
  return (
    <AdultScreen
      isWide
      title={t('assign.title')}
      accessory={<SyncBadge />}
      footer={
        <Button
          icon="add"
          label={t('assign.add')}
          onPress={() => openForm(studentIds)}
        />
      }
    >
      <StudentChips
        allLabel={t('assign.allStudents')}
        studentId={studentId}
        onChange={id => navigation.setParams({ studentId: id })}
      />
      <WeekStrip
        role="radio"
        weekDate={date}
        minDate={addDays(weekStart, -PAST_WEEK_COUNT * DAYS_PER_WEEK)}
        selectedDates={[date]}
        assignments={assignments}
        onSelectDate={changeDate}
        onChangeWeek={changeDate}
      />
      <SectionHeading title={dayjs(date).format(t('common.longDateFormat'))}>
        {date >= weekStart && (
          <CopyWeekButton studentIds={studentIds} date={date} today={today} />
        )}
      </SectionHeading>
      <Columns>
        <Column>{students.slice(0, splitIndex).map(renderPlan)}</Column>
        {students.length > 1 && (
          <Column>{students.slice(splitIndex).map(renderPlan)}</Column>
        )}
      </Columns>
    </AdultScreen>
  );
}
