import { centreOf, type Point } from '../../src/utils/geometry';
import { NO_INSETS } from './native/reactNative';
import type { NativeView } from './native/viewTree';
import { Runtime } from './runtime';

/** A handle, or a place on the screen. */
type Spot = string | Point;

/** Long enough for the guides to turn and look, so that a measured tap counts that work. */
const TAP_MS = 200;
const LAYOUT_ROUND_MS = 100;
/** Gesture-handler's numbers for a touch event and for a gesture that has begun. */
const TOUCH = { down: 1, move: 2, up: 3 } as const;
const BEGAN = 2;

/** A release bundle, used as a hand would use it. */
export class Phone extends Runtime {
  private readonly fingers = new Map<number, Point>();

  handles(prefix: string = ''): string[] {
    return this.views
      .showing()
      .flatMap(({ props: { testID } }) => (testID?.startsWith(prefix) ? [testID] : []));
  }

  view(name: string): NativeView {
    const view = this.views
      .showing()
      .find(({ props }) => props.testID === name || props.accessibilityLabel === name);
    if (!view)
      throw new Error([`${name} is not among ${this.handles().join(', ')}`, ...this.errors].join('\n'));
    return view;
  }

  locate(spot: Spot): Point {
    return typeof spot === 'string' ? centreOf(this.views.boxOf(this.view(spot).tag)) : spot;
  }

  /** Lets time pass, and tells new views their size as a phone does. */
  async wait(ms: number): Promise<void> {
    const first = Math.min(ms, LAYOUT_ROUND_MS);
    await this.clock.advance(first);
    const unsized = this.views.takeUnsized();
    for (const { tag, name, fiber } of unsized) {
      const frame = this.views.boxOf(tag);
      if (name === 'RNCSafeAreaProvider')
        this.views.sendEvent(fiber, 'topInsetsChange', { frame, insets: NO_INSETS });
      else this.views.sendEvent(fiber, 'topLayout', { layout: frame });
    }
    if (ms > first) await this.wait(ms - first);
  }

  finger(phase: keyof typeof TOUCH, spot: Spot, id: number = 0): void {
    const touch = (finger: number, { x, y }: Point): object => ({
      id: finger,
      x,
      y,
      absoluteX: x,
      absoluteY: y,
    });
    const at = this.locate(spot);
    this.fingers.set(id, at);
    const allTouches = [...this.fingers].map(([finger, point]) => touch(finger, point));
    if (phase === 'up') this.fingers.delete(id);
    this.emit('onGestureHandlerEvent', {
      handlerTag: this.rootGesture,
      state: BEGAN,
      eventType: TOUCH[phase],
      numberOfTouches: this.fingers.size,
      changedTouches: [touch(id, at)],
      allTouches,
    });
  }

  async tap(spot: Spot, heldMs: number = TAP_MS): Promise<void> {
    const at = this.locate(spot);
    this.finger('down', at);
    await this.wait(heldMs);
    this.finger('up', at);
  }

  /** Moves a finger that is down, a frame at a time. */
  async slide(to: Spot, frames: number): Promise<void> {
    const from = this.fingers.get(0) ?? this.locate(to);
    const end = this.locate(to);
    for (let frame = 1; frame <= frames; frame++) {
      const done = frame / frames;
      this.finger('move', { x: from.x + (end.x - from.x) * done, y: from.y + (end.y - from.y) * done });
      await this.wait(16);
    }
  }

  /** Presses one of React Native's own controls, such as a parent's button. */
  async press(name: string): Promise<void> {
    const { tag, fiber } = this.view(name);
    const { x, y } = this.locate(name);
    const touch = { target: tag, identifier: 0, pageX: x, pageY: y, timestamp: this.clock.now };
    this.views.sendEvent(fiber, 'topTouchStart', { ...touch, touches: [touch], changedTouches: [touch] });
    await this.wait(TAP_MS);
    this.views.sendEvent(fiber, 'topTouchEnd', { ...touch, touches: [], changedTouches: [touch] });
  }

  systemBack(): void {
    this.emit('hardwareBackPress', { timeStamp: this.clock.now });
  }

  reduceMotion(): void {
    this.emit(this.options.platform === 'android' ? 'reduceMotionDidChange' : 'reduceMotionChanged', true);
  }

  textOf(handle: string): string {
    const read = ({ props, children }: NativeView): string =>
      typeof props.text === 'string' ? props.text : children.map(read).join('');
    return read(this.view(handle));
  }
}
