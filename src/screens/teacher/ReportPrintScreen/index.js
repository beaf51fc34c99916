import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Card from '../../../components/adult/Card';
import DiscardGuard from '../../../components/adult/DiscardGuard';
import EmptyState from '../../../components/adult/EmptyState';
import PrintScreen from '../../../components/print/PrintScreen';
import PeriodButton from '../../../components/reports/PeriodButton';
import {
  HistoryNotice,
  ReportPlaceholder,
} from '../../../components/reports/ReportContent';
import ListRow from '../../../components/adult/ListRow';
import { getPeriod } from '../../../domain/reports';
import { useReport } from '../../../hooks/useReport';
import { useStudent } from '../../../hooks/useStudent';
import { createReportPage } from '../../../printing/pages/report';
import { formatPeriod } from '../../../translations/reportText';
import CommentRow from './components/CommentRow';

export default function ReportPrintScreen({ route }) {
  const { t } = useTranslation();
  const { studentId } = route.params;
  const student = useStudent(studentId);
  const [periodId, setPeriodId] = useState(route.params.periodId);
  const [comment, setComment] = useState('');
  const { status, report, isComplete } = useReport({ studentId, periodId });
  const period = getPeriod(periodId);
  const page = useMemo(
    () =>
      report?.activities.some(summary => summary.lastPlayedAt)
        ? createReportPage({ student, report, comment })
        : null,
    [student, report, comment],
  );

  return (
    <PrintScreen
      title={t('reports.print.title')}
      subtitle={student.displayLabel}
      page={page}
      emptyState={
        report ? (
          <EmptyState
            title={t('reports.states.emptyTitle', {
              period: formatPeriod(period),
            })}
            message={t('reports.print.empty')}
          />
        ) : (
          <ReportPlaceholder status={status} />
        )
      }
    >
      <Card isList>
        <ListRow
          icon="calendar-outline"
          title={t('reports.print.period')}
          trailing={<PeriodButton period={period} onChange={setPeriodId} />}
        />
        <CommentRow comment={comment} onChange={setComment} />
      </Card>
      {report && <HistoryNotice isComplete={isComplete} />}
      <DiscardGuard hasChanges={comment !== ''} />
    </PrintScreen>
  );
}
