import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatRemainingTime } from '../../domain/timer';
import { useDaySchedule, useFollowingStep } from '../../hooks/useDaySchedule';
import { useIndicatedTimer } from '../../hooks/useIndicatedTimer';
import { useRemainingTime } from '../../hooks/useRemainingTime';
import { useStyles } from '../../hooks/useTheme';
import Icon from '../Icon';
import Picture from '../Picture';
import BarButtonFace, {
  BAR_PICTURE_SIZE,
  BAR_PILL_HEIGHT,
} from './BarButtonFace';
import TimerDisc from './TimerDisc';

/** The small disc moves in steps, so that it is not animating all the time on every screen. */
const DISC_STEP_COUNT = 60;

function CountdownFace({ timer, pictureId, isCurrent }) {
  const remainingMs = useRemainingTime(timer);
  const remainingStepCount = Math.ceil(
    (DISC_STEP_COUNT * remainingMs) / timer.durationMs,
  );
  return (
    <BarButtonFace
      caption={formatRemainingTime(remainingMs)}
      captionRole="timer"
      isCurrent={isCurrent}
    >
      <TimerDisc
        size={BAR_PILL_HEIGHT}
        fraction={remainingStepCount / DISC_STEP_COUNT}
        holeRatio={0.74}
      >
        {timer.status === 'paused' ? (
          <Icon name="pause" size={20} />
        ) : (
          <Picture pictureId={pictureId} imageStyle="realistic" size={23} />
        )}
      </TimerDisc>
    </BarButtonFace>
  );
}

function EndedFace({ stepId, isCurrent }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const step = useFollowingStep(useDaySchedule().steps, stepId);
  return (
    <BarButtonFace
      caption={t('day.next')}
      captionRole="status"
      isCurrent={isCurrent}
      pillStyle={styles.endedPill}
    >
      <Picture imageRef={step.imageRef} size={BAR_PICTURE_SIZE} />
    </BarButtonFace>
  );
}

/** A `BarButtonFace` that also shows the timer, so the timer takes no height from a board. */
export default function TimerButtonFace(faceProps) {
  const timer = useIndicatedTimer();
  if (!timer) {
    return <BarButtonFace {...faceProps} />;
  }
  return timer.status === 'ended' ? (
    <EndedFace stepId={timer.stepId} {...faceProps} />
  ) : (
    <CountdownFace timer={timer} {...faceProps} />
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    endedPill: {
      borderWidth: 3,
      borderColor: colors.violet,
      backgroundColor: colors.tints.indigo,
    },
  });
