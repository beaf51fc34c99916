import { useTranslation } from 'react-i18next';
import ChildMessage from '../../../components/child/ChildMessage';
import DayScreen from '../../../components/child/DayScreen';
import ItemGrid from '../../../components/child/ItemGrid';
import { useChildNavigation } from '../../../hooks/useChildNavigation';
import { useScheduleItems } from '../../../hooks/useScheduleItems';
import { ROUTES } from '../../../navigation/routeNames';

export default function TasksScreen() {
  const { t } = useTranslation();
  const { openScreen } = useChildNavigation();
  const tasks = useScheduleItems('task');
  return (
    <DayScreen
      renderStage={() =>
        tasks.length === 0 ? (
          <ChildMessage pictureId="soap" message={t('day.tasks.empty')} />
        ) : (
          <ItemGrid
            items={tasks}
            onSelect={({ id, label }) =>
              openScreen(ROUTES.taskSteps, label, { itemId: id })
            }
          />
        )
      }
    />
  );
}
