import { useSelector } from 'react-redux';
import DayScreen from '../../../components/child/DayScreen';
import { selectTimer } from '../../../state/timer';
import ActiveTimer from './components/ActiveTimer';
import TimerSetup from './components/TimerSetup';

export default function TimerScreen() {
  const timer = useSelector(selectTimer);
  return (
    <DayScreen
      hasTimerIndicator={false}
      renderStage={size =>
        timer ? (
          <ActiveTimer timer={timer} {...size} />
        ) : (
          <TimerSetup {...size} />
        )
      }
    />
  );
}
