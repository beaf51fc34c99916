import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useScheduleItems } from '../../../hooks/useScheduleItems';
import { ROUTES } from '../../../navigation/routeNames';
import Button from '../Button';
import ButtonRow from '../ButtonRow';

const PRINTABLE_KINDS = ['schedule', 'taskStep', 'safety'];

/** The footer of an item list: print, where the list has a page, and add. */
export default function ItemListActions({ studentId, kind, parentId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const items = useScheduleItems(kind, { parentId, studentId });
  const params = { studentId, kind, parentId };
  return (
    <ButtonRow>
      {PRINTABLE_KINDS.includes(kind) && (
        <Button
          variant="outline"
          icon="print-outline"
          label={t('dayEditor.print.action')}
          disabled={items.length === 0}
          onPress={() => navigation.navigate(ROUTES.dayPrint, params)}
        />
      )}
      <Button
        icon="add"
        label={t(`dayEditor.kinds.${kind}.add`)}
        onPress={() => navigation.navigate(ROUTES.dayItemEditor, params)}
      />
    </ButtonRow>
  );
}
