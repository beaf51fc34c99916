import ActivityGrid from '../../../components/child/ActivityGrid';
import ChildHeader from '../../../components/child/ChildHeader';
import ChildScreen from '../../../components/child/ChildScreen';
import Picture from '../../../components/Picture';
import { getArea } from '../../../content/areas';
import { useActivities } from '../../../hooks/useActivity';
import { useTheme } from '../../../hooks/useTheme';

export default function AreaActivitiesScreen({ route }) {
  const { colors } = useTheme();
  const area = getArea(route.params.areaId);
  const entries = useActivities()
    .filter(activity => activity.area === area.id)
    .map(activity => ({ id: activity.id, activity }));
  return (
    <ChildScreen section="areas" backgroundColor={colors.pageTints[area.tint]}>
      <ChildHeader
        title={area.title}
        hasBackButton
        accessory={
          <Picture
            pictureId={area.pictureId}
            imageStyle="realistic"
            size={48}
          />
        }
      />
      <ActivityGrid entries={entries} />
    </ChildScreen>
  );
}
