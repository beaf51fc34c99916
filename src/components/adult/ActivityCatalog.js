import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { AREAS } from '../../content/areas';
import { searchActivities } from '../../domain/activitySearch';
import { useTheme } from '../../hooks/useTheme';
import { PAGE_MARGIN } from '../../theme';
import ActivityThumbnail from './ActivityThumbnail';
import AreaChips from './AreaChips';
import Button from './Button';
import Card from './Card';
import EmptyState from './EmptyState';
import SearchField from './Library/SearchField';
import ListRow from './ListRow';

const ALL_AREAS = 'all';

const getFirstSentence = text => text.replace(/\. .*/, '.');

function groupByArea(activities) {
  return AREAS.map(area => ({
    ...area,
    activities: activities.filter(activity => activity.area === area.id),
  })).filter(area => area.activities.length > 0);
}

/** A searchable list of `activities` by area, for a screen that does not scroll itself. */
export default function ActivityCatalog({
  activities,
  header,
  footer,
  onSelect,
}) {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const [query, setQuery] = useState('');
  const [areaId, setAreaId] = useState(ALL_AREAS);
  const groups = useMemo(
    () =>
      groupByArea(searchActivities(activities, query)).filter(({ id }) =>
        [ALL_AREAS, id].includes(areaId),
      ),
    [activities, query, areaId],
  );

  function clearFilters() {
    setQuery('');
    setAreaId(ALL_AREAS);
  }

  const renderGroup = ({ item: group }) => (
    <Card isList title={group.adultTitle}>
      {group.activities.map(activity => (
        <ListRow
          key={activity.id}
          title={activity.title}
          description={!isLargeText && getFirstSentence(activity.guide.goal)}
          leading={
            <ActivityThumbnail
              activity={activity}
              size={isLargeText ? 44 : 56}
            />
          }
          onPress={() => onSelect(activity)}
        />
      ))}
    </Card>
  );

  return (
    <FlatList
      data={groups}
      renderItem={renderGroup}
      initialNumToRender={2}
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.filters}>
          {header}
          <SearchField
            label={t('print.catalog.search')}
            value={query}
            onChange={setQuery}
          />
          <AreaChips
            areas={groupByArea(activities)}
            extraOptions={[
              { value: ALL_AREAS, label: t('print.catalog.allAreas') },
            ]}
            value={areaId}
            onChange={setAreaId}
          />
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          title={t('print.catalog.noResults')}
          message={t('print.catalog.noResultsMessage')}
        >
          <Button
            variant="outline"
            label={t('print.catalog.reset')}
            onPress={clearFilters}
          />
        </EmptyState>
      }
      ListFooterComponent={footer}
    />
  );
}

const styles = StyleSheet.create({
  // The list reaches the screen's edges, so that it does not clip the cards' shadows.
  list: { marginHorizontal: -PAGE_MARGIN, marginBottom: -PAGE_MARGIN },
  content: { gap: 16, padding: PAGE_MARGIN, paddingTop: 0 },
  filters: { gap: 12 },
});
