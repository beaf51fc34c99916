import { useTranslation } from 'react-i18next';
import Card from '../../../../components/adult/Card';
import LevelOptions from '../../../../components/adult/LevelOptions';
import Notice from '../../../../components/adult/Notice';
import ToggleRow from '../../../../components/adult/ToggleRow';
import { useSaveWithToast } from '../../../../components/adult/useSaveWithToast';
import { updateProgress } from '../../../../state/levels';

/** Sets the student's level of one activity, and pins it if the activity is scored. */
export default function LevelCard({ studentId, summary }) {
  const { t } = useTranslation();
  const saveWithToast = useSaveWithToast();
  const { activity, level, isPinned, recent } = summary;

  const saveProgress = (changes, message) =>
    saveWithToast(updateProgress(studentId, activity, changes), message);

  return (
    <Card title={t('reports.levels.title')}>
      <LevelOptions
        activity={activity}
        value={level}
        onChange={value =>
          saveProgress(
            { level: value },
            t('reports.levels.saved', { level: value }),
          )
        }
      />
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
          onChange={value => saveProgress({ isPinned: value })}
        />
      ) : (
        <Notice message={t('reports.levels.openEnded')} />
      )}
    </Card>
  );
}
