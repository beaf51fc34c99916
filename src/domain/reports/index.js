export { findColumnIndex, getChartLayout } from './chartLayout';
export { createChartShapes } from './chartShapes';
export {
  countOutcomes,
  countSpeechObservations,
  SPEECH_OBSERVATIONS,
  toPercent,
} from './counts';
export {
  DEFAULT_PERIOD_ID,
  getPeriod,
  getPeriodStart,
  LONGEST_PERIOD,
  PERIODS,
} from './periods';
export { buildReport } from './report';
export { getRateChange, listLevelChanges, listObservedIndexes } from './series';
export { findSideBias } from './sideBias';
export {
  listFrequentActivities,
  listLevelGains,
  listPlayedActivities,
  summarizeAreas,
  summarizeParticipation,
} from './summaries';
