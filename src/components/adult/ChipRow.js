import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { PAGE_MARGIN } from '../../theme';
import Chip from './Chip';

/** Keeps the previous chip reachable beside the selected one. */
const LEADING_SPACE = 132;

/**
 * One choice among `options`, each `{value, label, leading?}`, in a row that
 * scrolls to the screen's edges. It keeps the selected chip in view.
 */
export default function ChipRow({ label, options, value, onChange }) {
  const scrollView = useRef(null);
  const [selectedOffset, setSelectedOffset] = useState(0);
  const chipOffsets = useRef(new Map());

  useEffect(() => {
    const offset = chipOffsets.current.get(value) ?? selectedOffset;
    scrollView.current.scrollTo({ x: Math.max(0, offset - LEADING_SPACE) });
  }, [value, selectedOffset]);

  function storeOffset(chipValue, { x }) {
    chipOffsets.current.set(chipValue, x);
    if (chipValue === value) setSelectedOffset(x);
  }

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      aria-label={label}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {options.map(option => (
        <Chip
          key={option.value}
          label={option.label}
          leading={option.leading}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          onLayout={event =>
            storeOffset(option.value, event.nativeEvent.layout)
          }
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -PAGE_MARGIN },
  content: { gap: 8, paddingHorizontal: PAGE_MARGIN },
});
