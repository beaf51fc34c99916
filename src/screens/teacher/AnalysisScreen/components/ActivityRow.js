import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PROMPT_COLORS } from '../../../../theme/reportColors';
import { formatLevel, formatRate } from '../../../../translations/reportText';
import ActivityThumbnail from '../../../../components/adult/ActivityThumbnail';
import Touchable from '../../../../components/adult/Touchable';
import Icon from '../../../../components/Icon';
import Text from '../../../../components/Text';
import StackedBar from '../../../../components/reports/StackedBar';

function describeUse({ activity, recent, runs, lastPlayedAt }, t) {
  if (!lastPlayedAt) return t('reports.activities.notPlayed');
  if (!activity.isScored) {
    return t('reports.activities.runs', { count: runs.length });
  }
  return recent.total > 0
    ? t('reports.activities.recent', { count: recent.total })
    : t('reports.activities.newLevel');
}

/** One activity's level, recent rate and prompt-level mix. */
export default function ActivityRow({ summary, onPress }) {
  const { t } = useTranslation();
  const { activity, counts, recent, promptCounts } = summary;
  const description = `${formatLevel(summary)} · ${describeUse(summary, t)}`;
  const rate =
    counts.total > 0 && recent.total > 0 ? formatRate(recent.rate) : null;
  return (
    <Touchable
      label={[activity.title, description, rate].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      <ActivityThumbnail activity={activity} />
      <View style={styles.body}>
        <View style={styles.line}>
          <View style={styles.texts}>
            <Text variant="bodyStrong">{activity.title}</Text>
            <Text variant="caption" color="textSecondary">
              {description}
            </Text>
          </View>
          {rate && <Text variant="bodyStrong">{rate}</Text>}
        </View>
        {counts.total > 0 && (
          <StackedBar
            counts={promptCounts}
            colorNames={PROMPT_COLORS}
            height={5}
          />
        )}
      </View>
      <Icon name="chevron-forward" size={20} color="outline" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 12,
  },
  body: { flex: 1, gap: 6 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
  },
  texts: { flexGrow: 1, flexShrink: 1 },
});
