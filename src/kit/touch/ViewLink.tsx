import { type Ref, type RefObject, useImperativeHandle, useLayoutEffect } from 'react';
import type { StyleProp, View, ViewStyle } from 'react-native';

type ViewLinkProps = {
  /** A view that comes earlier in the tree, so that its ref is set by now. */
  readonly view: RefObject<View | null>;
  readonly ref?: Ref<View | null>;
  readonly style?: StyleProp<ViewStyle>;
  /** Hears the style that Reanimated would have rendered the view with. */
  readonly onStyle: (style: StyleProp<ViewStyle>) => void;
};

/**
 * Reanimated animates the view that its child's ref points to. Wrapping this, it takes up a view that is on show
 * already. So a view costs no more than a plain one until it first moves, and its children are never mounted again.
 */
export function ViewLink({ view, ref, style, onStyle }: ViewLinkProps): null {
  useImperativeHandle<View | null, View | null>(ref, () => view.current, [view]);
  useLayoutEffect(() => onStyle(style), [onStyle, style]);
  return null;
}
