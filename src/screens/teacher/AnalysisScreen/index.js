import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import AdultScreen from '../../../components/adult/AdultScreen';
import AreaChips from '../../../components/adult/AreaChips';
import Columns, { Column } from '../../../components/adult/Columns';
import IconButton from '../../../components/adult/IconButton';
import NoStudentsCard from '../../../components/adult/NoStudentsCard';
import StudentChips from '../../../components/adult/StudentChips';
import ReportContent from '../../../components/reports/ReportContent';
import ReportOverview from '../../../components/reports/ReportOverview';
import { DEFAULT_PERIOD_ID } from '../../../domain/reports';
import { useReport } from '../../../hooks/useReport';
import { useStudentChoice } from '../../../hooks/useStudentChoice';
import { ROUTES } from '../../../navigation/routeNames';
import ReportDetails from './components/ReportDetails';

export default function AnalysisScreen({ navigation, route }) {
  const { t } = useTranslation();
  const scrollView = useRef(null);
  const [student, setStudentId] = useStudentChoice(route.params?.studentId);
  const [areaId, setAreaId] = useState(null);
  const [periodId, setPeriodId] = useState(DEFAULT_PERIOD_ID);
  const studentId = student?.id;
  const { report, ...state } = useReport({ studentId, periodId, areaId });

  if (!student) {
    return (
      <AdultScreen title={t('reports.title')}>
        <NoStudentsCard />
      </AdultScreen>
    );
  }

  function showArea(id) {
    setAreaId(id);
    scrollView.current.scrollTo({ y: 0, animated: false });
  }

  const openScreen = (routeName, params) =>
    navigation.navigate(routeName, { studentId, periodId, ...params });

  return (
    <AdultScreen
      isWide
      title={t('reports.studentTitle', { student: student.displayLabel })}
      scrollViewRef={scrollView}
      accessory={
        <IconButton
          label={t('reports.print.open')}
          icon="print-outline"
          onPress={() => openScreen(ROUTES.reportPrint)}
        />
      }
    >
      <StudentChips studentId={studentId} onChange={setStudentId} />
      <AreaChips
        extraOptions={[{ value: null, label: t('reports.allAreas') }]}
        value={areaId}
        onChange={setAreaId}
      />
      <ReportContent {...state}>
        <Columns>
          <Column>
            <ReportOverview
              key={`${studentId}:${areaId}`}
              report={report}
              onPeriodChange={setPeriodId}
            />
          </Column>
          <Column>
            <ReportDetails
              report={report}
              areaId={areaId}
              onSelectArea={showArea}
              onSelectActivity={activityId =>
                openScreen(ROUTES.activityAnalysis, { activityId })
              }
            />
          </Column>
        </Columns>
      </ReportContent>
    </AdultScreen>
  );
}
