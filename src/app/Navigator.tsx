import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';

import { COLORS } from '@/constants/colors';
import type { Routes } from '@/screens/routes';

import { navigator } from './navigation';
import { SCREENS } from './screenList';
import { ScreenScope } from './ScreenScope';

const Stack = createNativeStackNavigator<Routes>();

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: COLORS.ground } };

const OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  gestureEnabled: false,
  animation: 'fade',
  animationDuration: 180,
  autoHideHomeIndicator: true,
};

/** It has no linking, so no address or browser history leads to any screen. */
export function Navigator({ onReady }: { readonly onReady: () => void }): ReactElement {
  return (
    <NavigationContainer ref={navigator} theme={THEME} documentTitle={{ enabled: false }} onReady={onReady}>
      <Stack.Navigator
        screenOptions={OPTIONS}
        screenLayout={({ children }) => <ScreenScope>{children}</ScreenScope>}
      >
        {Object.entries(SCREENS).map(([name, screen]) => (
          <Stack.Screen key={name} name={name as keyof Routes} component={screen as ComponentType} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
