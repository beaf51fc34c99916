import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { BACK_AFTER_SAVE } from './DiscardGuard';
import { useSaveWithToast } from './useSaveWithToast';

/** `submitForm(thunk, message, leaveAction?)` saves, then leaves. A write that failed is retried from memory. */
export function useFormSubmit() {
  const navigation = useNavigation();
  const saveWithToast = useSaveWithToast();
  const [isSubmitting, setSubmitting] = useState(false);

  async function submitForm(thunk, message, leaveAction = BACK_AFTER_SAVE) {
    setSubmitting(true);
    await saveWithToast(thunk, message);
    // Without `target` the action applies to the top screen, which may by now be the gate.
    navigation.dispatch({ ...leaveAction, target: navigation.getState().key });
  }

  return { submitForm, isSubmitting };
}
