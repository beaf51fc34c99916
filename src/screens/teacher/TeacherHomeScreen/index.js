import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import AdultScreen from '../../../components/adult/AdultScreen';
import BelowFold from '../../../components/adult/BelowFold';
import Button from '../../../components/adult/Button';
import Card from '../../../components/adult/Card';
import Columns, { Column } from '../../../components/adult/Columns';
import DeviceLinks from '../../../components/adult/DeviceLinks';
import DeviceNotices from '../../../components/adult/DeviceNotices';
import GuideModeRow from '../../../components/adult/GuideModeRow';
import ListRow from '../../../components/adult/ListRow';
import NoStudentsCard from '../../../components/adult/NoStudentsCard';
import StudentSummaryRow from '../../../components/adult/StudentSummaryRow';
import SyncBadge from '../../../components/adult/SyncBadge';
import Avatar from '../../../components/Avatar';
import { useStudentActions } from '../../../hooks/useStudentActions';
import { useToday } from '../../../hooks/useToday';
import { ROUTES } from '../../../navigation/routeNames';
import { selectActiveStudent, selectStudents } from '../../../state/account';
import { selectActiveSession } from '../../../state/sessions';
import SessionBanner from './components/SessionBanner';
import ToolTiles from './components/ToolTiles';

export default function TeacherHomeScreen({ navigation }) {
  const { t } = useTranslation();
  const date = useToday();
  const students = useSelector(selectStudents);
  const activeStudent = useSelector(selectActiveStudent);
  const session = useSelector(selectActiveSession);
  const { openSession } = useStudentActions();

  const openPicker = purpose =>
    navigation.navigate(ROUTES.studentPicker, { purpose });

  return (
    <AdultScreen
      isWide
      title={t('teacher.title')}
      subtitle={dayjs(date).format(t('common.longDateFormat'))}
      accessory={<SyncBadge />}
    >
      <DeviceNotices />
      <Columns>
        <Column>
          <SessionBanner
            session={session}
            onPress={() =>
              session ? openSession(session.studentId) : openPicker('session')
            }
          />
          <ToolTiles />
          {students.length > 0 && (
            <Card isList>
              <ListRow
                leading={<Avatar student={activeStudent} size={40} />}
                title={t('teacher.switchStudent')}
                description={
                  activeStudent
                    ? t('teacher.activeStudent', {
                        student: activeStudent.displayLabel,
                      })
                    : t('teacher.noActiveStudent')
                }
                onPress={() => openPicker('switch')}
              />
            </Card>
          )}
        </Column>
        <Column>
          {students.length > 0 ? (
            <Card
              isList
              title={t('teacher.classTitle')}
              action={
                <Button
                  isCompact
                  variant="plain"
                  label={t('teacher.manageStudents')}
                  onPress={() => navigation.navigate(ROUTES.centerPages)}
                />
              }
            >
              {students.map(student => (
                <StudentSummaryRow
                  key={student.id}
                  student={student}
                  onPress={() =>
                    navigation.navigate(ROUTES.student, {
                      studentId: student.id,
                    })
                  }
                />
              ))}
            </Card>
          ) : (
            <NoStudentsCard />
          )}
        </Column>
      </Columns>
      <BelowFold>
        <Columns>
          <Column>
            <Card isList title={t('teacher.toolsTitle')}>
              <GuideModeRow />
              <ListRow
                icon="color-wand"
                title={t('customActivity.listTitle')}
                description={t('customActivity.listHint')}
                onPress={() => navigation.navigate(ROUTES.customActivityList)}
              />
            </Card>
          </Column>
          <Column>
            <DeviceLinks />
          </Column>
        </Columns>
      </BelowFold>
    </AdultScreen>
  );
}
