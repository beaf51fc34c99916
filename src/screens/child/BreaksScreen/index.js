import { useTranslation } from 'react-i18next';
import BackToPlayerButton from '../../../components/child/BackToPlayerButton';
import ChildMessage from '../../../components/child/ChildMessage';
import DayScreen from '../../../components/child/DayScreen';
import FocusScreen from '../../../components/child/FocusScreen';
import ItemGrid from '../../../components/child/ItemGrid';
import { getSpokenText } from '../../../domain/scheduleItems';
import { useChildNavigation } from '../../../hooks/useChildNavigation';
import { useScheduleItems } from '../../../hooks/useScheduleItems';
import { ROUTES } from '../../../navigation/routeNames';

/** With `route.params.isFromPlayer`, a button back to the trial replaces the tabs and the bar. */
export default function BreaksScreen({ route }) {
  const { t } = useTranslation();
  const { openScreen } = useChildNavigation();
  const breaks = useScheduleItems('sensory');
  const isFromPlayer = route.params?.isFromPlayer;

  const renderStage = () =>
    breaks.length === 0 ? (
      <ChildMessage pictureId="couch" message={t('day.breaks.empty')} />
    ) : (
      <ItemGrid
        items={breaks}
        onSelect={item =>
          openScreen(ROUTES.sensoryBreak, getSpokenText(item), {
            itemId: item.id,
            isFromPlayer,
          })
        }
      />
    );

  return isFromPlayer ? (
    <FocusScreen
      title={t('common.tabs.breaks')}
      hasBackButton={false}
      renderStage={renderStage}
      controls={<BackToPlayerButton />}
    />
  ) : (
    <DayScreen renderStage={renderStage} />
  );
}
