import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';
import * as v from 'valibot';

import { createSavedStore, useUnsavedStores } from '../savedStore';

// As in a browser whose news of another tab's write comes only when the test says so.
const mockNews: (() => void)[] = [];
jest.mock('../otherTabs', () => ({
  readShared: (key: string) =>
    jest.requireActual('@react-native-async-storage/async-storage').__INTERNAL_MOCK_STORAGE__[key] ?? null,
  onOtherTabsWrite: (_: string, listener: () => void) => mockNews.push(listener),
}));

const schema = v.object({ name: v.fallback(v.string(), 'Ela'), age: v.fallback(v.number(), 3) });
const open = (migrations?: ((older: any) => unknown)[]) =>
  createSavedStore({ name: 'test', schema, migrations });
const put = (state: unknown) => AsyncStorage.setItem('garden.test', JSON.stringify({ version: 1, state }));
const onDisk = async () => JSON.parse((await AsyncStorage.getItem('garden.test'))!);

beforeEach(() => AsyncStorage.clear());

it('opens with what was saved', async () => {
  const store = open();
  await store.load();
  store.save({ age: 4 });
  const reopened = open();
  await reopened.load();
  expect(reopened.use.getState()).toEqual({ name: 'Ela', age: 4 });
});

it('resets a damaged field alone', async () => {
  await put({ name: 'Bobi', age: 'four' });
  const store = open();
  await store.load();
  expect(store.use.getState()).toEqual({ name: 'Bobi', age: 3 });
});

it('opens whatever the record holds', async () => {
  const whole = JSON.stringify({ version: 1, state: { name: 'Bobi', age: 2 } });
  const damaged = fc.oneof(
    fc.string(),
    fc.json(),
    fc.nat(whole.length).map((length) => whole.slice(0, length)),
  );
  await fc.assert(
    fc.asyncProperty(damaged, async (text) => {
      await AsyncStorage.setItem('garden.test', text);
      const store = open();
      await store.load();
      expect(store.use.getState()).toEqual({ name: expect.any(String), age: expect.any(Number) });
    }),
  );
});

it('applies a change made before loading on top of what was saved', async () => {
  await put({ name: 'Bobi', age: 2 });
  const store = open();
  store.save(({ age }) => ({ age: age + 2 }));
  await store.load();
  expect(await onDisk()).toEqual({ version: 1, state: { name: 'Bobi', age: 4 } });
});

it('migrates an older record, and only once', async () => {
  await put({ name: 'Bobi', months: 24 });
  const migrations = [({ name, months }: any) => ({ name, age: months / 12 })];
  const store = open(migrations);
  await store.load();
  store.save({});
  const reopened = open(migrations);
  await reopened.load();
  expect([(await onDisk()).version, reopened.use.getState()]).toEqual([2, { name: 'Bobi', age: 2 }]);
});

it('carries on through a failed write, and reports it until a write works', async () => {
  const store = open();
  await store.load();
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('Disk full'));
  store.save({ age: 4 });
  await new Promise(setImmediate);
  expect([store.use.getState().age, useUnsavedStores.getState()]).toEqual([4, ['test']]);
  store.save({ name: 'Bobi' });
  await new Promise(setImmediate);
  expect([(await onDisk()).state, useUnsavedStores.getState()]).toEqual([{ name: 'Bobi', age: 4 }, []]);
});

it('never writes over a record that it could not read', async () => {
  await put({ name: 'Bobi', age: 2 });
  jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('Locked'));
  const store = open();
  await store.load();
  store.save({ age: 4 });
  expect((await onDisk()).state).toEqual({ name: 'Bobi', age: 2 });
});

describe('two tabs', () => {
  it("show each other's changes", async () => {
    const [first, second] = [open(), open()];
    await Promise.all([first.load(), second.load()]);
    second.save({ age: 4 });
    mockNews.forEach((tell) => tell());
    expect(first.use.getState()).toEqual({ name: 'Ela', age: 4 });
  });

  it('lose no change, in whatever order they save and however late the news comes', async () => {
    await fc.assert(
      fc.asyncProperty(fc.array(fc.nat(1)), async (turns) => {
        await put({ name: 'Ela', age: 0 });
        const tabs = [open(), open()];
        await Promise.all(tabs.map((tab) => tab.load()));
        turns.forEach((turn) => tabs[turn]!.save(({ age }) => ({ age: age + 1 })));
        tabs[0]!.save({ name: 'Bobi' });
        expect((await onDisk()).state).toEqual({ name: 'Bobi', age: turns.length });
      }),
    );
  });
});
