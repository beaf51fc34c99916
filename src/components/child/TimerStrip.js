import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatRemainingTime } from '../../domain/timer';
import { useDaySchedule, useFollowingStep } from '../../hooks/useDaySchedule';
import { useIndicatedTimer } from '../../hooks/useIndicatedTimer';
import { useRemainingTime } from '../../hooks/useRemainingTime';
import { useStyles } from '../../hooks/useTheme';
import { RADII } from '../../theme';
import Icon from '../Icon';
import Picture from '../Picture';
import Text from '../Text';
import ItemLabel from './ItemLabel';
import TurnBadge from './TurnBadge';

const HEIGHT = 32;
const PICTURE_SIZE = 24;

function Countdown({ timer }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const remainingMs = useRemainingTime(timer);
  const time = formatRemainingTime(remainingMs);
  const width = `${(100 * remainingMs) / timer.durationMs}%`;
  return (
    <View
      accessible
      role="timer"
      aria-label={t('day.timer.remaining', { time })}
      style={styles.pill}
    >
      {timer.status === 'paused' ? (
        <Icon name="pause" size={20} />
      ) : (
        <Picture pictureId="hourglass" imageStyle="realistic" size={20} />
      )}
      <View style={styles.track}>
        <View style={[styles.fill, { width }]} />
      </View>
      <Text variant="label" maxScale={1.2} style={styles.time}>
        {time}
      </Text>
    </View>
  );
}

function EndNotice({ stepId }) {
  const styles = useStyles(createStyles);
  const step = useFollowingStep(useDaySchedule().steps, stepId);
  return (
    <View role="status" style={[styles.pill, styles.endedPill]}>
      <TurnBadge turn="next" size={14} maxScale={1} />
      <Picture imageRef={step.imageRef} size={PICTURE_SIZE} />
      <ItemLabel
        item={step}
        size={16}
        maxScale={1.1}
        numberOfLines={1}
        style={styles.label}
      />
    </View>
  );
}

/** The timer on a screen with no navigation bar: a strip that covers no control and takes no input. */
function TimerStrip() {
  const styles = useStyles(createStyles);
  const timer = useIndicatedTimer();
  if (!timer) {
    return null;
  }
  return (
    <View style={styles.strip}>
      {timer.status === 'ended' ? (
        <EndNotice stepId={timer.stepId} />
      ) : (
        <Countdown timer={timer} />
      )}
    </View>
  );
}

export default memo(TimerStrip);

const createStyles = ({ colors, surface, outline }) =>
  StyleSheet.create({
    strip: { height: HEIGHT, alignItems: 'center', pointerEvents: 'none' },
    pill: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 8,
      height: HEIGHT - 3,
      maxWidth: 300,
      paddingHorizontal: 12,
      borderRadius: RADII.pill,
      ...surface,
    },
    endedPill: { paddingLeft: 3, backgroundColor: colors.tints.indigo },
    track: {
      width: 140,
      height: 12,
      borderRadius: 6,
      overflow: 'hidden',
      backgroundColor: colors.control,
      ...outline,
    },
    fill: { flex: 1, borderRadius: 6, backgroundColor: colors.accent },
    time: { fontVariant: ['tabular-nums'] },
    label: { flexShrink: 1 },
  });
