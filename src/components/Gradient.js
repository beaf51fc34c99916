import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../hooks/useTheme';

const START = { x: 0, y: 0.3 };
const END = { x: 1, y: 0.7 };

/** The brand's violet-to-blue fill, which is solid in high contrast. */
export default function Gradient({ style, children, ...viewProps }) {
  const { colors } = useTheme();
  // On iOS the gradient view ignores unequal corner radii, so a View clips it.
  return (
    <View
      style={[styles.frame, { backgroundColor: colors.primary }, style]}
      {...viewProps}
    >
      <LinearGradient
        colors={colors.gradient}
        start={START}
        end={END}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
});
