import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Avatar from '../../../../components/Avatar';
import Gradient from '../../../../components/Gradient';
import Text from '../../../../components/Text';
import { summarizeParticipation } from '../../../../domain/reports';
import { useTheme } from '../../../../hooks/useTheme';
import { RADII } from '../../../../theme';

/** Leads with the days and the finished activities, which do not depend on any outcome. */
export default function ParticipationCard({ student, report }) {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const { dayCount, finishedRunCount } = summarizeParticipation(report);
  return (
    <Gradient style={[styles.card, !isLargeText && styles.row]}>
      <Avatar student={student} size={64} />
      <View style={styles.texts}>
        <Text variant="title" size={20} color="onPrimary">
          {t('reports.guardian.headline', { count: dayCount })}
        </Text>
        <Text size={15} color="onPrimary">
          {t('reports.guardian.summary', {
            count: finishedRunCount,
          })}
        </Text>
      </View>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: 16, padding: 20, borderRadius: RADII.large },
  row: { flexDirection: 'row', alignItems: 'center' },
  texts: { flexShrink: 1, gap: 4 },
});
