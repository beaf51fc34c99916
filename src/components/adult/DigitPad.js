import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStyles } from '../../hooks/useTheme';
import { RADII } from '../../theme';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from './Touchable';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

/** Edits `value`, a string of at most `maxLength` digits. `onChange` takes a state updater. */
export default function DigitPad({
  maxLength,
  onChange,
  disabled,
  keyHeight = 54,
}) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const keyProps = { disabled, style: [styles.key, { height: keyHeight }] };
  const renderDigit = digit => (
    <Touchable
      key={digit}
      label={digit}
      onPress={() => onChange(value => (value + digit).slice(0, maxLength))}
      {...keyProps}
    >
      <Text variant="title" size={24} maxScale={1.3}>
        {digit}
      </Text>
    </Touchable>
  );
  return (
    <View style={styles.pad}>
      {DIGIT_ROWS.map(digits => (
        <View key={digits[0]} style={styles.row}>
          {digits.map(renderDigit)}
        </View>
      ))}
      <View style={styles.row}>
        <View style={styles.blank} />
        {renderDigit('0')}
        <Touchable
          label={t('common.deleteDigit')}
          onPress={() => onChange(value => value.slice(0, -1))}
          {...keyProps}
        >
          <Icon name="backspace-outline" size={26} />
        </Touchable>
      </View>
    </View>
  );
}

const createStyles = ({ colors, outline }) =>
  StyleSheet.create({
    pad: { gap: 8 },
    row: { flexDirection: 'row', gap: 8 },
    blank: { flex: 1 },
    key: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.medium,
      backgroundColor: colors.page,
      ...outline,
    },
  });
