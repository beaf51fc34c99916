import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import ToastHost from '../components/adult/Toast';
import ErrorBoundary from '../components/ErrorBoundary';
import SelectionLayer from '../components/selection/SelectionLayer';
import StartupView from '../components/StartupView';
import TimerAlarm from '../components/TimerAlarm';
import { useServices } from '../hooks/useServices';
import { selectAccount, startApp } from '../state/account';
import { selectSettings } from '../state/settings';
import { FONT_FILES } from '../theme/fontFiles';
import AppNavigator from './AppNavigator';

/** Opens the device's data and loads the fonts, then shows the screens. */
export default function AppRoot() {
  const dispatch = useDispatch();
  const { speech } = useServices();
  const status = useSelector(state => selectAccount(state).status);
  const speechRate = useSelector(state => selectSettings(state).speechRate);
  const [areFontsLoaded, fontError] = useFonts({
    ...FONT_FILES,
    ...Ionicons.font,
  });

  useEffect(() => {
    dispatch(startApp());
  }, [dispatch]);
  useEffect(() => {
    speech.setRate(speechRate);
  }, [speech, speechRate]);

  if (status === 'failed') {
    return <StartupView onRetry={() => dispatch(startApp())} />;
  }
  if (status === 'loading' || !(areFontsLoaded || fontError)) {
    return <StartupView />;
  }
  return (
    <SelectionLayer>
      <ErrorBoundary>
        <AppNavigator isSignedIn={status === 'signedIn'} />
      </ErrorBoundary>
      <TimerAlarm />
      <ToastHost />
    </SelectionLayer>
  );
}
