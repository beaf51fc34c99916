import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import AdultScreen from '../../../components/adult/AdultScreen';
import Card from '../../../components/adult/Card';
import EmptyState from '../../../components/adult/EmptyState';
import ItemListEditor from '../../../components/adult/ItemListEditor';
import ItemListActions from '../../../components/adult/ItemListEditor/ItemListActions';
import ListRow from '../../../components/adult/ListRow';
import Picture from '../../../components/Picture';
import { useStudent } from '../../../hooks/useStudent';
import { ROUTES } from '../../../navigation/routeNames';
import { selectScheduleItem } from '../../../state/schedule';

/** One task, named by `route.params.itemId`, and its steps. */
export default function DayTaskEditorScreen({ navigation, route }) {
  const { studentId, itemId } = route.params;
  const { t } = useTranslation();
  const student = useStudent(studentId);
  const task = useSelector(state =>
    selectScheduleItem(state, itemId, studentId),
  );
  const title = t('dayEditor.taskTitle');
  if (!task) {
    return (
      <AdultScreen title={title}>
        <EmptyState title={t('dayEditor.item.missing')} />
      </AdultScreen>
    );
  }

  const editItem = ({ id, kind }) =>
    navigation.navigate(ROUTES.dayItemEditor, { studentId, kind, itemId: id });
  const listProps = { studentId, kind: 'taskStep', parentId: itemId };
  return (
    <AdultScreen
      title={title}
      footer={<ItemListActions {...listProps} />}
      subtitle={student.displayLabel}
    >
      <Card isList>
        <ListRow
          title={task.label}
          description={t('dayEditor.kinds.task.edit')}
          leading={
            <Picture imageRef={task.imageRef} studentId={studentId} size={56} />
          }
          onPress={() => editItem(task)}
        />
      </Card>
      <ItemListEditor {...listProps} onEdit={editItem} />
    </AdultScreen>
  );
}
