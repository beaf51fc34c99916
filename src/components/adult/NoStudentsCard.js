import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { ROUTES } from '../../navigation/routeNames';
import { selectSyncStatus } from '../../state/sync';
import Button from './Button';
import Card from './Card';
import EmptyState from './EmptyState';
import SkeletonRows from './SkeletonRows';

/** Replaces a teacher's empty student list. It shows a skeleton during the first pull. */
export default function NoStudentsCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hasPulled, isSyncing } = useSelector(selectSyncStatus);
  return (
    <Card>
      {!hasPulled && isSyncing ? (
        <SkeletonRows />
      ) : (
        <EmptyState
          title={t('teacher.noStudents.title')}
          message={t('teacher.noStudents.message')}
        >
          <Button
            icon="person-add"
            label={t('teacher.noStudents.action')}
            onPress={() => navigation.navigate(ROUTES.centerPages)}
          />
        </EmptyState>
      )}
    </Card>
  );
}
