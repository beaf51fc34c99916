import { useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { PAGE_MARGIN } from '../../theme';
import Chip from './Chip';

/**
 * One choice among `options`, each `{value, label, leading?}`, in a row that
 * scrolls to the screen's edges. It opens with the selected chip in view.
 */
export default function ChipRow({ label, options, value, onChange }) {
  const scrollView = useRef(null);
  const [initialValue] = useState(value);

  function revealChip({ nativeEvent: { layout } }) {
    const x = Math.max(0, layout.x - 4 * PAGE_MARGIN);
    scrollView.current?.scrollTo({ x, animated: false });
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
          onLayout={option.value === initialValue ? revealChip : undefined}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -PAGE_MARGIN },
  content: { gap: 8, paddingHorizontal: PAGE_MARGIN },
});
