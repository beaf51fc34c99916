export const DEFAULT_CONSENT = {
  mediaConsent: false,
  consentAt: null,
  consentEpoch: 0,
};

/** Extracts the server-owned consent fields of `settings`, which may be absent. */
export function getConsent(settings) {
  const { mediaConsent, consentAt, consentEpoch } = {
    ...DEFAULT_CONSENT,
    ...settings,
  };
  return { mediaConsent, consentAt, consentEpoch };
}

/** Mirrors the server: a withdrawal always applies, a grant only in its own epoch. */
export function applyConsentEvent(consent, event) {
  if (!event.isGranted) {
    return { ...DEFAULT_CONSENT, consentEpoch: consent.consentEpoch + 1 };
  }
  if (event.consentEpoch !== consent.consentEpoch) return consent;
  return { ...consent, mediaConsent: true, consentAt: event.at };
}

/** True if a withdrawal lies between the two states, even if a new grant followed it. */
export function hasWithdrawal(previous, next) {
  return (
    next.consentEpoch > previous.consentEpoch ||
    (previous.mediaConsent && !next.mediaConsent)
  );
}
