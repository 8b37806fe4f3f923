import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Drawing } from '@/components/Drawing';
import { Photo } from '@/components/Photo';
import { Tile } from '@/components/Tile';
import { layOutGame } from '@/kit/game/gameLayout';
import { MoreArrow } from '@/kit/game/MoreArrow';
import { usePages } from '@/kit/game/usePages';
import { Companions } from '@/kit/guides/Companions';
import { useStage } from '@/kit/screen/stage';
import { useCurrentLanguage } from '@/kit/stores/settings';
import { Tappable } from '@/kit/touch/Tappable';
import { type ReadyItem, titleOf, usePlayable } from '@/services/content/ready';
import { type Box, boxAround, placeAt } from '@/utils/geometry';

import { useGo } from '../routes';
import { PLAY_BADGE } from './art';
import { EmptyCinema } from './EmptyCinema';
import { FILMS_PER_PAGE, layOutFilms } from './layout';
import { RoomScreen } from './RoomScreen';

function Film({ film, box }: { readonly film: ReadyItem; readonly box: Box }): ReactElement {
  const go = useGo();
  const thumb = usePlayable(film)?.thumb;
  const title = titleOf(film, useCurrentLanguage());
  const still = (well: Box): ReactElement => {
    const badge = well.height * 0.3;
    const corner = { x: well.width - badge * 0.7, y: well.height - badge * 0.7 };
    return (
      <View style={{ ...placeAt(well), borderRadius: box.height * 0.17, overflow: 'hidden' }}>
        {thumb !== undefined && <Photo source={{ uri: thumb }} box={well} fit="cover" />}
        <Drawing art={PLAY_BADGE} box={boxAround(corner, badge)} />
      </View>
    );
  };
  return (
    <Tappable
      box={box}
      label={title}
      testID={`video-${film.id}`}
      onTap={() => go.open('Video', { id: film.id })}
    >
      {(pressed) => (
        <Tile size={box} family="blue" pressed={pressed}>
          {still}
        </Tile>
      )}
    </Tappable>
  );
}

function Films({ films }: { readonly films: readonly ReadyItem[] }): ReactElement {
  const stage = useStage();
  const { shown, count, turn } = usePages(films, FILMS_PER_PAGE);
  const boxes = layOutFilms(stage, shown.length);
  return (
    <>
      {shown.map((film, place) => boxes[place] && <Film key={film.id} film={film} box={boxes[place]} />)}
      <Companions box={layOutGame(stage).guides} />
      {count > 1 && <MoreArrow onTap={turn} />}
    </>
  );
}

export function CinemaScreen(): ReactElement {
  return (
    <RoomScreen name="cinema" kind="video" whileEmpty={<EmptyCinema />}>
      {(films) => <Films films={films} />}
    </RoomScreen>
  );
}
