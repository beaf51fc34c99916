import '@expo/metro-runtime';
import './ghostClicks';
import './standIns/previewLog';
import { registerRootComponent } from 'expo';
import App from '../App';
import { parsePreviewParameters } from './previewParameters';
import { createStandInDevice } from './standIns';

const parameters = parsePreviewParameters(location.search);
const device = createStandInDevice(parameters);
const config = {
  serverUrl: parameters.serverUrl,
  authRedirectUrl: `${location.origin}/signed-in.html`,
};

function PreviewApp() {
  return <App device={device} config={config} />;
}

registerRootComponent(PreviewApp);
