import { registerRootComponent } from 'expo';
import App from './App';
import { createServerConfig } from './src/config/server';
import { createPhoneDevice } from './src/device';

const device = createPhoneDevice();
const config = createServerConfig({
  serverUrl: process.env.EXPO_PUBLIC_SERVER_URL,
  allowsHttp: __DEV__,
});
const { KeyListener } = device.keyEvents;

function PhoneApp() {
  return (
    <>
      <App device={device} config={config} />
      <KeyListener />
    </>
  );
}

registerRootComponent(PhoneApp);
