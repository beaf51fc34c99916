import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../../hooks/useTheme';
import Icon from '../../Icon';
import Picture from '../../Picture';
import Text from '../../Text';
import Touchable from '../Touchable';

/** An item's picture and label, which `onEdit` opens, then its icon buttons as `children`. */
export default function ItemRow({ item, studentId, onEdit, children }) {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const content = (
    <>
      <Picture imageRef={item.imageRef} studentId={studentId} size={44} />
      <Text
        variant="bodyStrong"
        color={item.isHidden ? 'textSecondary' : 'text'}
        style={styles.label}
      >
        {item.label}
      </Text>
    </>
  );
  const itemStyle = [styles.item, !isLargeText && styles.fill];
  return (
    <View style={[styles.row, !isLargeText && styles.inline]}>
      {onEdit ? (
        <Touchable
          label={t('dayEditor.list.edit', { label: item.label })}
          onPress={onEdit}
          style={itemStyle}
        >
          {content}
          <Icon name="create-outline" size={18} color="textSecondary" />
        </Touchable>
      ) : (
        <View style={itemStyle}>{content}</View>
      )}
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 8 },
  inline: { flexDirection: 'row', alignItems: 'center' },
  item: { flexDirection: 'row', alignItems: 'center', gap: 10, minHeight: 48 },
  fill: { flex: 1 },
  label: { flexShrink: 1 },
  actions: { flexDirection: 'row', justifyContent: 'flex-end' },
});
