import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import ThemeProvider from './src/components/ThemeProvider';
import { ServicesContext } from './src/hooks/useServices';
import AppRoot from './src/navigation/AppRoot';
import { createServices } from './src/services';
import { createStore } from './src/state/store';
import { i18n } from './src/translations';

// Android can recreate the activity, and so mount App again, in the same JavaScript runtime.
const instancesByDevice = new WeakMap();

function getAppInstance(device, config) {
  if (!instancesByDevice.has(device)) {
    const services = createServices({ device, config });
    instancesByDevice.set(device, { services, store: createStore(services) });
  }
  return instancesByDevice.get(device);
}

/** `device` holds one adapter per hardware capability; `config` holds the server's address. */
export default function App({ device, config }) {
  const { services, store } = getAppInstance(device, config);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <Provider store={store}>
            <I18nextProvider i18n={i18n}>
              <ThemeProvider>
                <AppRoot />
              </ThemeProvider>
            </I18nextProvider>
          </Provider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
