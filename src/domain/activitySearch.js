import { searchEntries } from './librarySearch';

/** Returns the activities whose title or goal matches `query`, in their original order. */
export function searchActivities(activities, query) {
  const entries = activities.flatMap(activity =>
    [activity.title, activity.guide.goal].map(label => ({ label, activity })),
  );
  const matches = new Set(
    searchEntries(entries, query).map(({ activity }) => activity),
  );
  return activities.filter(activity => matches.has(activity));
}
