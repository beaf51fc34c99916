import {
  act,
  configure,
  fireEvent,
  renderAsync,
  screen,
} from '@testing-library/react-native';
import { Animated, View } from 'react-native';
import App from '../../App';
import * as servicesModule from '../../src/services';
import { createFakeDevice } from '../fakes';
import { createFakeNetwork } from '../fakes/network';
import { launchSignedInApp } from './testApp';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// A screen's modules load when it first opens, which takes seconds on a busy machine.
configure({ asyncUtilTimeout: 15_000 });

const CONFIG = {
  serverUrl: 'http://server.test',
  authRedirectUrl: 'learnapp://auth',
};

// Jest has no layout engine, so every View measures as a phone's content area.
View.prototype.getBoundingClientRect = () => ({
  x: 0,
  y: 0,
  width: 358,
  height: 560,
});

// On Android a toast's spring runs on JavaScript timers, which would update it outside `act`.
jest.spyOn(Animated, 'spring').mockImplementation((value, { toValue }) => ({
  start: () => value.setValue(toValue),
}));

const createServices = jest.spyOn(servicesModule, 'createServices');

afterEach(() => {
  createServices.mock.results.forEach(({ value }) => value.account.stop());
  createServices.mockClear();
});

/**
 * Renders the whole app on fakes, signed in as `account` if one is given.
 * `deviceOverrides` replaces capabilities. Resolves to `{device, services}`.
 */
export async function renderApp({ server, account, deviceOverrides }) {
  const device = createFakeDevice({
    network: createFakeNetwork({ server }),
    ...deviceOverrides,
  });
  if (account) {
    (await launchSignedInApp(server, account, { device })).stop();
  }
  await renderAsync(<App device={device} config={CONFIG} />);
  await screen.findAllByRole('button');
  return { device, services: createServices.mock.results.at(-1).value };
}

/** Mounts the app again on the same `device`, as Android does when it recreates the activity. */
export async function remountApp(device) {
  await screen.unmountAsync();
  await renderAsync(<App device={device} config={CONFIG} />);
  await screen.findAllByRole('button');
}

/** Selects a child's control, as a screen reader would. */
export async function selectTarget(name) {
  const target = await screen.findByRole('button', { name });
  await act(async () => fireEvent(target, 'accessibilityAction'));
}

export async function selectTargets(names) {
  for (const name of names) {
    await selectTarget(name);
  }
}

/** Presses an adult's control. */
export async function pressControl(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

/** Answers the gate's problem with its sum plus `offset`. */
export async function answerGate(offset = 0) {
  const problem = await screen.findByText(/^\d \+ \d =$/);
  const [left, right] = problem.props.children.match(/\d/g);
  for (const digit of String(Number(left) + Number(right) + offset)) {
    await pressControl(digit);
  }
  await pressControl('확인');
}

export async function openAdultArea() {
  await selectTarget(/^어른/);
  await answerGate();
}

/** Finds `text` although Android joins its syllables with U+2060. */
export function findText(text) {
  return screen.findByText(text, {
    normalizer: content => content.replaceAll('\u2060', ''),
  });
}
