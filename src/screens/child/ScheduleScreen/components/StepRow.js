import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ItemLabel from '../../../../components/child/ItemLabel';
import Icon from '../../../../components/Icon';
import Picture from '../../../../components/Picture';
import Selectable from '../../../../components/selection/Selectable';
import { getItemTint } from '../../../../content/routines/tints';
import { getSpokenText } from '../../../../domain/scheduleItems';
import { useServices } from '../../../../hooks/useServices';
import { useStyles, useTheme } from '../../../../hooks/useTheme';
import { RADII } from '../../../../theme';

const GAP = 14;
const CHECK_TARGET_WIDTH = 76;
const CHECK_SIZE = 50;

/** A step's picture, which speaks, and its check, which can be undone. */
export default function StepRow({ step, isNow, width, height, onToggle }) {
  const { t } = useTranslation();
  const { speech } = useServices();
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const { label, isDone } = step;
  const pictureSize = height * 0.74;
  const backgroundColor = isDone
    ? colors.card
    : colors.tints[getItemTint(step)];
  return (
    <View style={[styles.row, { height }]}>
      <View style={[styles.frame, { backgroundColor }, isNow && styles.now]} />
      <Selectable
        label={label}
        onSelect={() => speech.speak(getSpokenText(step))}
        style={styles.step}
      >
        <Picture
          imageRef={step.imageRef}
          size={pictureSize}
          style={isDone && styles.donePicture}
        />
        <ItemLabel
          item={step}
          size={step.isTyped ? 19 : 21}
          color={isDone ? 'textSecondary' : 'text'}
          numberOfLines={2}
          fitWidth={width - pictureSize - CHECK_TARGET_WIDTH - 2 * GAP}
          fitHeight={height - 8}
          style={styles.label}
        />
      </Selectable>
      <Selectable
        label={t(isDone ? 'day.schedule.uncheck' : 'day.schedule.check', {
          label,
        })}
        onSelect={onToggle}
        style={styles.checkTarget}
      >
        <View style={[styles.check, isDone && styles.doneCheck]}>
          {isDone && <Icon name="checkmark" size={32} color="onPrimary" />}
        </View>
      </Selectable>
    </View>
  );
}

const createStyles = ({ colors, outline }) =>
  StyleSheet.create({
    row: { flexDirection: 'row' },
    frame: {
      position: 'absolute',
      inset: 0,
      borderRadius: RADII.large,
      ...outline,
    },
    now: { borderWidth: 4, borderColor: colors.accent },
    step: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: GAP,
      paddingLeft: GAP,
    },
    donePicture: { opacity: 0.45 },
    label: { flexShrink: 1 },
    checkTarget: {
      width: CHECK_TARGET_WIDTH,
      alignItems: 'center',
      justifyContent: 'center',
    },
    check: {
      width: CHECK_SIZE,
      height: CHECK_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: CHECK_SIZE / 2,
      borderWidth: 3,
      borderColor: colors.outline,
      backgroundColor: colors.card,
    },
    doneCheck: { borderColor: colors.success, backgroundColor: colors.success },
  });
