import Text from '../Text';

/** The label of a schedule item. An adult's own text gets the font that has every syllable. */
export default function ItemLabel({ item, ...textProps }) {
  return (
    <Text variant={item.isTyped ? 'heading' : 'childLabel'} {...textProps}>
      {item.label}
    </Text>
  );
}
