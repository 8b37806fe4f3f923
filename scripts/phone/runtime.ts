import vm from 'node:vm';

import type { Size } from '../../src/utils/geometry';
import { Clock } from './native/clock';
import { CssMotion } from './native/cssMotion';
import { type DeviceState, expoGlobal } from './native/expo';
import { type Disk, fetchModule, fileSystemModule, type Host } from './native/files';
import { animationModules, type SettledView, skiaModule } from './native/graphics';
import { audioModule, MediaLog, videoModule } from './native/media';
import { nativeModule } from './native/nativeModule';
import { communityModules, coreModules, type Platform } from './native/reactNative';
import { ViewTree } from './native/viewTree';

export type PhoneOptions = {
  readonly platform: Platform;
  readonly screen?: Size;
  readonly languageTag?: string;
  readonly startsAt?: Date;
  readonly host?: Host;
  readonly skiaInstalls?: boolean;
  /** Pass another phone's, to start the app again on what it stored. */
  readonly records?: Map<string, string>;
  readonly disk?: Disk;
};

type AppGlobal = typeof globalThis & {
  readonly RN$AppRegistry: { runApplication: (name: string, parameters: object) => void };
  readonly __rctDeviceEventEmitter: { emit: (event: string, payload: unknown) => void };
};

/** Levels below this are not warnings or errors. */
const WARNING_LEVEL = 2;

/** The root gesture's worklets run on the script thread here, where Reanimated warns of this call. */
const UI_THREAD_ONLY = 'setGestureState';

/** A script engine with stand-ins for all that is native on a phone. */
export class Runtime {
  readonly errors: string[] = [];
  readonly clock = new Clock((error) => this.report(error));
  readonly media = new MediaLog();
  readonly device: DeviceState = { splashShowing: true, keptAwakeBy: new Set() };
  readonly settledViews: SettledView[] = [];
  readonly motion = new CssMotion();
  readonly views: ViewTree;
  readonly records: Map<string, string>;
  readonly disk: Disk;
  /** The tag of the root gesture, which every finger is reported to. */
  rootGesture = 0;
  protected readonly global = vm.createContext(vm.constants.DONT_CONTEXTIFY) as AppGlobal;

  constructor(readonly options: PhoneOptions) {
    const { platform, screen = { width: 800, height: 360 }, languageTag = 'en-GB' } = options;
    const { startsAt = new Date(2027, 3, 14, 10), host = () => undefined, skiaInstalls = true } = options;
    const { global, clock, media } = this;
    this.views = new ViewTree(screen);
    this.records = options.records ?? new Map();
    this.disk = options.disk ?? new Map();
    const toAppBytes = (bytes: Buffer): Uint8Array => new global.Uint8Array(bytes);

    const modules = Object.entries({
      ...coreModules(platform, screen, (error) => this.report(error)),
      ...communityModules(screen, this.records),
      ...animationModules(global, this.settledViews, this.motion),
      NativeDOMCxx: this.views.measuring(),
      RNSkiaModule: skiaModule(global, skiaInstalls),
      RNGestureHandlerModule: {
        install: () => true,
        createGestureHandler: (kind: string, tag: number) => {
          if (kind === 'ManualGestureHandler') this.rootGesture = tag;
        },
      },
    });
    const nativeModuleProxy = Object.fromEntries(modules.map(([name, own]) => [name, nativeModule(own)]));

    // What Hermes lacks, so that a use of it fails here too.
    vm.runInContext(
      'delete globalThis.console; delete globalThis.WebAssembly; delete Array.prototype.toSorted',
      global,
    );
    global.Date = new Proxy(global.Date, {
      construct: (date, args, subclass) =>
        Reflect.construct(date, args.length ? args : [date.now()], subclass),
    });
    global.Date.now = () => startsAt.getTime() + clock.now;
    Object.assign(global, clock.globals(), {
      window: global,
      TextEncoder,
      atob,
      btoa: (text: string) => Buffer.from(text, 'latin1').toString('base64'),
      nativeLoggingHook: (message: string, level: number) =>
        level >= WARNING_LEVEL && !message.includes(UI_THREAD_ONLY) && this.report(message),
      nativeModuleProxy,
      nativeFabricUIManager: this.views.uiManager(),
      __turboModuleProxy: (name: string) => nativeModuleProxy[name] ?? null,
      __nativeComponentRegistry__hasComponent: () => true,
      RN$Bridgeless: true,
      RN$registerCallableModule: () => undefined,
      RN$LegacyInterop_UIManager_getConstants: () => ({}),
      RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
      RN$LegacyInterop_UIManager_getDefaultEventTypes: () => ({}),
      expo: expoGlobal(this.device, languageTag, {
        ExpoAudio: audioModule(clock, media),
        ExpoVideo: videoModule(clock, media, (uri) => this.disk.has(uri)),
        FileSystem: fileSystemModule(this.disk, host, toAppBytes),
        ExpoFetchModule: fetchModule(host, toAppBytes),
      }),
    });
  }

  private report(error: unknown): void {
    this.errors.push(String((error as Error | undefined)?.stack ?? error).slice(0, 1000));
  }

  start(bundle: vm.Script): void {
    bundle.runInContext(this.global);
    this.global.RN$AppRegistry.runApplication('main', { rootTag: 1, initialProps: {}, fabric: true });
  }

  protected emit(event: string, payload: unknown): void {
    this.global.__rctDeviceEventEmitter.emit(event, payload);
  }
}
