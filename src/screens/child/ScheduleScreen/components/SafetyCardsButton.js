import { useTranslation } from 'react-i18next';
import RoundButton from '../../../../components/child/RoundButton';
import { useChildNavigation } from '../../../../hooks/useChildNavigation';
import { ROUTES } from '../../../../navigation/routeNames';

export default function SafetyCardsButton() {
  const { t } = useTranslation();
  const { openScreen } = useChildNavigation();
  const label = t('day.schedule.safetyCards');
  return (
    <RoundButton
      label={label}
      pictureId="ring_buoy"
      scanGroup="pager"
      onSelect={() => openScreen(ROUTES.safetyCards, label)}
    />
  );
}
