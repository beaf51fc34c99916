import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RUN_ITEM_COUNT } from '../../domain/runs';
import { useStyles } from '../../hooks/useTheme';
import { RADII } from '../../theme';
import Mascot from '../Mascot';
import PopIn from './PopIn';

const BEAN_SIZE = 32;

/** A run's progress: one bean per completed item, whatever its outcome. */
function BeanPod({ completedCount, style }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const [initialCount] = useState(completedCount);
  const completed = Math.min(completedCount, RUN_ITEM_COUNT);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('player.progress', { completed, total: RUN_ITEM_COUNT })}
      aria-valuemin={0}
      aria-valuemax={RUN_ITEM_COUNT}
      aria-valuenow={completed}
      style={[styles.pod, style]}
    >
      {Array.from({ length: RUN_ITEM_COUNT }, (_, index) => (
        <View key={index} style={styles.slot}>
          {index < completed ? (
            <PopIn isAnimated={index >= initialCount}>
              <Mascot size={BEAN_SIZE} />
            </PopIn>
          ) : (
            <View
              style={[styles.dot, index === completed && styles.currentDot]}
            />
          )}
        </View>
      ))}
    </View>
  );
}

export default memo(BeanPod);

const createStyles = ({ colors, surface, outline }) =>
  StyleSheet.create({
    pod: {
      flexDirection: 'row',
      alignItems: 'center',
      height: 52,
      paddingHorizontal: 8,
      borderRadius: RADII.pill,
      ...surface,
    },
    slot: { flex: 1, alignItems: 'center' },
    dot: {
      width: 22,
      height: 22,
      borderRadius: 11,
      backgroundColor: colors.control,
      ...outline,
    },
    currentDot: {
      borderWidth: 4,
      borderColor: colors.accent,
      backgroundColor: colors.card,
    },
  });
