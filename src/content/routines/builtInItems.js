import { createBuiltInItems } from '../../domain/scheduleItems';
import { BREAKS } from './breaks';
import { EXAMPLE_DAY } from './exampleDay';
import { SAFETY_CARDS } from './safetyCards';
import { TASKS } from './tasks';

/** Every child's schedule, tasks, breaks and safety cards before an adult edits them. */
export const BUILT_IN_ITEMS = [
  ...createBuiltInItems('schedule', EXAMPLE_DAY),
  ...createBuiltInItems('task', TASKS),
  ...TASKS.flatMap(({ id, steps }) =>
    createBuiltInItems('taskStep', steps, { taskId: id }),
  ),
  ...createBuiltInItems('sensory', BREAKS),
  ...createBuiltInItems('safety', SAFETY_CARDS),
];
