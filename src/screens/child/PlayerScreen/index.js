import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import ChildMessage from '../../../components/child/ChildMessage';
import ChildScreen from '../../../components/child/ChildScreen';
import PillButton from '../../../components/child/PillButton';
import { getArea } from '../../../content/areas';
import { useChildNavigation } from '../../../hooks/useChildNavigation';
import { useIsScreenActive } from '../../../hooks/useIsScreenActive';
import { useTheme } from '../../../hooks/useTheme';
import { ROUTES } from '../../../navigation/routeNames';
import OpenEndedRun from './components/OpenEndedRun';
import ScoredRun from './components/ScoredRun';
import { useRunContext } from './hooks/useRunContext';

/** Plays one run. Route params: `{activityId, assignmentId?}`. */
export default function PlayerScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { openSection } = useChildNavigation();
  const { activity, context, hasFailed } = useRunContext(route.params);
  const isPaused = !useIsScreenActive();

  const leaveRun = useCallback(() => {
    if (context?.recorder.finishIfComplete()) {
      navigation.replace(ROUTES.celebration);
    } else {
      openSection(ROUTES.today, t('common.sections.today'));
    }
  }, [context, navigation, openSection, t]);

  if (hasFailed) {
    return (
      <ChildScreen section="today">
        <ChildMessage pictureId="puzzle" message={t('player.loadFailed')}>
          <PillButton
            label={t('player.seeToday')}
            pictureId="house"
            onSelect={leaveRun}
          />
        </ChildMessage>
      </ChildScreen>
    );
  }
  if (context === null) {
    return (
      <ChildScreen
        backgroundColor={colors.pageTints[getArea(activity.area).tint]}
      />
    );
  }
  const Run = activity.isScored ? ScoredRun : OpenEndedRun;
  return <Run context={context} isPaused={isPaused} onLeave={leaveRun} />;
}
