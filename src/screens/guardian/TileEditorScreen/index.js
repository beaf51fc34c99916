import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AdultScreen from '../../../components/adult/AdultScreen';
import Button from '../../../components/adult/Button';
import Card from '../../../components/adult/Card';
import DeleteButton from '../../../components/adult/DeleteButton';
import DiscardGuard from '../../../components/adult/DiscardGuard';
import FieldError from '../../../components/adult/FieldError';
import ListRow from '../../../components/adult/ListRow';
import MediaStatusBadge from '../../../components/adult/MediaStatusBadge';
import PicturePicker from '../../../components/adult/PicturePicker';
import TextField from '../../../components/adult/TextField';
import ToggleRow from '../../../components/adult/ToggleRow';
import { useFormSubmit } from '../../../components/adult/useFormSubmit';
import { MAX_LABEL_LENGTH } from '../../../config/limits';
import { isSameDraft, listMissingFields } from '../../../domain/tileDrafts';
import { useStudent } from '../../../hooks/useStudent';
import { deleteCustomWord, saveTile } from '../../../state/tiles';
import CustomWordFields from './components/CustomWordFields';
import VoiceField from './components/VoiceField';
import { useTileDraft } from './hooks/useTileDraft';
import { useTileTemplate } from './hooks/useTileTemplate';
import { useVoiceRecording } from './hooks/useVoiceRecording';

/** Edits the quick-talk tile or word `tileId`. Without it, adds a word. */
export default function TileEditorScreen({ route }) {
  const { studentId, tileId } = route.params;
  const { t } = useTranslation();
  const student = useStudent(studentId);
  const { submitForm, isSubmitting } = useFormSubmit();
  const template = useTileTemplate(studentId, tileId);
  const { record, draft, hasChanges, updateDraft } = useTileDraft(
    studentId,
    template,
  );
  const recording = useVoiceRecording(studentId, voiceRef =>
    updateDraft({ voiceRef }),
  );
  const [showsErrors, setShowsErrors] = useState(false);
  const isCustom = template.kind === 'custom';
  const missingFields = listMissingFields(draft);
  const getError = field =>
    showsErrors &&
    missingFields.includes(field) &&
    t(`tiles.editor.required.${field}`);

  function submitDraft() {
    setShowsErrors(true);
    if (missingFields.length === 0) {
      submitForm(saveTile(studentId, template, draft), t('tiles.editor.saved'));
    }
  }

  const deleteButton = isCustom && record && (
    <DeleteButton
      label={t('tiles.editor.delete')}
      message={t('tiles.editor.deleteMessage', { word: record.word })}
      onDelete={() =>
        submitForm(deleteCustomWord(studentId, record.id), t('media.deleted'))
      }
    />
  );
  const footer = (
    <>
      {showsErrors && missingFields.length > 0 && (
        <FieldError
          message={t('tiles.editor.incomplete')}
          align="center"
          maxScale={1.4}
        />
      )}
      <Button
        label={t('common.save')}
        isBusy={isSubmitting}
        disabled={recording.status !== 'idle'}
        onPress={submitDraft}
      />
    </>
  );

  return (
    <AdultScreen
      title={t(tileId ? 'tiles.editor.title' : 'tiles.add')}
      subtitle={student.displayLabel}
      accessory={deleteButton}
      footer={footer}
    >
      <Card>
        {template.kind === 'word' ? (
          <ListRow
            title={draft.word}
            description={t('tiles.editor.hints.word')}
          />
        ) : (
          <TextField
            label={t('tiles.editor.word')}
            hint={t(`tiles.editor.hints.${template.kind}`)}
            error={getError('word')}
            enterKeyHint="done"
            maxLength={MAX_LABEL_LENGTH}
            value={draft.word}
            onChangeText={word => updateDraft({ word })}
          />
        )}
        <PicturePicker
          studentId={studentId}
          value={draft.imageRef}
          error={getError('imageRef')}
          onChange={(imageRef, libraryLabel) =>
            updateDraft(
              draft.word === '' && libraryLabel
                ? { imageRef, word: libraryLabel }
                : { imageRef },
            )
          }
        />
        {record?.imageRef === draft.imageRef && (
          <MediaStatusBadge mediaRef={draft.imageRef} />
        )}
      </Card>
      {isCustom && <CustomWordFields draft={draft} onChange={updateDraft} />}
      <Card>
        <VoiceField
          studentId={studentId}
          voiceRef={draft.voiceRef}
          recording={recording}
          onDelete={() => updateDraft({ voiceRef: null })}
        />
        {record?.voiceRef === draft.voiceRef && (
          <MediaStatusBadge mediaRef={draft.voiceRef} />
        )}
      </Card>
      <Card isList>
        {template.canHide ? (
          <ToggleRow
            title={t('tiles.editor.hide')}
            description={t('tiles.editor.hideHint')}
            value={draft.isHidden}
            onChange={isHidden => updateDraft({ isHidden })}
          />
        ) : (
          <ListRow
            icon="lock-closed"
            title={t('tiles.editor.cannotHide')}
            description={t('tiles.editor.cannotHideHint')}
          />
        )}
        {!isCustom && !isSameDraft(draft, template.defaults) && (
          <ListRow
            icon="arrow-undo"
            title={t('tiles.editor.reset')}
            description={t('tiles.editor.resetHint')}
            trailing={false}
            onPress={() => updateDraft(template.defaults)}
          />
        )}
      </Card>
      <DiscardGuard hasChanges={hasChanges} />
    </AdultScreen>
  );
}
