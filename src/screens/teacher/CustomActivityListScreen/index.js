import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import ActivityThumbnail from '../../../components/adult/ActivityThumbnail';
import AdultScreen from '../../../components/adult/AdultScreen';
import Button from '../../../components/adult/Button';
import Card from '../../../components/adult/Card';
import EmptyState from '../../../components/adult/EmptyState';
import ListRow from '../../../components/adult/ListRow';
import { formatStudentLabels } from '../../../domain/students';
import { useCustomActivities } from '../../../hooks/useCustomActivities';
import { ROUTES } from '../../../navigation/routeNames';
import { selectStudents } from '../../../state/account';

export default function CustomActivityListScreen({ navigation }) {
  const { t } = useTranslation();
  const students = useSelector(selectStudents);
  const customActivities = useCustomActivities();
  const openEditor = params =>
    navigation.navigate(ROUTES.customActivityEditor, params);

  const describeActivity = ({ itemsJson }, studentIds) =>
    t('customActivity.summary', {
      kind: t(`customActivity.kinds.${itemsJson.kind}`),
      count: itemsJson.lexemeIds.length,
      students: formatStudentLabels(students, studentIds),
    });

  return (
    <AdultScreen
      title={t('customActivity.listTitle')}
      footer={
        <Button
          icon="add"
          label={t('customActivity.create')}
          onPress={() => openEditor({ studentIds: [] })}
        />
      }
    >
      {customActivities.length > 0 ? (
        <Card isList>
          {customActivities.map(({ activity, record, studentIds }) => (
            <ListRow
              key={activity.id}
              title={activity.title}
              description={describeActivity(record, studentIds)}
              leading={<ActivityThumbnail activity={activity} size={56} />}
              onPress={() => openEditor({ activityId: activity.id })}
            />
          ))}
        </Card>
      ) : (
        <Card>
          <EmptyState
            pictureId="puzzle"
            title={t('customActivity.emptyTitle')}
            message={t('customActivity.emptyMessage')}
          />
        </Card>
      )}
    </AdultScreen>
  );
}
