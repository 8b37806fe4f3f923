import { FOR_DOWNLOADS, preloadScreens } from './screenList';

/** Reading a long list takes a moment, which should not fall on the Garden's first frames. */
const AFTER_MS = 500;

async function start(): Promise<void> {
  const { content } = await import('@/services/content/content');
  if (content.hasHost) preloadScreens(FOR_DOWNLOADS);
  await content.start();
}

/** A screen that shows downloads starts the service too, should this fail or come later. */
export function startContent(): void {
  setTimeout(() => void start().catch(() => undefined), AFTER_MS);
}
