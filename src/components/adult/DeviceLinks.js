import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useVoiceStatus } from '../../hooks/useSpeechState';
import { useSyncSummary } from '../../hooks/useSyncSummary';
import { ROUTES } from '../../navigation/routeNames';
import { signOut } from '../../state/account';
import Text from '../Text';
import Card from './Card';
import Dialog from './Dialog';
import ListRow from './ListRow';
import { showToast } from './Toast';

function SignOutDialog({ unsentCount, onCancel }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const hasUnsent = unsentCount > 0;
  return (
    <Dialog
      title={
        hasUnsent
          ? t('device.signOut.unsentTitle', { count: unsentCount })
          : t('device.signOut.title')
      }
      message={t(
        hasUnsent ? 'device.signOut.unsentMessage' : 'device.signOut.message',
      )}
      confirmLabel={t(
        hasUnsent ? 'device.signOut.unsentConfirm' : 'device.signOut.action',
      )}
      isDestructive
      onConfirm={() => {
        onCancel();
        dispatch(signOut()).catch(() =>
          showToast(t('device.signOut.failed'), 'error'),
        );
      }}
      onCancel={onCancel}
    />
  );
}

/** The last sections of an adult's home: this device, help, notices and sign-out. */
export default function DeviceLinks() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sync = useSyncSummary();
  const voiceStatus = useVoiceStatus();
  const [isSigningOut, setSigningOut] = useState(false);
  const openRoute = routeName => () => navigation.navigate(routeName);
  return (
    <>
      <Card title={t('device.title')} isList>
        <ListRow
          icon={sync.icon}
          title={t('device.sync.title')}
          description={t(`device.sync.badges.${sync.id}`, {
            count: sync.count,
          })}
          onPress={openRoute(ROUTES.syncStatus)}
        />
        <ListRow
          icon="volume-high"
          title={t('device.voice.title')}
          description={t(`device.voice.statuses.${voiceStatus}`)}
          onPress={openRoute(ROUTES.voiceHelp)}
        />
        <ListRow
          icon="phone-portrait"
          title={t('device.appLock.title')}
          description={t('device.appLock.description')}
          onPress={openRoute(ROUTES.appLockHelp)}
        />
      </Card>
      <Card title={t('device.aboutTitle')} isList>
        <ListRow
          icon="shield-checkmark"
          title={t('device.privacy.title')}
          onPress={openRoute(ROUTES.privacy)}
        />
        <ListRow
          icon="heart"
          title={t('device.credits.title')}
          onPress={openRoute(ROUTES.credits)}
        />
        <ListRow
          icon="log-out"
          color="error"
          title={t('device.signOut.action')}
          onPress={() => setSigningOut(true)}
        />
      </Card>
      <Text variant="caption" color="textSecondary" align="center">
        {t('device.disclaimer')}
      </Text>
      {isSigningOut && (
        <SignOutDialog
          unsentCount={sync.count}
          onCancel={() => setSigningOut(false)}
        />
      )}
    </>
  );
}
