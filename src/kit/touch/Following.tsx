import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { type StyleProp, StyleSheet, type View, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';

import { PlainView } from '@/components/PlainView';
import { type Box, placeAt } from '@/utils/geometry';

import type { DragOffset } from './dragOffset';
import { OffsetAnimator } from './OffsetAnimator';

type FollowingProps = {
  readonly offset: DragOffset;
  /** Where it is at no offset. Left out, it fills its parent. */
  readonly box?: Box;
  /** Trails this far behind, so several on one offset make a trail. Under reduce motion nothing trails. */
  readonly lagMs?: number;
  readonly scale?: number;
  readonly testID?: string;
  readonly children: ReactNode;
};

/** A view that follows an offset on the UI thread. */
export function Following({
  offset,
  box,
  lagMs = 0,
  scale = 1,
  testID,
  children,
}: FollowingProps): ReactElement {
  const view = useRef<View>(null);
  const shared = useStore(offset.shared);
  const [followed, setFollowed] = useState<StyleProp<ViewStyle>>();
  const place = box ? placeAt(box) : StyleSheet.absoluteFill;
  return (
    <>
      <PlainView
        ref={view}
        testID={testID}
        collapsable={false}
        style={[place, styles.passive, followed ?? { transform: [{ scale }] }]}
      >
        {children}
      </PlainView>
      {shared && (
        <OffsetAnimator view={view} shared={shared} lagMs={lagMs} scale={scale} onStyle={setFollowed} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ passive: { pointerEvents: 'none' } });
