import { type ReactElement, useRef, useState } from 'react';

import { usePose } from '@/kit/guides/usePose';
import { CrossFade } from '@/kit/motion/CrossFade';
import type { Move } from '@/kit/motion/moves';
import { Joint, Part, Puppet } from '@/kit/motion/puppet';
import { useReduceMotion } from '@/kit/motion/reduceMotion';
import { useLater } from '@/kit/screen/useLater';
import { useDirector } from '@/kit/sound/useDirector';
import { Tappable } from '@/kit/touch/Tappable';
import { type Art, group } from '@/utils/art';
import { atOrigin } from '@/utils/geometry';
import { createDeck } from '@/utils/random';

import { bobiShadow, CURTAIN, CURTAIN_EDGE, partnerShadow, PAW_BADGE, PELMET, THEATRE } from './art';
import { WAITING_BOUNDS } from './layout';
import { cinemaLines } from './lines';
import { type Beat, BEAT_MS, type Partner, PARTNERS, type Place, PLAYS } from './shadowPlays';
import { useCinemaStrings } from './strings';
import { Waiting } from './Waiting';

const CURTAIN_MS = 800;
const CHANGE_MS = 240;
const CLAPPING_MS = 2400;

const CURTAINS: readonly (readonly [Art, number])[] = [
  [CURTAIN, CURTAIN_EDGE],
  [{ box: { ...CURTAIN.box, x: -1 }, markup: group('scale(-1 1)', CURTAIN.markup) }, -CURTAIN_EDGE],
];

/** The beat on the sheet, and the one that its actors come from. */
type Moment = { readonly partner: Partner; readonly beat: Beat; readonly before: Beat };

/** An actor is drawn where the beat ends, so that under reduce motion it simply fades in there. */
function arriving([fromX, fromUp]: Place, [x, up]: Place, arch: number = 0): Move {
  const start = { x: fromX - x, y: up - fromUp };
  return {
    frames: [start, { x: start.x / 2, y: start.y / 2 - arch }, {}],
    ms: BEAT_MS * 0.8,
    easing: 'linear',
  };
}

function drawMoment(moment: Moment | undefined): ReactElement | null {
  if (!moment) return null;
  const { partner, beat, before } = moment;
  return (
    <>
      <Joint testID="shadow-play" move={arriving(before.bobi, beat.bobi)}>
        <Part art={bobiShadow(beat.pose, beat.bobi)} />
      </Joint>
      <Joint testID={`shadow-with-${partner}`} move={arriving(before.partner, beat.partner, beat.arch)}>
        <Part art={partnerShadow(partner, beat.partner)} />
      </Joint>
    </>
  );
}

/** With no film to show, a touch on the curtain gives a short shadow play. Bobi acts it out as it goes. */
export function EmptyCinema(): ReactElement {
  const t = useCinemaStrings();
  const { speak, effect } = useDirector();
  const calm = useReduceMotion();
  const later = useLater();
  const [nextPartner] = useState(() => createDeck(PARTNERS, Math.random));
  const [moment, setMoment] = useState<Moment>();
  const [open, setOpen] = useState(false);
  const [clapping, clap] = usePose<'clap'>();
  const playing = useRef(false);

  function close(): void {
    setOpen(false);
    clap('clap', CLAPPING_MS);
    speak(cinemaLines.bravo);
    later.after(CURTAIN_MS, () => {
      setMoment(undefined);
      playing.current = false;
    });
  }

  function show(partner: Partner, index: number): void {
    const beat = PLAYS[partner][index];
    if (!beat) return close();
    setMoment({ partner, beat, before: PLAYS[partner][index - 1] ?? beat });
    if (beat.effect) effect(beat.effect);
    later.after(BEAT_MS, () => show(partner, index + 1));
  }

  function touch(): void {
    // A child who taps on should still see the play to its end.
    if (playing.current) return effect('tap');
    playing.current = true;
    const partner = nextPartner();
    effect('curtain');
    speak(cinemaLines[partner]);
    setOpen(true);
    show(partner, 0);
  }

  const curtain = calm ? { opacity: open ? 0 : 1 } : { scaleX: open ? 0.13 : 1 };
  return (
    <Waiting
      lines={[cinemaLines.empty, cinemaLines.curtain]}
      ela={clapping}
      bobi={open ? moment?.beat.pose : undefined}
    >
      {(box) => (
        <Tappable box={box} label={t('curtain')} testID="curtain" onDown={touch}>
          <Puppet box={atOrigin(box)} bounds={WAITING_BOUNDS}>
            <Part art={THEATRE} />
            <CrossFade value={moment} ms={CHANGE_MS}>
              {drawMoment}
            </CrossFade>
            {CURTAINS.map(([half, edge]) => (
              <Joint key={edge} testID="curtain-half" pivot={{ x: edge, y: 0 }} to={curtain} ms={CURTAIN_MS}>
                <Part art={half} />
              </Joint>
            ))}
            <Joint to={{ opacity: open ? 0 : 1 }} ms={CHANGE_MS} delayMs={open ? 0 : CURTAIN_MS}>
              <Part art={PAW_BADGE} />
            </Joint>
            <Part art={PELMET} />
          </Puppet>
        </Tappable>
      )}
    </Waiting>
  );
}
