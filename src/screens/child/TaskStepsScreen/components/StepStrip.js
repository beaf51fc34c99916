import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Icon from '../../../../components/Icon';
import Picture from '../../../../components/Picture';
import { useStyles } from '../../../../hooks/useTheme';

const GAP = 4;
const MAX_SIZE = 84;

export function getStripHeight(stepCount, { width, height }) {
  const cellWidth = (width - GAP * (stepCount - 1)) / stepCount;
  return Math.floor(Math.min(cellWidth, height * 0.14, MAX_SIZE));
}

/** Every step in miniature, so the child sees how much is left. */
export default function StepStrip({ steps, currentId, doneIds, size }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const total = steps.length;
  const completed = steps.filter(({ id }) => doneIds.includes(id)).length;
  const cell = { width: size, height: size, borderRadius: size * 0.26 };
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('day.tasks.progress', { completed, total })}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={completed}
      style={styles.strip}
    >
      {steps.map(({ id, imageRef }) =>
        doneIds.includes(id) ? (
          <View key={id} style={[styles.cell, cell, styles.done]}>
            <Icon name="checkmark" size={size * 0.6} color="onPrimary" />
          </View>
        ) : (
          <View
            key={id}
            style={[styles.cell, cell, id === currentId && styles.current]}
          >
            <Picture imageRef={imageRef} size={size * 0.74} />
          </View>
        ),
      )}
    </View>
  );
}

const createStyles = ({ colors, outline }) =>
  StyleSheet.create({
    strip: { flexDirection: 'row', justifyContent: 'center', gap: GAP },
    cell: {
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.card,
      ...outline,
    },
    current: { borderWidth: 3, borderColor: colors.accent },
    done: { backgroundColor: colors.success },
  });
