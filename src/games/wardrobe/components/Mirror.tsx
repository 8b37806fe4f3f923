import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CrossFade, atOrigin, type Box, boxAround, centreOf, Joint, Part, placeAt, Puppet } from '@/kit';

import { MIRROR_VIEWS, VIEW_BOUNDS } from '../art/mirrorViews';
import { archOf, glassOf } from '../layout';
import type { Item } from '../rules';

const CHANGE_MS = 900;

type MirrorProps = { readonly box: Box; readonly clothes: Item<'clothes'> };

/** Shows where the clothes belong. */
export function Mirror({ box, clothes }: MirrorProps): ReactElement {
  const glass = glassOf(box);
  const arch = archOf(box) - (glass.x - box.x);
  const view = boxAround(
    centreOf(atOrigin(glass)),
    (glass.height * VIEW_BOUNDS.width) / VIEW_BOUNDS.height,
    glass.height,
  );
  return (
    <View style={[placeAt(glass), styles.glass, { borderTopLeftRadius: arch, borderTopRightRadius: arch }]}>
      <CrossFade value={clothes} ms={CHANGE_MS} opaque>
        {(item) => (
          <Puppet box={view} bounds={VIEW_BOUNDS}>
            <Part art={MIRROR_VIEWS[item].still} />
            <Joint testID={`mirror-${item}`} move={MIRROR_VIEWS[item].drift}>
              <Part art={MIRROR_VIEWS[item].drifting} />
            </Joint>
          </Puppet>
        )}
      </CrossFade>
    </View>
  );
}

const styles = StyleSheet.create({ glass: { overflow: 'hidden', borderRadius: 8, pointerEvents: 'none' } });
