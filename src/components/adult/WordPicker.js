import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { createWordLibrary } from '../../content/library';
import { listEntries } from '../../domain/librarySearch';
import { toggleValue } from '../../domain/lists';
import Text from '../Text';
import Button from './Button';
import FieldError from './FieldError';
import LibrarySheet from './Library/LibrarySheet';
import LibraryTile from './Library/LibraryTile';

const TILE_WIDTH = 74;

/**
 * A form field for up to `maxCount` words. `value` holds their ids in selection order:
 * lexeme ids, or the entry ids of `categories` (see content/library.js).
 */
export default function WordPicker({
  value,
  maxCount,
  categories,
  studentId,
  error,
  onChange,
}) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const library = useMemo(
    () => categories ?? createWordLibrary(),
    [categories],
  );
  const entries = useMemo(() => listEntries(library), [library]);
  const selectedEntries = value.flatMap(
    id => entries.find(entry => entry.id === id) ?? [],
  );
  const isFull = value.length >= maxCount;
  const countText = t(isFull ? 'media.words.full' : 'media.words.count', {
    count: value.length,
    maxCount,
  });

  const toggleEntry = ({ id }) => onChange(toggleValue(value, id));

  function getTileProps({ id }) {
    const isSelected = value.includes(id);
    return { isSelected, disabled: isFull && !isSelected };
  }

  return (
    <View style={styles.field}>
      <View style={styles.heading}>
        <Text variant="bodyStrong">{t('media.words.label')}</Text>
        <Text
          variant="bodyStrong"
          color="primary"
        >{`${value.length} / ${maxCount}`}</Text>
      </View>
      {selectedEntries.length > 0 && (
        <View style={styles.tiles}>
          {selectedEntries.map(entry => (
            <LibraryTile
              key={entry.id}
              entry={entry}
              studentId={studentId}
              width={TILE_WIDTH}
              label={t('media.words.remove', { label: entry.label })}
              badgeIcon="close"
              onSelect={toggleEntry}
            />
          ))}
        </View>
      )}
      <Button
        variant="outline"
        icon="add"
        label={t('media.words.choose')}
        onPress={() => setOpen(true)}
      />
      <FieldError message={error} />
      {isOpen && (
        <LibrarySheet
          title={t('media.words.choose')}
          categories={library}
          studentId={studentId}
          getTileProps={getTileProps}
          onSelect={toggleEntry}
          onClose={() => setOpen(false)}
          footer={
            <>
              <Text
                variant="label"
                color={isFull ? 'accentText' : 'textSecondary'}
                align="center"
                maxScale={1.3}
                aria-live="polite"
              >
                {countText}
              </Text>
              <Button
                label={t('media.words.done')}
                onPress={() => setOpen(false)}
              />
            </>
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 10 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
