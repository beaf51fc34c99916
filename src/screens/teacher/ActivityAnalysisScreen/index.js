import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ActivityThumbnail from '../../../components/adult/ActivityThumbnail';
import AdultScreen from '../../../components/adult/AdultScreen';
import Button from '../../../components/adult/Button';
import MissingActivityScreen from '../../../components/adult/MissingActivityScreen';
import HelpCards from '../../../components/reports/HelpCards';
import ReportContent from '../../../components/reports/ReportContent';
import ReportOverview from '../../../components/reports/ReportOverview';
import { useActivity } from '../../../hooks/useActivity';
import { useReport } from '../../../hooks/useReport';
import { useStudent } from '../../../hooks/useStudent';
import { ROUTES } from '../../../navigation/routeNames';
import LevelCard from './components/LevelCard';
import RunHistory from './components/RunHistory';

function ActivityReport({ studentId, report, onPeriodChange }) {
  const [summary] = report.activities;
  return (
    <>
      <LevelCard studentId={studentId} summary={summary} />
      {summary.activity.isScored ? (
        <ReportOverview report={report} onPeriodChange={onPeriodChange} />
      ) : (
        <RunHistory
          summary={summary}
          period={report.period}
          onPeriodChange={onPeriodChange}
        />
      )}
      {report.counts.total > 0 && <HelpCards report={report} />}
    </>
  );
}

export default function ActivityAnalysisScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { studentId, activityId } = route.params;
  const student = useStudent(studentId);
  const activity = useActivity(activityId, studentId);
  const [periodId, setPeriodId] = useState(route.params.periodId);
  const { report, ...state } = useReport({ studentId, periodId, activityId });

  if (!activity) {
    return <MissingActivityScreen title={t('reports.title')} />;
  }

  return (
    <AdultScreen
      title={activity.title}
      subtitle={student.displayLabel}
      accessory={<ActivityThumbnail activity={activity} size={44} />}
    >
      <ReportContent {...state}>
        <ActivityReport
          studentId={studentId}
          report={report}
          onPeriodChange={setPeriodId}
        />
        <Button
          variant="outline"
          icon="book-outline"
          label={t('reports.activities.guide')}
          onPress={() =>
            navigation.navigate(ROUTES.guide, { activityId, studentId })
          }
        />
      </ReportContent>
    </AdultScreen>
  );
}
