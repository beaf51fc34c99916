import { getDailyPlan } from './assignments';
import { getNextOrder } from './lists';
import { addDays, DAYS_PER_WEEK, listWeekDates } from './weeks';

/**
 * Each function takes one student's `assignments` and returns the records to save.
 * A new record has no `id` yet, and a plan never gets the same activity twice.
 */

function appendToPlan(plan, { studentId, date, items }) {
  const firstOrder = getNextOrder(plan);
  const plannedIds = plan.map(({ activityId }) => activityId);
  return items
    .filter(
      ({ activityId }, index) =>
        !plannedIds.includes(activityId) &&
        items.findIndex(item => item.activityId === activityId) === index,
    )
    .map(({ activityId, isHomework }, index) => ({
      studentId,
      activityId,
      date,
      isHomework,
      order: firstOrder + index,
    }));
}

function promoteToHomework(plan, items) {
  return plan
    .filter(
      ({ activityId, isHomework }) =>
        !isHomework &&
        items.some(item => item.activityId === activityId && item.isHomework),
    )
    .map(assignment => ({ ...assignment, isHomework: true }));
}

/** Adds `items`, each `{activityId, isHomework}`, on `dates`. A planned activity can only become homework. */
export function planAssignments(assignments, { studentId, dates, items }) {
  return dates.flatMap(date => {
    const plan = getDailyPlan(assignments, date);
    return [
      ...promoteToHomework(plan, items),
      ...appendToPlan(plan, { studentId, date, items }),
    ];
  });
}

/** Copies the previous week to the same days of the week of `date`, except days before `today`. */
export function planWeekCopy(assignments, { studentId, date, today }) {
  return listWeekDates(date)
    .filter(targetDate => targetDate >= today)
    .flatMap(targetDate =>
      appendToPlan(getDailyPlan(assignments, targetDate), {
        studentId,
        date: targetDate,
        items: getDailyPlan(assignments, addDays(targetDate, -DAYS_PER_WEEK)),
      }),
    );
}

/** Homework always comes first, so an assignment moves only among its own kind. */
export function canMoveAssignment(plan, index, offset) {
  return plan[index + offset]?.isHomework === plan[index].isHomework;
}

/** Moves the assignment at `index` of one day's `plan` by `offset`, which is -1 or 1. */
export function moveAssignment(plan, index, offset) {
  if (!canMoveAssignment(plan, index, offset)) {
    return [];
  }
  const reordered = [...plan];
  reordered.splice(index + offset, 0, ...reordered.splice(index, 1));
  return reordered.flatMap((assignment, order) =>
    assignment.order === order ? [] : [{ ...assignment, order }],
  );
}
