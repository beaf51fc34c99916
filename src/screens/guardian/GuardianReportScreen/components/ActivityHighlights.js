import { useTranslation } from 'react-i18next';
import ActivityThumbnail from '../../../../components/adult/ActivityThumbnail';
import Card from '../../../../components/adult/Card';
import ListRow from '../../../../components/adult/ListRow';
import {
  listFrequentActivities,
  listLevelGains,
} from '../../../../domain/reports';

const MAX_ROW_COUNT = 3;

function ActivityList({ title, entries, describeEntry }) {
  if (entries.length === 0) return null;
  return (
    <Card isList title={title}>
      {entries.slice(0, MAX_ROW_COUNT).map(entry => (
        <ListRow
          key={entry.activity.id}
          leading={<ActivityThumbnail activity={entry.activity} />}
          title={entry.activity.title}
          description={describeEntry(entry)}
        />
      ))}
    </Card>
  );
}

/** The activities whose level rose, and real-life follow-ups of the most played ones. */
export default function ActivityHighlights({ report }) {
  const { t } = useTranslation();
  return (
    <>
      <ActivityList
        title={t('reports.guardian.gains')}
        entries={listLevelGains(report)}
        describeEntry={({ fromLevel, toLevel }) =>
          t('reports.guardian.gain', { fromLevel, toLevel })
        }
      />
      <ActivityList
        title={t('reports.guardian.atHome')}
        entries={listFrequentActivities(report)}
        describeEntry={({ activity }) => activity.guide.followUp}
      />
    </>
  );
}
