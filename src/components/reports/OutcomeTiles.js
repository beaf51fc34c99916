import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStyles } from '../../hooks/useTheme';
import { RADII } from '../../theme';
import { OUTCOME_COLORS } from '../../theme/reportColors';
import { formatPeriod } from '../../translations/reportText';
import SectionLabel from '../adult/SectionLabel';
import Text from '../Text';

/** The counts of first, independent, assisted and no-response trials over the whole period. */
export default function OutcomeTiles({ report: { counts, period } }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <View style={styles.section}>
      <SectionLabel
        title={t('reports.outcomes.title', {
          period: formatPeriod(period),
          count: counts.total,
        })}
      />
      <View style={styles.tiles}>
        {Object.entries(OUTCOME_COLORS).map(([name, color]) => {
          const label = t(`reports.outcomes.${name}`);
          const countText = t('reports.count', { count: counts[name] });
          return (
            <View
              key={name}
              accessible
              role="group"
              aria-label={`${label} ${countText}`}
              style={styles.tile}
            >
              <Text variant="title" size={24} color={color}>
                {counts[name]}
              </Text>
              <Text size={12} color="textSecondary" align="center">
                {label}
              </Text>
            </View>
          );
        })}
      </View>
      <Text variant="caption" color="textSecondary" style={styles.inset}>
        {t('reports.outcomes.note')}
      </Text>
    </View>
  );
}

const createStyles = ({ surface, textScale }) =>
  StyleSheet.create({
    section: { gap: 8 },
    inset: { paddingHorizontal: 6 },
    tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
    tile: {
      flexGrow: 1,
      flexBasis: textScale > 1.1 ? '45%' : '20%',
      alignItems: 'center',
      paddingVertical: 12,
      borderRadius: RADII.medium,
      ...surface,
    },
  });
