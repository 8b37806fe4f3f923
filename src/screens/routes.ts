import {
  CommonActions,
  type NavigationAction,
  type NavigationState,
  StackActions,
  useNavigation,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useMemo } from 'react';

import type { DayEnd } from '@/services/screen-time/dayEnd';

export type Routes = {
  Garden: undefined;
  PlayTent: undefined;
  Game: { id: string };
  /** Without a `DayEnd`, the day was already used up at launch. */
  TimesUp: DayEnd | undefined;
  Gate: { target: 'Settings' | 'Grant' };
  Grant: undefined;
  Settings: undefined;
  Downloads: undefined;
  About: undefined;
  StoryTree: undefined;
  Book: { id: string; downloaded: boolean };
  PictureHouse: undefined;
  Cinema: undefined;
  Video: { id: string };
  Window: undefined;
  Sleep: undefined;
};

/** Time on these is not counted, and they close when the parent's visit ends. */
export const PARENT_SCREENS: readonly (keyof Routes)[] = ['Gate', 'Grant', 'Settings', 'Downloads', 'About'];

export type RouteProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

type Destination = {
  [Name in keyof Routes]: Routes[Name] extends undefined ? [name: Name] : [name: Name, params: Routes[Name]];
}[keyof Routes];

export type Go = {
  readonly open: (...destination: Destination) => void;
  readonly replace: (...destination: Destination) => void;
  readonly back: () => void;
  /** Back to the Garden, from any depth. */
  readonly home: () => void;
  /** Closes every one of these screens at once, and leaves the others as they are. */
  readonly close: (names: readonly (keyof Routes)[]) => void;
};

export function closeScreens(names: readonly string[]): (state: NavigationState) => NavigationAction {
  return (state) => {
    const routes = state.routes.filter(({ name }) => !names.includes(name));
    return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
  };
}

/** Only the screen that is showing may navigate, so two doors touched at once open one. */
export function useGo(): Go {
  const navigation = useNavigation();
  return useMemo(() => {
    const dispatch = (action: Parameters<typeof navigation.dispatch>[0]): void => {
      if (navigation.isFocused()) navigation.dispatch(action);
    };
    return {
      open: (...[name, params]) => dispatch(StackActions.push(name, params)),
      replace: (...[name, params]) => dispatch(StackActions.replace(name, params)),
      back: () => dispatch(StackActions.pop()),
      home: () => dispatch(StackActions.popToTop()),
      close: (names) => dispatch(closeScreens(names)),
    };
  }, [navigation]);
}
