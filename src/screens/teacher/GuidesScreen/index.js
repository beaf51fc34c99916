import { useTranslation } from 'react-i18next';
import ActivityCatalog from '../../../components/adult/ActivityCatalog';
import AdultScreen from '../../../components/adult/AdultScreen';
import { ACTIVITIES } from '../../../content/activities';
import { ROUTES } from '../../../navigation/routeNames';

export default function GuidesScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <AdultScreen title={t('print.guide.title')} isScrollable={false}>
      <ActivityCatalog
        activities={ACTIVITIES}
        onSelect={({ id }) =>
          navigation.navigate(ROUTES.guide, { activityId: id })
        }
      />
    </AdultScreen>
  );
}
