import { useTranslation } from 'react-i18next';
import AdultScreen from '../../../components/adult/AdultScreen';
import BelowFold from '../../../components/adult/BelowFold';
import Card from '../../../components/adult/Card';
import Columns, { Column } from '../../../components/adult/Columns';
import IconButton from '../../../components/adult/IconButton';
import MissingActivityScreen from '../../../components/adult/MissingActivityScreen';
import StepsCard from '../../../components/adult/StepsCard';
import Text from '../../../components/Text';
import { getArea } from '../../../content/areas';
import { useActivity } from '../../../hooks/useActivity';
import { ROUTES } from '../../../navigation/routeNames';
import { createGuidePage } from '../../../printing/pages/guide';
import GoalCard from './components/GoalCard';
import GuideLinks from './components/GuideLinks';
import ScriptCard from './components/ScriptCard';

/** `route.params` has the `activityId`, and the `studentId` that owns a teacher-made activity. */
export default function GuideScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { activityId, studentId } = route.params;
  const activity = useActivity(activityId, studentId);
  if (!activity) {
    return <MissingActivityScreen title={t('print.guide.title')} />;
  }

  const openPrintPreview = () =>
    navigation.navigate(ROUTES.printPreview, {
      page: createGuidePage(activity),
    });

  return (
    <AdultScreen
      isWide
      title={activity.title}
      subtitle={t('print.guide.subtitle', {
        area: getArea(activity.area).adultTitle,
      })}
      accessory={
        <IconButton
          label={t('print.guide.print')}
          icon="print-outline"
          onPress={openPrintPreview}
        />
      }
    >
      <GoalCard activity={activity} />
      <Columns>
        <Column>
          <StepsCard
            title={t('print.guide.sections.levels')}
            steps={activity.guide.levels}
          />
          <ScriptCard activity={activity} />
        </Column>
        <Column>
          <BelowFold>
            {['fading', 'followUp'].map(name => (
              <Card key={name} title={t(`print.guide.sections.${name}`)}>
                <Text size={15}>{activity.guide[name]}</Text>
              </Card>
            ))}
            <GuideLinks activity={activity} studentId={studentId} />
          </BelowFold>
        </Column>
      </Columns>
    </AdultScreen>
  );
}
