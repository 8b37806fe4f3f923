import { BASE_URL } from '@/services/content/baseUrl';
import { content } from '@/services/content/content';

/** Reading a long list takes a moment, which should not fall on the Garden's greeting. */
const AFTER_MS = 500;

/** With no host nothing can download, so the service waits for a screen that shows downloads, which starts it too. */
export function startContent(): void {
  if (BASE_URL !== null) setTimeout(() => void content.start().catch(() => undefined), AFTER_MS);
}
