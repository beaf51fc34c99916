import { useTranslation } from 'react-i18next';
import Card from '../../../../components/adult/Card';
import ChartLegend from '../../../../components/reports/ChartLegend';
import RateChart from '../../../../components/reports/RateChart';
import Text from '../../../../components/Text';

export default function IndependenceCard({ report }) {
  const { t } = useTranslation();
  const { counts, series, period } = report;
  return (
    <Card title={t('reports.guardian.independence')}>
      <Text variant="heading">
        {t('reports.guardian.independenceSummary', counts)}
      </Text>
      {counts.assisted > 0 && (
        <Text size={15}>
          {t('reports.guardian.assistedSummary', { count: counts.assisted })}
        </Text>
      )}
      <Text variant="label" color="textSecondary">
        {t(`reports.print.trend.${period.unit}`)}
      </Text>
      <RateChart report={report} hasValueLabels />
      <ChartLegend series={series} />
      <Text variant="caption" color="textSecondary">
        {t('reports.print.trendNote')}
      </Text>
    </Card>
  );
}
