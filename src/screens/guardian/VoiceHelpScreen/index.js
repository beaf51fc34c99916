import { useTranslation } from 'react-i18next';
import AdultScreen from '../../../components/adult/AdultScreen';
import Button from '../../../components/adult/Button';
import Card from '../../../components/adult/Card';
import EmptyState from '../../../components/adult/EmptyState';
import PlatformSteps from '../../../components/adult/PlatformSteps';
import { showToast } from '../../../components/adult/Toast';
import { useServices } from '../../../hooks/useServices';
import { useVoiceStatus } from '../../../hooks/useSpeechState';

export default function VoiceHelpScreen() {
  const { t } = useTranslation();
  const { speech } = useServices();
  const voiceStatus = useVoiceStatus();
  const isMissing = voiceStatus === 'missing';

  async function openInstaller() {
    if (!(await speech.requestVoiceInstall())) {
      showToast(t('device.voice.installUnavailable'), 'info');
    }
  }

  async function recheckVoices() {
    const status = await speech.refreshVoices();
    showToast(
      t(`device.voice.statuses.${status}`),
      status === 'ready' ? 'success' : 'info',
    );
  }

  return (
    <AdultScreen title={t('device.voice.title')}>
      <Card>
        <EmptyState
          pictureId={isMissing ? 'muted_speaker' : 'speaker'}
          title={t(`device.voice.statuses.${voiceStatus}`)}
          message={t(`device.voice.messages.${voiceStatus}`)}
        />
        {isMissing ? (
          <Button
            label={t('device.voice.install')}
            icon="download"
            onPress={openInstaller}
          />
        ) : (
          <Button
            label={t('device.voice.listen')}
            icon="volume-high"
            onPress={() => speech.speak(t('device.voice.sample'))}
          />
        )}
        <Button
          variant="outline"
          label={t('device.voice.recheck')}
          onPress={recheckVoices}
        />
      </Card>
      <PlatformSteps translationKey="device.voice" />
    </AdultScreen>
  );
}
