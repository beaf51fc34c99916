import { StackActions } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import AdultScreen from '../../../components/adult/AdultScreen';
import Button from '../../../components/adult/Button';
import Card from '../../../components/adult/Card';
import DiscardGuard from '../../../components/adult/DiscardGuard';
import PicturePicker from '../../../components/adult/PicturePicker';
import TextField from '../../../components/adult/TextField';
import { showToast } from '../../../components/adult/Toast';
import { useFormSubmit } from '../../../components/adult/useFormSubmit';
import {
  MAX_LABEL_LENGTH,
  MAX_SPOKEN_TEXT_LENGTH,
} from '../../../config/limits';
import { getNextOrder } from '../../../domain/lists';
import { isMediaRef } from '../../../domain/mediaRefs';
import { listSiblings } from '../../../domain/scheduleItems';
import { useConsentWithdrawal } from '../../../hooks/useConsentWithdrawal';
import { useServices } from '../../../hooks/useServices';
import { useStudent } from '../../../hooks/useStudent';
import { ROUTES } from '../../../navigation/routeNames';
import { saveItems, selectScheduleItems } from '../../../state/schedule';

/** Edits the item `itemId`, or adds one of `kind` (under the task `parentId`). */
export default function DayItemEditorScreen({ route }) {
  const { studentId, kind, parentId, itemId } = route.params;
  const { t } = useTranslation();
  const student = useStudent(studentId);
  const { submitForm, isSubmitting } = useFormSubmit();
  const { speech, createId } = useServices();
  const items = useSelector(state => selectScheduleItems(state, studentId));
  const [openedItem] = useState(() => items.find(({ id }) => id === itemId));
  const [newId] = useState(createId);
  // Only changed fields are kept, so a reorder that arrives meanwhile survives the save.
  const [changes, setChanges] = useState({});
  const [showsErrors, setShowsErrors] = useState(false);
  // An item that another device deleted meanwhile is saved under a new id.
  const item = {
    ...(items.find(({ id }) => id === itemId) ?? {
      kind,
      parentId,
      label: '',
      ...openedItem,
      id: newId,
      order: getNextOrder(listSiblings(items, kind, parentId)),
    }),
    ...changes,
  };
  const label = item.label.trim();
  const changeFields = fields =>
    setChanges(current => ({ ...current, ...fields }));

  useConsentWithdrawal(studentId, () => {
    if (isMediaRef(item.imageRef)) changeFields({ imageRef: null });
  });

  function saveItem() {
    setShowsErrors(true);
    if (!item.imageRef) {
      return;
    }
    if (!label) {
      // With large text the field's own error is below the visible area.
      showToast(t('dayEditor.item.labelRequired'), 'error');
      return;
    }
    const openSteps = StackActions.replace(ROUTES.dayTaskEditor, {
      studentId,
      itemId: item.id,
    });
    submitForm(
      saveItems(studentId, [item]),
      t('dayEditor.item.saved'),
      kind === 'task' && !itemId ? openSteps : undefined,
    );
  }

  const getError = (isMissing, key) =>
    showsErrors && isMissing ? t(`dayEditor.item.${key}`) : undefined;

  return (
    <AdultScreen
      title={t(`dayEditor.kinds.${kind}.${itemId ? 'edit' : 'add'}`)}
      subtitle={student.displayLabel}
      footer={
        <Button
          label={t('common.save')}
          isBusy={isSubmitting}
          onPress={saveItem}
        />
      }
    >
      <Card>
        <PicturePicker
          studentId={studentId}
          value={item.imageRef ?? null}
          error={getError(!item.imageRef, 'pictureRequired')}
          onChange={(imageRef, libraryLabel) =>
            changeFields(
              !label && libraryLabel
                ? { imageRef, label: libraryLabel }
                : { imageRef },
            )
          }
        />
      </Card>
      <Card>
        <TextField
          label={t('dayEditor.item.label')}
          value={item.label}
          maxLength={MAX_LABEL_LENGTH}
          error={getError(!label, 'labelRequired')}
          hint={kind === 'safety' && t('dayEditor.kinds.safety.hint')}
          onChangeText={text => changeFields({ label: text })}
        />
        {kind !== 'task' && (
          <TextField
            label={t('dayEditor.item.spokenText')}
            value={item.spokenText ?? ''}
            maxLength={MAX_SPOKEN_TEXT_LENGTH}
            hint={t('dayEditor.item.spokenTextHint')}
            multiline
            onChangeText={spokenText => changeFields({ spokenText })}
          />
        )}
        <Button
          variant="outline"
          isCompact
          icon="volume-high"
          label={t('dayEditor.item.listen')}
          disabled={!label}
          onPress={() => speech.speak(item.spokenText?.trim() || label)}
        />
      </Card>
      <DiscardGuard hasChanges={Object.keys(changes).length > 0} />
    </AdultScreen>
  );
}
