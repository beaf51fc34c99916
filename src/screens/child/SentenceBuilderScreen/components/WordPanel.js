import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import BoardGrid, { BOARD_GAP } from '../../../../components/child/BoardGrid';
import PillButton from '../../../../components/child/PillButton';
import RoundButton from '../../../../components/child/RoundButton';
import { getCategoryTint } from '../../../../content/wordBoard';
import { paginateSubcategories } from '../../../../domain/boards';
import { useLayoutSize } from '../../../../hooks/useLayoutSize';
import { useServices } from '../../../../hooks/useServices';
import { CHILD_TARGET_SIZE } from '../../../../theme';

const WIDE_WIDTH = 640;
const TALL_HEIGHT = 740;
const PAGER_HEIGHT = CHILD_TARGET_SIZE + BOARD_GAP;
/** The page buttons, and the subcategory button's picture, icon and padding. */
const PAGER_CONTROLS_WIDTH = 2 * (CHILD_TARGET_SIZE + BOARD_GAP) + 94;

/** The grid depends on the window alone, so that a word is always found at the same position. */
function getGridShape({ width, height }) {
  if (width >= WIDE_WIDTH && height >= TALL_HEIGHT) {
    return { columnCount: 6, rowCount: width > height ? 2 : 4 };
  }
  return { columnCount: 4, rowCount: height >= TALL_HEIGHT ? 3 : 2 };
}

function WordPages({ board, categoryId, size, onSelect }) {
  const { t } = useTranslation();
  const { speech } = useServices();
  const [turnedPageIndex, setPageIndex] = useState(0);
  const [isPickingSubcategory, setPickingSubcategory] = useState(false);
  const gridSize = { width: size.width, height: size.height - PAGER_HEIGHT };
  const shape = getGridShape(useWindowDimensions());
  const subcategories = board.listSubcategories(categoryId);
  const pages = paginateSubcategories(
    subcategories,
    shape.columnCount * shape.rowCount,
  );
  const pageIndex = turnedPageIndex % pages.length;
  const { subcategory, tileIds } = pages[pageIndex];
  const turnPage = offset =>
    setPageIndex((pageIndex + offset + pages.length) % pages.length);

  function openSubcategoryPicker() {
    speech.speak(t('talk.sentence.pickSubcategory'));
    setPickingSubcategory(true);
  }

  function openSubcategory({ id, label }) {
    speech.speak(label);
    setPageIndex(pages.findIndex(page => page.subcategory.id === id));
    setPickingSubcategory(false);
  }

  if (isPickingSubcategory) {
    const tint = getCategoryTint(categoryId);
    return (
      <BoardGrid
        tiles={subcategories.map(({ id, label, pictureId }) => ({
          id,
          label,
          imageRef: `picture:${pictureId}`,
          tint,
        }))}
        columnCount={3}
        rowCount={Math.max(3, Math.ceil(subcategories.length / 3))}
        currentIds={[subcategory.id]}
        onSelect={openSubcategory}
        {...size}
      />
    );
  }
  return (
    <>
      <BoardGrid
        key={pageIndex}
        tiles={tileIds.map(board.getTile)}
        onSelect={onSelect}
        {...shape}
        {...gridSize}
      />
      <View style={styles.pager}>
        <RoundButton
          label={t('common.previousPage')}
          icon="caret-back"
          scanGroup="pager"
          onSelect={() => turnPage(-1)}
        />
        <PillButton
          label={subcategory.label}
          aria-label={t('talk.sentence.subcategories', {
            label: subcategory.label,
          })}
          pictureId={subcategory.pictureId}
          icon="grid"
          variant="card"
          isCompact
          labelWidth={size.width - PAGER_CONTROLS_WIDTH}
          scanGroup="pager"
          onSelect={openSubcategoryPicker}
          style={styles.subcategory}
        />
        <RoundButton
          label={t('common.nextPage')}
          icon="caret-forward"
          variant="primary"
          scanGroup="pager"
          onSelect={() => turnPage(1)}
        />
      </View>
    </>
  );
}

/** The words of one category. Pages run on through its subcategories, which can also be picked. */
function WordPanel(props) {
  const [size, layoutProps] = useLayoutSize();
  return (
    <View style={styles.panel} {...layoutProps}>
      {size && <WordPages key={props.categoryId} size={size} {...props} />}
    </View>
  );
}

export default memo(WordPanel);

const styles = StyleSheet.create({
  panel: { flex: 1 },
  pager: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    justifyContent: 'center',
    gap: BOARD_GAP,
  },
  subcategory: { flex: 1, maxWidth: 360 },
});
