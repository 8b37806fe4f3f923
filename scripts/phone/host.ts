import { TEST_CONTENT_URL } from '../lib/contentSite';
import { type Media, stock } from '../lib/fakeHost';
import { rangeOf } from '../lib/rangeOf';
import { TEST_MEDIA } from '../lib/testMedia';
import type { Host } from './native/files';

/** A content host in memory, offering a video called `rain`, a picture and a book. */
export function stockedHost(media: Media = TEST_MEDIA): Host {
  const files = new Map<string, Buffer | string>();
  const items = [
    stock({ files }, media, { id: 'rain', kind: 'video' }),
    stock({ files }, media, { id: 'snail', kind: 'picture' }),
    stock({ files }, media, { id: 'boots', kind: 'book' }),
  ];
  files.set('catalog.json', JSON.stringify({ version: 1, items }));
  return (url, range) => {
    const file = files.get(url.replace(`${TEST_CONTENT_URL}/`, ''));
    return file === undefined ? undefined : rangeOf(Buffer.from(file), range);
  };
}
