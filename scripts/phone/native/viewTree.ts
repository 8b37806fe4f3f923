import type { Box, Size } from '../../../src/utils/geometry';
import { cpuMs } from '../cpuMs';
import { nativeModule } from './nativeModule';

type Length = number | string | undefined;

type ViewProps = Readonly<Record<string, unknown>> & {
  readonly testID?: string;
  readonly source?: readonly { readonly uri: string }[];
  readonly transform?: readonly { translateX?: number; translateY?: number }[];
} & Partial<Record<'left' | 'top' | 'width' | 'height', Length>>;

export type NativeView = {
  readonly tag: number;
  readonly name: string;
  readonly props: ViewProps;
  readonly children: NativeView[];
  /** React's own handle, which an event is sent to. */
  readonly fiber: unknown;
};

/** Into one list, since the app would be timed while this code's garbage is collected. */
function withDescendants(views: readonly NativeView[], found: NativeView[] = []): NativeView[] {
  for (const view of views) {
    found.push(view);
    withDescendants(view.children, found);
  }
  return found;
}

function points(length: Length, whole: number): number | undefined {
  return typeof length === 'string' ? (parseFloat(length) / 100) * whole : (length ?? undefined);
}

/** Stands in for Fabric. It places absolute views, and shares a row out evenly. Any other view fills its parent. */
export class ViewTree {
  created = 0;
  commits = 0;
  /** Processor time spent placing views, which on a phone is not the script's work. */
  layoutMs = 0;
  /** The address of every picture that has been shown. */
  readonly pictures = new Set<string>();
  sendEvent: (fiber: unknown, type: string, event: object) => void = () => undefined;
  private roots: NativeView[] = [];
  private unsized: NativeView[] = [];
  private boxes: Map<number, Box> | undefined;

  constructor(private readonly screen: Size) {}

  all(): NativeView[] {
    return withDescendants(this.roots);
  }

  /** The views of the screen on top of the stack. */
  showing(): NativeView[] {
    const top = this.all().findLast(({ name }) => name === 'RNSScreen');
    return withDescendants(top ? [top] : this.roots);
  }

  /** The new views that wait to be told their size. */
  takeUnsized(): NativeView[] {
    return this.unsized.splice(0);
  }

  boxOf(tag: number): Box {
    const whole = { x: 0, y: 0, ...this.screen };
    if (!this.boxes) {
      const began = cpuMs();
      this.boxes = new Map();
      for (const root of this.roots) this.place(root, whole);
      this.layoutMs += cpuMs() - began;
    }
    return this.boxes.get(tag) ?? whole;
  }

  private place({ tag, props, children }: NativeView, parent: Box): void {
    const shift = (axis: 'translateX' | 'translateY'): number =>
      (props.transform ?? []).reduce((sum, step) => sum + (step[axis] ?? 0), 0);
    const box = {
      x: parent.x + (points(props.left, parent.width) ?? 0) + shift('translateX'),
      y: parent.y + (points(props.top, parent.height) ?? 0) + shift('translateY'),
      width: points(props.width, parent.width) ?? parent.width,
      height: points(props.height, parent.height) ?? parent.height,
    };
    this.boxes?.set(tag, box);
    const width = box.width / children.length;
    children.forEach((child, index) => {
      const inRow = props.flexDirection === 'row' && child.props.position !== 'absolute';
      this.place(child, inRow ? { ...box, x: box.x + index * width, width } : box);
    });
  }

  private notePicture(props?: ViewProps | null): void {
    const uri = props?.source?.[0]?.uri;
    if (uri) this.pictures.add(uri);
  }

  /** `nativeFabricUIManager`, as React's renderer calls it. */
  uiManager(): object {
    const clone = (view: NativeView, children: NativeView[], changes?: ViewProps): NativeView => {
      this.notePicture(changes);
      return {
        ...view,
        children: [...children],
        props: changes ? { ...view.props, ...changes } : view.props,
      };
    };
    return nativeModule({
      createNode: (tag: number, name: string, _root: number, props: ViewProps | null, fiber: unknown) => {
        this.created++;
        this.notePicture(props);
        const view = { tag, name, props: props ?? {}, children: [], fiber, REANIMATED_MAGIC_KEY: true };
        if (props?.onLayout || name === 'RNCSafeAreaProvider') this.unsized.push(view);
        return view;
      },
      cloneNodeWithNewChildren: (view: NativeView, children: NativeView[] = []) => clone(view, children),
      cloneNodeWithNewProps: (view: NativeView, changes: ViewProps) => clone(view, view.children, changes),
      cloneNodeWithNewChildrenAndProps: (view: NativeView, changes: ViewProps) => clone(view, [], changes),
      appendChild: (parent: NativeView, child: NativeView) => parent.children.push(child),
      createChildSet: () => [],
      appendChildToSet: (set: NativeView[], child: NativeView) => set.push(child),
      completeRoot: (_root: number, roots: NativeView[]) => {
        this.commits++;
        this.roots = roots;
        this.boxes = undefined;
      },
      registerEventHandler: (handler: ViewTree['sendEvent']) => (this.sendEvent = handler),
      unstable_DiscreteEventPriority: 0,
      unstable_DefaultEventPriority: 1,
      unstable_ContinuousEventPriority: 2,
      unstable_IdleEventPriority: 3,
      unstable_getCurrentEventPriority: () => 1,
    });
  }

  /** The module behind a view's `getBoundingClientRect` and `measure`. */
  measuring(): object {
    return {
      linkRootNode: () => ({ tag: 0 }),
      isConnected: () => true,
      getChildNodes: () => [],
      getBoundingClientRect: ({ tag }: NativeView) => Object.values(this.boxOf(tag)),
      measure: ({ tag }: NativeView, reply: (...numbers: number[]) => void) => {
        const { x, y, width, height } = this.boxOf(tag);
        reply(0, 0, width, height, x, y);
      },
    };
  }
}
