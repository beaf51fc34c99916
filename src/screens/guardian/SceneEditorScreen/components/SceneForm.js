import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import AdultScreen from '../../../../components/adult/AdultScreen';
import Button from '../../../../components/adult/Button';
import Card from '../../../../components/adult/Card';
import DeleteButton from '../../../../components/adult/DeleteButton';
import DiscardGuard from '../../../../components/adult/DiscardGuard';
import EmptyState from '../../../../components/adult/EmptyState';
import FieldError from '../../../../components/adult/FieldError';
import Notice from '../../../../components/adult/Notice';
import PhotoButtons from '../../../../components/adult/PhotoButtons';
import TextField from '../../../../components/adult/TextField';
import { useFormSubmit } from '../../../../components/adult/useFormSubmit';
import Text from '../../../../components/Text';
import { MAX_LABEL_LENGTH } from '../../../../config/limits';
import {
  EMPTY_SCENE,
  findSceneError,
  replacePhoto,
} from '../../../../domain/scenes';
import { useMediaCleanup } from '../../../../hooks/useMediaCleanup';
import { useStudent } from '../../../../hooks/useStudent';
import { selectMediaStatus } from '../../../../state/media';
import { deleteScene, saveScene, selectScenes } from '../../../../state/scenes';
import HotspotEditor from './HotspotEditor';

export default function SceneForm({ studentId, sceneId }) {
  const { t } = useTranslation();
  const student = useStudent(studentId);
  const { submitForm, isSubmitting } = useFormSubmit();
  const stored = useSelector(state =>
    selectScenes(state, studentId).find(({ id }) => id === sceneId),
  );
  const [original] = useState(stored ?? EMPTY_SCENE);
  const [draft, setDraft] = useState(original);
  const [showsErrors, setShowsErrors] = useState(false);
  const isPhotoMissing = useSelector(
    state => selectMediaStatus(state, draft.photoRef) === 'missing',
  );
  const hasPhoto = draft.photoRef !== null;
  const errorKind = findSceneError(draft);
  useMediaCleanup(studentId, draft.photoRef);

  function submitDraft() {
    setShowsErrors(true);
    if (!errorKind) {
      submitForm(
        saveScene(studentId, draft, original),
        t('scenes.editor.saved'),
      );
    }
  }

  const deleteButton = stored && (
    <DeleteButton
      label={t('scenes.editor.delete')}
      message={t('scenes.editor.deleteMessage', { title: stored.title })}
      onDelete={() => submitForm(deleteScene(stored), t('media.deleted'))}
    />
  );
  const footer = hasPhoto && (
    <>
      {showsErrors && errorKind && (
        <FieldError
          message={t(`scenes.editor.errors.${errorKind}`)}
          align="center"
          maxScale={1.4}
        />
      )}
      <Button
        label={t('common.save')}
        isBusy={isSubmitting}
        onPress={submitDraft}
      />
    </>
  );

  return (
    <AdultScreen
      title={t(original.id ? 'scenes.editor.title' : 'scenes.add')}
      subtitle={student.displayLabel}
      accessory={deleteButton}
      footer={footer}
    >
      {isPhotoMissing && <Notice message={t('scenes.transfers.missing')} />}
      {hasPhoto && (
        <HotspotEditor
          scene={draft}
          studentId={studentId}
          showsErrors={showsErrors}
          onChange={setDraft}
        />
      )}
      <Card>
        {hasPhoto ? (
          <>
            <TextField
              label={t('scenes.editor.name')}
              hint={t('scenes.editor.nameHint')}
              enterKeyHint="done"
              maxLength={MAX_LABEL_LENGTH}
              value={draft.title}
              onChangeText={title =>
                setDraft(current => ({ ...current, title }))
              }
            />
            <Text variant="bodyStrong">{t('scenes.editor.replacePhoto')}</Text>
          </>
        ) : (
          <EmptyState
            pictureId="framed_picture"
            title={t('scenes.editor.choosePhoto')}
          />
        )}
        <PhotoButtons
          studentId={studentId}
          onImport={photo => setDraft(current => replacePhoto(current, photo))}
        />
      </Card>
      <Notice icon="bulb" message={t('scenes.editor.tip')} />
      <DiscardGuard hasChanges={draft !== original} />
    </AdultScreen>
  );
}
