import { readEntry, writeEntry } from '../storage/entryTable';
import { openStorage } from '../storage/openStorage';
import { deleteProfileRows, hasUnsentRows } from '../storage/profileRows';
import { createSecretStore } from '../storage/secrets';
import { getProfileMediaDirectory } from './media/mediaFiles';
import { createProfileServices } from './profileServices';

/** Entries that belong to the device rather than to a profile. */
const DEVICE_SCOPE = { profileId: '' };
const PROFILE_ENTRY = 'profile';
const CLOCK_ENTRY = 'clockOffset';

/** Opens storage, and owns the services of the signed-in profile. */
export function createAccountService({ device, ...shared }) {
  const { api, clock, events, files, deletePlainFiles } = shared;
  const secrets = createSecretStore(device);
  let storage = null;
  let profileServices = null;
  let savedClockOffset = 0;
  let startResult = null;

  const readDeviceEntry = name =>
    storage.read(context => readEntry({ ...context, ...DEVICE_SCOPE }, name));
  const writeDeviceEntry = (context, name, value) =>
    writeEntry({ ...context, ...DEVICE_SCOPE }, name, value);

  async function saveClock() {
    const offset = clock.getOffset();
    if (offset === savedClockOffset) return;
    await storage.transact(context =>
      writeDeviceEntry(context, CLOCK_ENTRY, offset),
    );
    savedClockOffset = offset;
  }

  function prepareProfile(profile, token) {
    const options = { profile, token, storage, secrets, saveClock };
    return createProfileServices({ ...shared, ...options });
  }

  function closeProfile() {
    profileServices?.close();
    profileServices = null;
  }

  async function openProfile(nextServices) {
    closeProfile();
    profileServices = nextServices;
    await nextServices.open();
  }

  async function restoreProfile() {
    deletePlainFiles();
    storage ??= await openStorage(device, secrets);
    savedClockOffset = (await readDeviceEntry(CLOCK_ENTRY)) ?? 0;
    clock.setOffset(savedClockOffset);

    const profile = await readDeviceEntry(PROFILE_ENTRY);
    if (!profile) return events.emit('profileClosed');
    const token = await secrets.readToken(profile.id);
    return openProfile(prepareProfile(profile, token));
  }

  const deleteMediaDirectory = profileId =>
    files.deleteFile(getProfileMediaDirectory(files, profileId));

  /** A profile with unsent data stays on the device, out of reach, until it signs in again. */
  async function deleteReplacedProfile(profileId) {
    const isDeleted = await storage.transact(async context => {
      if (await hasUnsentRows({ ...context, profileId })) return false;
      await deleteProfileRows({ ...context, profileId });
      return true;
    });
    if (isDeleted) await deleteMediaDirectory(profileId);
  }

  async function completeSignIn(profile, token) {
    await profileServices?.records.flush();
    await secrets.writeToken(profile.id, token);
    await storage.transact(context =>
      writeDeviceEntry(context, PROFILE_ENTRY, profile),
    );
    const previousId = profileServices?.session.profile.id;
    if (previousId === profile.id) {
      profileServices.session.setToken(token);
      profileServices.sync.reconnect();
      return;
    }
    const nextServices = prepareProfile(profile, token);
    await nextServices.sync.pullFirstPage();
    await deletePlainFiles();
    await openProfile(nextServices);
    if (!previousId) return;
    await deleteReplacedProfile(previousId).catch(({ message }) =>
      nextServices.session.logEvent('profileDeletionFailed', { message }),
    );
  }

  return {
    getProfileServices: () => profileServices,

    /** Opens the stored profile once. After a rejection it can be called again. */
    start() {
      startResult ??= restoreProfile().catch(error => {
        startResult = null;
        throw error;
      });
      return startResult;
    },

    stop: closeProfile,

    async signInWithCode(learningCode) {
      const { role, token, profile } = await api.signInWithCode(learningCode);
      await completeSignIn({ ...profile, role, learningCode }, token);
    },

    async signInWithToken(token) {
      const { role, profile } = await api.getProfile(token);
      await completeSignIn({ ...profile, role }, token);
    },

    /** Deletes the profile's data from the device, unsent records included. */
    async signOut() {
      if (!profileServices) return;
      const { profile, getToken } = profileServices.session;
      const token = getToken();
      closeProfile();
      try {
        await storage.transact(async context => {
          await deleteProfileRows({ ...context, profileId: profile.id });
          await writeDeviceEntry(context, PROFILE_ENTRY, null);
        });
      } catch (error) {
        await openProfile(prepareProfile(profile, token));
        throw error;
      }
      events.emit('profileClosed');

      // Offline, the server keeps the device until its token expires.
      api.signOut(token).catch(() => {});
      // A token or file that outlives its profile entry is never read again.
      await Promise.allSettled([
        secrets.deleteToken(),
        deleteMediaDirectory(profile.id),
        deletePlainFiles(),
      ]);
    },
  };
}
