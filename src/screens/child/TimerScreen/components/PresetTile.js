import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import TimerDisc from '../../../../components/child/TimerDisc';
import Picture from '../../../../components/Picture';
import Selectable from '../../../../components/selection/Selectable';
import Text from '../../../../components/Text';
import { TIMER_PRESETS } from '../../../../content/routines/timerPresets';
import { useStyles, useTheme } from '../../../../hooks/useTheme';
import { RADII } from '../../../../theme';

const LONGEST_MINUTES = Math.max(
  ...TIMER_PRESETS.map(({ minutes }) => minutes),
);

/** A preset's picture inside a disc whose filled share shows how long it is. */
export default function PresetTile({ preset, width, height, onSelect }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const { label, minutes, pictureId, tint } = preset;
  const discSize = Math.min(width * 0.82, height * 0.64);
  return (
    <Selectable
      label={t('day.timer.preset', { label, count: minutes })}
      onSelect={onSelect}
      style={[
        styles.tile,
        { width, height, backgroundColor: colors.tints[tint] },
      ]}
    >
      <TimerDisc
        size={discSize}
        fraction={minutes / LONGEST_MINUTES}
        holeRatio={0.78}
      >
        <Picture pictureId={pictureId} size={discSize * 0.54} />
      </TimerDisc>
      <Text
        variant="childLabel"
        size={Math.max(discSize * 0.2, 21)}
        fitWidth={width - 12}
        fitHeight={height - discSize - 14}
      >
        {t('day.timer.minutes', { count: minutes })}
      </Text>
    </Selectable>
  );
}

const createStyles = ({ outline }) =>
  StyleSheet.create({
    tile: {
      alignItems: 'center',
      justifyContent: 'center',
      gap: 4,
      borderRadius: RADII.large,
      ...outline,
    },
  });
