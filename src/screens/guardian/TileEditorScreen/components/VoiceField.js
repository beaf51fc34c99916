import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import Button from '../../../../components/adult/Button';
import IconButton from '../../../../components/adult/IconButton';
import {
  ConsentNotice,
  MediaErrorNotice,
} from '../../../../components/adult/MediaNotices';
import Notice from '../../../../components/adult/Notice';
import Text from '../../../../components/Text';
import { useMediaConsent } from '../../../../hooks/useMediaConsent';
import { useServices } from '../../../../hooks/useServices';
import { selectMediaStatus } from '../../../../state/media';
import { MAX_RECORDING_SECONDS } from '../hooks/useVoiceRecording';

function ClipControls({ studentId, voiceRef, onDelete }) {
  const { t } = useTranslation();
  const { media, sound } = useServices();
  const isMissing = useSelector(
    state => selectMediaStatus(state, voiceRef) === 'missing',
  );

  async function playClip() {
    const uri = await media.getDisplayUri(studentId, voiceRef);
    if (uri) {
      sound.play({ uri });
    }
  }

  return (
    <View style={styles.row}>
      <Button
        isCompact
        icon="play"
        label={t('media.voice.play')}
        disabled={isMissing}
        onPress={playClip}
        style={styles.fill}
      />
      <IconButton
        label={t('media.voice.delete')}
        icon="trash"
        color="error"
        onPress={onDelete}
      />
    </View>
  );
}

/** Records, plays and deletes a tile's clip. `recording` comes from useVoiceRecording. */
export default function VoiceField({
  studentId,
  voiceRef,
  recording,
  onDelete,
}) {
  const { t } = useTranslation();
  const hasConsent = useMediaConsent(studentId);
  const {
    status,
    remainingSeconds,
    errorKind,
    startRecording,
    finishRecording,
  } = recording;
  return (
    <View style={styles.field}>
      <Text variant="bodyStrong">{t('media.voice.label')}</Text>
      <Text variant="caption" color="textSecondary">
        {t('media.voice.hint', { seconds: MAX_RECORDING_SECONDS })}
      </Text>
      {status === 'recording' ? (
        <>
          <Notice
            tone="warning"
            icon="mic"
            message={t('media.voice.recording', { seconds: remainingSeconds })}
          />
          <Button
            variant="danger"
            isCompact
            icon="stop"
            label={t('media.voice.stop')}
            onPress={finishRecording}
          />
        </>
      ) : (
        <>
          {voiceRef && (
            <ClipControls
              studentId={studentId}
              voiceRef={voiceRef}
              onDelete={onDelete}
            />
          )}
          <Button
            variant="outline"
            isCompact
            icon={hasConsent ? 'mic' : 'lock-closed'}
            label={t(
              voiceRef ? 'media.voice.recordAgain' : 'media.voice.record',
            )}
            isBusy={status !== 'idle'}
            disabled={!hasConsent}
            onPress={startRecording}
          />
        </>
      )}
      {!hasConsent && <ConsentNotice studentId={studentId} mediaKind="voice" />}
      {hasConsent && errorKind && (
        <MediaErrorNotice mediaKind="voice" errorKind={errorKind} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 10 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  fill: { flex: 1 },
});
