import type { ReactElement, ReactNode } from 'react';

import { COLORS, FAMILIES, type Family } from '@/constants/colors';
import { atOrigin, type Box, inset, placeAt, type Size } from '@/utils/geometry';

import { lipShadow } from './lipShadow';
import { Picture, type PictureSource } from './Picture';
import { PlainView } from './PlainView';

type TileProps = {
  readonly size: Size;
  readonly family: Family;
  readonly picture?: PictureSource;
  readonly pressed?: boolean;
  readonly outlined?: boolean;
  /** Draws in the well, whose box it is given, in place of a picture. */
  readonly children?: (well: Box) => ReactNode;
};

/** A white card with a tinted well, whose face sinks onto its lip when pressed. It fills a touch area of this size. */
export function Tile({ size, family, picture, pressed, outlined, children }: TileProps): ReactElement {
  const side = Math.min(size.width, size.height);
  const lip = Math.round(side * 0.045);
  const card = inset(atOrigin({ width: size.width, height: size.height - lip }), side * 0.03, side * 0.01);
  const well = atOrigin(inset(card, side * 0.055));
  const { deep, tint } = FAMILIES[family];
  return (
    <PlainView
      style={{
        ...placeAt({ ...card, y: card.y + (pressed ? lip : 0) }),
        borderRadius: side * 0.23,
        borderWidth: side * 0.055,
        borderColor: outlined ? deep : COLORS.card,
        backgroundColor: tint,
        boxShadow: lipShadow(pressed ? 0 : lip, COLORS.lip),
      }}
    >
      {picture !== undefined && <Picture source={picture} box={inset(well, side * 0.07)} />}
      {children?.(well)}
    </PlainView>
  );
}
