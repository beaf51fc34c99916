import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Picture from '../../../../components/Picture';
import Text from '../../../../components/Text';
import { useStyles } from '../../../../hooks/useTheme';
import { RADII } from '../../../../theme';

const MIN_HEIGHT_FOR_PICTURE = 760;

export default function ProblemView({ problem, answer }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { height } = useWindowDimensions();
  return (
    <View style={styles.problem}>
      {height >= MIN_HEIGHT_FOR_PICTURE && (
        <Picture pictureId="lock" imageStyle="realistic" size={72} />
      )}
      <View style={styles.row}>
        <Text variant="display" maxScale={1.2}>
          {`${problem.left} + ${problem.right} =`}
        </Text>
        <View
          accessible
          aria-label={t('gate.answer', { answer })}
          style={styles.answer}
        >
          <Text variant="display" color="primary" maxScale={1.2}>
            {answer}
          </Text>
        </View>
      </View>
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    problem: { alignItems: 'center', gap: 12 },
    row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
    answer: {
      width: 84,
      height: 62,
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 2,
      borderColor: colors.primaryFill,
      borderRadius: RADII.medium,
      backgroundColor: colors.primarySoft,
    },
  });
