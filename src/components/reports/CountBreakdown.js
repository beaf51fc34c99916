import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { PROMPT_COLORS } from '../../theme/reportColors';
import { formatRate } from '../../translations/reportText';
import Text from '../Text';
import StackedBar from './StackedBar';

/** A stacked bar of up to five `counts`, with one row for each of `labels`. Their sum is above 0. */
export default function CountBreakdown({ counts, labels }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const total = counts.reduce((sum, count) => sum + count);
  return (
    <View style={styles.breakdown}>
      <StackedBar counts={counts} colorNames={PROMPT_COLORS} height={14} />
      {counts.map((count, index) => (
        <View key={labels[index]} accessible style={styles.row}>
          <View
            style={[
              styles.swatch,
              { backgroundColor: colors[PROMPT_COLORS[index]] },
            ]}
          />
          <Text size={15} style={styles.label}>
            {labels[index]}
          </Text>
          <Text variant="label" color="textSecondary">
            {`${t('reports.count', { count })} · ${formatRate(count / total)}`}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  breakdown: { gap: 10 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
  },
  swatch: { width: 12, height: 12, borderRadius: 4 },
  label: { flexGrow: 1 },
});
