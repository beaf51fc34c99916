import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { ROUTES } from '../../navigation/routeNames';
import { PAGE_MARGIN } from '../../theme';
import ActivityCard from './ActivityCard';
import PagedGrid from './PagedGrid';

/**
 * Pages of activity cards, which open the player. An entry is
 * `{id, activity, assignmentId?, isHomework?, isStamped?, isNext?}`.
 */
export default function ActivityGrid({ entries }) {
  const navigation = useNavigation();
  const { isLargeText } = useTheme();
  return (
    <PagedGrid
      items={entries}
      focusIndex={entries.findIndex(entry => entry.isNext)}
      minCellWidth={isLargeText ? 280 : 150}
      minCellHeight={isLargeText ? 124 : 150}
      maxCellWidth={isLargeText ? 560 : 400}
      maxCellHeight={isLargeText ? 180 : 380}
      maxHeightRatio={1.55}
      isCentered
      style={styles.grid}
      renderItem={({ id: _id, assignmentId, ...cardProps }, size) => (
        <ActivityCard
          {...cardProps}
          {...size}
          onSelect={() =>
            navigation.navigate(ROUTES.player, {
              activityId: cardProps.activity.id,
              assignmentId,
            })
          }
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  grid: { marginHorizontal: PAGE_MARGIN, marginVertical: 12 },
});
