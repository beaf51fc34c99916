import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import AdultScreen from '../../../components/adult/AdultScreen';
import Button from '../../../components/adult/Button';
import DeleteButton from '../../../components/adult/DeleteButton';
import DiscardGuard from '../../../components/adult/DiscardGuard';
import NoStudentsCard from '../../../components/adult/NoStudentsCard';
import { showToast } from '../../../components/adult/Toast';
import { useFormSubmit } from '../../../components/adult/useFormSubmit';
import { getLexeme } from '../../../content/lexicon';
import {
  createActivityDraft,
  listInvalidFields,
} from '../../../domain/customActivities';
import { getDisplayForm } from '../../../domain/grammar';
import { useLinkedStudentIds } from '../../../hooks/useLinkedStudentIds';
import { selectStudents } from '../../../state/account';
import { isEqualJson } from '../../../state/isEqualJson';
import {
  deleteCustomActivity,
  saveCustomActivity,
  selectCustomActivities,
} from '../../../state/planning';
import ActivityFields from './components/ActivityFields';

/** A newer app version may have stored a `lexemeId` that this one lacks. */
function getSpokenForm(lexemeId) {
  const lexeme = getLexeme(lexemeId);
  return lexeme ? getDisplayForm(lexeme) : lexemeId;
}

/** Edits `params.activityId`, or creates an activity for `params.studentIds`. */
export default function CustomActivityEditorScreen({ route }) {
  const { activityId, studentIds = [] } = route.params;
  const { t } = useTranslation();
  const { submitForm, isSubmitting } = useFormSubmit();
  const hasStudents = useSelector(selectStudents).length > 0;
  const stored = useSelector(selectCustomActivities).find(
    ({ record }) => record.id === activityId,
  );
  const [initialDraft] = useState(() =>
    createActivityDraft(stored?.record, stored?.studentIds ?? studentIds),
  );
  const [fields, setFields] = useState(initialDraft);
  const draft = {
    ...fields,
    studentIds: useLinkedStudentIds(fields.studentIds),
  };
  const removedStudentIds = useLinkedStudentIds(
    stored ? initialDraft.studentIds : [],
  ).filter(id => !draft.studentIds.includes(id));
  const [showsErrors, setShowsErrors] = useState(false);
  const invalidFields = listInvalidFields(draft, getSpokenForm);

  function submitDraft() {
    if (invalidFields.length > 0) {
      setShowsErrors(true);
      showToast(t('customActivity.invalid'), 'info');
      return;
    }
    // If another device deleted the activity meanwhile, the draft gets a new id.
    submitForm(
      saveCustomActivity(stored?.record.id, draft, removedStudentIds),
      t('customActivity.saved'),
    );
  }

  function deleteActivity() {
    submitForm(
      deleteCustomActivity(activityId, stored.studentIds),
      t('customActivity.deleted'),
    );
  }

  return (
    <AdultScreen
      title={t(
        activityId ? 'customActivity.editTitle' : 'customActivity.create',
      )}
      accessory={
        stored && (
          <DeleteButton
            label={t('customActivity.delete')}
            message={t('customActivity.deleteMessage')}
            onDelete={deleteActivity}
          />
        )
      }
      footer={
        hasStudents && (
          <Button
            label={t('common.save')}
            isBusy={isSubmitting}
            onPress={submitDraft}
          />
        )
      }
    >
      {hasStudents ? (
        <ActivityFields
          draft={draft}
          removedStudentIds={removedStudentIds}
          invalidFields={showsErrors ? invalidFields : []}
          onChange={patch => setFields(current => ({ ...current, ...patch }))}
        />
      ) : (
        <NoStudentsCard />
      )}
      <DiscardGuard hasChanges={!isEqualJson(fields, initialDraft)} />
    </AdultScreen>
  );
}
