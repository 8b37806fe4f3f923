import { DAMAGE, type Records, SAMPLE, SAMPLE_STATES, SAMPLE_TIME } from '../../../e2e/stored/sample';

jest.mock('@/kit/stores/deviceLanguage', () => ({ deviceLanguageTag: 'en-GB' }));

beforeAll(() => jest.useFakeTimers({ now: SAMPLE_TIME }));
afterAll(() => jest.useRealTimers());

/** Loads every store afresh, as a launch does, and gives what each then holds. */
async function open(records: Records): Promise<Record<string, unknown>> {
  jest.resetModules();
  await jest.requireActual('@react-native-async-storage/async-storage').multiSet(Object.entries(records));
  const { settings } = jest.requireActual('@/kit/stores/settings');
  const { progress } = jest.requireActual('@/kit/stores/progress');
  const { loadGate, recallGate } = jest.requireActual('@/services/gate/memory');
  const usage = jest.requireActual('@/services/screen-time/usageStore').createUsageStore();
  const list = jest.requireActual('@/services/content/savedList').createSavedList();
  const [items] = await Promise.all([
    list.load(),
    settings.load(),
    progress.load(),
    usage.load(),
    loadGate(),
  ]);
  const { lock, lastProduct } = recallGate();
  const lockedUntil = lock.until && new Date(lock.until.wall).toISOString();
  return {
    'garden.settings': settings.use.getState(),
    'garden.progress': progress.use.getState(),
    'garden.usage': usage.use.getState(),
    'garden.gate': { failures: lock.failures, lockedUntil, lastProduct },
    'garden.content-15': { items },
  };
}

// The lock's `leftMs` runs down, so it is not among what a launch keeps.
const { leftMs: _leftMs, ...GATE } = SAMPLE_STATES['garden.gate'];
const WHOLE = { ...SAMPLE_STATES, 'garden.gate': GATE };

it('reads every record of the sample as it was written', async () => {
  expect(await open(SAMPLE)).toMatchObject(WHOLE);
});

describe.each(Object.keys(SAMPLE))('%s', (key) => {
  it.each(Object.entries(DAMAGE))('when %s, is lost alone', async (_, damage) => {
    const { [key]: damaged, ...others } = await open({ ...SAMPLE, [key]: damage(SAMPLE[key]) });
    expect({ ...others, [key]: WHOLE[key] }).toMatchObject(WHOLE);
    expect(damaged).not.toMatchObject(WHOLE[key]);
    expect(JSON.stringify(damaged)).not.toContain('[7]');
  });
});
