import { ROUTES } from '../routeNames';

export default {
  [ROUTES.quickTalk]: () =>
    require('../../screens/child/QuickTalkScreen').default,
  [ROUTES.sentenceBuilder]: () =>
    require('../../screens/child/SentenceBuilderScreen').default,
  [ROUTES.savedSentences]: () =>
    require('../../screens/child/SavedSentencesScreen').default,
  [ROUTES.safetyCards]: () =>
    require('../../screens/child/SafetyCardsScreen').default,
  [ROUTES.safetyCard]: () =>
    require('../../screens/child/SafetyCardScreen').default,
};
