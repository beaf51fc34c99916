import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Picture from '../../Picture';
import Chip from '../Chip';
import ChipRow from '../ChipRow';

/** Selects one of a library's `categories` by id. `isWrapped` shows all of them without scrolling. */
export default function CategoryChips({
  categories,
  value,
  isWrapped,
  onChange,
}) {
  const { t } = useTranslation();
  const options = categories.map(({ id, label, pictureId }) => ({
    value: id,
    label,
    leading: <Picture pictureId={pictureId} imageStyle="realistic" size={24} />,
  }));

  return isWrapped ? (
    <View style={styles.wrappedChips}>
      {options.map(option => (
        <Chip
          key={option.value}
          label={option.label}
          leading={option.leading}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  ) : (
    <ChipRow
      label={t('media.library.category')}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}

const styles = StyleSheet.create({
  wrappedChips: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
