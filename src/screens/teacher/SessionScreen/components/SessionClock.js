import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Avatar from '../../../../components/Avatar';
import Gradient from '../../../../components/Gradient';
import Text from '../../../../components/Text';
import { formatElapsedTime } from '../../../../domain/sessions';
import { useServices } from '../../../../hooks/useServices';
import { useSessionStart } from '../../../../hooks/useSessionStart';
import { RADII } from '../../../../theme';

const TICK_INTERVAL_MS = 250;

/** The time since `startedAt`, which is stored, so the clock also runs while the app is closed. */
export default function SessionClock({ student, startedAt }) {
  const { t } = useTranslation();
  const startTime = useSessionStart(startedAt);
  const { clock } = useServices();
  const [elapsedTime, setElapsedTime] = useState(() =>
    formatElapsedTime(startedAt, clock.now()),
  );

  useEffect(() => {
    const intervalId = setInterval(
      () => setElapsedTime(formatElapsedTime(startedAt, clock.now())),
      TICK_INTERVAL_MS,
    );
    return () => clearInterval(intervalId);
  }, [clock, startedAt]);

  return (
    <Gradient style={styles.card}>
      <View style={styles.texts}>
        <Text size={14} color="onPrimary" maxScale={1.5}>
          {t('session.running', { time: startTime })}
        </Text>
        <Text
          role="timer"
          variant="display"
          size={42}
          maxScale={1}
          color="onPrimary"
          style={styles.digits}
        >
          {elapsedTime}
        </Text>
      </View>
      <Avatar student={student} size={64} />
    </Gradient>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 22,
    borderRadius: RADII.large,
  },
  texts: { flex: 1 },
  digits: { fontVariant: ['tabular-nums'] },
});
