import { useTranslation } from 'react-i18next';
import ActivityThumbnail from '../../../../components/adult/ActivityThumbnail';
import Card from '../../../../components/adult/Card';
import ListRow from '../../../../components/adult/ListRow';
import SkeletonRows from '../../../../components/adult/SkeletonRows';
import Stamp from '../../../../components/Stamp';
import Text from '../../../../components/Text';
import { countOutcomes } from '../../../../domain/reports';
import { RUN_ITEM_COUNT } from '../../../../domain/runs';
import { listAnsweredRuns } from '../../../../domain/sessions';
import { useActivity } from '../../../../hooks/useActivity';
import { useHistory } from '../../../../hooks/useHistory';

const OUTCOMES = ['independent', 'assisted', 'noResponse'];

function RunRow({ run, trials }) {
  const { t } = useTranslation();
  const activity = useActivity(run.activityId, run.studentId);
  const counts = countOutcomes(trials);
  const facts = [
    t('common.level', { level: run.level }),
    ...OUTCOMES.filter(outcome => counts[outcome] > 0).map(outcome =>
      t(`session.outcomes.${outcome}`, { count: counts[outcome] }),
    ),
  ];
  return (
    <ListRow
      title={activity?.title ?? t('teacher.deletedActivity')}
      description={facts.join(' · ')}
      leading={<ActivityThumbnail activity={activity} />}
      trailing={
        run.endedAt ? (
          <Stamp size={40} />
        ) : (
          <Text variant="label" color="textSecondary" maxScale={1.3}>
            {`${Math.min(run.completedItemCount, RUN_ITEM_COUNT)}/${RUN_ITEM_COUNT}`}
          </Text>
        )
      }
    />
  );
}

export default function SessionActivities({ session, isActive }) {
  const { t } = useTranslation();
  const query = { studentId: session.studentId, sessionId: session.id };
  const runs = useHistory({ ...query, type: 'activityRuns' });
  const trials = useHistory({ ...query, type: 'trials' });
  const entries = listAnsweredRuns(runs.records, trials.records);
  const title = t('session.activitiesTitle');

  if (entries.length > 0) {
    return (
      <Card isList title={title}>
        {entries.map(entry => (
          <RunRow key={entry.run.id} {...entry} />
        ))}
      </Card>
    );
  }
  // On a new device the query queues behind a history page. An open session's hint is true meanwhile.
  const isLoading = runs.status === 'loading';
  const emptyKey = isActive ? 'noActivities' : 'noPastActivities';
  return (
    <Card title={title}>
      {isLoading && !isActive ? (
        <SkeletonRows rowCount={1} />
      ) : (
        <Text size={14} color="textSecondary">
          {t(`session.${runs.status === 'failed' ? 'loadFailed' : emptyKey}`)}
        </Text>
      )}
    </Card>
  );
}
