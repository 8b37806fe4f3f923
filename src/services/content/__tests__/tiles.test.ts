import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { files } from '../files';
import { openFolder } from '../playable';
import { launch, onFreshPhone, stocked, world } from './device';

jest.mock('expo-modules-core', () => jest.requireActual('../../../../jest/fakeFileSystem'));

onFreshPhone('android');

it('shows a video’s English tile in English, and its ordinary one in Turkish', async () => {
  const english = readFileSync('scripts/lib/test-media/test.png');
  world.host.files.set('en.png', english);
  world.host.publish([stocked({ id: 'film', kind: 'video', thumbPathEn: 'en.png' })]);
  await (await launch()).settles();
  const tileIn = async (language) =>
    readFileSync(fileURLToPath((await openFolder(files, 'film.v1', language)).thumb));
  expect([await tileIn('en'), await tileIn('tr')]).toEqual([english, world.media.picture]);
});
