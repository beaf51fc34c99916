import { StyleSheet, View } from 'react-native';
import { useHasColumns } from '../../hooks/useHasColumns';

/** Lays out its `Column` children side by side in a wide window, and stacked otherwise. */
export default function Columns({ children }) {
  const hasColumns = useHasColumns();
  return <View style={hasColumns ? styles.row : styles.stack}>{children}</View>;
}

export function Column({ children }) {
  const hasColumns = useHasColumns();
  return (
    <View style={[styles.stack, hasColumns && styles.column]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: 16 },
  row: { flexDirection: 'row', gap: 24 },
  column: { flex: 1 },
});
