import NetInfo from '@react-native-community/netinfo';

import { network } from '../network';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), refresh: jest.fn() }));

it("turns off NetInfo's own requests", () => {
  expect(jest.mocked(NetInfo.configure).mock.calls[0]![0].reachabilityShouldRun!()).toBe(false);
});

it.each([
  ['wifi', false, true, true],
  ['wifi', true, true, false],
  ['ethernet', false, true, true],
  ['cellular', false, true, false],
  ['none', null, false, false],
])('reads %s (metered: %s) as online: %s, Wi-Fi: %s', async (type, metered, online, wifi) => {
  const details = metered === null ? null : { isConnectionExpensive: metered };
  jest.mocked(NetInfo.refresh).mockResolvedValue({ type, isConnected: type !== 'none', details });
  await network.refresh();
  expect([network.isOnline(), network.isWifi()]).toEqual([online, wifi]);
});
