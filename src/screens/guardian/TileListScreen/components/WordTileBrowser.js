import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import LibraryBrowser from '../../../../components/adult/Library/LibraryBrowser';
import { createTileLibrary } from '../../../../content/library';
import { listEntries } from '../../../../domain/librarySearch';
import { isEditedTile } from '../../../../domain/tileDrafts';
import { useWordBoard } from '../../../../hooks/useWordBoard';
import { getTileProps } from '../tileProps';

/** Puts the added and the edited words, if there are any, in a first category. */
function prependPersonalCategory(categories, t) {
  const tiles = listEntries(categories);
  const sections = Object.entries({
    added: tiles.filter(({ lexeme }) => !lexeme.pictureId),
    edited: tiles.filter(
      tile =>
        tile.lexeme.pictureId && isEditedTile(tile, tile.lexeme.pictureId),
    ),
  })
    .filter(([, entries]) => entries.length > 0)
    .map(([id, entries]) => ({
      id,
      label: t(`tiles.personal.${id}`),
      entries,
    }));
  const personal = {
    id: 'personal',
    label: t('tiles.personal.label'),
    pictureId: 'pencil',
    sections,
  };
  return sections.length > 0 ? [personal, ...categories] : categories;
}

export default function WordTileBrowser({ studentId, onSelect }) {
  const { t } = useTranslation();
  const wordBoard = useWordBoard({ studentId });
  const categories = useMemo(
    () => prependPersonalCategory(createTileLibrary(wordBoard), t),
    [wordBoard, t],
  );
  return (
    <LibraryBrowser
      categories={categories}
      studentId={studentId}
      getTileProps={tile => getTileProps(tile, t)}
      onSelect={onSelect}
    />
  );
}
