import { phonesOf, tagsIn, tapAll, viewsIn } from './phones';

const carrierOfEla = (phone) => {
  const ela = phone.view('guide-girl');
  return phone.views.all().find(({ children }) => children.includes(ela));
};

describe.each(['android', 'ios'])('motion in the %s release bundle', (platform) => {
  const { started } = phonesOf(platform);

  it.each([40, 1200])('has Ela look at a touch of %d ms and then ahead, with no render', async (heldMs) => {
    const phone = await started({}, 'hotspot-tent');
    // Until the Garden's note about the limit has gone.
    await phone.wait(6000);
    const stances = () =>
      viewsIn(phone.view('guide-girl')).map(({ tag, props }) =>
        JSON.stringify(phone.motion.easedTo.get(tag) ?? props.transform),
      );
    const ahead = stances();
    const { commits } = phone.views;
    await phone.tap({ x: 770, y: 150 }, heldMs);
    await phone.wait(300);
    // Her head and her eyes.
    expect(stances().filter((stance, place) => stance !== ahead[place])).toHaveLength(2);
    await phone.wait(1000);
    expect([stances(), phone.views.commits]).toEqual([ahead, commits]);
  });

  it('starts a guide’s first walk before React shows its end', async () => {
    const phone = await started();
    await phone.wait(8000);
    const carrier = () => carrierOfEla(phone);
    const start = JSON.stringify(carrier().props.transform);
    const seen = [];
    phone.motion.onEase = (tag, from) => tag === carrier().tag && seen.push(from, carrier().props.transform);
    await tapAll(phone, { x: 590, y: 245 });
    expect(seen.slice(0, 2).map((transform) => JSON.stringify(transform))).toEqual([start, start]);
    expect(JSON.stringify(carrier().props.transform)).not.toBe(start);
  });

  it('lets a guide who has walked change place once reduce motion is turned on', async () => {
    const phone = await started({}, { x: 590, y: 245 });
    await phone.wait(8000);
    const place = ({ tag, props }) => JSON.stringify(phone.motion.easedTo.get(tag) ?? props.transform);
    const walkedTo = place(carrierOfEla(phone));
    phone.reduceMotion();
    await tapAll(phone, { x: 300, y: 245 });
    expect(place(carrierOfEla(phone))).not.toBe(walkedTo);
  });

  it('keeps none of a closed game’s keyframes', async () => {
    const phone = await started({}, 'hotspot-tent');
    await phone.wait(3000);
    const kept = phone.motion.keyframes.size;
    await tapAll(phone, 'tile-balloons');
    expect(phone.motion.keyframes.size).toBeGreaterThan(kept);
    await tapAll(phone, 'back');
    expect(phone.motion.keyframes.size).toBe(kept);
  });

  it('plays no animation on a screen that is covered or closed', async () => {
    const phone = await started();
    await phone.wait(8000);
    for (const handle of ['hotspot-tent', 'tile-balloons', 'back', 'back']) {
      await tapAll(phone, handle);
      const showing = phone.views.showing().map(({ tag }) => tag);
      expect([...phone.motion.playing].filter((tag) => !showing.includes(tag))).toEqual([]);
      // Each guide breathes and blinks.
      expect(phone.motion.playing.size).toBeGreaterThanOrEqual(4);
    }
  });

  // A phone draws a new picture a moment late, so guides that were made again would blink. Colouring's change size.
  it.each(['numbers', 'attention', 'letters', 'body', 'animals'])(
    'keeps Bobi’s views between the menu and each mode of %s',
    async (game) => {
      const phone = await started({}, 'hotspot-tent', `tile-${game}`);
      const tags = tagsIn(phone.view('guide-dog'));
      expect(phone.handles('mode-').length).toBeGreaterThan(1);
      for (const handle of phone.handles('mode-').flatMap((mode) => [mode, 'back'])) {
        await tapAll(phone, handle);
        expect(tagsIn(phone.view('guide-dog'))).toEqual(expect.arrayContaining(tags));
      }
    },
  );
});
