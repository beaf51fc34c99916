import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { leaveAfterSave } from './DiscardGuard';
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

/** `submitForm(thunk, message, leaveScreen?)` saves, then leaves. A write that failed is retried from memory. */
export function useFormSubmit() {
  const navigation = useNavigation();
  const saveWithToast = useSaveWithToast();
  const [isSubmitting, setSubmitting] = useState(false);

  async function submitForm(thunk, message, leaveScreen = leaveAfterSave) {
    setSubmitting(true);
    await saveWithToast(thunk, message);
    leaveScreen(navigation);
  }

  return { submitForm, isSubmitting };
}
