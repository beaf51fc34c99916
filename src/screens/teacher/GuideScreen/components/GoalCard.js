import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Text from '../../../../components/Text';
import VisualView from '../../../../components/VisualView';
import { getArea } from '../../../../content/areas';
import { useTheme } from '../../../../hooks/useTheme';
import { RADII } from '../../../../theme';

const COVER_SIZE = 88;

export default function GoalCard({ activity }) {
  const { t } = useTranslation();
  const { colors, outline, isLargeText } = useTheme();
  const backgroundColor = colors.tints[getArea(activity.area).tint];
  return (
    <View
      style={[
        styles.card,
        !isLargeText && styles.row,
        { backgroundColor },
        outline,
      ]}
    >
      <VisualView
        visual={activity.cover}
        width={COVER_SIZE}
        height={COVER_SIZE}
      />
      <View style={styles.texts}>
        <Text role="heading" variant="label" color="adultBar">
          {t('print.guide.sections.goal')}
        </Text>
        <Text variant="bodyStrong">{activity.guide.goal}</Text>
        <Text variant="caption" color="adultBar">
          {t(
            activity.isScored ? 'print.guide.scored' : 'print.guide.openEnded',
          )}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: 16,
    padding: 16,
    borderRadius: RADII.large,
  },
  row: { flexDirection: 'row' },
  texts: { flexShrink: 1, gap: 4 },
});
