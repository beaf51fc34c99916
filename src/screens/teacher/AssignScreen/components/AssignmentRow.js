import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ActivityThumbnail from '../../../../components/adult/ActivityThumbnail';
import CheckChip from '../../../../components/adult/CheckChip';
import IconButton from '../../../../components/adult/IconButton';
import ListRow from '../../../../components/adult/ListRow';
import Icon from '../../../../components/Icon';
import Stamp from '../../../../components/Stamp';
import { useActivity } from '../../../../hooks/useActivity';

const MOVES = [
  { id: 'moveUp', icon: 'arrow-up', offset: -1 },
  { id: 'moveDown', icon: 'arrow-down', offset: 1 },
];

/** An assignment and its status. A tap on it reveals its controls. */
export default function AssignmentRow({
  assignment,
  isExpanded,
  canMove,
  onToggleExpanded,
  onToggleHomework,
  onMove,
  onRemove,
}) {
  const { t } = useTranslation();
  const { activityId, studentId, isHomework, status } = assignment;
  const activity = useActivity(activityId, studentId);
  const title = activity?.title ?? t('teacher.deletedActivity');
  const description = [
    isHomework && t('common.homework'),
    t(`assign.statuses.${status}`),
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <View>
      <ListRow
        label={`${title}, ${description}`}
        aria-expanded={isExpanded}
        title={title}
        description={description}
        leading={<ActivityThumbnail activity={activity} />}
        trailing={
          <>
            {status === 'done' && <Stamp size={40} />}
            <Icon
              name={isExpanded ? 'chevron-up' : 'ellipsis-horizontal'}
              size={20}
              color="textSecondary"
            />
          </>
        }
        onPress={onToggleExpanded}
      />
      {isExpanded && (
        <View style={styles.controls}>
          <CheckChip
            label={t('assign.toggleHomework', { title })}
            text={t('common.homework')}
            isChecked={isHomework}
            onPress={onToggleHomework}
          />
          <View style={styles.spacer} />
          {MOVES.map(({ id, icon, offset }) => (
            <IconButton
              key={id}
              icon={icon}
              label={t(`assign.${id}`, { title })}
              disabled={!canMove(offset)}
              onPress={() => onMove(offset)}
            />
          ))}
          <IconButton
            icon="trash-outline"
            color="error"
            label={t('assign.remove', { title })}
            onPress={() => onRemove(title)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingBottom: 12,
  },
  spacer: { flex: 1 },
});
