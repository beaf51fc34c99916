import visual from './visual';

export { generateItems, ITEMS_PER_RUN } from './generateItems';

export const ACTIVITIES = [...visual];

const ACTIVITIES_BY_ID = new Map(
  ACTIVITIES.map(activity => [activity.id, activity]),
);

/** Returns the built-in activity with `id`, or undefined. */
export function getActivity(id) {
  return ACTIVITIES_BY_ID.get(id);
}
