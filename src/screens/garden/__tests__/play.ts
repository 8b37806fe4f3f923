import { measureStage } from '@/kit/screen/stageLayout';

import { type Bed, FIRST_BED } from '../bed';
import { layOutGarden } from '../layout';
import { advance, nextChangeAt } from '../player/player';
import { type Input, respond } from '../player/respond';
import { type GardenState, restingGarden, type Subject, type World } from '../player/state';

const A_SUMMER_DAY = {
  layout: layOutGarden(measureStage({ width: 640, height: 360 })),
  season: 'summer',
  daylight: 'day',
  visitor: 'hedgehog',
  calm: false,
} as const;

/** The Garden on a clock of its own, as the screen's timer runs it. */
export class Play {
  now = 0;
  state: GardenState;
  readonly heard: { name: string; at: number }[] = [];
  readonly seen: GardenState[] = [];
  readonly world: Omit<World, 'now'>;

  constructor(world: Partial<World> = {}, bed: Bed = FIRST_BED) {
    this.world = { ...A_SUMMER_DAY, ...world };
    this.state = restingGarden(this.world.layout, bed);
  }

  input(input: Input) {
    return this.keep(respond(this.state, { ...this.world, now: this.now }, input));
  }

  touch(...subjects: Subject[]) {
    for (const on of subjects) this.input({ kind: 'touch', on, at: { x: 200, y: 240 } });
    return this;
  }

  wait(ms: number) {
    const end = this.now + ms;
    while (nextChangeAt(this.state) <= end) {
      this.now = Math.max(this.now, nextChangeAt(this.state));
      this.keep(advance(this.state, { ...this.world, now: this.now }));
    }
    this.now = end;
    return this;
  }

  /** Longer than the longest scene. */
  finish() {
    return this.wait(30_000);
  }

  poses(who: 'ela' | 'bobi') {
    return [...new Set(this.seen.map((state) => state[who].pose))];
  }

  private keep(state: GardenState) {
    for (const due of state.due)
      this.heard.push({ name: typeof due === 'string' ? due : due.id, at: this.now });
    this.state = { ...state, due: [] };
    this.seen.push(this.state);
    return this;
  }
}
