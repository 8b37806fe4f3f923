// For browsers only: moves an open page on to a newer release, and leaves the child on the same screen.
import * as v from 'valibot';

import { PARENT_SCREENS, type Routes } from '@/screens/routes';
import { isTimeUp } from '@/services/screen-time/screenTime';

import { navigator as screens } from './navigation';

const PLACE_KEY = 'garden.reload';

/** What a page leaves for the one that replaces it. */
const PlaceSchema = v.object({
  /** The release that it was. */
  script: v.string(),
  routes: v.array(v.object({ name: v.string(), params: v.optional(v.record(v.string(), v.unknown())) })),
});

type Place = v.InferOutput<typeof PlaceSchema>;

/** Its name holds a hash of the code, so it tells releases apart. */
function scriptOf(page: Document): string | undefined {
  return [...page.scripts]
    .map((script) => script.getAttribute('src') ?? '')
    .find((src) => /\/index-\w+\.js$/.test(src));
}

function takePlace(): Place | undefined {
  const place = v.safeParse(
    v.pipe(v.string(), v.parseJson(), PlaceSchema),
    sessionStorage.getItem(PLACE_KEY),
  );
  sessionStorage.removeItem(PLACE_KEY);
  return place.success ? place.output : undefined;
}

function returnTo({ routes }: Place): void {
  const { routeNames = [] } = screens.getRootState() ?? {};
  const closed: readonly string[] = [...PARENT_SCREENS, 'TimesUp'] satisfies (keyof Routes)[];
  const open = routes.filter(({ name }) => routeNames.includes(name) && !closed.includes(name));
  if (open.length > 1 && !isTimeUp()) screens.resetRoot({ routes: open, index: open.length - 1 });
}

async function reloadIfReplaced(script: string): Promise<void> {
  const served = await (await fetch(location.pathname, { cache: 'no-cache' })).text();
  if ((scriptOf(new DOMParser().parseFromString(served, 'text/html')) ?? script) === script) return;
  sessionStorage.setItem(PLACE_KEY, JSON.stringify({ script, routes: screens.getRootState()?.routes }));
  location.reload();
}

export function followReleases(): void {
  const script = scriptOf(document);
  let place: Place | undefined;
  try {
    place = takePlace();
  } catch {
    // The browser refuses all storage.
  }
  if (place) returnTo(place);
  // A reload that brought the same release back would do so for ever.
  if (script === undefined || place?.script === script) return;

  const check = (): void => void reloadIfReplaced(script).catch(() => undefined);
  // A picture or a script is missing. Such errors do not bubble.
  addEventListener('error', ({ target }) => target !== window && check(), true);
  navigator.serviceWorker?.addEventListener('controllerchange', check);
  document.addEventListener('visibilitychange', () => {
    if (document.visibilityState !== 'hidden') return;
    check();
    // A newer offline copy takes over only while nobody is playing.
    void navigator.serviceWorker?.getRegistration().then((found) => found?.waiting?.postMessage('take over'));
  });
}
