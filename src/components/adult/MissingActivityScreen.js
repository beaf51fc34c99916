import { useTranslation } from 'react-i18next';
import AdultScreen from './AdultScreen';
import EmptyState from './EmptyState';

/** Replaces a screen whose teacher-made activity was deleted while it was open. */
export default function MissingActivityScreen({ title }) {
  const { t } = useTranslation();
  return (
    <AdultScreen title={title}>
      <EmptyState
        title={t('print.catalog.missing')}
        message={t('print.catalog.missingMessage')}
      />
    </AdultScreen>
  );
}
