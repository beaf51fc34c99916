import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { leaveAfterSave } from './DiscardGuard';
import { useSaveWithToast } from './useSaveWithToast';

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
