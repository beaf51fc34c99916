const TINTS = [
  'yellow',
  'purple',
  'blue',
  'teal',
  'orange',
  'red',
  'green',
  'indigo',
];

/** The name of an item's theme tint, which differs from its neighbours'. */
export const getItemTint = ({ order }) => TINTS[Math.abs(order) % TINTS.length];
