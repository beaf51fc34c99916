import { useTranslation } from 'react-i18next';
import AdultScreen from '../../../components/adult/AdultScreen';
import Card from '../../../components/adult/Card';
import ListRow from '../../../components/adult/ListRow';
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
      <Card isList>
        {sections.map(({ icon, title, text }) => (
          <ListRow key={title} icon={icon} title={title} description={text} />
        ))}
      </Card>
      <Text variant="caption" color="textSecondary" align="center">
        {t('device.privacy.content')}
      </Text>
    </AdultScreen>
  );
}
