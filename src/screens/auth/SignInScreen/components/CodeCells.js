import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Text from '../../../../components/Text';
import { LEARNING_CODE_LENGTH } from '../../../../config/limits';
import { useStyles } from '../../../../hooks/useTheme';
import { RADII } from '../../../../theme';

export default function CodeCells({ code, hasError }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <View
      accessible
      aria-label={t('signIn.enteredDigits', { count: code.length })}
      style={styles.row}
    >
      {Array.from({ length: LEARNING_CODE_LENGTH }, (_, index) => (
        <View
          key={index}
          style={[
            styles.cell,
            index === LEARNING_CODE_LENGTH / 2 && styles.groupStart,
            index === code.length && styles.currentCell,
            hasError && styles.invalidCell,
          ]}
        >
          <Text variant="title" maxScale={1.3}>
            {code[index]}
          </Text>
        </View>
      ))}
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    row: { flexDirection: 'row', gap: 5 },
    cell: {
      flex: 1,
      height: 50,
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 2,
      borderColor: colors.divider,
      borderRadius: RADII.small,
    },
    groupStart: { marginLeft: 10 },
    currentCell: {
      borderColor: colors.primaryFill,
      backgroundColor: colors.primarySoft,
    },
    invalidCell: { borderColor: colors.error },
  });
