import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useVoiceStatus } from '../../hooks/useSpeechState';
import { useSyncSummary } from '../../hooks/useSyncSummary';
import { ROUTES } from '../../navigation/routeNames';
import Button from './Button';
import Notice from './Notice';

export function SyncNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, tone, icon } = useSyncSummary();
  return (
    <Notice tone={tone} icon={icon} message={t(`device.sync.messages.${id}`)}>
      {id === 'needsSignIn' && (
        <Button
          isCompact
          label={t('device.sync.signInAgain')}
          onPress={() => navigation.navigate(ROUTES.signIn)}
        />
      )}
    </Notice>
  );
}

/** What an adult must act on: full storage, a lost sign-in or a missing voice. */
export default function DeviceNotices() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { tone } = useSyncSummary();
  const voiceStatus = useVoiceStatus();
  return (
    <>
      {tone === 'error' && <SyncNotice />}
      {voiceStatus === 'missing' && (
        <Notice
          tone="warning"
          icon="volume-mute"
          message={t('device.voice.messages.missing')}
        >
          <Button
            isCompact
            label={t('device.voice.showSteps')}
            onPress={() => navigation.navigate(ROUTES.voiceHelp)}
          />
        </Notice>
      )}
    </>
  );
}
