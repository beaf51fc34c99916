import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createNetworkDevice } from '../../src/device/network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

describe('the network adapter', () => {
  it('turns off reachability polling before any subscription', () => {
    createNetworkDevice();

    expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(
      false,
    );
    expect(NetInfo.addEventListener).not.toHaveBeenCalled();
  });

  it('reports an unknown state as connected, and ignores reachability', () => {
    const listener = jest.fn();
    createNetworkDevice().subscribeToConnection(listener);
    const [emitState] = NetInfo.addEventListener.mock.lastCall;

    [null, false, true].forEach(isConnected =>
      emitState({ isConnected, isInternetReachable: false }),
    );

    expect(listener.mock.calls.flat()).toEqual([true, false, true]);
  });

  it('reports only a return to the foreground', () => {
    const listener = jest.fn();
    createNetworkDevice().subscribeToForeground(listener);
    const [, emitAppState] = AppState.addEventListener.mock.lastCall;

    ['inactive', 'background', 'active'].forEach(emitAppState);

    expect(listener).toHaveBeenCalledTimes(1);
  });
});
