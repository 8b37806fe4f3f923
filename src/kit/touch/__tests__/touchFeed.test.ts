import { createTouchRouter } from '../router';
import { createTouchFeed } from '../touchFeed';

const FINGER = { x: 100, y: 100 };
const PALM = { x: 400, y: 300 };

function rejectPalm(keepsSurvivors) {
  const router = createTouchRouter(() => 0);
  const log = [];
  router.add({
    measure: () => ({ x: 60, y: 60, width: 80, height: 80 }),
    onMove: ({ at }) => log.push(at.x),
    onEnd: (_, ending) => log.push(ending),
  });
  const feed = createTouchFeed(router, keepsSurvivors);
  const send = (phase, changed, ended = false) => feed({ phase, changed, ended });
  const both = [
    { id: 0, ...FINGER },
    { id: 1, ...PALM },
  ];
  send('down', both);
  send('cancel', both);
  return { router, log, send };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('counts a tap that outlives a rejected palm, and forgets the palm', () => {
  const { router, log, send } = rejectPalm(true);
  send('up', [{ id: -1, ...FINGER }], true);
  expect(log).toEqual(['tap']);
  expect(router.fingersDown()).toBe(0);
});

it('keeps a drag going, though a new finger takes its id', () => {
  const { router, log, send } = rejectPalm(true);
  send('move', [{ id: -1, x: 150, y: 100 }]);
  jest.advanceTimersByTime(5000);
  expect(router.fingersDown()).toBe(1);
  send('down', [{ id: 0, ...PALM }]);
  send('move', [{ id: -1, x: 220, y: 100 }]);
  send('up', [{ id: -1, x: 220, y: 100 }]);
  expect(log).toEqual([150, 220, 'lift']);
});

it('cancels fingers that are not heard from again', () => {
  const { router, log } = rejectPalm(true);
  jest.advanceTimersByTime(1500);
  expect(log).toEqual(['cancel']);
  expect(router.fingersDown()).toBe(0);
});

it('cancels at once where the system takes all fingers together', () => {
  expect(rejectPalm(false).log).toEqual(['cancel']);
});
