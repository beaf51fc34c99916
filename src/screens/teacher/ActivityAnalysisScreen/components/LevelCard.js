import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import Card from '../../../../components/adult/Card';
import Notice from '../../../../components/adult/Notice';
import OptionGroup from '../../../../components/adult/OptionGroup';
import { showToast } from '../../../../components/adult/Toast';
import ToggleRow from '../../../../components/adult/ToggleRow';
import Text from '../../../../components/Text';
import { MAX_LEVEL } from '../../../../domain/difficulty';
import { updateProgress } from '../../../../state/levels';

/** Sets the student's level of one activity, and pins it if the activity is scored. */
export default function LevelCard({ studentId, summary }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { activity, level, isPinned, recent } = summary;
  const options = Array.from({ length: MAX_LEVEL }, (_, index) => ({
    value: index + 1,
    label: t('reports.level', { level: index + 1 }),
  }));

  async function saveChanges(changes) {
    const { isStored } = await dispatch(
      updateProgress(studentId, activity, changes),
    );
    if (!isStored) {
      showToast(t('common.saveFailed'), 'error');
    } else if (changes.level) {
      showToast(t('reports.levels.saved', changes));
    }
  }

  return (
    <Card title={t('reports.levels.title')}>
      <OptionGroup
        options={options}
        value={level}
        minOptionWidth={50}
        onChange={value => saveChanges({ level: value })}
      />
      <Text size={15}>{activity.guide.levels[level - 1]}</Text>
      {recent.total > 0 && (
        <Notice
          icon="stats-chart"
          message={t('reports.levels.recent', recent)}
        />
      )}
      {activity.isScored ? (
        <ToggleRow
          title={t('reports.levels.pin')}
          description={t(`reports.levels.${isPinned ? 'pinned' : 'automatic'}`)}
          value={isPinned}
          onChange={value => saveChanges({ isPinned: value })}
        />
      ) : (
        <Notice message={t('reports.levels.openEnded')} />
      )}
    </Card>
  );
}
