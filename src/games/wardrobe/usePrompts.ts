import { useState } from 'react';

import { type Line, TIMING, useDirector, useIdle, useLiveState, usePose } from '@/kit';

import type { Item } from './items';
import { lines } from './lines';
import { createWondering, replyTo, type Wonder, WONDERS } from './remarks';

/** Long enough for a spell, its naming and a remark to have been said. */
const LULL_MS = 8000;
const INVITATION_MS = 4200;

type Invitation = 'wand' | 'mirror';

export type Prompts = {
  readonly wonder: Wonder | undefined;
  readonly invitation: Invitation | undefined;
  /** The child has found this, and needs no invitation to it. */
  readonly onTried: (thing: Invitation) => void;
  /** Ends Bobi's wondering, and gives his reply to this answer. */
  readonly onChoice: (item: Item) => Line | undefined;
  readonly endWonder: () => void;
};

/** What the guides bring up by themselves. */
export function usePrompts(clothes: Item<'clothes'>): Prompts {
  const director = useDirector();
  // What the child has tried, or been invited to, on this visit.
  const [met] = useState(() => new Set<Invitation>());
  const [wondering] = useState(() => createWondering(Math.random));
  const [wonder, setWonder, readWonder] = useLiveState<Wonder | undefined>(() => undefined);
  const [invitation, invite] = usePose<Invitation | undefined>();

  useIdle(LULL_MS, () => {
    const next = wonder ? undefined : wondering.next(clothes, performance.now());
    if (!next) return;
    setWonder(next);
    director.speakNext(WONDERS[next].question);
  });

  useIdle(TIMING.idleReminder, () => {
    const next = (['wand', 'mirror'] as const).find((thing) => !met.has(thing));
    // A question is reminder enough.
    if (!next || wonder) return;
    met.add(next);
    invite(next, INVITATION_MS);
    director.speak(next === 'wand' ? lines.inviteWand : lines.inviteMirror);
  });

  function onChoice(item: Item): Line | undefined {
    const asked = readWonder();
    wondering.noteChoice();
    setWonder(undefined);
    return asked && replyTo(asked, item);
  }

  function onTried(thing: Invitation): void {
    met.add(thing);
    invite(undefined, 0);
  }

  return { wonder, invitation, onTried, onChoice, endWonder: () => setWonder(undefined) };
}
