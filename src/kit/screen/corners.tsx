import type { ReactElement } from 'react';

import { settings, useSoundOn } from '../stores/settings';
import { IconControl } from './IconControl';
import { useStage } from './stage';
import { useCornerStrings } from './strings';

export function BackCorner({ onBack }: { readonly onBack: () => void }): ReactElement {
  const { leftCorner } = useStage();
  const t = useCornerStrings();
  return <IconControl box={leftCorner} icon="arrow-back" label={t('back')} testID="back" onTap={onBack} />;
}

export function SoundCorner(): ReactElement {
  const { rightCorner } = useStage();
  const soundOn = useSoundOn();
  const t = useCornerStrings();
  return (
    <IconControl
      box={rightCorner}
      icon={soundOn ? 'volume-high' : 'volume-mute'}
      label={t(soundOn ? 'soundOff' : 'soundOn')}
      testID="sound"
      onTap={() => settings.save((state) => ({ soundOn: !state.soundOn }))}
    />
  );
}
