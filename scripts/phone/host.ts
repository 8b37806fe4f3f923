import { TEST_CONTENT_URL } from '../lib/contentSite';
import { stock } from '../lib/fakeHost';
import { TEST_MEDIA } from '../lib/testMedia';
import type { Host } from './native/files';

/** A content host in memory, offering a video called `rain`, a picture and a book. */
export function stockedHost(): Host {
  const files = new Map<string, Buffer | string>();
  const items = [
    stock({ files }, TEST_MEDIA, { id: 'rain', kind: 'video' }),
    stock({ files }, TEST_MEDIA, { id: 'snail', kind: 'picture' }),
    stock({ files }, TEST_MEDIA, { id: 'boots', kind: 'book' }),
  ];
  files.set('catalog.json', JSON.stringify({ version: 1, items }));
  return (url) => {
    const file = files.get(url.replace(`${TEST_CONTENT_URL}/`, ''));
    return file === undefined ? undefined : Buffer.from(file);
  };
}
