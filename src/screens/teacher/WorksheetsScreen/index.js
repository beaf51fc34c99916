import { useTranslation } from 'react-i18next';
import MissingActivityScreen from '../../../components/adult/MissingActivityScreen';
import { useActivity } from '../../../hooks/useActivity';
import WorksheetEditor from './components/WorksheetEditor';
import WorksheetList from './components/WorksheetList';

/** Lists the printable activities, or with `route.params.activityId` shows that worksheet. */
export default function WorksheetsScreen({ route }) {
  const { t } = useTranslation();
  const { activityId, studentId = null } = route.params ?? {};
  const activity = useActivity(activityId, studentId);
  if (!activityId) {
    return <WorksheetList initialStudentId={studentId} />;
  }
  return activity ? (
    <WorksheetEditor activity={activity} studentId={studentId} />
  ) : (
    <MissingActivityScreen title={t('print.worksheets.title')} />
  );
}
