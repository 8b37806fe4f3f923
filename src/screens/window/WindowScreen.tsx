import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Photo } from '@/components/Photo';
import { COLORS, FAMILIES } from '@/constants/colors';
import { RADIUS, SPACE } from '@/constants/sizes';
import { Pager } from '@/kit/pager/Pager';
import { IconControl } from '@/kit/screen/IconControl';
import { useShowing } from '@/kit/screen/showing';
import { useStage } from '@/kit/screen/stage';
import { useAudible } from '@/kit/sound/sound';
import { useDirector } from '@/kit/sound/useDirector';
import { useCurrentLanguage } from '@/kit/stores/settings';
import { type ReadyItem, titleOf, usePlayable } from '@/services/content/ready';
import { placeAt } from '@/utils/geometry';

import { RoomScreen } from '../cinema/RoomScreen';
import { EmptyWindow } from './EmptyWindow';
import { layOutWindow } from './layout';
import { useWindowStrings } from './strings';

const SLOW_TURN_MS = 900;

function Pane({ picture }: { readonly picture: ReadyItem }): ReactElement {
  const { frame, sill } = layOutWindow(useStage());
  const uri = usePlayable(picture)?.main;
  const title = titleOf(picture, useCurrentLanguage());
  return (
    <>
      <View accessible role="img" aria-label={title} style={[placeAt(frame), styles.frame]}>
        {uri !== undefined && <Photo source={{ uri }} fit="contain" />}
      </View>
      <View style={[placeAt(sill), styles.sill]} />
    </>
  );
}

function Gallery({ pictures }: { readonly pictures: readonly ReadyItem[] }): ReactElement {
  const t = useWindowStrings();
  const { replay } = layOutWindow(useStage());
  const { speak, stopSpeaking, speakNext } = useDirector();
  const [turn, setTurn] = useState({ to: 0 });
  const index = Math.min(turn.to, pictures.length - 1);
  const picture = pictures[index];
  const caption = usePlayable(picture)?.caption;
  const heard = [useShowing(), useAudible()].every(Boolean);

  useEffect(() => {
    // After the window's own name, when it has just opened.
    if (caption && heard) speakNext({ uri: caption });
  }, [caption, heard, turn, speakNext]);

  function turnTo(place: number): void {
    stopSpeaking();
    setTurn({ to: place % pictures.length });
  }

  return (
    <>
      <Pager
        pages={pictures}
        index={index}
        onTurn={turnTo}
        turnMs={SLOW_TURN_MS}
        testID={`picture-${picture?.id}`}
        renderPage={(page) => <Pane picture={page} />}
      />
      {caption ? (
        <IconControl
          box={replay}
          icon="refresh"
          label={t('replay')}
          testID="replay"
          ignoresSwipes
          onTap={() => speak({ uri: caption })}
        />
      ) : null}
    </>
  );
}

export function WindowScreen(): ReactElement {
  return (
    <RoomScreen name="window" kind="picture" whileEmpty={<EmptyWindow />}>
      {(pictures) => <Gallery pictures={pictures} />}
    </RoomScreen>
  );
}

const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    borderWidth: SPACE.s + SPACE.xs,
    borderColor: FAMILIES.purple.base,
    borderTopLeftRadius: RADIUS.card * 2,
    borderTopRightRadius: RADIUS.card * 2,
    backgroundColor: FAMILIES.purple.tint,
  },
  sill: {
    borderRadius: SPACE.m,
    borderBottomWidth: 5,
    borderColor: COLORS.lip,
    backgroundColor: COLORS.card,
  },
});
