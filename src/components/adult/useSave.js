import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { showToast } from './Toast';

/** Returns `save(thunk, successMessage?)`, which dispatches a write and shows its result as a toast. */
export function useSave() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  return async function save(thunk, successMessage) {
    const { isStored } = await dispatch(thunk);
    if (!isStored) {
      showToast(t('common.saveFailed'), 'error');
    } else if (successMessage) {
      showToast(successMessage);
    }
  };
}
