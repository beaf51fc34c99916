import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ScreenFrame from '../ScreenFrame';
import SelectionScope from '../selection/SelectionScope';
import ChildNavigationBar from './ChildNavigationBar';
import SpeechCaption from './SpeechCaption';
import TimerStrip from './TimerStrip';

/**
 * The frame of every child screen. `section` (today, areas, talk or day) shows
 * the navigation bar. `footer` replaces that bar and adds the bottom inset itself.
 * A screen that already shows its speech enlarged passes `hasCaption={false}`.
 */
export default function ChildScreen({
  section,
  footer,
  backgroundColor,
  hasDarkHeader,
  hasCaption = true,
  isBoard = false,
  hasTimerIndicator = true,
  children,
}) {
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const bottomBar =
    footer ||
    (section && (
      <ChildNavigationBar
        section={section}
        hasTimerIndicator={hasTimerIndicator}
      />
    ));
  return (
    <SelectionScope isOpen={isFocused}>
      <ScreenFrame
        backgroundColor={backgroundColor}
        hasDarkHeader={hasDarkHeader}
      >
        <View style={styles.content}>
          {children}
          {hasCaption && isFocused && (
            <SpeechCaption
              isBoard={isBoard}
              top={hasDarkHeader ? insets.top : 0}
            />
          )}
        </View>
        {hasTimerIndicator && !section && <TimerStrip />}
        {bottomBar || <View style={{ height: insets.bottom }} />}
      </ScreenFrame>
    </SelectionScope>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
