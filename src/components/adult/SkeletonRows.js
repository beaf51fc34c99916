import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStyles } from '../../hooks/useTheme';

/** Placeholder rows for a list that is loading. */
export default function SkeletonRows({ rowCount = 3 }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <View style={styles.circle} />
          <View style={styles.lines}>
            <View style={styles.line} />
            <View style={[styles.line, styles.shortLine]} />
          </View>
        </View>
      ))}
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 12,
      paddingVertical: 10,
    },
    circle: {
      width: 44,
      height: 44,
      borderRadius: 22,
      backgroundColor: colors.control,
    },
    lines: { flex: 1, gap: 8 },
    line: {
      width: '70%',
      height: 12,
      borderRadius: 6,
      backgroundColor: colors.control,
    },
    shortLine: { width: '40%' },
  });
