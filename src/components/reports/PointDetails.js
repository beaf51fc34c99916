import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStyles } from '../../hooks/useTheme';
import { RADII } from '../../theme';
import { formatPointName } from '../../translations/reportText';
import IconButton from '../adult/IconButton';
import Text from '../Text';

const MAX_LEVEL_CHANGE_COUNT = 2;

function describeLevelChanges({ activities }, { levelChanges }, t) {
  const lines = levelChanges.slice(-MAX_LEVEL_CHANGE_COUNT).map(change =>
    t('reports.point.levelChange', {
      ...change,
      title: activities.find(
        ({ activity }) => activity.id === change.activityId,
      ).activity.title,
    }),
  );
  const count = levelChanges.length - lines.length;
  return count > 0
    ? [...lines, t('reports.point.moreLevelChanges', { count })]
    : lines;
}

/** The numbers of the point at `index`, with buttons that step to its neighbours. */
export default function PointDetails({ report, index, onSelect }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const point = report.series[index];
  const name = formatPointName(report, index);
  const levelLines = describeLevelChanges(report, point, t);
  return (
    <View style={styles.details}>
      <View style={styles.row}>
        <IconButton
          isPlain
          label={t('reports.point.previous')}
          icon="chevron-back"
          disabled={index === 0}
          onPress={() => onSelect(index - 1)}
        />
        <View aria-live="polite" style={styles.name}>
          <Text variant="label" align="center">
            {t(`reports.point.${point.total > 0 ? 'total' : 'empty'}`, {
              name,
              count: point.total,
            })}
          </Text>
          {point.total > 0 && (
            <Text variant="caption" color="textSecondary" align="center">
              {t('reports.point.outcomes', point)}
            </Text>
          )}
        </View>
        <IconButton
          isPlain
          label={t('reports.point.next')}
          icon="chevron-forward"
          disabled={index === report.series.length - 1}
          onPress={() => onSelect(index + 1)}
        />
      </View>
      {levelLines.length > 0 && (
        <Text
          variant="caption"
          color="violet"
          align="center"
          style={styles.levelChanges}
        >
          {levelLines.join('\n')}
        </Text>
      )}
    </View>
  );
}

const createStyles = ({ colors, outline }) =>
  StyleSheet.create({
    details: {
      paddingVertical: 6,
      borderRadius: RADII.medium,
      backgroundColor: colors.page,
      ...outline,
    },
    row: { flexDirection: 'row', alignItems: 'center' },
    name: { flex: 1 },
    levelChanges: { paddingHorizontal: 12, paddingVertical: 2 },
  });
