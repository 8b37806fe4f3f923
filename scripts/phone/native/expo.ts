import { randomUUID } from 'node:crypto';

import { ExpoEmitter, nativeModule, SharedObject, unusedClass } from './nativeModule';

/** Loaded by the app, or by another that is measured beside it, with nothing to answer. */
const SILENT_MODULES = [
  'ExpoFontUtils',
  'ExpoScreenOrientation',
  'ExpoHaptics',
  'ExpoSpeech',
  'ExpoBarometer',
  'ExpoLightSensor',
  'ExponentAccelerometer',
  'ExponentDeviceMotion',
  'ExponentGyroscope',
  'ExponentMagnetometer',
  'ExponentMagnetometerUncalibrated',
  'ExponentPedometer',
];

export type DeviceState = { splashShowing: boolean; readonly keptAwakeBy: Set<string> };

/** The `expo` global, with these modules beside the small ones here. */
export function expoGlobal(device: DeviceState, languageTag: string, others: Record<string, object>): object {
  const modules: Record<string, object> = {
    ...Object.fromEntries(SILENT_MODULES.map((name) => [name, {}])),
    ExpoAsset: { downloadAsync: async (uri: string) => `file:///cache/${uri}` },
    ExponentConstants: { manifest: '{}', executionEnvironment: 'bare' },
    ExpoFontLoader: { getLoadedFonts: () => [] },
    ExpoImage: { Image: unusedClass() },
    ExpoLocalization: {
      getLocales: () => [{ languageTag }],
    },
    ExpoSplashScreen: { hide: () => (device.splashShowing = false) },
    ExpoKeepAwake: {
      activate: async (tag: string) => device.keptAwakeBy.add(tag),
      deactivate: async (tag: string) => device.keptAwakeBy.delete(tag),
    },
    ExpoUpdates: { isEnabled: false, manifestString: '{}', commitTime: null, initialContext: {} },
    ...others,
  };
  return {
    modules: Object.fromEntries(
      Object.entries(modules).map(([name, own]) => [
        name,
        nativeModule(Object.assign(new ExpoEmitter(), own)),
      ]),
    ),
    EventEmitter: ExpoEmitter,
    NativeModule: unusedClass(),
    SharedObject,
    SharedRef: unusedClass(),
    uuidv4: randomUUID,
    getViewConfig: () => ({ validAttributes: { source: true, player: true }, directEventTypes: {} }),
  };
}
