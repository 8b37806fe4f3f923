import { type ReactElement, useMemo } from 'react';

import { atOrigin, type Box, centreOf, CrossFade, Drawing, type Size, Tappable, useDirector } from '@/kit';

import { mirrorArt } from '../art/mirror';
import type { OutingId } from '../outings';
import { useStrings } from '../strings';
import { Twinkle } from './Sparkles';

const CHANGE_MS = 900;

function Glass({
  id,
  size,
  testID,
}: {
  readonly id: OutingId;
  readonly size: Size;
  readonly testID?: string;
}): ReactElement {
  return <Drawing art={useMemo(() => mirrorArt(id, size), [id, size])} testID={testID} />;
}

type MirrorProps = {
  readonly box: Box;
  readonly outing: OutingId;
  readonly beckoning: boolean;
  readonly onTap: () => void;
};

export function Mirror({ box, outing, beckoning, onTap }: MirrorProps): ReactElement {
  const t = useStrings();
  const { effect } = useDirector();
  return (
    <Tappable box={box} label={t('mirror')} testID="mirror" onDown={() => effect('tap')} onTap={onTap}>
      <CrossFade value={outing} ms={CHANGE_MS} opaque>
        {(id) => <Glass id={id} size={box} testID={id === outing ? `mirror-${id}` : undefined} />}
      </CrossFade>
      {beckoning && <Twinkle at={centreOf(atOrigin(box))} width={box.width * 0.9} loop />}
    </Tappable>
  );
}
