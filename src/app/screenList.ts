import type { ComponentType } from 'react';

import { AboutScreen } from '@/screens/about/AboutScreen';
import { BookScreen } from '@/screens/book/BookScreen';
import { CinemaScreen } from '@/screens/cinema/CinemaScreen';
import { DownloadsScreen } from '@/screens/downloads/DownloadsScreen';
import { GameScreen } from '@/screens/game/GameScreen';
import { GardenScreen } from '@/screens/garden/GardenScreen';
import { GrantScreen } from '@/screens/grant/GrantScreen';
import { GateScreen } from '@/screens/parent-gate/GateScreen';
import { PictureHouseScreen } from '@/screens/picture-house/PictureHouseScreen';
import { PlayTentScreen } from '@/screens/play-tent/PlayTentScreen';
import type { RouteProps, Routes } from '@/screens/routes';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { SleepScreen } from '@/screens/sleep/SleepScreen';
import { StoryTreeScreen } from '@/screens/story-tree/StoryTreeScreen';
import { TimesUpScreen } from '@/screens/times-up/TimesUpScreen';
import { VideoScreen } from '@/screens/video/VideoScreen';
import { WindowScreen } from '@/screens/window/WindowScreen';

/** Functions, so that a screen's code runs when it is first opened: every import is lazy. */
export const SCREENS: { readonly [Name in keyof Routes]: () => ComponentType<RouteProps<Name>> } = {
  Garden: () => GardenScreen,
  PlayTent: () => PlayTentScreen,
  Game: () => GameScreen,
  TimesUp: () => TimesUpScreen,
  Gate: () => GateScreen,
  Grant: () => GrantScreen,
  Settings: () => SettingsScreen,
  Downloads: () => DownloadsScreen,
  About: () => AboutScreen,
  StoryTree: () => StoryTreeScreen,
  Book: () => BookScreen,
  PictureHouse: () => PictureHouseScreen,
  Cinema: () => CinemaScreen,
  Video: () => VideoScreen,
  Window: () => WindowScreen,
  Sleep: () => SleepScreen,
};
