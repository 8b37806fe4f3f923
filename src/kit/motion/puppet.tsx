import { createContext, type ReactElement, type ReactNode, type Ref, use, useMemo } from 'react';
import { type StyleProp, StyleSheet, type View, type ViewStyle } from 'react-native';

import { Drawing } from '@/components/Drawing';
import { PlainView } from '@/components/PlainView';
import type { Art } from '@/utils/art';
import { type Box, fitInside, placeAt, type Point } from '@/utils/geometry';

import { Moving, type MovingProps } from './Moving';

export type Space = { readonly bounds: Box; readonly unit: number };

export const PuppetSpace = createContext<Space>({ bounds: { x: 0, y: 0, width: 1, height: 1 }, unit: 1 });

export function toPoints({ x, y }: Point, { bounds, unit }: Space): Point {
  return { x: (x - bounds.x) * unit, y: (y - bounds.y) * unit };
}

export function boxInPoints(box: Box, space: Space): Box {
  const { x, y } = toPoints(box, space);
  return { x, y, width: box.width * space.unit, height: box.height * space.unit };
}

type PuppetProps = {
  /** Where it stands. It is made as large as fits, centred. */
  readonly box: Box;
  /** The part of the drawings' own space that `box` shows. Parts may reach outside it. */
  readonly bounds: Box;
  readonly ref?: Ref<View>;
  readonly style?: StyleProp<ViewStyle>;
  readonly children: ReactNode;
};

/** A jointed drawing: `Part`s and `Joint`s inside it are all measured in the drawings' own units. */
export function Puppet({ box, bounds, ref, style, children }: PuppetProps): ReactElement {
  const fitted = fitInside(bounds, box);
  const unit = fitted.width / bounds.width;
  const space = useMemo(() => ({ bounds, unit }), [bounds, unit]);
  return (
    <PlainView ref={ref} style={[placeAt(fitted), styles.untouchable, style]}>
      <PuppetSpace value={space}>{children}</PuppetSpace>
    </PlainView>
  );
}

/** Draws the art where its own bounds put it. */
export function Part({ art, testID }: { readonly art: Art; readonly testID?: string }): ReactElement {
  return <Drawing art={art} testID={testID} box={boxInPoints(art.box, use(PuppetSpace))} />;
}

export function Joint({ pivot, ...motion }: Omit<MovingProps, 'box' | 'unit'>): ReactElement {
  const space = use(PuppetSpace);
  return <Moving {...motion} unit={space.unit} pivot={pivot && toPoints(pivot, space)} />;
}

const styles = StyleSheet.create({ untouchable: { pointerEvents: 'none' } });
