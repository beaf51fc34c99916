import aac from './aac';
import auditory from './auditory';
import daily from './daily';
import language from './language';
import number from './number';
import sensory from './sensory';
import speech from './speech';
import visual from './visual';

export { createCustomActivity } from './customActivity';
export { generateItems } from './generateItems';

export const ACTIVITIES = [
  ...visual,
  ...number,
  ...auditory,
  ...language,
  ...aac,
  ...speech,
  ...daily,
  ...sensory,
];

const ACTIVITIES_BY_ID = new Map(
  ACTIVITIES.map(activity => [activity.id, activity]),
);

/** Returns the built-in activity with `id`, or undefined. */
export function getActivity(id) {
  return ACTIVITIES_BY_ID.get(id);
}
