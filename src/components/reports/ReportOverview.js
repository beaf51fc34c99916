import OutcomeTiles from './OutcomeTiles';
import SideBiasNotice from './SideBiasNotice';
import TrendCard from './TrendCard';

/** The chart of `report`, its outcome counts and its side-bias notice. */
export default function ReportOverview({ report, onPeriodChange }) {
  return (
    <>
      <TrendCard report={report} onPeriodChange={onPeriodChange} />
      {report.counts.total > 0 && <OutcomeTiles report={report} />}
      <SideBiasNotice report={report} />
    </>
  );
}
