import { applyConsentEvent, getConsent } from '../domain/consent';
import {
  applySettingsPatch,
  DEFAULT_SETTINGS,
  SETTINGS_ID,
} from '../domain/settings';
import { selectAccount, selectActiveStudentId } from './account';
import { saveRecords, selectRecord } from './records';
import { serviceEvents } from './serviceEvents';
import { selectSyncStatus } from './sync';

/** Returns the defaults when there is no student or no record yet. */
export function selectSettings(
  state,
  studentId = selectActiveStudentId(state),
) {
  return (
    selectRecord(state, 'settings', SETTINGS_ID, studentId) ?? DEFAULT_SETTINGS
  );
}

function createSettingsChange(studentId, settings) {
  return {
    type: 'settings',
    record: { ...settings, id: SETTINGS_ID, studentId },
  };
}

/**
 * Until the first pull has finished, the other fields may be defaults. Such an edit is
 * backdated, so that it loses to settings that were saved on another device.
 */
export const updateSettings = (studentId, patch) => (dispatch, getState) => {
  const settings = selectSettings(getState(), studentId);
  const change = createSettingsChange(
    studentId,
    applySettingsPatch(settings, patch),
  );
  const { hasPulled } = selectSyncStatus(getState());
  return dispatch(saveRecords([change], hasPulled ? {} : { editedAtMs: 1 }));
};

/** A withdrawal deletes the student's media and scenes, also offline. */
export const setConsent =
  (studentId, isGranted) =>
  async (dispatch, getState, { clock, createId, records }) => {
    const { profile } = selectAccount(getState());
    if (profile?.id !== studentId) {
      throw new Error(`Only the profile ${studentId} can change its consent.`);
    }
    const settings = selectSettings(getState(), studentId);
    const consent = getConsent(settings);
    const at = new Date(clock.now()).toISOString();
    const event = {
      id: createId(),
      studentId,
      isGranted,
      consentEpoch: consent.consentEpoch,
      at,
      updatedAt: at,
      deletedAt: null,
    };
    const change = createSettingsChange(studentId, {
      ...settings,
      ...applyConsentEvent(consent, event),
    });
    dispatch(serviceEvents.recordsChanged([change]));
    return records.saveConsentEvent(event);
  };
