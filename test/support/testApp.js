import { createServices } from '../../src/services';
import { signInWithCode, startApp } from '../../src/state/account';
import { createStore } from '../../src/state/store';
import { syncNow } from '../../src/state/sync';
import { createFakeDevice } from '../fakes';
import { createFakeNetwork } from '../fakes/network';

const runningApps = new Set();

afterEach(() => {
  runningApps.forEach(app => app.stop());
  runningApps.clear();
});

/**
 * Starts the real services and store on a fake device, with no UI. Pass the
 * `device` of an earlier app to relaunch it. Apps are stopped after each test.
 */
export async function launchApp({
  server,
  device = createFakeDevice({ network: createFakeNetwork({ server }) }),
  getDeviceTime,
} = {}) {
  const { serverUrl = 'http://server.test' } = device.network.server;
  const config = { serverUrl, authRedirectUrl: 'learnapp://auth' };
  const services = createServices({ device, config, getDeviceTime });
  const store = createStore(services);
  const app = {
    device,
    services,
    store,
    dispatch: store.dispatch,
    select: (selector, ...parameters) =>
      selector(store.getState(), ...parameters),
    sync: () => store.dispatch(syncNow()),
    stop: services.account.stop,
    relaunch() {
      app.stop();
      return launchApp({ device, getDeviceTime });
    },
  };
  runningApps.add(app);
  await store.dispatch(startApp());
  return app;
}

/** Launches an app on a new device, signs in with `account.code` and syncs. */
export async function launchSignedInApp(server, account, options) {
  const app = await launchApp({ server, ...options });
  await app.dispatch(signInWithCode(account.code));
  await app.sync();
  return app;
}

/** Resolves once `isSatisfied()` holds, checking after every change of the store. */
export function waitForState({ store }, isSatisfied) {
  return new Promise(resolve => {
    const checkCondition = () => {
      if (!isSatisfied()) return;
      unsubscribe();
      resolve();
    };
    const unsubscribe = store.subscribe(checkCondition);
    checkCondition();
  });
}
