import { foldersOnDisk, launch, onFreshPhone, stocked, world } from './device';

jest.mock('expo-modules-core', () => jest.requireActual('../../../../jest/fakeFileSystem'));
// As in a browser whose news of another tab's write never comes.
jest.mock('@/kit/stores/otherTabs', () => ({
  readShared: (key: string) =>
    jest.requireActual('@react-native-async-storage/async-storage').__INTERNAL_MOCK_STORAGE__[key] ?? null,
  onOtherTabsWrite() {},
}));

onFreshPhone('android');

it('a tab does not bring back what another has deleted', async () => {
  // More items than rows, so that some share one.
  const ids = Array.from({ length: 20 }, (_, index) => `p${index}`);
  world.host.publish(ids.map((id) => stocked({ id, kind: 'picture' })));
  const first = await launch();
  await first.settles();
  const second = await launch();
  await second.library.remove(ids.slice(0, 10));
  await first.library.remove(ids.slice(10));
  const { library } = await launch('offline');
  expect(library.useItems.getState().map(({ status }) => status)).toEqual(ids.map(() => 'available'));
  expect(foldersOnDisk()).toEqual([]);
});
