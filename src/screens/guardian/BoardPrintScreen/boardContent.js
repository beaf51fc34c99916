import { QUICK_TALK_COLUMN_COUNT } from '../../../content/quickTalk';
import { listEntries } from '../../../domain/librarySearch';
import { i18n } from '../../../translations';

export const BOARD_SOURCES = ['quick', 'category', 'chosen'];
export const WHOLE_CATEGORY_ID = 'all';

/** The quick-talk board starts with its urgent messages, then yes and no. */
const ESSENTIAL_TILE_COUNT = 6;

/** A `sectionId` that no longer exists selects the whole category. */
function getCategoryContent(library, { categoryId, sectionId }) {
  const category = library.find(({ id }) => id === categoryId);
  const section = category.sections.find(({ id }) => id === sectionId);
  const tiles = section?.entries ?? listEntries([category]);
  return {
    title: section ? `${category.label} · ${section.label}` : category.label,
    pictureId: category.pictureId,
    tiles: tiles.filter(tile => !tile.isHidden),
  };
}

/** Returns the title, picture and tiles that `createBoardPage` takes for the screen's `options`. */
export function getBoardContent(options, { quickTiles, chosenTiles, library }) {
  if (options.source === 'quick') {
    return {
      title: i18n.t('print.boardPage.titles.quick'),
      pictureId: 'talk',
      tiles: quickTiles,
      columnCount: QUICK_TALK_COLUMN_COUNT,
    };
  }
  const essentialTiles = options.hasEssentialRow
    ? quickTiles.slice(0, ESSENTIAL_TILE_COUNT)
    : [];
  if (options.source === 'category') {
    return { ...getCategoryContent(library, options), essentialTiles };
  }
  return {
    title: i18n.t('print.boardPage.titles.chosen'),
    pictureId: 'talk',
    // A word that is hidden in the app still prints when an adult chooses it.
    tiles: chosenTiles.map(tile => ({ ...tile, isHidden: false })),
    essentialTiles,
  };
}
