import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useServices } from '../../hooks/useServices';
import { ROUTES } from '../../navigation/routeNames';
import { selectAccount } from '../../state/account';
import Button from './Button';
import Notice from './Notice';

/** Opens the Consent screen, where a guardian can grant it and a teacher can read it. */
export function ConsentButton({ studentId, ...buttonProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isGuardian = useSelector(selectAccount).profile?.id === studentId;
  return (
    <Button
      label={t(isGuardian ? 'media.locked.grant' : 'media.locked.view')}
      onPress={() => navigation.navigate(ROUTES.consent, { studentId })}
      {...buttonProps}
    />
  );
}

/** Says why `mediaKind`, 'photo' or 'voice', is locked. */
export function ConsentNotice({ studentId, mediaKind }) {
  const { t } = useTranslation();
  return (
    <Notice icon="lock-closed" message={t(`media.locked.${mediaKind}`)}>
      <ConsentButton studentId={studentId} variant="outline" isCompact />
    </Notice>
  );
}

/** Explains a failed import of `mediaKind`. A denied permission links to the device settings. */
export function MediaErrorNotice({ mediaKind, errorKind }) {
  const { t } = useTranslation();
  const { systemSettings } = useServices();
  return (
    <Notice
      tone="error"
      message={t([
        `media.errors.${mediaKind}.${errorKind}`,
        `media.errors.${errorKind}`,
      ])}
    >
      {errorKind === 'denied' && (
        <Button
          isCompact
          icon="settings"
          label={t('media.errors.openSettings')}
          onPress={() => systemSettings.open()}
        />
      )}
    </Notice>
  );
}
