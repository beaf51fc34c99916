import { useDeferredValue, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useHasColumns } from '../../hooks/useHasColumns';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { PAGE_MARGIN } from '../../theme';
import Chip from './Chip';

/** Keeps the previous chip reachable beside the selected one. */
const LEADING_SPACE = 132;
/** A phone's width holds fewer chips, so the others mount after the first frame. */
const INITIAL_CHIP_COUNT = 6;

/**
 * One choice among `options`, each `{value, label, leading?}`, in a row that
 * scrolls to the screen's edges. It keeps the selected chip in view.
 * On a tablet the chips wrap instead.
 */
export default function ChipRow({ label, options, value, onChange }) {
  const hasColumns = useHasColumns();
  const isShortWindow = useIsShortWindow();
  const scrollView = useRef(null);
  const [selectedOffset, setSelectedOffset] = useState(0);
  const chipOffsets = useRef(new Map());
  const chipLimit = useDeferredValue(Infinity, INITIAL_CHIP_COUNT);

  useEffect(() => {
    const offset = chipOffsets.current.get(value) ?? selectedOffset;
    scrollView.current?.scrollTo({ x: Math.max(0, offset - LEADING_SPACE) });
  }, [value, selectedOffset]);

  function storeOffset(chipValue, { x }) {
    chipOffsets.current.set(chipValue, x);
    if (chipValue === value) setSelectedOffset(x);
  }

  const chips = options
    .slice(0, chipLimit)
    .map(option => (
      <Chip
        key={option.value}
        label={option.label}
        leading={option.leading}
        isSelected={option.value === value}
        onPress={() => onChange(option.value)}
        onLayout={event => storeOffset(option.value, event.nativeEvent.layout)}
      />
    ));

  return hasColumns && !isShortWindow ? (
    <View aria-label={label} style={styles.wrapped}>
      {chips}
    </View>
  ) : (
    <ScrollView
      ref={scrollView}
      horizontal
      aria-label={label}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -PAGE_MARGIN },
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  content: { gap: 8, paddingHorizontal: PAGE_MARGIN },
});
