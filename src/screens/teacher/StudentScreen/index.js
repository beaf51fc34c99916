import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import AdultScreen from '../../../components/adult/AdultScreen';
import Button from '../../../components/adult/Button';
import Card from '../../../components/adult/Card';
import ListRow from '../../../components/adult/ListRow';
import SessionEndNotice from '../../../components/adult/SessionEndNotice';
import StudentSummaryRow from '../../../components/adult/StudentSummaryRow';
import { useStudent } from '../../../hooks/useStudent';
import { useStudentActions } from '../../../hooks/useStudentActions';
import { ROUTES } from '../../../navigation/routeNames';
import { selectActiveSession } from '../../../state/sessions';

const LINKS = [
  { id: 'assignments', icon: 'calendar', routeName: ROUTES.assign },
  { id: 'analysis', icon: 'stats-chart', routeName: ROUTES.analysis },
  { id: 'sessions', icon: 'time', routeName: ROUTES.sessionList },
  { id: 'worksheets', icon: 'print', routeName: ROUTES.worksheets },
  { id: 'settings', icon: 'options', routeName: ROUTES.guardianSettings },
];

/** Everything that a teacher does for one student. */
export default function StudentScreen({ navigation, route }) {
  const { studentId } = route.params;
  const { t } = useTranslation();
  const student = useStudent(studentId);
  const isInSession = useSelector(selectActiveSession)?.studentId === studentId;
  const { openToday, openSession } = useStudentActions();

  return (
    <AdultScreen title={t('teacher.student.title')}>
      <Card>
        <StudentSummaryRow student={student} />
        <SessionEndNotice nextStudentId={studentId} />
        <Button
          icon="happy"
          label={t('teacher.student.handOver')}
          onPress={() => openToday(studentId)}
        />
        <Button
          variant="outline"
          icon="play"
          label={t(
            isInSession ? 'teacher.continueSession' : 'teacher.startSession',
          )}
          onPress={() => openSession(studentId)}
        />
      </Card>
      <Card isList>
        {LINKS.map(({ id, icon, routeName }) => (
          <ListRow
            key={id}
            icon={icon}
            title={t(`teacher.student.${id}`)}
            description={t(`teacher.student.${id}Hint`)}
            onPress={() => navigation.navigate(routeName, { studentId })}
          />
        ))}
      </Card>
    </AdultScreen>
  );
}
