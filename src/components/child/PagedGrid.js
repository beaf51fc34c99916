import { Fragment, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { getGridLayout } from '../../domain/gridLayout';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { CHILD_TARGET_SIZE } from '../../theme';
import Pager from './Pager';

/**
 * Fills its parent with fixed pages of `items`, each with an `id`, in place of
 * scrolling. `renderItem(item, {width, height})` draws one cell at that size.
 * Until the child turns a page, the page with `focusIndex` shows.
 * `cellLimits` are the cell options of `getGridLayout`.
 */
export default function PagedGrid({
  items,
  renderItem,
  focusIndex = 0,
  gap = 12,
  isCentered = false,
  style,
  ...cellLimits
}) {
  const [size, layoutProps] = useLayoutSize();
  const [turnedPageIndex, setTurnedPageIndex] = useState(null);

  function renderPage() {
    const { columnCount, cellWidth, cellHeight, pageSize, pageCount } =
      getGridLayout({
        itemCount: items.length,
        gap,
        pagerHeight: CHILD_TARGET_SIZE,
        ...size,
        ...cellLimits,
      });
    const pageIndex = Math.min(
      turnedPageIndex ?? Math.floor(Math.max(focusIndex, 0) / pageSize),
      pageCount - 1,
    );
    const cellSize = { width: cellWidth, height: cellHeight };
    const gridWidth = columnCount * (cellWidth + gap) - gap;
    return (
      <View
        style={[styles.page, isCentered && pageCount === 1 && styles.centered]}
      >
        {/* One extra dp keeps rounding from wrapping the last column. */}
        <View style={[styles.cells, { gap, width: gridWidth + 1 }]}>
          {items
            .slice(pageIndex * pageSize, (pageIndex + 1) * pageSize)
            .map(item => (
              <Fragment key={item.id}>{renderItem(item, cellSize)}</Fragment>
            ))}
        </View>
        {pageCount > 1 && (
          <Pager
            pageIndex={pageIndex}
            pageCount={pageCount}
            onChange={setTurnedPageIndex}
          />
        )}
      </View>
    );
  }

  return (
    <View style={[styles.grid, style]} {...layoutProps}>
      {size && renderPage()}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1 },
  page: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  centered: { justifyContent: 'center' },
  cells: { flexDirection: 'row', flexWrap: 'wrap' },
});
