import { RETRY_POLICY } from '../retryPolicy';
import { launch, onFreshPhone, pause, stocked, until, world } from './device';

jest.mock('expo-modules-core', () => jest.requireActual('../../../../jest/fakeFileSystem'));

const pictures = (count: number) =>
  Array.from({ length: count }, (_, index) => stocked({ id: `p${1000 + index}`, kind: 'picture' }));
const statuses = ({ library }: Awaited<ReturnType<typeof launch>>) =>
  library.useItems.getState().map(({ status }) => status);

onFreshPhone('android');

describe('one item does not hold up the rest', () => {
  it.each(['drip', 'silent'] as const)('when its file goes %s', async (fault) => {
    world.host.publish(pictures(3));
    world.host.fail('p1000/1/picture.jpg', fault);
    const app = await launch('wifi', { retry: { turnMs: 200, stallMs: 60_000 } });
    await Promise.all([app.reaches('p1001', 'ready'), app.reaches('p1002', 'ready')]);
    world.host.fail('p1000/1/picture.jpg', fault, 0);
    app.connect('offline');
    app.connect('wifi');
    await app.reaches('p1000', 'ready');
  });

  it('when the connection changes during each of its attempts', async () => {
    world.host.publish(pictures(2));
    world.host.fail('p1000/1/picture.jpg', 'silent');
    const app = await launch();
    await until(() => world.host.timesAsked('p1000/1/picture.jpg') === 1);
    app.connect('offline');
    app.connect('wifi');
    await app.reaches('p1001', 'ready');
  });

  it('and slow files that cannot resume still end', async () => {
    world.host.publish(pictures(2));
    world.host.habits.ranges = false;
    for (const id of ['p1000', 'p1001']) world.host.fail(`${id}/1/picture.jpg`, 'slow');
    const app = await launch('wifi', { retry: { turnMs: 300 } });
    await Promise.all([app.reaches('p1000', 'ready'), app.reaches('p1001', 'ready')]);
  });

  it('when the host lacks the files of many', async () => {
    world.host.publish(pictures(7));
    for (let index = 0; index < 6; index++) world.host.files.delete(`p100${index}/1/thumb.jpg`);
    const app = await launch('wifi', { retry: { hostWaitsMs: [60_000] } });
    await app.reaches('p1006', 'ready');
    await app.settles();
    expect(statuses(app)).toEqual([...Array(6).fill('failed'), 'ready']);
  });
});

describe('a host that is down', () => {
  // Everything at a fiftieth of its real length.
  const scaled = (waits: readonly number[]) => waits.map((ms) => ms / 50);
  const retry = {
    itemWaitsMs: scaled(RETRY_POLICY.itemWaitsMs),
    hostWaitsMs: scaled(RETRY_POLICY.hostWaitsMs),
  };

  async function duringOutage(count: number, setDown: (down: boolean) => void) {
    const app = await launch('wifi', { retry });
    await until(() => app.library.useStatus.getState().check === 'done');
    setDown(true);
    const before = world.host.requests.length;
    await until(() => app.library.useHostDown.getState());
    await pause(30_000 / 50);
    const requests = world.host.requests.length - before;
    setDown(false);
    await until(() => statuses(app).filter((status) => status === 'ready').length >= count);
    expect([statuses(app).includes('failed'), app.library.useHostDown.getState()]).toEqual([false, false]);
    return requests;
  }

  it.each([1, 500])('for 30 s is asked a few times, and none of %i items fails', async (count) => {
    world.host.publish(pictures(count));
    world.host.fail('p1000/1/thumb.jpg', 'slow', 1);
    const requests = await duringOutage(Math.min(count, 20), (down) => (world.host.habits.down = down));
    expect(requests).toBeLessThan(20);
  });

  it('but still gives its catalog is treated the same', async () => {
    const items = pictures(30);
    world.host.publish(items);
    const setDown = (down: boolean) =>
      items.forEach(({ thumbPath }) => world.host.fail(thumbPath, 'error-500', down ? Infinity : 0));
    expect(await duringOutage(30, setDown)).toBeLessThan(25);
  });

  it('is tried at once when a parent asks', async () => {
    world.host.publish(pictures(1));
    world.host.fail('p1000/1/thumb.jpg', 'slow', 1);
    const app = await launch('wifi', { retry: { hostWaitsMs: [60_000] } });
    await until(() => world.host.timesAsked('p1000/1/thumb.jpg') === 1);
    world.host.habits.down = true;
    await until(() => app.library.useHostDown.getState());
    world.host.habits.down = false;
    await app.library.check();
    await app.reaches('p1000', 'ready');
  });
});
