import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import Card from '../../../../components/adult/Card';
import HelpCards from '../../../../components/reports/HelpCards';
import { listPlayedActivities } from '../../../../domain/reports';
import ActivityRow from './ActivityRow';
import AreaOverview from './AreaOverview';

const RECENT_ACTIVITY_COUNT = 4;

/** With `areaId`, lists all of that area's activities; otherwise the latest ones and the areas. */
export default function ReportDetails({
  report,
  areaId,
  onSelectArea,
  onSelectActivity,
}) {
  const { t } = useTranslation();
  // These lists start below the first screenful, so the chart is painted before they render.
  const isChartPainted = useDeferredValue(true, false);
  if (!isChartPainted) return null;

  const played = listPlayedActivities(report);
  const summaries = areaId
    ? [...played, ...report.activities.filter(each => !each.lastPlayedAt)]
    : played.slice(0, RECENT_ACTIVITY_COUNT);
  return (
    <>
      {summaries.length > 0 && (
        <Card
          isList
          title={t(`reports.activities.${areaId ? 'title' : 'recentTitle'}`)}
        >
          {summaries.map(summary => (
            <ActivityRow
              key={summary.activity.id}
              summary={summary}
              onPress={() => onSelectActivity(summary.activity.id)}
            />
          ))}
        </Card>
      )}
      {report.counts.total > 0 && <HelpCards report={report} />}
      {!areaId && <AreaOverview report={report} onSelect={onSelectArea} />}
    </>
  );
}
