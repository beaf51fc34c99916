import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getRateChange, listObservedIndexes } from '../../domain/reports';
import {
  formatPeriod,
  formatPointName,
  formatRate,
} from '../../translations/reportText';
import Card from '../adult/Card';
import EmptyState from '../adult/EmptyState';
import Text from '../Text';
import ChartLegend from './ChartLegend';
import PeriodButton from './PeriodButton';
import PointDetails from './PointDetails';
import RateChangeBadge from './RateChangeBadge';
import RateChart from './RateChart';

/** The chart of `report`, led by the tapped point or else by the last one with trials. */
export default function TrendCard({ report, onPeriodChange }) {
  const { t } = useTranslation();
  const { series, period } = report;
  const [tappedIndex, setTappedIndex] = useState(null);
  const lastIndex = listObservedIndexes(series).pop();
  const hasTrials = lastIndex !== undefined;
  const index = tappedIndex ?? lastIndex;
  const change = hasTrials ? getRateChange(series, index) : null;
  const emptyKind = report.runs.length > 0 ? 'openEnded' : 'empty';

  function changePeriod(periodId) {
    setTappedIndex(null);
    onPeriodChange(periodId);
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text size={14} color="textSecondary" style={styles.title}>
          {[t('reports.rate'), hasTrials && formatPointName(report, index)]
            .filter(Boolean)
            .join(' · ')}
        </Text>
        <PeriodButton period={period} onChange={changePeriod} />
      </View>
      {hasTrials ? (
        <>
          <View style={styles.headline}>
            <Text variant="display" maxScale={1.5} testID="point-rate">
              {formatRate(series[index].rate)}
            </Text>
            {change !== null && (
              <RateChangeBadge change={change} unit={period.unit} />
            )}
          </View>
          <RateChart
            report={report}
            selectedIndex={index}
            onSelect={setTappedIndex}
          />
          <ChartLegend series={series} />
          <PointDetails
            report={report}
            index={index}
            onSelect={setTappedIndex}
          />
        </>
      ) : (
        <EmptyState
          title={t(`reports.states.${emptyKind}Title`, {
            period: formatPeriod(period),
          })}
          message={t(`reports.states.${emptyKind}Message`)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, paddingTop: 6 },
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 10,
    marginTop: -10,
  },
});
