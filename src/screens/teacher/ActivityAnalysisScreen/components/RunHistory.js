import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import Card from '../../../../components/adult/Card';
import EmptyState from '../../../../components/adult/EmptyState';
import ListRow from '../../../../components/adult/ListRow';
import CountBreakdown from '../../../../components/reports/CountBreakdown';
import PeriodButton from '../../../../components/reports/PeriodButton';
import Text from '../../../../components/Text';
import {
  countSpeechObservations,
  SPEECH_OBSERVATIONS,
} from '../../../../domain/reports';
import { formatPeriod } from '../../../../translations/reportText';

const MAX_RUN_ROW_COUNT = 20;

function describeRun(run, t) {
  const observations = Object.entries(countSpeechObservations([run]))
    .filter(([, count]) => count > 0)
    .map(([name, count]) => `${t(`openEnded.observations.${name}`)} ${count}`);
  const progress = [
    t('common.level', { level: run.level }),
    run.endedAt
      ? t('reports.runs.finished')
      : t('reports.runs.partial', { count: run.completedItemCount }),
  ];
  return [progress, observations]
    .filter(parts => parts.length > 0)
    .map(parts => parts.join(' · '))
    .join('\n');
}

/** The runs of an open-ended activity, and the speech that an adult observed in them. */
export default function RunHistory({ summary, period, onPeriodChange }) {
  const { t } = useTranslation();
  const { runs, observationCounts } = summary;
  const counts = SPEECH_OBSERVATIONS.map(name => observationCounts[name]);
  return (
    <>
      {counts.some(count => count > 0) && (
        <Card title={t('reports.runs.observations')}>
          <CountBreakdown
            counts={counts}
            labels={SPEECH_OBSERVATIONS.map(name =>
              t(`openEnded.observations.${name}`),
            )}
          />
          <Text variant="caption" color="textSecondary">
            {t('reports.runs.observationNote')}
          </Text>
        </Card>
      )}
      <Card
        isList
        title={t('reports.runs.title', { count: runs.length })}
        action={<PeriodButton period={period} onChange={onPeriodChange} />}
      >
        {runs.slice(0, MAX_RUN_ROW_COUNT).map(run => (
          <ListRow
            key={run.id}
            icon={run.endedAt ? 'checkmark-circle' : 'pause-circle'}
            title={dayjs(run.startedAt).format(t('common.longDateFormat'))}
            description={describeRun(run, t)}
          />
        ))}
        {runs.length === 0 && (
          <EmptyState
            title={t('reports.states.emptyTitle', {
              period: formatPeriod(period),
            })}
            message={t('reports.runs.empty')}
          />
        )}
      </Card>
    </>
  );
}
