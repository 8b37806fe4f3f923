import { gameIds } from '../../lib/gameIds';
import { largeFilm, TEST_MEDIA } from '../../lib/testMedia';
import { stockedHost } from '../host';
import { Phone } from '../Phone';
import { answerGate, launch, openGate, visitEveryScreen } from '../tour';
import { phonesOf, tagsIn, tapAll } from './phones';

const MINUTE = 60_000;

describe.each(['android', 'ios'])('the %s release bundle', (platform) => {
  const { bundle, phones, started } = phonesOf(platform);

  async function grantAtTimesUp(phone) {
    expect(phone.handles('screen-')).toEqual(['screen-times-up']);
    await openGate(phone);
    await answerGate(phone);
    await phone.press('grant-15');
  }

  describe('on a tour of every screen', () => {
    let steps;
    const over = (most, measure, among = () => true) =>
      steps.filter((step) => among(step) && step[measure] > most).map((step) => [step.screen, step[measure]]);

    beforeAll(async () => {
      const phone = new Phone({ platform, host: stockedHost() });
      phones.push(phone);
      steps = [await launch(phone, bundle), ...(await visitEveryScreen(phone))];
    });

    it('reaches each screen and every game', () => {
      const screens = new Set(steps.map(({ screen }) => screen));
      expect([...screens].filter((screen) => screen.startsWith('game-')).sort()).toEqual(
        gameIds()
          .map((id) => `game-${id}`)
          .sort(),
      );
      expect([...screens].filter((screen) => !screen.startsWith('game-')).sort()).toEqual(
        'about book cinema downloads garden gate picture-house settings sleep tent tree video window'.split(
          ' ',
        ),
      );
    });

    it('keeps within its budget of views', () => {
      expect(over(300, 'viewsShowing')).toEqual([]);
      expect(over(400, 'viewsMade', ({ kind }) => kind === 'launch')).toEqual([]);
      expect(
        over(150, 'viewsMade', ({ kind, screen }) => kind === 'game' && screen !== 'game-wardrobe'),
      ).toEqual([]);
      expect(over(300, 'viewsMade', ({ screen }) => screen === 'game-wardrobe')).toEqual([]);
      expect(over(60, 'viewsMade', ({ kind }) => kind === 'back')).toEqual([]);
    });

    it('builds no player on a way back, and few in all', () => {
      expect(over(0, 'playersBuilt', ({ kind }) => kind === 'back')).toEqual([]);
      expect(steps.reduce((sum, { playersBuilt }) => sum + playersBuilt, 0)).toBeLessThanOrEqual(18);
    });

    it('shows under 64 MB of pictures on any screen', () => {
      expect(over(64, 'pictureMB')).toEqual([]);
      expect(steps[0].pictureMB).toBeGreaterThan(10);
    });
  });

  it('holds the splash screen until the Garden is drawn, and greets in the phone’s language', async () => {
    const phone = new Phone({ platform, languageTag: 'tr-TR' });
    phones.push(phone);
    phone.start(bundle);
    expect([phone.device.splashShowing, phone.handles('screen-')]).toEqual([true, []]);
    await phone.wait(2000);
    expect([phone.device.splashShowing, phone.handles('screen-')]).toEqual([false, ['screen-garden']]);
    expect(phone.media.sounds).toContainEqual(expect.stringMatching(/voice.tr.garden/));
  });

  it('opens a door beside a resting thumb', async () => {
    const phone = await started();
    phone.finger('down', { x: 8, y: 200 }, 1);
    await phone.wait(3000);
    await tapAll(phone, 'hotspot-tent');
    phone.finger('up', { x: 8, y: 200 }, 1);
    await phone.wait(500);
    expect(phone.handles('screen-')).toEqual(['screen-tent']);
  });

  it('dresses the doll by a drag, with no render for each move', async () => {
    const phone = await started({}, 'hotspot-tent', 'tile-wardrobe');
    await phone.wait(6000);
    phone.finger('down', 'item-raincoat');
    await phone.wait(100);
    const { commits } = phone.views;
    await phone.slide('doll', 60);
    expect(phone.views.commits - commits).toBeLessThan(10);
    phone.finger('up', 'doll');
    await phone.wait(1500);
    expect(phone.handles('worn-clothes-')).toEqual(['worn-clothes-raincoat']);
  });

  it('keeps a fruit’s picture as it is picked up, and its place while the finger rests', async () => {
    const phone = await started({}, 'hotspot-tent', 'tile-fruit');
    const [fruit] = phone.handles('choice-');
    const carried = () => phone.view(fruit).children.at(-1);
    const tags = tagsIn(carried());
    const { x, y } = phone.locate(fruit);
    phone.finger('down', fruit);
    await phone.slide({ x: x + 60, y }, 6);
    const transform = [{ translateX: 60 }];
    phone.settledViews.push({ viewTag: carried().tag, styleProps: { transform } });
    await phone.wait(1000);
    expect(carried().props.transform).toEqual(transform);
    expect(tagsIn(carried())).toEqual(tags);
  });

  it('downloads a large video in pieces, and goes on from a broken one', async () => {
    const video = largeFilm(3_000_000);
    const stocked = stockedHost({ ...TEST_MEDIA, video });
    let sent = 0;
    let broken = false;
    const host = (url, range) => {
      if (sent > video.length / 4 && url.endsWith('en.mp4') && !broken) {
        broken = true;
        throw new Error('The network connection was lost.');
      }
      const answer = stocked(url, range);
      if (url.endsWith('en.mp4')) sent += answer.body.length;
      return answer;
    };
    const phone = await started({ host });
    await phone.wait(MINUTE);
    const whole = [...phone.disk]
      .filter(([uri]) => uri.endsWith('.mp4'))
      .map(([, file]) => file.equals(video));
    expect({ broken, whole }).toEqual({ broken: true, whole: [true, true] });
    expect(sent).toBeLessThan(video.length * 1.1);
  });

  it('downloads a video, and plays it to its end after a restart with no host', async () => {
    const { records, disk } = await started({ host: stockedHost() });
    const phone = await started({ records, disk }, 'hotspot-cinema', 'open-cinema', 'video-rain');
    expect(phone.media.videos).toEqual([expect.stringMatching(/^file:.*rain.*\.mp4$/)]);
    await phone.wait(7000);
    expect(phone.handles('screen-')).toEqual(['screen-cinema']);
  });

  it.each([true, false])('colours a picture when Skia’s start gives %s', async (skiaInstalls) => {
    const phone = await started(
      { skiaInstalls },
      'hotspot-tent',
      'tile-colouring',
      'mode-house',
      'sheet-house',
    );
    expect(phone.views.showing().some(({ name }) => name === 'SkiaPictureView')).toBe(skiaInstalls);
    expect(
      JSON.parse(phone.records.get('garden.progress')).state.games.colouring.colouringSaved,
    ).toHaveProperty('house');
  });

  it('stays awake through Sleep Time’s dimming, and then lets go', async () => {
    const phone = await started({}, 'hotspot-sleep');
    await phone.wait(2 * MINUTE);
    expect(phone.device.keptAwakeBy.size).toBe(1);
    await phone.wait(8 * MINUTE);
    expect(phone.device.keptAwakeBy.size).toBe(0);
  });

  it('ends the day at the limit, and resumes on a parent’s grant', async () => {
    const phone = await started({}, 'hotspot-tent');
    await phone.wait(30 * MINUTE + 5000);
    await grantAtTimesUp(phone);
    await phone.wait(2000);
    expect(phone.handles('screen-')).toEqual(['screen-tent']);
  });

  it('waves hello when the Garden is first shown after a grant', async () => {
    const spent = await started();
    await spent.wait(30 * MINUTE + 5000);
    const phone = await started({ records: spent.records });
    await grantAtTimesUp(phone);
    await phone.wait(1500);
    expect(phone.handles('scene-')).toEqual(['scene-hello']);
  });
});
