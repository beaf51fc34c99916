import { useTranslation } from 'react-i18next';
import AdultScreen from '../../../components/adult/AdultScreen';
import Notice from '../../../components/adult/Notice';
import PlatformSteps from '../../../components/adult/PlatformSteps';

export default function AppLockHelpScreen() {
  const { t } = useTranslation();
  return (
    <AdultScreen title={t('device.appLock.title')}>
      <Notice message={t('device.appLock.intro')} />
      <PlatformSteps translationKey="device.appLock" />
    </AdultScreen>
  );
}
