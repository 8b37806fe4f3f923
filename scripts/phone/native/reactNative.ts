import type { Size } from '../../../src/utils/geometry';
import { withConstants } from './nativeModule';

export type Platform = 'android' | 'ios';

export const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
export const DENSITY = 3;
const VERSION = { reactNativeVersion: { major: 0, minor: 86, patch: 3 }, isTesting: false };

type Reply<Value> = (value: Value) => void;

const switchedOff = (reply: Reply<boolean>): void => reply(false);

function androidModules({ width, height }: Size): Record<string, object> {
  const pixels = { width: width * DENSITY, height: height * DENSITY, scale: DENSITY, fontScale: 1 };
  return {
    PlatformConstants: withConstants({ ...VERSION, Version: 36, uiMode: 'normal' }),
    DeviceInfo: withConstants({ Dimensions: { windowPhysicalPixels: pixels, screenPhysicalPixels: pixels } }),
    SourceCode: withConstants({ scriptURL: 'assets://index.android.bundle' }),
    AccessibilityInfo: { isReduceMotionEnabled: switchedOff, isTouchExplorationEnabled: switchedOff },
    IntentAndroid: { getInitialURL: async () => null },
    DeviceEventManager: {},
    SoundManager: {},
  };
}

function iosModules(screen: Size): Record<string, object> {
  const window = { ...screen, scale: DENSITY, fontScale: 1 };
  return {
    PlatformConstants: withConstants({ ...VERSION, osVersion: '26.0', interfaceIdiom: 'phone' }),
    DeviceInfo: withConstants({ Dimensions: { window, screen: window } }),
    SourceCode: withConstants({ scriptURL: 'file:///App.app/main.jsbundle' }),
    AccessibilityManager: { getCurrentReduceMotionState: switchedOff, getCurrentVoiceOverState: switchedOff },
    LinkingManager: { getInitialURL: async () => null },
  };
}

/** React Native's own modules. An unlisted one is missing, as on a phone that lacks it. */
export function coreModules(
  platform: Platform,
  screen: Size,
  onError: Reply<unknown>,
): Record<string, object> {
  return {
    ...(platform === 'android' ? androidModules(screen) : iosModules(screen)),
    AppState: withConstants({ initialAppState: 'active' }),
    Appearance: { getColorScheme: () => 'light' },
    BlobModule: withConstants({}),
    I18nManager: withConstants({ isRTL: false }),
    StatusBarManager: withConstants({ HEIGHT: 0 }),
    ExceptionsManager: { reportException: ({ message }: { message: string }) => onError(message) },
    NativeMicrotasksCxx: {
      queueMicrotask: (run: () => void) => void Promise.resolve().then(run).catch(onError),
    },
    NativeReactNativeFeatureFlagsCxx: {},
    NativeIdleCallbacksCxx: {},
    [platform === 'ios' ? 'NativeAnimatedTurboModule' : 'NativeAnimatedModule']: {},
    ImageLoader: {},
    KeyboardObserver: {},
    Networking: {},
    WebSocketModule: {},
    Clipboard: {},
    ToastAndroid: withConstants({}),
  };
}

/** Storage, the network's state, the safe area, screens and SVG. */
export function communityModules(screen: Size, records: Map<string, string>): Record<string, object> {
  const later = (reply: () => void): void => void Promise.resolve().then(reply);
  return {
    RNCAsyncStorage: {
      multiGet: (keys: string[], reply: (error: null, found: unknown) => void) =>
        later(() =>
          reply(
            null,
            Array.from(keys, (key) => [key, records.get(key) ?? null]),
          ),
        ),
      multiSet(pairs: [string, string][], reply: Reply<null>) {
        for (const [key, value] of pairs) records.set(key, value);
        later(() => reply(null));
      },
      multiRemove(keys: string[], reply: Reply<null>) {
        for (const key of keys) records.delete(key);
        later(() => reply(null));
      },
    },
    RNCNetInfo: {
      getCurrentState: async () => ({
        type: 'wifi',
        isConnected: true,
        details: { isConnectionExpensive: false },
      }),
    },
    RNCSafeAreaContext: withConstants({
      initialWindowMetrics: { insets: NO_INSETS, frame: { x: 0, y: 0, ...screen } },
    }),
    RNSModule: {},
    RNSVGRenderableModule: {},
    RNSVGSvgViewModule: {},
  };
}
