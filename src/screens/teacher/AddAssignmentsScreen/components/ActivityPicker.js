import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import AreaChips from '../../../../components/adult/AreaChips';
import Card from '../../../../components/adult/Card';
import ListRow from '../../../../components/adult/ListRow';
import SectionHeading from '../../../../components/adult/SectionHeading';
import { ACTIVITIES } from '../../../../content/activities';
import { AREAS } from '../../../../content/areas';
import { formatStudentLabels } from '../../../../domain/students';
import { useCustomActivities } from '../../../../hooks/useCustomActivities';
import { useTheme } from '../../../../hooks/useTheme';
import { ROUTES } from '../../../../navigation/routeNames';
import { selectStudents } from '../../../../state/account';
import ActivityOption from './ActivityOption';

const CUSTOM_AREA_ID = 'custom';

/** Selects activities in order. `value` is `[{activityId, isHomework}]`. */
export default function ActivityPicker({ studentIds, value, onChange }) {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const navigation = useNavigation();
  const students = useSelector(selectStudents);
  const customActivities = useCustomActivities();
  const [areaId, setAreaId] = useState(AREAS[0].id);
  const findItem = ({ id }) => value.find(item => item.activityId === id);

  function describeRecipients(ownerIds) {
    const recipientIds = ownerIds.filter(id => studentIds.includes(id));
    return recipientIds.length > 0
      ? t('assign.onlyFor', {
          students: formatStudentLabels(students, recipientIds),
        })
      : t('assign.noRecipient');
  }

  const options = [
    ...ACTIVITIES.map(activity => ({
      activity,
      areaId: activity.area,
      description: isLargeText ? null : activity.guide.goal,
    })),
    ...customActivities.map(custom => ({
      activity: custom.activity,
      areaId: CUSTOM_AREA_ID,
      description: describeRecipients(custom.studentIds),
    })),
  ];

  function toggleActivity(activity) {
    const item = findItem(activity);
    onChange(
      item
        ? value.filter(other => other !== item)
        : [...value, { activityId: activity.id, isHomework: false }],
    );
  }

  const toggleHomework = item =>
    onChange(
      value.map(other =>
        other === item ? { ...item, isHomework: !item.isHomework } : other,
      ),
    );

  function renderOption({ activity, description }) {
    const item = findItem(activity);
    return (
      <ActivityOption
        key={activity.id}
        activity={activity}
        description={description}
        item={item}
        onToggle={() => toggleActivity(activity)}
        onToggleHomework={() => toggleHomework(item)}
      />
    );
  }

  const selectedInOtherAreas = options.filter(
    option => option.areaId !== areaId && findItem(option.activity),
  );

  return (
    <>
      <SectionHeading title={t('assign.activitiesTitle')} />
      <AreaChips
        extraOptions={[
          { value: CUSTOM_AREA_ID, label: t('assign.customArea') },
        ]}
        value={areaId}
        onChange={setAreaId}
      />
      <Card isList>
        {options.filter(option => option.areaId === areaId).map(renderOption)}
        {areaId === CUSTOM_AREA_ID && (
          <ListRow
            icon="add"
            title={t('customActivity.create')}
            description={t('customActivity.listHint')}
            onPress={() =>
              navigation.navigate(ROUTES.customActivityEditor, { studentIds })
            }
          />
        )}
      </Card>
      {selectedInOtherAreas.length > 0 && (
        <>
          <SectionHeading title={t('assign.selectedTitle')} />
          <Card isList>{selectedInOtherAreas.map(renderOption)}</Card>
        </>
      )}
    </>
  );
}
