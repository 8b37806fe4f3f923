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
  TimesUp: lazyScreen(async () => (await import('@/screens/times-up/TimesUpScreen')).TimesUpScreen),
  Gate: lazyScreen(async () => (await import('@/screens/parent-gate/GateScreen')).GateScreen),
  Grant: lazyScreen(async () => (await import('@/screens/grant/GrantScreen')).GrantScreen),
  Settings: lazyScreen(async () => (await import('@/screens/settings/SettingsScreen')).SettingsScreen),
  Downloads: lazyScreen(async () => (await import('@/screens/downloads/DownloadsScreen')).DownloadsScreen),
  About: lazyScreen(async () => (await import('@/screens/about/AboutScreen')).AboutScreen),
  StoryTree: lazyScreen(async () => (await import('@/screens/story-tree/StoryTreeScreen')).StoryTreeScreen),
  Book: lazyScreen(async () => (await import('@/screens/book/BookScreen')).BookScreen),
  PictureHouse: lazyScreen(
    async () => (await import('@/screens/picture-house/PictureHouseScreen')).PictureHouseScreen,
  ),
  Cinema: lazyScreen(async () => (await import('@/screens/cinema/CinemaScreen')).CinemaScreen),
  Video: lazyScreen(async () => (await import('@/screens/video/VideoScreen')).VideoScreen),
  Window: lazyScreen(async () => (await import('@/screens/window/WindowScreen')).WindowScreen),
  Sleep: lazyScreen(async () => (await import('@/screens/sleep/SleepScreen')).SleepScreen),
};

/** One touch from the Garden, or two for a game, so they are loaded before that touch comes. */
const NEAR_THE_GARDEN: readonly (keyof Routes)[] = ['PlayTent', 'Game', 'StoryTree', 'PictureHouse'];

/** A browser may be offline by the time the day's play ends. */
const AT_THE_LIMIT: readonly (keyof Routes)[] = ['TimesUp', 'Gate', 'Grant', 'Settings'];

/** What was downloaded must play in a browser that has since gone offline. */
export const FOR_DOWNLOADS: readonly (keyof Routes)[] = ['Cinema', 'Video', 'Window', 'Downloads'];

export function preloadScreens(
  names: readonly (keyof Routes)[] = [...NEAR_THE_GARDEN, ...AT_THE_LIMIT],
): void {
  for (const name of names) SCREENS[name].preload?.().catch(() => undefined);
}
