import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { selectSyncStatus } from '../../state/sync';
import Card from '../adult/Card';
import EmptyState from '../adult/EmptyState';
import Notice from '../adult/Notice';
import SkeletonRows from '../adult/SkeletonRows';
import Text from '../Text';

/** Says why a report may lack records: history is still arriving, or the device is offline. */
export function HistoryNotice({ isComplete }) {
  const { t } = useTranslation();
  const isOnline = useSelector(state => selectSyncStatus(state).isOnline);
  if (isOnline && isComplete) return null;
  const offlineKey = isComplete ? 'offline' : 'incomplete';
  return (
    <Notice
      icon={isOnline ? 'cloud-download' : 'cloud-offline'}
      message={t(`reports.states.${isOnline ? 'arriving' : offlineKey}`)}
    />
  );
}

/** The loading or failed state of a report. */
export function ReportPlaceholder({ status }) {
  const { t } = useTranslation();
  return (
    <Card>
      {status === 'failed' ? (
        <EmptyState
          title={t('reports.states.failedTitle')}
          message={t('reports.states.failedMessage')}
        />
      ) : (
        <SkeletonRows rowCount={5} />
      )}
    </Card>
  );
}

/** Wraps `children`, the report of a `useReport` result, in its notice and its footer. */
export default function ReportContent({
  status,
  isComplete,
  hasTrials,
  children,
}) {
  const { t } = useTranslation();
  const isOnline = useSelector(state => selectSyncStatus(state).isOnline);
  const isAwaitingTrials = isOnline && !isComplete && !hasTrials;
  if (status !== 'ready') return <ReportPlaceholder status={status} />;
  return (
    <>
      <HistoryNotice isComplete={isComplete} />
      {isAwaitingTrials ? <ReportPlaceholder status="loading" /> : children}
      <Text variant="caption" color="textSecondary" style={styles.footer}>
        {t('reports.disclaimer')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({ footer: { paddingHorizontal: 8 } });
