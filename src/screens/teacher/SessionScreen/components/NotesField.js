import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import Card from '../../../../components/adult/Card';
import TextField from '../../../../components/adult/TextField';
import { MAX_NOTES_LENGTH } from '../../../../config/limits';
import { saveSessionNotes } from '../../../../state/sessions';
import { selectSyncStatus } from '../../../../state/sync';

/** Saves on every change. Once the teacher types, a pull no longer replaces the text. */
export default function NotesField({ session }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [typedNotes, setTypedNotes] = useState(null);
  const hasStorageError = useSelector(
    state => selectSyncStatus(state).hasStorageError,
  );

  function changeNotes(notes) {
    setTypedNotes(notes);
    dispatch(saveSessionNotes(session, notes));
  }

  return (
    <Card>
      <TextField
        multiline
        label={t('session.notes')}
        placeholder={t('session.notesPlaceholder')}
        hint={t('session.notesHint')}
        error={hasStorageError ? t('common.saveFailed') : undefined}
        maxLength={MAX_NOTES_LENGTH}
        value={typedNotes ?? session.notes}
        onChangeText={changeNotes}
      />
    </Card>
  );
}
