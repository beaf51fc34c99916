import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import PopIn from '../../../../components/child/PopIn';
import TimerDisc from '../../../../components/child/TimerDisc';
import Picture from '../../../../components/Picture';
import Text from '../../../../components/Text';
import { formatRemainingTime } from '../../../../domain/timer';
import {
  useDaySchedule,
  useFollowingStep,
} from '../../../../hooks/useDaySchedule';
import { useRemainingTime } from '../../../../hooks/useRemainingTime';
import { useStyles } from '../../../../hooks/useTheme';
import { RADII } from '../../../../theme';
import NextStepCard from './NextStepCard';
import TimerControls, { CONTROLS_HEIGHT } from './TimerControls';

const GAP = 12;
const TIME_HEIGHT = 50;
const NEXT_HEIGHT = 76;
const NEXT_WIDTH_RATIO = 0.22;
const SIDE_WIDTH = 250;

function getLayout(width, height) {
  if (width > height * 1.3) {
    const nextWidth = width * NEXT_WIDTH_RATIO;
    return {
      isRow: true,
      discSize: Math.min(
        height - 2 * GAP,
        width - nextWidth - SIDE_WIDTH - 5 * GAP,
      ),
      nextSize: { width: nextWidth, height },
    };
  }
  return {
    isRow: false,
    discSize: Math.min(
      height - NEXT_HEIGHT - TIME_HEIGHT - CONTROLS_HEIGHT - 5 * GAP,
      width - 4 * GAP,
    ),
    nextSize: { width, height: NEXT_HEIGHT },
  };
}

/** The shrinking disc, which becomes the next picture when the timer ends. */
export default function ActiveTimer({ timer, width, height }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const remainingMs = useRemainingTime(timer);
  const { steps } = useDaySchedule();
  const next = useFollowingStep(steps, timer.stepId);
  const step = steps.find(({ id }) => id === timer.stepId);
  const isEnded = timer.status === 'ended';
  const time = formatRemainingTime(remainingMs);
  const { isRow, discSize, nextSize } = getLayout(width, height);
  const discStyle = { width: discSize, height: discSize };
  return (
    <View style={[styles.stage, isRow && styles.row]}>
      <View style={[styles.card, isRow && styles.row]}>
        {isEnded ? (
          <PopIn style={[styles.endedDisc, discStyle]}>
            <Picture imageRef={next.imageRef} size={discSize * 0.62} />
          </PopIn>
        ) : (
          <TimerDisc
            size={discSize}
            fraction={remainingMs / timer.durationMs}
            holeRatio={0.48}
          >
            <Picture
              pictureId={timer.pictureId ?? 'hourglass'}
              imageRef={timer.pictureId ? undefined : step?.imageRef}
              size={discSize * 0.33}
            />
          </TimerDisc>
        )}
        <View style={styles.side}>
          <View
            accessible
            role="timer"
            aria-label={
              isEnded
                ? t('day.timer.ended')
                : t('day.timer.remaining', { time })
            }
            style={styles.time}
          >
            <Text
              variant={isEnded ? 'childTitle' : 'display'}
              maxScale={1.15}
              style={styles.digits}
            >
              {isEnded ? t('day.timer.ended') : time}
            </Text>
          </View>
          <TimerControls status={timer.status} />
        </View>
      </View>
      <NextStepCard
        step={next}
        isDue={isEnded}
        isColumn={isRow}
        {...nextSize}
      />
    </View>
  );
}

const createStyles = ({ colors, surface, outline }) =>
  StyleSheet.create({
    stage: { flex: 1, gap: GAP },
    card: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'space-evenly',
      borderRadius: RADII.large,
      ...surface,
    },
    row: { flexDirection: 'row' },
    endedDisc: {
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.pill,
      backgroundColor: colors.tints.indigo,
      ...outline,
    },
    side: { width: SIDE_WIDTH, alignItems: 'center', gap: 6 },
    time: { height: TIME_HEIGHT, justifyContent: 'center' },
    digits: { fontVariant: ['tabular-nums'] },
  });
