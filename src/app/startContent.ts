import { FOR_DOWNLOADS, preloadScreens } from './screenList';

/** Reading a long list takes a moment, which should not fall on the Garden's first frames. */
const AFTER_MS = 500;

/** A screen that shows downloads starts the service too, should this fail or come later. */
export function startContent(): void {
  setTimeout(() => {
    import('@/services/content/content').then(({ content }) => content.start()).catch(() => undefined);
    preloadScreens(FOR_DOWNLOADS);
  }, AFTER_MS);
}
