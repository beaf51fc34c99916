import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Card from '../../../../components/adult/Card';
import Text from '../../../../components/Text';
import { useStyles } from '../../../../hooks/useTheme';
import { RADII } from '../../../../theme';

/** What the adult says at each prompt level, beside what the app does in a scored activity. */
export default function ScriptCard({ activity }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <Card isList title={t('print.guide.sections.script')}>
      {activity.guide.script.map((line, promptLevel) => (
        <View key={promptLevel} style={styles.entry}>
          <View style={styles.heading}>
            <View style={styles.badge}>
              <Text variant="label" size={13} color="primary">
                {t(`print.guide.promptLevels.${promptLevel}`)}
              </Text>
            </View>
            {activity.isScored && (
              <Text variant="caption" color="textSecondary">
                {t(`print.guide.appPrompts.${promptLevel}`)}
              </Text>
            )}
          </View>
          <Text size={15}>{line}</Text>
        </View>
      ))}
    </Card>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    entry: { gap: 6, paddingVertical: 12 },
    heading: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      gap: 8,
    },
    badge: {
      paddingHorizontal: 10,
      paddingVertical: 4,
      borderRadius: RADII.pill,
      backgroundColor: colors.primarySoft,
    },
  });
