import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';

import { COLORS } from '@/constants/colors';
import { TIMING } from '@/constants/timing';
import type { Routes } from '@/screens/routes';

import { navigator, startingScreens } from './navigation';
import { SCREENS } from './screenList';
import { ScreenScope } from './ScreenScope';

const Stack = createNativeStackNavigator<Routes>();

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: COLORS.ground } };

const OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  gestureEnabled: false,
  animation: 'fade',
  animationDuration: TIMING.screenFade,
  autoHideHomeIndicator: true,
  // In landscape, Android's Home and Back buttons lie under a child's thumb. A swipe from the edge shows them.
  navigationBarHidden: true,
};

/** No cream shows while Time's Up loads or takes a screen's place. */
const AT_NIGHT: NativeStackNavigationOptions = {
  animation: 'none',
  contentStyle: { backgroundColor: COLORS.night },
};

/** It has no linking, so no address or browser history leads to any screen. */
export function Navigator({ onReady }: { readonly onReady: () => void }): ReactElement {
  return (
    <NavigationContainer
      ref={navigator}
      initialState={startingScreens()}
      theme={THEME}
      documentTitle={{ enabled: false }}
      onReady={onReady}
    >
      <Stack.Navigator
        screenOptions={OPTIONS}
        screenLayout={({ children }) => <ScreenScope>{children}</ScreenScope>}
      >
        {Object.entries(SCREENS).map(([name, screen]) => (
          <Stack.Screen
            key={name}
            name={name as keyof Routes}
            getComponent={screen as () => ComponentType}
            options={name === 'TimesUp' ? AT_NIGHT : undefined}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
