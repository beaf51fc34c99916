import auditory from './auditory';
import language from './language';
import number from './number';
import visual from './visual';

export { createCustomActivity } from './customActivity';
export { generateItems, ITEMS_PER_RUN } from './generateItems';

export const ACTIVITIES = [...visual, ...number, ...auditory, ...language];

const ACTIVITIES_BY_ID = new Map(
  ACTIVITIES.map(activity => [activity.id, activity]),
);

/** Returns the built-in activity with `id`, or undefined. */
export function getActivity(id) {
  return ACTIVITIES_BY_ID.get(id);
}
