import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { listSiblings, moveItem } from '../../../domain/scheduleItems';
import {
  deleteOwnItem,
  saveItems,
  selectScheduleItems,
} from '../../../state/schedule';
import Text from '../../Text';
import Card from '../Card';
import DeleteButton from '../DeleteButton';
import EmptyState from '../EmptyState';
import IconButton from '../IconButton';
import { useSaveWithToast } from '../useSaveWithToast';
import ItemRow from './ItemRow';

/**
 * Reorders, removes and restores the schedule items of one `kind`, and saves each change
 * at once. Removing only hides an item; an adult's own item can then be deleted.
 */
export default function ItemListEditor({ studentId, kind, parentId, onEdit }) {
  const { t } = useTranslation();
  const saveWithToast = useSaveWithToast();
  const items = useSelector(state => selectScheduleItems(state, studentId));
  const siblings = listSiblings(items, kind, parentId);
  const visibleItems = siblings.filter(item => !item.isHidden);
  const hiddenItems = siblings.filter(item => item.isHidden);

  const saveChanges = (changedItems, successMessage) =>
    saveWithToast(saveItems(studentId, changedItems), successMessage);

  const renderAction = (action, item, buttonProps) => (
    <IconButton
      isPlain
      label={t(`dayEditor.list.${action}`, { label: item.label })}
      {...buttonProps}
    />
  );

  const renderVisibleItem = (item, index) => (
    <ItemRow
      key={item.id}
      item={item}
      studentId={studentId}
      onEdit={() => onEdit(item)}
    >
      {renderAction('moveUp', item, {
        icon: 'arrow-up',
        disabled: index === 0,
        onPress: () => saveChanges(moveItem(siblings, item.id, -1)),
      })}
      {renderAction('moveDown', item, {
        icon: 'arrow-down',
        disabled: index === visibleItems.length - 1,
        onPress: () => saveChanges(moveItem(siblings, item.id, 1)),
      })}
      {renderAction('hide', item, {
        icon: 'remove-circle-outline',
        color: 'error',
        onPress: () =>
          saveChanges(
            [{ ...item, isHidden: true }],
            t('dayEditor.list.hiddenToast'),
          ),
      })}
    </ItemRow>
  );

  const renderHiddenItem = item => (
    <ItemRow key={item.id} item={item} studentId={studentId}>
      {!item.builtInId && (
        <DeleteButton
          isPlain
          label={t('dayEditor.list.delete', { label: item.label })}
          message={t('dayEditor.list.deleteMessage', { label: item.label })}
          onDelete={() => saveWithToast(deleteOwnItem(studentId, item))}
        />
      )}
      {renderAction('restore', item, {
        icon: 'add-circle-outline',
        color: 'primary',
        onPress: () => saveChanges([{ ...item, isHidden: false }]),
      })}
    </ItemRow>
  );

  return (
    <>
      <Text size={14} color="textSecondary">
        {t(`dayEditor.kinds.${kind}.hint`)}
      </Text>
      {visibleItems.length > 0 ? (
        <Card isList>{visibleItems.map(renderVisibleItem)}</Card>
      ) : (
        <EmptyState
          title={t(`dayEditor.kinds.${kind}.empty`)}
          message={t('dayEditor.list.emptyMessage')}
        />
      )}
      {hiddenItems.length > 0 && (
        <Card isList title={t('dayEditor.list.hiddenTitle')}>
          {hiddenItems.map(renderHiddenItem)}
        </Card>
      )}
    </>
  );
}
