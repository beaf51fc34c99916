import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { ADULT_TARGET_SIZE } from '../../theme';
import Text from '../Text';
import IconButton from './IconButton';

/**
 * A number in `range` (`{min, max, step}`), set by a slider or by step buttons.
 * `onChange` fires when a drag ends; `renderPreview(value)` follows the drag.
 */
export default function SliderRow({
  label,
  hint,
  value,
  range,
  formatValue,
  renderPreview,
  onChange,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [draggedValue, setDraggedValue] = useState(null);
  const shownValue = draggedValue ?? value;
  const { min, max, step } = range;

  function commitValue(newValue) {
    setDraggedValue(null);
    onChange(Math.min(max, Math.max(min, newValue)));
  }

  return (
    <View>
      <View style={styles.heading}>
        <Text variant="bodyStrong">{label}</Text>
        <Text variant="bodyStrong" color="primary" aria-live="polite">
          {formatValue(shownValue)}
        </Text>
      </View>
      <View style={styles.controls}>
        <IconButton
          label={t('common.decrease', { label })}
          icon="remove"
          disabled={value <= min}
          onPress={() => commitValue(value - step)}
        />
        <Slider
          accessibilityLabel={label}
          value={value}
          minimumValue={min}
          maximumValue={max}
          step={step}
          minimumTrackTintColor={colors.primaryFill}
          maximumTrackTintColor={colors.outline}
          thumbTintColor={colors.primary}
          onValueChange={newValue =>
            setDraggedValue(newValue === value ? null : newValue)
          }
          onSlidingComplete={commitValue}
          style={styles.slider}
        />
        <IconButton
          label={t('common.increase', { label })}
          icon="add"
          disabled={value >= max}
          onPress={() => commitValue(value + step)}
        />
      </View>
      {renderPreview?.(shownValue)}
      {hint ? (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginVertical: 6,
  },
  slider: { flex: 1, height: ADULT_TARGET_SIZE },
});
