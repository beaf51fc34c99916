import { useTranslation } from 'react-i18next';
import AdultScreen from '../../../components/adult/AdultScreen';
import InfoCard from '../../../components/adult/InfoCard';
import Notice from '../../../components/adult/Notice';
import Text from '../../../components/Text';

export default function PrivacyScreen() {
  const { t } = useTranslation();
  const sections = t('device.privacy.sections', { returnObjects: true });
  return (
    <AdultScreen title={t('device.privacy.title')}>
      <Notice
        icon="school"
        message={`${t('device.disclaimer')} ${t('device.privacy.scores')}`}
      />
      <InfoCard sections={sections} />
      <Text variant="caption" color="textSecondary" align="center">
        {t('device.privacy.content')}
      </Text>
    </AdultScreen>
  );
}
