import '../../../../test/nativeLibraries';
import NetInfo from '@react-native-community/netinfo';
import { createNetworkStatus } from './networkStatus';

test.each([
  [true, true],
  [false, false],
  [null, true],
])('isConnected %s is reported as online: %s', (isConnected, expected) => {
  const listener = jest.fn();
  createNetworkStatus().subscribe(listener);
  NetInfo.addEventListener.mock.lastCall[0]({
    isConnected,
    isInternetReachable: false,
  });
  expect(listener).toHaveBeenCalledWith(expected);
});

test('no third party is polled for reachability', () => {
  createNetworkStatus();
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(
    false,
  );
});
