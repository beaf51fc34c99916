import { v4 as createUuid } from 'uuid';
import { createApiClient } from '../api/client';
import { createAccountService } from './account';
import { createClock } from './clock';
import { createEventEmitter } from './events';
import { createPrintService } from './print';
import { createSoundService } from './sound';
import { createSpeechService } from './speech';
import { createSystemDialogTracker } from './systemDialogs';

const NOT_STORED = { isStored: false };

/**
 * `records`, `sync` and `media` keep their identity, and forward to whichever
 * profile is signed in. With no profile they read and write nothing.
 */
function createProfileFacades(getProfile, events) {
  return {
    records: {
      save: async edits => getProfile()?.records.save(edits) ?? NOT_STORED,
      saveConsentEvent: async event =>
        getProfile()?.saveConsentEvent(event) ?? NOT_STORED,
      savePreferences: async preferences =>
        getProfile()?.records.savePreferences(preferences) ?? NOT_STORED,
      listHistory: async query =>
        getProfile()?.records.listHistory(query) ?? [],
      subscribe: listener =>
        events.subscribe(name => {
          if (name === 'recordsStored') listener();
        }),
    },
    sync: {
      syncNow: async () => getProfile()?.sync.syncNow(),
      discardRefused: async () => getProfile()?.discardRefused() ?? NOT_STORED,
      hasPulledHistory: studentId =>
        getProfile()?.sync.hasPulledHistory(studentId) ?? false,
    },
    media: {
      importFile: async file => getProfile().media.importFile(file),
      getDisplayUri: async (studentId, ref) =>
        getProfile()?.media.getDisplayUri(studentId, ref) ?? null,
      remove: async (studentId, ref) =>
        getProfile()?.media.remove(studentId, ref),
    },
  };
}

export function createServices({
  device,
  config,
  getDeviceTime = () => Date.now(),
}) {
  const { crypto, files, network } = device;
  const clock = createClock(getDeviceTime);
  const createId = () => createUuid({ random: crypto.randomBytes(16) });
  const events = createEventEmitter();
  const print = createPrintService({ printer: device.printer });
  const systemDialogs = createSystemDialogTracker();

  const account = createAccountService({
    api: createApiClient({ serverUrl: config.serverUrl, network, files }),
    clock,
    createId,
    crypto,
    device,
    events,
    files,
    network,
    // A file that cannot be deleted now is deleted at the next launch.
    deletePlainFiles: () =>
      Promise.allSettled([
        files.deleteFile(files.directories.temporary),
        print.deleteFiles(),
        device.photoPicker.deleteTemporaryFiles(),
        device.recorder.deleteTemporaryFiles(),
      ]),
  });

  return {
    ...createProfileFacades(account.getProfileServices, events),
    account,
    clock,
    config,
    createId,
    events,
    print: systemDialogs.trackMethods(print, ['printHtml', 'sharePdf']),
    systemDialogs,
    sound: createSoundService(device.sound),
    speech: createSpeechService(device.speech),
    keepAwake: device.keepAwake,
    keyEvents: device.keyEvents,
    photoPicker: systemDialogs.trackMethods(device.photoPicker, ['pickPhoto']),
    recorder: systemDialogs.trackMethods(device.recorder, ['start']),
    systemSettings: device.systemSettings,
    PageView: device.PageView,
    WebSignInView: device.WebSignInView,
  };
}
