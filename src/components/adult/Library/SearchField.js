import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { MAX_LABEL_LENGTH } from '../../../config/limits';
import { useStyles, useTheme } from '../../../hooks/useTheme';
import { FONTS, RADII } from '../../../theme';
import Icon from '../../Icon';
import IconButton from '../IconButton';

export default function SearchField({ label, value, onChange }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const name = label ?? t('media.library.search');
  return (
    <View style={styles.field}>
      <Icon name="search" size={20} color="textSecondary" />
      <TextInput
        aria-label={name}
        placeholder={name}
        placeholderTextColor={colors.textSecondary}
        allowFontScaling={false}
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_LABEL_LENGTH}
        value={value}
        onChangeText={onChange}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          label={t('media.library.clearSearch')}
          icon="close-circle"
          color="textSecondary"
          isPlain
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const createStyles = ({ colors, textScale }) =>
  StyleSheet.create({
    field: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 8,
      paddingLeft: 14,
      borderWidth: 1.5,
      borderColor: colors.outline,
      borderRadius: RADII.pill,
      backgroundColor: colors.card,
    },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: 46,
      color: colors.text,
      fontFamily: FONTS.regular,
      fontSize: 16 * Math.min(textScale, 1.5),
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
  });
