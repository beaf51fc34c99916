import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import PillButton from '../../../../components/child/PillButton';
import RoundButton from '../../../../components/child/RoundButton';
import Text from '../../../../components/Text';
import { clampMinutes } from '../../../../domain/timer';
import { useServices } from '../../../../hooks/useServices';
import { useStyles } from '../../../../hooks/useTheme';
import { RADII } from '../../../../theme';

const INITIAL_MINUTES = 5;

export default function MinutePicker({ onStart, style }) {
  const { t } = useTranslation();
  const { speech } = useServices();
  const styles = useStyles(createStyles);
  const [minutes, setMinutes] = useState(INITIAL_MINUTES);

  function changeMinutes(offset) {
    const count = clampMinutes(minutes + offset);
    speech.speak(t('day.timer.minutes', { count }));
    setMinutes(count);
  }

  const renderOffsetButton = offset => (
    <RoundButton
      label={t(
        offset > 0 ? 'day.timer.addMinutes' : 'day.timer.removeMinutes',
        {
          count: Math.abs(offset),
        },
      )}
      variant="control"
      onSelect={() => changeMinutes(offset)}
    >
      <Text variant="heading" maxScale={1.3}>
        {offset > 0 ? `+${offset}` : `−${-offset}`}
      </Text>
    </RoundButton>
  );

  return (
    <View style={[styles.card, style]}>
      <View style={styles.stepper}>
        {renderOffsetButton(-5)}
        {renderOffsetButton(-1)}
        <Text
          variant="childTitle"
          size={28}
          maxScale={1}
          align="center"
          style={styles.minutes}
        >
          {t('day.timer.minutes', { count: minutes })}
        </Text>
        {renderOffsetButton(1)}
        {renderOffsetButton(5)}
      </View>
      <PillButton
        label={t('day.timer.start')}
        icon="play"
        onSelect={() => onStart(minutes)}
      />
    </View>
  );
}

const createStyles = ({ surface }) =>
  StyleSheet.create({
    card: { gap: 10, padding: 10, borderRadius: RADII.large, ...surface },
    stepper: { flexDirection: 'row', alignItems: 'center', gap: 4 },
    minutes: { flex: 1 },
  });
