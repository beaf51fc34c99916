import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStyles } from '../../hooks/useTheme';
import { describeChance } from '../../translations/reportText';
import Text from '../Text';

export default function ChartLegend({ series }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <View style={styles.legend}>
      <View style={styles.entry}>
        <View style={styles.dash} />
        <View style={styles.dash} />
        <Text variant="caption" color="textSecondary" style={styles.label}>
          {describeChance(series)}
        </Text>
      </View>
      {series.some(point => point.levelChanges.length > 0) && (
        <View style={styles.entry}>
          <View style={styles.mark} />
          <Text variant="caption" color="textSecondary" style={styles.label}>
            {t('reports.chart.levelChange')}
          </Text>
        </View>
      )}
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 16 },
    entry: {
      flexDirection: 'row',
      alignItems: 'center',
      flexShrink: 1,
      gap: 3,
    },
    dash: { width: 6, height: 2, backgroundColor: colors.outline },
    mark: {
      width: 12,
      height: 12,
      borderRadius: 6,
      backgroundColor: colors.violet,
    },
    label: { flexShrink: 1, marginLeft: 3 },
  });
