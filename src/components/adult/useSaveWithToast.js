import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { showToast } from './Toast';

/** Returns `saveWithToast(thunk, message?)`, which shows `message`, or that the write failed. */
export function useSaveWithToast() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  return async (thunk, message) => {
    const { isStored } = await dispatch(thunk);
    if (!isStored) {
      showToast(t('common.saveFailed'), 'error');
    } else if (message) {
      showToast(message);
    }
  };
}
