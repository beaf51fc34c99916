import { useSelector } from 'react-redux';
import { selectSettings } from '../state/settings';

export function useMediaConsent(studentId) {
  return useSelector(state => selectSettings(state, studentId).mediaConsent);
}
