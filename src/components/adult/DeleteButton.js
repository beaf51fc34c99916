import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Dialog from './Dialog';
import IconButton from './IconButton';

/** An icon button that calls `onDelete` once the adult has confirmed `message`. */
export default function DeleteButton({ message, onDelete, ...buttonProps }) {
  const { t } = useTranslation();
  const [isConfirming, setConfirming] = useState(false);

  function confirmDeletion() {
    setConfirming(false);
    onDelete();
  }

  return (
    <>
      <IconButton
        icon="trash"
        color="error"
        onPress={() => setConfirming(true)}
        {...buttonProps}
      />
      {isConfirming && (
        <Dialog
          title={t('media.deleteTitle')}
          message={message}
          confirmLabel={t('common.delete')}
          isDestructive
          onConfirm={confirmDeletion}
          onCancel={() => setConfirming(false)}
        />
      )}
    </>
  );
}
