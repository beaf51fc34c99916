import { useTranslation } from 'react-i18next';
import AdultScreen from './AdultScreen';
import Card from './Card';
import EmptyState from './EmptyState';
import { ConsentButton } from './MediaNotices';

/** Replaces the scene list and the Scene Editor while there is no consent. */
export default function ScenesLockedScreen({ studentId }) {
  const { t } = useTranslation();
  return (
    <AdultScreen title={t('scenes.title')}>
      <Card>
        <EmptyState
          pictureId="lock"
          title={t('scenes.locked.title')}
          message={t('scenes.locked.message')}
        >
          <ConsentButton studentId={studentId} />
        </EmptyState>
      </Card>
    </AdultScreen>
  );
}
