import { ROUTES } from '../routeNames';

export default {
  [ROUTES.guardianSettings]: () =>
    require('../../screens/guardian/GuardianSettingsScreen').default,
  [ROUTES.accessPractice]: () =>
    require('../../screens/guardian/AccessPracticeScreen').default,
  [ROUTES.syncStatus]: () =>
    require('../../screens/guardian/SyncStatusScreen').default,
  [ROUTES.voiceHelp]: () =>
    require('../../screens/guardian/VoiceHelpScreen').default,
  [ROUTES.appLockHelp]: () =>
    require('../../screens/guardian/AppLockHelpScreen').default,
  [ROUTES.credits]: () =>
    require('../../screens/guardian/CreditsScreen').default,
  [ROUTES.privacy]: () =>
    require('../../screens/guardian/PrivacyScreen').default,
};
