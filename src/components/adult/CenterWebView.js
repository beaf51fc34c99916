import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { useStyles, useTheme } from '../../hooks/useTheme';
import { PAGE_MARGIN, RADII } from '../../theme';
import Text from '../Text';
import Button from './Button';
import EmptyState from './EmptyState';

export function CenterProgress({ label }) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      style={styles.progress}
    >
      <ActivityIndicator size="large" color={colors.primary} />
      <Text color="textSecondary">{label}</Text>
    </View>
  );
}

export function CenterFailure({ title, message, onRetry }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <ScrollView contentContainerStyle={styles.failure}>
      <EmptyState title={title} message={message}>
        <Button icon="refresh" label={t('common.retry')} onPress={onRetry} />
      </EmptyState>
    </ScrollView>
  );
}

/**
 * The center's web pages, starting at their sign-in. With `redirectUrl` the sign-in
 * ends in `onToken`; without it, it leads to the management pages.
 */
export default function CenterWebView({ redirectUrl, onToken }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { WebSignInView, config } = useServices();
  const [isLoading, setLoading] = useState(true);
  const [hasFailed, setFailed] = useState(false);

  function reloadPage() {
    setLoading(true);
    setFailed(false);
  }

  if (hasFailed) {
    return (
      <CenterFailure
        title={t('center.failedTitle')}
        message={t('center.offlineMessage')}
        onRetry={reloadPage}
      />
    );
  }
  return (
    <View style={styles.frame}>
      <WebSignInView
        serverUrl={config.serverUrl}
        redirectUrl={redirectUrl}
        onToken={onToken}
        onLoad={() => setLoading(false)}
        onError={() => setFailed(true)}
      />
      {isLoading && <CenterProgress label={t('common.loading')} />}
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    // The pages have their own margins.
    frame: {
      flex: 1,
      marginHorizontal: -PAGE_MARGIN,
      borderRadius: RADII.large,
      overflow: 'hidden',
    },
    progress: {
      position: 'absolute',
      inset: 0,
      alignItems: 'center',
      justifyContent: 'center',
      gap: 12,
      backgroundColor: colors.page,
    },
    failure: { flexGrow: 1, justifyContent: 'center' },
  });
