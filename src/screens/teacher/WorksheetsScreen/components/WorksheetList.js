import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import ActivityCatalog from '../../../../components/adult/ActivityCatalog';
import AdultScreen from '../../../../components/adult/AdultScreen';
import Notice from '../../../../components/adult/Notice';
import StudentChips from '../../../../components/adult/StudentChips';
import { useActivities } from '../../../../hooks/useActivity';
import { useStudentChoice } from '../../../../hooks/useStudentChoice';
import { ROUTES } from '../../../../navigation/routeNames';

export default function WorksheetList({ initialStudentId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [student, setStudentId] = useStudentChoice(initialStudentId);
  const studentId = student?.id;
  const activities = useActivities(studentId);
  const printableActivities = useMemo(
    () => activities.filter(activity => activity.isPrintable),
    [activities],
  );
  return (
    <AdultScreen title={t('print.worksheets.title')} isScrollable={false}>
      <ActivityCatalog
        activities={printableActivities}
        header={<StudentChips studentId={studentId} onChange={setStudentId} />}
        footer={<Notice message={t('print.worksheets.note')} />}
        onSelect={({ id }) =>
          navigation.push(ROUTES.worksheets, { activityId: id, studentId })
        }
      />
    </AdultScreen>
  );
}
