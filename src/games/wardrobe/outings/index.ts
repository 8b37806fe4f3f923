import type { Item } from '../items';
import { beach } from './beach';
import { clinic } from './clinic';
import { night, party } from './indoors';
import { garden, meadow } from './outdoors';
import type { Outing } from './outing';
import { rain, snow } from './weather';

/** An outing has the id of the clothes that belong there. */
export type OutingId = Item<'clothes'>;

// Each is a function, so that only the outing that is shown gets drawn.
const OUTINGS: Readonly<Record<OutingId, () => Outing>> = {
  raincoat: () => rain(),
  pyjamas: () => night(),
  dungarees: () => garden(),
  'winter-coat': () => snow(),
  'beach-clothes': () => beach(),
  'party-dress': () => party(),
  'doctor-coat': () => clinic(),
  'bee-costume': () => meadow(),
};

export function outingOf(id: OutingId): Outing {
  return OUTINGS[id]();
}
