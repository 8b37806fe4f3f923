import type { NativeView } from './viewTree';

type Transform = NativeView['props']['transform'];
type Transitions = { readonly transform?: { readonly value: readonly [Transform, Transform] } };

/** What Reanimated's CSS engine has been asked to do, by each view's tag. */
export class CssMotion {
  readonly playing = new Set<number>();
  /** A phone shows this in place of React's own transform, until the transition is unregistered. */
  readonly easedTo = new Map<number, Transform>();
  /** The keyframes that are kept, by name. */
  readonly keyframes = new Set<string>();
  onEase?: (tag: number, from: Transform) => void;

  /** The engine's side of Reanimated's native module. */
  methods(): object {
    return {
      applyCSSAnimations: ({ tag }: NativeView) => this.playing.add(tag),
      unregisterCSSAnimations: (tag: number) => this.playing.delete(tag),
      registerCSSKeyframes: (name: string) => this.keyframes.add(name),
      unregisterCSSKeyframes: (name: string) => this.keyframes.delete(name),
      unregisterCSSTransition: (tag: number) => this.easedTo.delete(tag),
      markNodeAsRemovable: ({ tag }: NativeView) => this.playing.delete(tag),
      runCSSTransition: ({ tag }: NativeView, { transform }: Transitions) => {
        if (!transform) return;
        const [from, to] = transform.value;
        this.easedTo.set(tag, to);
        this.onEase?.(tag, from);
      },
    };
  }
}
