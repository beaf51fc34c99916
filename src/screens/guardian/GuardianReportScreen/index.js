import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AdultScreen from '../../../components/adult/AdultScreen';
import Card from '../../../components/adult/Card';
import ChipRow from '../../../components/adult/ChipRow';
import Columns, { Column } from '../../../components/adult/Columns';
import EmptyState from '../../../components/adult/EmptyState';
import IconButton from '../../../components/adult/IconButton';
import ReportContent from '../../../components/reports/ReportContent';
import SideBiasNotice from '../../../components/reports/SideBiasNotice';
import { getPeriod } from '../../../domain/reports';
import { useReport } from '../../../hooks/useReport';
import { useStudent } from '../../../hooks/useStudent';
import { ROUTES } from '../../../navigation/routeNames';
import { createReportPage } from '../../../printing/pages/report';
import { formatPeriod } from '../../../translations/reportText';
import ActivityHighlights from './components/ActivityHighlights';
import IndependenceCard from './components/IndependenceCard';
import ParticipationCard from './components/ParticipationCard';

const PERIOD_IDS = ['days7', 'weeks4', 'weeks12'];

export default function GuardianReportScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { studentId } = route.params;
  const student = useStudent(studentId);
  const [periodId, setPeriodId] = useState('weeks4');
  const { report, ...state } = useReport({ studentId, periodId });
  const hasRuns = report?.runs.length > 0;

  function openPreview() {
    const page = createReportPage({ student, report });
    navigation.navigate(ROUTES.printPreview, { page });
  }

  return (
    <AdultScreen
      isWide
      title={t('reports.guardian.title')}
      accessory={
        hasRuns && (
          <IconButton
            label={t('reports.guardian.print')}
            icon="print-outline"
            onPress={openPreview}
          />
        )
      }
    >
      <ChipRow
        label={t('reports.print.period')}
        options={PERIOD_IDS.map(value => ({
          value,
          label: formatPeriod(getPeriod(value)),
        }))}
        value={periodId}
        onChange={setPeriodId}
      />
      <ReportContent {...state}>
        {hasRuns ? (
          <Columns>
            <Column>
              <ParticipationCard student={student} report={report} />
              {report.counts.total > 0 && <IndependenceCard report={report} />}
              <SideBiasNotice report={report} />
            </Column>
            <Column>
              <ActivityHighlights report={report} />
            </Column>
          </Columns>
        ) : (
          <Card>
            <EmptyState
              title={t('reports.guardian.emptyTitle')}
              message={t('reports.guardian.emptyMessage', {
                period: formatPeriod(getPeriod(periodId)),
              })}
            />
          </Card>
        )}
      </ReportContent>
    </AdultScreen>
  );
}
