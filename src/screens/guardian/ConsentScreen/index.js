import dayjs from 'dayjs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import AdultScreen from '../../../components/adult/AdultScreen';
import Button from '../../../components/adult/Button';
import Dialog from '../../../components/adult/Dialog';
import InfoCard from '../../../components/adult/InfoCard';
import Notice from '../../../components/adult/Notice';
import { useSaveWithToast } from '../../../components/adult/useSaveWithToast';
import { useStudent } from '../../../hooks/useStudent';
import { selectAccount } from '../../../state/account';
import { selectSettings, setConsent } from '../../../state/settings';
import { selectSyncStatus } from '../../../state/sync';

/** What personal media is stored, where and for whom. Only the guardian changes consent. */
export default function ConsentScreen({ route }) {
  const { studentId } = route.params;
  const { t } = useTranslation();
  const saveWithToast = useSaveWithToast();
  const student = useStudent(studentId);
  const { mediaConsent, consentAt } = useSelector(state =>
    selectSettings(state, studentId),
  );
  const isGuardian = useSelector(selectAccount).profile?.id === studentId;
  const isOnline = useSelector(state => selectSyncStatus(state).isOnline);
  const [isWithdrawing, setWithdrawing] = useState(false);

  function changeConsent(isGranted) {
    setWithdrawing(false);
    saveWithToast(
      setConsent(studentId, isGranted),
      isGranted ? null : t('consent.withdrawn'),
    );
  }

  const action = mediaConsent ? (
    <Button
      variant="outline"
      label={t('consent.withdraw.action')}
      onPress={() => setWithdrawing(true)}
    />
  ) : (
    <Button
      icon="checkmark"
      label={t('consent.grant')}
      onPress={() => changeConsent(true)}
    />
  );

  return (
    <AdultScreen
      title={t('consent.title')}
      subtitle={student.displayLabel}
      footer={isGuardian && action}
    >
      {mediaConsent ? (
        <Notice
          tone="success"
          message={t('consent.status.granted', {
            date: dayjs(consentAt).format(t('consent.dateFormat')),
          })}
        />
      ) : (
        <Notice icon="lock-closed" message={t('consent.status.absent')} />
      )}
      {!isGuardian && (
        <Notice tone="warning" message={t('consent.guardianOnly')} />
      )}
      {isGuardian && !isOnline && (
        <Notice
          tone="warning"
          icon="cloud-offline"
          message={t('consent.offline')}
        />
      )}
      <InfoCard sections={t('consent.sections', { returnObjects: true })} />
      {isWithdrawing && (
        <Dialog
          title={t('consent.withdraw.title')}
          message={t('consent.withdraw.message')}
          confirmLabel={t('consent.withdraw.confirm')}
          isDestructive
          onConfirm={() => changeConsent(false)}
          onCancel={() => setWithdrawing(false)}
        />
      )}
    </AdultScreen>
  );
}
