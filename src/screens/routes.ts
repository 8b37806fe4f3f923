import { StackActions, useNavigation } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useMemo } from 'react';

export type Routes = {
  Garden: undefined;
  PlayTent: undefined;
  Game: { id: string };
};

export type RouteProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

type Destination = {
  [Name in keyof Routes]: Routes[Name] extends undefined ? [name: Name] : [name: Name, params: Routes[Name]];
}[keyof Routes];

export type Go = {
  readonly open: (...destination: Destination) => void;
  readonly replace: (...destination: Destination) => void;
  readonly back: () => void;
};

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
    };
  }, [navigation]);
}
