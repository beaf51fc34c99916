import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Card from '../../../../components/adult/Card';
import ListRow from '../../../../components/adult/ListRow';
import { TASKS } from '../../../../content/routines';
import { ROUTES } from '../../../../navigation/routeNames';

export default function GuideLinks({ activity, studentId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const task = TASKS.find(({ id }) => id === activity.guide.taskId);
  if (!activity.isPrintable && !task) return null;

  // The reset keeps the child's back button from returning behind the gate.
  const openTask = () =>
    navigation.reset({
      index: 2,
      routes: [
        { name: ROUTES.today },
        { name: ROUTES.tasks },
        { name: ROUTES.taskSteps, params: { taskId: task.id } },
      ],
    });

  return (
    <Card isList title={t('print.guide.sections.links')}>
      {activity.isPrintable && (
        <ListRow
          icon="document-text"
          title={t('print.guide.worksheet')}
          description={t('print.guide.worksheetHint')}
          onPress={() =>
            navigation.navigate(ROUTES.worksheets, {
              activityId: activity.id,
              studentId,
            })
          }
        />
      )}
      {task && (
        <ListRow
          icon="footsteps"
          title={t('print.guide.task', { task: task.label })}
          description={t('print.guide.taskHint')}
          onPress={openTask}
        />
      )}
    </Card>
  );
}
