import { StyleSheet, View } from 'react-native';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { PAGE_MARGIN } from '../../theme';
import ChildScreen from './ChildScreen';
import SectionTabs from './SectionTabs';

/** A screen of the day section. `renderStage({width, height})` fills the space under its tabs. */
export default function DayScreen({ hasTimerIndicator, renderStage }) {
  const [size, layoutProps] = useLayoutSize();
  return (
    <ChildScreen section="day" hasTimerIndicator={hasTimerIndicator}>
      <SectionTabs section="day" />
      <View style={styles.stage} {...layoutProps}>
        {size && (
          <View style={StyleSheet.absoluteFill}>{renderStage(size)}</View>
        )}
      </View>
    </ChildScreen>
  );
}

const styles = StyleSheet.create({
  stage: {
    flex: 1,
    marginHorizontal: PAGE_MARGIN,
    marginTop: 4,
    marginBottom: 10,
  },
});
