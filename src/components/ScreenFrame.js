import { useIsFocused } from '@react-navigation/native';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../hooks/useTheme';

/**
 * The page colour, status bar style and safe area of a screen. With
 * `hasDarkHeader` the content starts under the status bar and adds that inset itself.
 */
export default function ScreenFrame({
  backgroundColor,
  hasDarkHeader = false,
  children,
}) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const frame = {
    flex: 1,
    backgroundColor: backgroundColor ?? colors.page,
    paddingTop: hasDarkHeader ? 0 : insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View style={frame}>
      {isFocused && (
        <StatusBar
          barStyle={hasDarkHeader ? 'light-content' : 'dark-content'}
        />
      )}
      {children}
    </View>
  );
}
