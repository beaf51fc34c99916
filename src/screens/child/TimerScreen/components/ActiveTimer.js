import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ItemLabel from '../../../../components/child/ItemLabel';
import PopIn from '../../../../components/child/PopIn';
import TurnBadge from '../../../../components/child/TurnBadge';
import Picture from '../../../../components/Picture';
import Selectable from '../../../../components/selection/Selectable';
import Text from '../../../../components/Text';
import { formatRemainingTime } from '../../../../domain/timer';
import {
  useDaySchedule,
  useFollowingStep,
} from '../../../../hooks/useDaySchedule';
import { useRemainingTime } from '../../../../hooks/useRemainingTime';
import { useServices } from '../../../../hooks/useServices';
import { useStyles } from '../../../../hooks/useTheme';
import { RADII } from '../../../../theme';
import TimerControls, { CONTROLS_HEIGHT } from './TimerControls';
import TimerDisc from './TimerDisc';

const GAP = 12;
const TIME_HEIGHT = 50;
const NEXT_HEIGHT = 76;
const NEXT_PICTURE_SIZE = 56;
const SIDE_WIDTH = 300;
/** The width of the Next row that is not its label. */
const NEXT_MARGIN = 190;

/** The shrinking disc, which becomes the next picture when the timer ends. */
export default function ActiveTimer({ timer, width, height }) {
  const { t } = useTranslation();
  const { speech } = useServices();
  const styles = useStyles(createStyles);
  const remainingMs = useRemainingTime(timer);
  const { steps } = useDaySchedule();
  const next = useFollowingStep(steps, timer.stepId);
  const step = steps.find(({ id }) => id === timer.stepId);
  const isEnded = timer.status === 'ended';
  const time = formatRemainingTime(remainingMs);
  const cardHeight = height - NEXT_HEIGHT - GAP;
  const isRow = width > cardHeight * 1.4;
  const discSize = isRow
    ? Math.min(cardHeight - 3 * GAP, width - SIDE_WIDTH - 4 * GAP)
    : Math.min(
        cardHeight - TIME_HEIGHT - CONTROLS_HEIGHT - 4 * GAP,
        width - 4 * GAP,
      );
  const discStyle = { width: discSize, height: discSize };
  return (
    <View style={styles.stage}>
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
      <Selectable
        label={t('day.turnLabel', { turn: t('day.next'), label: next.label })}
        onSelect={() =>
          speech.speak(t('day.nextSpeech', { label: next.label }))
        }
        style={[styles.next, isEnded && styles.endedNext]}
      >
        <TurnBadge turn="next" />
        <Picture imageRef={next.imageRef} size={NEXT_PICTURE_SIZE} />
        <ItemLabel
          item={next}
          size={22}
          numberOfLines={2}
          fitWidth={width - NEXT_MARGIN}
          fitHeight={NEXT_HEIGHT - GAP}
          style={styles.nextLabel}
        />
      </Selectable>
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
    next: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 14,
      height: NEXT_HEIGHT,
      paddingHorizontal: 16,
      borderRadius: RADII.large,
      ...surface,
    },
    endedNext: { borderWidth: 4, borderColor: colors.violet },
    nextLabel: { flexShrink: 1 },
  });
