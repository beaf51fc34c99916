import { StyleSheet, View } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import Picture from './Picture';

/** A student's picture and colour; the mascot when `student` is null. */
export default function Avatar({ student, size = 48 }) {
  const { colors, outline } = useTheme();
  const { pictureId, color } = student?.avatar ?? {
    pictureId: 'mascot',
    color: 'green',
  };
  const circle = {
    width: size,
    height: size,
    borderRadius: size / 2,
    backgroundColor: colors.tints[color],
  };
  return (
    <View style={[styles.circle, circle, outline]}>
      <Picture
        pictureId={pictureId}
        imageStyle="realistic"
        size={size * 0.66}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center' },
});
