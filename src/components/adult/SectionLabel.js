import { StyleSheet } from 'react-native';
import Text from '../Text';

/** The small grey heading above a card or a grid. */
export default function SectionLabel({ title, style }) {
  return (
    <Text
      role="heading"
      variant="label"
      size={15}
      color="textSecondary"
      style={[styles.label, style]}
    >
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({ label: { paddingLeft: 6 } });
