import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import {
  isBlankQuery,
  listEntries,
  searchEntries,
} from '../../../domain/librarySearch';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { useTheme } from '../../../hooks/useTheme';
import EmptyState from '../EmptyState';
import SectionLabel from '../SectionLabel';
import CategoryChips from './CategoryChips';
import LibraryTile from './LibraryTile';
import SearchField from './SearchField';

const GAP = 8;
const MIN_TILE_WIDTH = 72;

/** Splits each section into rows of `columnCount` entries. Its first row carries its label. */
function createRows(sections, columnCount) {
  return sections.flatMap(({ id, label, entries }) =>
    Array.from(
      { length: Math.ceil(entries.length / columnCount) },
      (_, index) => ({
        key: `${id}:${index}`,
        heading: index === 0 ? label : null,
        entries: entries.slice(index * columnCount, (index + 1) * columnCount),
      }),
    ),
  );
}

/**
 * Fills its parent with the entries of `categories` (see content/library.js), by
 * category or by search. `getTileProps(entry)` returns extra props of its LibraryTile.
 */
export default function LibraryBrowser({
  categories,
  studentId,
  getTileProps,
  onSelect,
}) {
  const { t } = useTranslation();
  const { textScale } = useTheme();
  const [size, layoutProps] = useLayoutSize();
  const [query, setQuery] = useState('');
  const [categoryId, setCategoryId] = useState(null);
  const category =
    categories.find(({ id }) => id === categoryId) ?? categories[0];
  const isSearching = !isBlankQuery(query);
  const sections = useMemo(
    () =>
      isSearching
        ? [
            {
              id: 'results',
              entries: searchEntries(listEntries(categories), query),
            },
          ]
        : category.sections,
    [categories, category, isSearching, query],
  );

  function renderList(width) {
    const columnCount = Math.floor(
      (width + GAP) / (MIN_TILE_WIDTH * Math.sqrt(textScale) + GAP),
    );
    const tileWidth = Math.floor((width + GAP) / columnCount - GAP);
    const renderRow = ({ item: { heading, entries } }) => (
      <>
        {heading && <SectionLabel title={heading} style={styles.heading} />}
        <View style={styles.row}>
          {entries.map(entry => (
            <LibraryTile
              key={entry.id}
              entry={entry}
              studentId={studentId}
              width={tileWidth}
              onSelect={onSelect}
              {...getTileProps(entry)}
            />
          ))}
        </View>
      </>
    );
    return (
      <FlatList
        // A new key resets the scroll offset.
        key={isSearching ? query : category.id}
        data={createRows(sections, columnCount)}
        renderItem={renderRow}
        initialNumToRender={7}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListEmptyComponent={
          <EmptyState
            title={t('media.library.noResults')}
            message={t('media.library.noResultsHint')}
          />
        }
      />
    );
  }

  return (
    <View style={styles.browser} {...layoutProps}>
      <SearchField value={query} onChange={setQuery} />
      {!isSearching && (
        <CategoryChips
          categories={categories}
          value={category.id}
          onChange={setCategoryId}
        />
      )}
      {size && renderList(size.width)}
    </View>
  );
}

const styles = StyleSheet.create({
  browser: { flex: 1, gap: 10 },
  heading: { paddingTop: 4, paddingBottom: GAP },
  row: { flexDirection: 'row', gap: GAP, paddingBottom: GAP },
});
