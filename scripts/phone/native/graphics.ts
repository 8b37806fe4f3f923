import type { CssMotion } from './cssMotion';
import { nativeModule } from './nativeModule';

/** Where the UI thread has left a view that has come to rest. */
export type SettledView = { readonly viewTag: number; readonly styleProps: object };

type Held = { value: unknown };

/** Worklets and Reanimated take their work and run none of it: a phone does that on another thread. */
export function animationModules(
  global: object,
  settled: SettledView[],
  css: CssMotion,
): Record<string, object> {
  const read = (held: { value: Held }): unknown => held.value.value;
  const worklets = nativeModule(
    {
      getStaticFeatureFlag: () => false,
      synchronizableGetDirty: read,
      synchronizableGetBlocking: read,
      synchronizableSetBlocking: (held: Held, value: unknown) => (held.value = value),
      runOnUISync: () => undefined,
    },
    (_name, [value]) => ({ value }),
  );
  const reanimated = nativeModule({
    // The flags that are on in a default build.
    getStaticFeatureFlag: (name: string) => /SYNCHRONIZABLE|SETTLED/.test(name),
    ...css.methods(),
    getSettledUpdates: () => settled.splice(0),
  });
  const installing = (globals: object): object => ({
    installTurboModule: () => Boolean(Object.assign(global, globals)),
  });
  return {
    WorkletsModule: installing({ __workletsModuleProxy: worklets }),
    ReanimatedModule: installing({ __reanimatedModuleProxy: reanimated }),
  };
}

export function skiaModule(global: object, installs: boolean): object {
  const skiaObject = (): object => nativeModule({ getAlphaf: () => 1 }, skiaObject);
  const api = {
    SkiaApi: nativeModule({ Path: skiaObject(), Shader: skiaObject() }, skiaObject),
    SkiaViewApi: nativeModule({}),
  };
  return { install: () => installs && Boolean(Object.assign(global, api)) };
}
