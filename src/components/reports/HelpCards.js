import { useTranslation } from 'react-i18next';
import { describeIndependence } from '../../translations/reportText';
import Card from '../adult/Card';
import CountBreakdown from './CountBreakdown';
import RateBar from './RateBar';

/** The prompt-level mix of `report`, and its rate alone against with an adult. */
export default function HelpCards({ report }) {
  const { t } = useTranslation();
  return (
    <>
      <Card title={t('reports.prompts.title')}>
        <CountBreakdown
          counts={report.promptCounts}
          labels={t('reports.prompts.names', { returnObjects: true })}
        />
      </Card>
      <Card title={t('reports.support.title')}>
        {Object.entries(report.support).map(([name, counts]) => (
          <RateBar
            key={name}
            label={t(`reports.support.${name}`)}
            detail={describeIndependence(counts)}
            rate={counts.rate}
          />
        ))}
      </Card>
    </>
  );
}
