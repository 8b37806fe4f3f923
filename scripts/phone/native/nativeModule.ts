type Listener = (...args: unknown[]) => void;

/** A module whose unlisted methods do nothing, or give what `answer` gives. */
export function nativeModule<Methods extends object>(
  methods: Methods,
  answer: (name: string, args: unknown[]) => unknown = (name) =>
    name.endsWith('Async') ? Promise.resolve() : undefined,
): Methods {
  return new Proxy(methods, {
    get(target, name) {
      const listed = name in target || typeof name === 'symbol' || name === 'then' || name === '$$typeof';
      return listed ? Reflect.get(target, name) : (...args: unknown[]) => answer(name, args);
    },
  });
}

export function withConstants(constants: object, methods: object = {}): object {
  return { ...constants, getConstants: () => constants, ...methods };
}

/** The base of Expo's modules and shared objects. */
export class ExpoEmitter {
  readonly #listeners = new Map<string, Set<Listener>>();

  addListener = (event: string, listener: Listener): { remove: () => void } => {
    this.#listeners.set(event, (this.#listeners.get(event) ?? new Set()).add(listener));
    return { remove: () => this.removeListener(event, listener) };
  };
  removeListener = (event: string, listener: Listener): void =>
    void this.#listeners.get(event)?.delete(listener);
  removeAllListeners = (event: string): void => void this.#listeners.delete(event);
  listenerCount = (event: string): number => this.#listeners.get(event)?.size ?? 0;
  emit = (event: string, ...args: unknown[]): void =>
    [...(this.#listeners.get(event) ?? [])].forEach((listener) => listener(...args));
}

export class SharedObject extends ExpoEmitter {
  release(): void {}
}

/** For a native class that the app loads and never uses. Each is its own, since libraries add to their prototypes. */
export function unusedClass(): typeof SharedObject {
  return class extends SharedObject {};
}
