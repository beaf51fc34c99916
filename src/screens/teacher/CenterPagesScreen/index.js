import { useTranslation } from 'react-i18next';
import AdultScreen from '../../../components/adult/AdultScreen';
import CenterWebView from '../../../components/adult/CenterWebView';

/** The web view keeps no cookies, so a shared tablet asks for the password on each visit. */
export default function CenterPagesScreen() {
  const { t } = useTranslation();
  return (
    <AdultScreen isWide title={t('center.pagesTitle')} isScrollable={false}>
      <CenterWebView />
    </AdultScreen>
  );
}
