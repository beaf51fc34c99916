import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useServices } from '../../hooks/useServices';
import { useStyles, useTheme } from '../../hooks/useTheme';
import { PAPER_SIZE } from '../../printing';
import Button from '../adult/Button';
import Card from '../adult/Card';
import EmptyState from '../adult/EmptyState';
import Notice from '../adult/Notice';
import SectionLabel from '../adult/SectionLabel';

const MAX_PAPER_WIDTH = 440;

function Paper({ html }) {
  const { t } = useTranslation();
  const { PageView } = useServices();
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const [size, layoutProps] = useLayoutSize();
  return (
    <View
      accessible
      role="img"
      aria-label={t('print.preview')}
      style={styles.paper}
    >
      <View style={styles.page} {...layoutProps}>
        {html && size ? (
          <PageView html={html} {...size} />
        ) : (
          <ActivityIndicator
            size="large"
            aria-label={t('common.loading')}
            color={colors.primary}
            style={styles.spinner}
          />
        )}
      </View>
    </View>
  );
}

/** Shows the A4 page of a `usePrint` state. `action` stands beside its heading. */
export default function PagePreview({ status, printDocument, retry, action }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  if (status === 'failed') {
    return (
      <Card>
        <EmptyState
          title={t('print.renderFailed.title')}
          message={t('print.renderFailed.message')}
        >
          <Button variant="outline" label={t('common.retry')} onPress={retry} />
        </EmptyState>
      </Card>
    );
  }
  return (
    <View style={styles.preview}>
      {printDocument?.hasMissingPhoto && (
        <Notice tone="warning" message={t('print.missingPhoto')} />
      )}
      <View style={styles.heading}>
        <SectionLabel title={t('print.paperSize')} />
        {action}
      </View>
      <Paper html={printDocument?.html} />
    </View>
  );
}

const createStyles = ({ surface }) =>
  StyleSheet.create({
    preview: {
      width: '100%',
      maxWidth: MAX_PAPER_WIDTH,
      alignSelf: 'center',
      gap: 8,
    },
    heading: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
    },
    paper: surface,
    page: {
      aspectRatio: PAPER_SIZE.width / PAPER_SIZE.height,
      overflow: 'hidden',
      pointerEvents: 'none',
    },
    spinner: { flex: 1 },
  });
