import type { NativeView } from './viewTree';

type Transform = NativeView['props']['transform'];
type Transitions = { readonly transform?: { readonly value: readonly [Transform, Transform] } };

/** What Reanimated's CSS engine has been asked to do, by each view's tag. */
export class CssMotion {
  readonly playing = new Set<number>();
  readonly easedTo = new Map<number, Transform>();
  onEase?: (tag: number, from: Transform) => void;

  /** The engine's side of Reanimated's native module. */
  methods(): object {
    return {
      applyCSSAnimations: ({ tag }: NativeView) => this.playing.add(tag),
      unregisterCSSAnimations: (tag: number) => this.playing.delete(tag),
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
