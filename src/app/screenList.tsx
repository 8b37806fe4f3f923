import type { ComponentType, ReactElement } from 'react';

import { GardenScreen } from '@/screens/garden/GardenScreen';
import type { RouteProps, Routes } from '@/screens/routes';
import { loadable, useLoaded } from '@/utils/loadable';

type Screen<Name extends keyof Routes> = ComponentType<RouteProps<Name>> & {
  preload?: () => Promise<unknown>;
};

function lazyScreen<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
): ComponentType<Props> & { preload: () => Promise<unknown> } {
  const source = loadable(async () => ({ View: await load() }));
  function LazyScreen(props: Props): ReactElement | undefined {
    const loaded = useLoaded(source);
    return loaded && <loaded.View {...props} />;
  }
  return Object.assign(LazyScreen, { preload: source.load });
}

export const SCREENS: { readonly [Name in keyof Routes]: Screen<Name> } = {
  Garden: GardenScreen,
  PlayTent: lazyScreen(async () => (await import('@/screens/play-tent/PlayTentScreen')).PlayTentScreen),
  Game: lazyScreen(async () => (await import('@/screens/game/GameScreen')).GameScreen),
};

/** One touch from the Garden, or two for a game, so they are loaded before that touch comes. */
const NEAR_THE_GARDEN: readonly (keyof Routes)[] = ['PlayTent', 'Game'];

export function preloadScreens(): void {
  for (const name of NEAR_THE_GARDEN) SCREENS[name].preload?.().catch(() => undefined);
}
