import { useTranslation } from 'react-i18next';
import PrintScreen from '../../../components/print/PrintScreen';

/** Previews `route.params.page`, for a page that has no options. */
export default function PrintPreviewScreen({ route }) {
  const { t } = useTranslation();
  const { page } = route.params;
  return (
    <PrintScreen title={t('print.preview')} subtitle={page.title} page={page} />
  );
}
