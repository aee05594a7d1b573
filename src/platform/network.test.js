import NetInfo from '@react-native-community/netinfo';
import {network} from './network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  refresh: jest.fn(),
}));

test.each([
  [{ipAddress: '192.168.1.7'}, '192.168.1.7'],
  [{ipAddress: '0.0.0.0'}, null],
  [{cellularGeneration: '4g'}, null],
  [null, null],
])('the details %j give the address %s', async (details, expectedAddress) => {
  NetInfo.refresh.mockResolvedValue({details});

  expect(await network.getLocalAddress()).toBe(expectedAddress);
});

test('the reachability probe is switched off', () => {
  const [configuration] = NetInfo.configure.mock.lastCall;

  expect(configuration.reachabilityShouldRun()).toBe(false);
});
