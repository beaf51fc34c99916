import { StyleSheet, View } from 'react-native';
import { formatRate } from '../../translations/reportText';
import Text from '../Text';
import StackedBar from './StackedBar';

/** A labelled `rate`, from 0 to 1 or null, above its bar. */
export default function RateBar({ label, detail, rate }) {
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <View style={styles.texts}>
          <Text variant="bodyStrong">{label}</Text>
          <Text variant="caption" color="textSecondary">
            {detail}
          </Text>
        </View>
        {rate !== null && <Text variant="bodyStrong">{formatRate(rate)}</Text>}
      </View>
      {rate !== null && (
        <StackedBar
          counts={[rate * 100, (1 - rate) * 100]}
          colorNames={['primaryFill', 'control']}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, flexShrink: 1, gap: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 8,
  },
});
