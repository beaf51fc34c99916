import dayjs from 'dayjs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import AdultScreen from '../../../components/adult/AdultScreen';
import Button from '../../../components/adult/Button';
import Card from '../../../components/adult/Card';
import { SyncNotice } from '../../../components/adult/DeviceNotices';
import Dialog from '../../../components/adult/Dialog';
import ListRow from '../../../components/adult/ListRow';
import {
  discardRefusedRecords,
  selectSyncStatus,
  syncNow,
} from '../../../state/sync';

export default function SyncStatusScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { isOnline, isSyncing, unsentCount, refusedCount, lastSyncedAt } =
    useSelector(selectSyncStatus);
  const [isDiscarding, setDiscarding] = useState(false);
  return (
    <AdultScreen title={t('device.sync.title')}>
      <SyncNotice />
      <Card isList>
        <ListRow
          icon={isOnline ? 'wifi' : 'cloud-offline'}
          title={t('device.sync.connection')}
          description={t(
            isOnline ? 'device.sync.online' : 'device.sync.badges.offline',
          )}
        />
        <ListRow
          icon="cloud-upload"
          title={t('device.sync.unsent')}
          description={t('device.sync.count', { count: unsentCount })}
        />
        {refusedCount > 0 && (
          <ListRow
            icon="alert-circle"
            color="accentText"
            title={t('device.sync.refused')}
            description={t('device.sync.count', { count: refusedCount })}
          />
        )}
        <ListRow
          icon="time"
          title={t('device.sync.lastSynced')}
          description={
            lastSyncedAt
              ? dayjs(lastSyncedAt).format(t('device.sync.lastSyncedFormat'))
              : t('device.sync.never')
          }
        />
      </Card>
      <Button
        label={t('device.sync.syncNow')}
        icon="sync"
        isBusy={isSyncing}
        disabled={!isOnline}
        onPress={() => dispatch(syncNow())}
      />
      {refusedCount > 0 && (
        <Button
          variant="outline"
          label={t('device.sync.discard')}
          onPress={() => setDiscarding(true)}
        />
      )}
      {isDiscarding && (
        <Dialog
          title={t('device.sync.discardTitle', { count: refusedCount })}
          message={t('device.sync.discardMessage')}
          confirmLabel={t('common.delete')}
          isDestructive
          onConfirm={() => {
            setDiscarding(false);
            dispatch(discardRefusedRecords());
          }}
          onCancel={() => setDiscarding(false)}
        />
      )}
    </AdultScreen>
  );
}
