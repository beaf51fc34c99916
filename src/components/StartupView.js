import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStyles } from '../hooks/useTheme';
import { PAGE_MARGIN } from '../theme';
import Button from './adult/Button';
import EmptyState from './adult/EmptyState';
import Mascot from './Mascot';

/** Continues the splash screen. With `onRetry` it says that the stored data did not open. */
export default function StartupView({ onRetry }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <View style={styles.page}>
      {onRetry ? (
        <EmptyState
          title={t('common.startup.failedTitle')}
          message={t('common.startup.failedMessage')}
        >
          <Button label={t('common.retry')} icon="refresh" onPress={onRetry} />
        </EmptyState>
      ) : (
        <Mascot size={140} />
      )}
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    page: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      padding: PAGE_MARGIN,
      backgroundColor: colors.page,
    },
  });
