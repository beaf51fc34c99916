import { createAction, isAnyOf } from '@reduxjs/toolkit';

const createEventAction = name => createAction(`services/${name}`);

/** The events of `services.events` that change the store, by name. */
export const serviceEvents = {
  /** `{profile, students, changes, preferences, mediaStatuses, syncStatus, needsSignIn}` */
  profileOpened: createEventAction('profileOpened'),
  profileClosed: createEventAction('profileClosed'),
  /** `{needsSignIn}` */
  authorizationChanged: createEventAction('authorizationChanged'),
  studentsChanged: createEventAction('studentsChanged'),
  /** `[{type, record}]`, tombstones included */
  recordsChanged: createEventAction('recordsChanged'),
  /** Some of the fields of `selectSyncStatus` */
  syncStatusChanged: createEventAction('syncStatusChanged'),
  mediaStatusesChanged: createEventAction('mediaStatusesChanged'),
};

/** A second profile can open with no `profileClosed` before it. */
export const isProfileChange = isAnyOf(
  serviceEvents.profileOpened,
  serviceEvents.profileClosed,
);
