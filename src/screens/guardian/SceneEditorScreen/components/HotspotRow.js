import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import IconButton from '../../../../components/adult/IconButton';
import TextField from '../../../../components/adult/TextField';
import { MAX_LABEL_LENGTH } from '../../../../config/limits';

/** A hotspot's word and actions. A new hotspot, which has no word, takes the focus. */
export default function HotspotRow({
  number,
  word,
  hasError,
  isMoving,
  onChangeWord,
  onToggleMove,
  onRemove,
}) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <View style={styles.field}>
        <TextField
          label={t('scenes.editor.word', { number })}
          placeholder={t('scenes.editor.wordPlaceholder')}
          autoFocus={word === ''}
          enterKeyHint="done"
          maxLength={MAX_LABEL_LENGTH}
          value={word}
          error={hasError && t('scenes.editor.wordRequired')}
          onChangeText={onChangeWord}
        />
      </View>
      <IconButton
        label={t('scenes.editor.move', { number })}
        icon={isMoving ? 'close' : 'move'}
        aria-selected={isMoving}
        onPress={onToggleMove}
      />
      <IconButton
        label={t('scenes.editor.remove', { number })}
        icon="trash"
        color="error"
        onPress={onRemove}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: 8 },
  field: { flex: 1 },
});
