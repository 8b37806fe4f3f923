import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Illustration } from '@/books/book';
import { compose } from '@/books/compose';
import { Picture } from '@/components/Picture';
import type { Box, Size } from '@/utils/geometry';

type IllustratedProps = Size & { readonly image: Illustration; readonly frame: Box };

/** Fills its parent, which is of this size. */
export const Illustrated = memo(function Illustrated({
  image,
  frame,
  ...size
}: IllustratedProps): ReactElement {
  if (typeof image === 'function') return <Picture source={compose(image(), frame, size)} />;
  // A downloaded picture may be of any shape. It shows whole, over a pale enlargement of itself.
  return (
    <>
      <View style={styles.pale}>
        <Picture source={image} fit="cover" />
      </View>
      <Picture source={image} />
    </>
  );
});

const styles = StyleSheet.create({ pale: { ...StyleSheet.absoluteFill, opacity: 0.25 } });
