import { content } from '@/services/content/content';

/** Reading a long list takes a moment, which should not fall on the Garden's greeting. */
const AFTER_MS = 500;

/** A screen that shows downloads starts the service too, should this fail or come later. */
export function startContent(): void {
  setTimeout(() => void content.start().catch(() => undefined), AFTER_MS);
}
