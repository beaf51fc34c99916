import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import RoundButton from '../../../../components/child/RoundButton';
import Text from '../../../../components/Text';
import { addMinute, pauseTimer, resumeTimer } from '../../../../domain/timer';
import { useServices } from '../../../../hooks/useServices';
import { updateTimer } from '../../../../state/timer';

export const CONTROLS_HEIGHT = 72;
const SIDE_BUTTON_SIZE = 60;

const clearTimer = () => null;

const MAIN_ACTIONS = {
  running: { key: 'day.timer.pause', icon: 'pause', transition: pauseTimer },
  paused: { key: 'day.timer.resume', icon: 'play', transition: resumeTimer },
  ended: { key: 'common.confirm', icon: 'checkmark', transition: clearTimer },
};

export default function TimerControls({ status }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { speech } = useServices();
  const mainAction = MAIN_ACTIONS[status];
  const getActionProps = (key, transition) => ({
    label: t(key),
    onSelect() {
      speech.speak(t(key));
      dispatch(updateTimer(transition));
    },
  });
  return (
    <View style={styles.controls}>
      <RoundButton
        icon="refresh"
        variant="control"
        size={SIDE_BUTTON_SIZE}
        {...getActionProps('day.timer.reset', clearTimer)}
      />
      <RoundButton
        icon={mainAction.icon}
        variant="primary"
        size={CONTROLS_HEIGHT}
        {...getActionProps(mainAction.key, mainAction.transition)}
      />
      <RoundButton
        variant="control"
        size={SIDE_BUTTON_SIZE}
        {...getActionProps('day.timer.addMinute', addMinute)}
      >
        <Text variant="childLabel" maxScale={1.15}>
          {t('day.timer.addMinuteSymbol')}
        </Text>
      </RoundButton>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', gap: 16 },
});
