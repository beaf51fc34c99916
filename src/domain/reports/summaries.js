import dayjs from 'dayjs';
import { groupBy } from './counts';

/** Returns the activity summaries that have records in the period, last played first. */
export function listPlayedActivities(report) {
  return report.activities
    .filter(summary => summary.lastPlayedAt)
    .sort((a, b) => Date.parse(b.lastPlayedAt) - Date.parse(a.lastPlayedAt));
}

/** Returns the played activity summaries, most runs first. */
export function listFrequentActivities(report) {
  return listPlayedActivities(report).sort(
    (a, b) => b.runs.length - a.runs.length,
  );
}

/** Returns `{area, total, rate, runCount}` for each of `areas`, in their order. */
export function summarizeAreas(report, areas) {
  const groups = groupBy(report.activities, ({ activity }) => activity.area);
  return areas.map(area => {
    const sumValues = getValue =>
      (groups.get(area.id) ?? []).reduce(
        (sum, summary) => sum + getValue(summary),
        0,
      );
    const total = sumValues(({ counts }) => counts.total);
    const independent = sumValues(({ counts }) => counts.independent);
    return {
      area,
      total,
      rate: total > 0 ? independent / total : null,
      runCount: sumValues(({ runs }) => runs.length),
    };
  });
}

/** Returns the count of local dates with a run, and of finished runs. */
export function summarizeParticipation({ runs }) {
  const dates = runs.map(run => dayjs(run.startedAt).startOf('day').valueOf());
  return {
    dayCount: new Set(dates).size,
    finishedRunCount: runs.filter(run => run.endedAt).length,
  };
}

/** Returns `{activity, fromLevel, toLevel}` where the period ended above its first level, largest gain first. */
export function listLevelGains(report) {
  const changes = groupBy(
    report.series.flatMap(point => point.levelChanges),
    change => change.activityId,
  );
  const getGain = ({ fromLevel, toLevel }) => toLevel - fromLevel;
  return report.activities
    .filter(({ activity }) => changes.has(activity.id))
    .map(({ activity, level }) => ({
      activity,
      fromLevel: changes.get(activity.id)[0].fromLevel,
      toLevel: level,
    }))
    .filter(entry => getGain(entry) > 0)
    .sort((a, b) => getGain(b) - getGain(a));
}
