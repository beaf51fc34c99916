import { useState } from 'react';
import { useSelector } from 'react-redux';
import { selectSettings } from '../state/settings';

/**
 * Calls `onWithdrawal` during the render that follows a withdrawal for `studentId`.
 * It may only set the caller's own state, such as a draft whose files were deleted.
 */
export function useConsentWithdrawal(studentId, onWithdrawal) {
  const consentEpoch = useSelector(
    state => selectSettings(state, studentId).consentEpoch,
  );
  const [handledEpoch, setHandledEpoch] = useState(consentEpoch);
  if (handledEpoch !== consentEpoch) {
    setHandledEpoch(consentEpoch);
    onWithdrawal();
  }
}
