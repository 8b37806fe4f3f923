import { type ReactElement, type ReactNode, useState } from 'react';

import { TOUCH } from '@/constants/sizes';
import { type Box, boxAround, centreOf } from '@/utils/geometry';
import { createDeck } from '@/utils/random';

import { useDirector } from '../sound/useDirector';
import { Tappable } from '../touch/Tappable';
import type { Line } from '../voice/line';
import { Bobi } from './Bobi';
import { Ela } from './Ela';
import type { GuideProps } from './Guide';
import { lines } from './lines';
import { pairBoxes } from './pairLayout';
import type { BobiPose, ElaPose } from './poses';
import type { Extras } from './rig';
import { useGuideStrings } from './strings';
import { usePose } from './usePose';

const ANSWER_MS = 2000;

type Answer<Pose> = { readonly pose: Pose; readonly line: Line };

const ELA_ANSWERS: readonly Answer<ElaPose>[] = [
  { pose: 'wave', line: lines.elaHere },
  { pose: 'clap', line: lines.elaTogether },
  { pose: 'pat', line: lines.elaFriend },
];

const BOBI_ANSWERS: readonly Answer<BobiPose>[] = [
  { pose: 'wag', line: lines.bobiHappy },
  { pose: 'tilt', line: lines.bobiListens },
  { pose: 'roll', line: lines.bobiTickles },
];

function useAnswers<Pose>(answers: readonly Answer<Pose>[]): readonly [Pose | undefined, () => void] {
  const director = useDirector();
  const [pose, strike] = usePose<Pose>();
  const [deal] = useState(() => createDeck(answers, Math.random));
  const answer = (): void => {
    const next = deal();
    strike(next.pose, ANSWER_MS);
    director.speak(next.line);
  };
  return [pose, answer];
}

type GuideButtonProps = {
  readonly box: Box;
  readonly label: string;
  readonly testID: string;
  readonly onTap: () => void;
  readonly children: (figure: GuideProps) => ReactNode;
};

function GuideButton({ box, children, ...button }: GuideButtonProps): ReactElement {
  const { effect } = useDirector();
  const area = boxAround(
    centreOf(box),
    Math.max(box.width, TOUCH.control),
    Math.max(box.height, TOUCH.control),
  );
  const within = { ...box, x: box.x - area.x, y: box.y - area.y };
  return (
    <Tappable box={area} onDown={() => effect('tap')} {...button}>
      {(pressed) => children({ box: within, pressed })}
    </Tappable>
  );
}

export type PairLook = {
  /** The pair stands on its bottom edge. */
  readonly box: Box;
  /** A place for each, where they do not stand together. */
  readonly apart?: { readonly ela: Box; readonly bobi: Box };
  /** For a screen on which Ela is pictured already. */
  readonly withoutEla?: boolean;
  readonly ela?: ElaPose;
  readonly bobi?: BobiPose;
  readonly scarf?: string;
  readonly elaExtras?: Extras;
  readonly bobiExtras?: Extras;
  readonly still?: boolean;
};

type PairProps = PairLook & {
  /** It is given the tapped guide's own answer, to play or to leave. */
  readonly onTap: (answer: () => void) => void;
};

export function Pair(props: PairProps): ReactElement {
  const { box, ela, bobi, scarf, elaExtras, bobiExtras, still, onTap } = props;
  const t = useGuideStrings();
  const [elaAnswer, answerAsEla] = useAnswers(ELA_ANSWERS);
  const [bobiAnswer, answerAsBobi] = useAnswers(BOBI_ANSWERS);
  const boxes = props.apart ?? pairBoxes(box);
  const elaPose = ela ?? elaAnswer;
  const bobiPose = bobi ?? bobiAnswer ?? (elaPose === 'pat' ? 'wag' : undefined);

  return (
    <>
      <GuideButton box={boxes.bobi} label={t('bobi')} testID="guide-dog" onTap={() => onTap(answerAsBobi)}>
        {(figure) => <Bobi {...figure} pose={bobiPose} scarf={scarf} still={still} {...bobiExtras} />}
      </GuideButton>
      {!props.withoutEla && (
        <GuideButton box={boxes.ela} label={t('ela')} testID="guide-girl" onTap={() => onTap(answerAsEla)}>
          {(figure) => <Ela {...figure} pose={elaPose} still={still} {...elaExtras} />}
        </GuideButton>
      )}
    </>
  );
}
