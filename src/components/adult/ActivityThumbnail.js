import { StyleSheet, View } from 'react-native';
import { getArea } from '../../content/areas';
import { useTheme } from '../../hooks/useTheme';
import { RADII } from '../../theme';
import Icon from '../Icon';
import VisualView from '../VisualView';

const COVER_RATIO = 0.8;

/** An activity's cover on its area's tint. `activity` is undefined for a deleted one. */
export default function ActivityThumbnail({ activity, size = 48 }) {
  const { colors, outline } = useTheme();
  const backgroundColor = activity
    ? colors.tints[getArea(activity.area).tint]
    : colors.control;
  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        { width: size, height: size, backgroundColor },
        outline,
      ]}
    >
      {activity ? (
        <VisualView
          visual={activity.cover}
          width={size * COVER_RATIO}
          height={size * COVER_RATIO}
          imageStyle="realistic"
        />
      ) : (
        <Icon name="shapes-outline" color="textSecondary" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.small,
  },
});
