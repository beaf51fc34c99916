import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';

/** A decorative bar that `counts` divide, each part in the theme colour of `colorNames` at its index. */
export default function StackedBar({ counts, colorNames, height = 8 }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.bar, { height, borderRadius: height / 2 }]}>
      {counts.map(
        (count, index) =>
          count > 0 && (
            <View
              key={index}
              style={{
                flexGrow: count,
                backgroundColor: colors[colorNames[index]],
              }}
            />
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2, overflow: 'hidden' },
});
