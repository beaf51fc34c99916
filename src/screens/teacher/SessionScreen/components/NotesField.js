import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import Card from '../../../../components/adult/Card';
import TextField from '../../../../components/adult/TextField';
import Text from '../../../../components/Text';
import { MAX_NOTES_LENGTH } from '../../../../config/limits';
import { selectAccount } from '../../../../state/account';
import { saveSessionNotes } from '../../../../state/sessions';
import { selectSyncStatus } from '../../../../state/sync';

function ColleagueNotes({ notes }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Text variant="bodyStrong">{t('session.notes')}</Text>
      <Text>{notes || t('session.noNotes')}</Text>
      <Text variant="caption" color="textSecondary">
        {t('session.colleagueNotesHint')}
      </Text>
    </Card>
  );
}

/** Saves on every change. Once the teacher types, a pull no longer replaces the text. */
function NotesEditor({ session }) {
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

/** The server accepts an edit of a session only from its own teacher. */
export default function NotesField({ session }) {
  const { profile } = useSelector(selectAccount);
  return session.teacherId === profile?.id ? (
    <NotesEditor session={session} />
  ) : (
    <ColleagueNotes notes={session.notes} />
  );
}
