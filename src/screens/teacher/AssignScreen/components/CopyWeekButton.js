import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import Button from '../../../../components/adult/Button';
import Dialog from '../../../../components/adult/Dialog';
import { showToast } from '../../../../components/adult/Toast';
import { useSaveWithToast } from '../../../../components/adult/useSaveWithToast';
import { saveAssignments, selectWeekCopy } from '../../../../state/planning';

/** Copies the previous week into the week of `date`, after a confirmation with the counts. */
export default function CopyWeekButton({ studentIds, date, today }) {
  const { t } = useTranslation();
  const store = useStore();
  const saveWithToast = useSaveWithToast();
  const [counts, setCounts] = useState(null);
  const listCopies = () =>
    selectWeekCopy(store.getState(), { studentIds, date, today });

  function requestCopy() {
    const copies = listCopies();
    if (copies.length === 0) {
      showToast(t('assign.nothingToCopy'), 'info');
    } else {
      const studentCount = new Set(copies.map(copy => copy.studentId)).size;
      setCounts({ count: copies.length, studentCount });
    }
  }

  function copyWeek() {
    // A pull may have changed the week while the dialog was open.
    const copies = listCopies();
    setCounts(null);
    saveWithToast(
      saveAssignments(copies),
      t('assign.copied', { count: copies.length }),
    );
  }

  return (
    <>
      <Button
        isCompact
        variant="plain"
        icon="copy-outline"
        label={t('assign.copyLastWeek')}
        onPress={requestCopy}
      />
      {counts && (
        <Dialog
          title={t('assign.copyTitle')}
          message={t('assign.copyMessage', counts)}
          confirmLabel={t('assign.copyConfirm')}
          onConfirm={copyWeek}
          onCancel={() => setCounts(null)}
        />
      )}
    </>
  );
}
