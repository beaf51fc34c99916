import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ActivityThumbnail from '../../../../components/adult/ActivityThumbnail';
import CheckChip from '../../../../components/adult/CheckChip';
import ListRow from '../../../../components/adult/ListRow';
import Icon from '../../../../components/Icon';

/** An activity's checkbox. While it is selected, `item` is set and its homework checkbox shows. */
export default function ActivityOption({
  activity,
  description,
  item,
  onToggle,
  onToggleHomework,
}) {
  const { t } = useTranslation();
  const { title } = activity;
  return (
    <View>
      <ListRow
        role="checkbox"
        aria-checked={Boolean(item)}
        title={title}
        description={description}
        leading={<ActivityThumbnail activity={activity} />}
        trailing={
          <Icon
            name={item ? 'checkmark-circle' : 'ellipse-outline'}
            size={26}
            color={item ? 'primary' : 'outline'}
          />
        }
        onPress={onToggle}
      />
      {item && (
        <View style={styles.homework}>
          <CheckChip
            label={t('assign.toggleHomework', { title })}
            text={t('common.homework')}
            leading={<Icon name="home" size={16} color="accentText" />}
            isChecked={item.isHomework}
            onPress={onToggleHomework}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  homework: { alignItems: 'flex-start', paddingLeft: 60, paddingBottom: 10 },
});
