import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFollowingStep } from '../../hooks/useDaySchedule';
import { useStyles, useTheme } from '../../hooks/useTheme';
import { RADII } from '../../theme';
import Gradient from '../Gradient';
import Icon from '../Icon';
import Picture from '../Picture';
import Selectable from '../selection/Selectable';
import ItemLabel from './ItemLabel';
import TurnBadge from './TurnBadge';

const GAP = 20;
const PADDING = 10;
const ARROW_SIZE = 40;
/** The Now panel's share of the length that both panels fill. */
const NOW_SHARE = 0.56;
/** The Next panel's size across that length, relative to the Now panel. */
const NEXT_SCALE = 0.86;

function Panel({ turn, step, width, height, onSelect }) {
  const { t } = useTranslation();
  const { textScale } = useTheme();
  const styles = useStyles(createStyles);
  const innerWidth = width - 3 * PADDING;
  const innerHeight = height - 2 * PADDING;
  const fontSize = Math.min(Math.max(Math.min(width, height) * 0.125, 18), 44);
  const badgeSize = Math.max(fontSize * 0.7, 15);
  const labelHeight = Math.min(fontSize * 1.5 * textScale, innerHeight * 0.26);
  const pictureSize = Math.min(
    innerWidth * 0.85,
    (innerHeight - labelHeight - badgeSize * 2) * 0.9,
  );
  return (
    <Selectable
      label={t('day.turnLabel', { turn: t(`day.${turn}`), label: step.label })}
      onSelect={() => onSelect(t(`day.${turn}Speech`, { label: step.label }))}
      style={[styles.panel, { width, height }, turn === 'now' && styles.now]}
    >
      <TurnBadge turn={turn} size={badgeSize} />
      <Picture imageRef={step.imageRef} size={pictureSize} />
      <ItemLabel
        item={step}
        size={fontSize}
        align="center"
        numberOfLines={2}
        fitWidth={innerWidth}
        fitHeight={labelHeight}
      />
    </Selectable>
  );
}

/**
 * The current step of `schedule` and the one after it, stacked when the box is tall.
 * `onSelect` receives the selected panel's spoken line.
 */
export default function NowNextPanels({ schedule, width, height, onSelect }) {
  const styles = useStyles(createStyles);
  const next = useFollowingStep(schedule.steps, schedule.now.id);
  const isStacked = height > width;
  const length = (isStacked ? height : width) - GAP;
  const nowLength = length * NOW_SHARE;
  const arrowOffset = nowLength + (GAP - ARROW_SIZE) / 2;
  const [nowSize, nextSize] = isStacked
    ? [
        { width, height: nowLength },
        { width: width * NEXT_SCALE, height: length - nowLength },
      ]
    : [
        { width: nowLength, height },
        { width: length - nowLength, height: height * NEXT_SCALE },
      ];
  return (
    <View style={[styles.panels, !isStacked && styles.row, { width, height }]}>
      <Panel turn="now" step={schedule.now} onSelect={onSelect} {...nowSize} />
      <Panel turn="next" step={next} onSelect={onSelect} {...nextSize} />
      <Gradient
        style={[
          styles.arrow,
          isStacked
            ? { top: arrowOffset, left: (width - ARROW_SIZE) / 2 }
            : { left: arrowOffset, top: (height - ARROW_SIZE) / 2 },
        ]}
      >
        <Icon
          name={isStacked ? 'arrow-down' : 'arrow-forward'}
          size={24}
          color="onPrimary"
        />
      </Gradient>
    </View>
  );
}

const createStyles = ({ colors, surface }) =>
  StyleSheet.create({
    panels: { alignItems: 'center', gap: GAP },
    row: { flexDirection: 'row' },
    panel: {
      alignItems: 'center',
      justifyContent: 'space-evenly',
      padding: PADDING / 2,
      borderRadius: RADII.large,
      ...surface,
    },
    now: { borderWidth: 4, borderColor: colors.accent },
    arrow: {
      position: 'absolute',
      width: ARROW_SIZE,
      height: ARROW_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: ARROW_SIZE / 2,
      pointerEvents: 'none',
    },
  });
