import { files } from '../files';
import { onFreshPhone, world } from './device';
import { CONTRACT, prepareHost } from './storeContract';

jest.mock('expo-modules-core', () => jest.requireActual('../../../../jest/fakeFileSystem'));

describe.each(['android', 'ios'] as const)("the phone's store on %s", (system) => {
  onFreshPhone(system);

  it.each(Object.entries(CONTRACT))('%s', async (_, { run, gives }) => {
    prepareHost(world.host);
    expect(await run(files, world.host.url)).toEqual(gives);
  });
});
