import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Dialog from './Dialog';

/** The navigation action that leaves a guarded screen without a question. */
export const BACK_AFTER_SAVE = { type: 'GO_BACK', payload: { isSaved: true } };

/** While `hasChanges`, asks before Back or an edge swipe leaves the screen. */
export default function DiscardGuard({ hasChanges }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState(null);

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    const isBack = action.type === 'GO_BACK' || action.type === 'POP';
    if (isBack && !action.payload?.isSaved) {
      setPendingAction(action);
    } else {
      navigation.dispatch(action);
    }
  });

  return (
    pendingAction && (
      <Dialog
        title={t('common.discard.title')}
        message={t('common.discard.message')}
        confirmLabel={t('common.discard.confirm')}
        cancelLabel={t('common.discard.cancel')}
        isDestructive
        onConfirm={() => navigation.dispatch(pendingAction)}
        onCancel={() => setPendingAction(null)}
      />
    )
  );
}
