import { StyleSheet, View } from 'react-native';
import { useStyles } from '../../../../hooks/useTheme';
import { RADII } from '../../../../theme';

/** The decoration of a filled tile, which must clip its overflow. */
export default function CornerCircle() {
  return <View style={useStyles(createStyles).circle} />;
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    circle: {
      position: 'absolute',
      top: -32,
      right: -28,
      width: 104,
      height: 104,
      borderRadius: RADII.pill,
      backgroundColor: colors.onPrimarySoft,
    },
  });
