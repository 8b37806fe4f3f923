// What every FileStore must do. Jest runs it over the phone's store, and Playwright over the browser's.
import type { FakeHost } from '../../../../scripts/lib/fakeHost';
import { type FileStore, readText, type Resumable } from '../fileStore';

type Clause = { run: (files: FileStore, host: string) => Promise<unknown>; gives: unknown };

const SIZE = 300_000;

export function prepareHost(host: FakeHost) {
  const body = Buffer.from(Array.from({ length: SIZE }, (_, at) => at % 251));
  host.files.set('good', body);
  for (const fault of ['slow', 'error-500', 'stall', 'silent'] as const) {
    host.files.set(fault, body);
    host.fail(fault, fault);
  }
}

function transfer(onProgress: Resumable['onProgress'] = () => {}, { signal } = new AbortController()) {
  return { signal, onProgress, fingerprint: null, onFingerprint: async () => {}, onResumed() {} };
}

async function outcome(files: FileStore, download: Promise<void>) {
  const settled = await download.then(
    () => 'resolved',
    () => 'rejected',
  );
  return [settled, await files.size('a', 'file')];
}

function failure(path: string): Clause {
  return {
    run: (files, host) => outcome(files, files.download(`${host}/${path}`, 'a', 'file', transfer())),
    gives: ['rejected', 0],
  };
}

export const CONTRACT: Record<string, Clause> = {
  'starts empty, with room': {
    run: async (files) => [
      await files.folders(),
      await files.size('a', 'file'),
      (await files.freeBytes()) > 1e6,
    ],
    gives: [[], 0, true],
  },
  'downloads a file, and reads any part of it': {
    async run(files, host) {
      await files.download(`${host}/good`, 'a.v1', 'file', transfer());
      const parts = [await files.read('a.v1', 'file', 250, 3), await files.read('a.v1', 'file', SIZE - 1, 9)];
      return [await files.folders(), await files.size('a.v1', 'file'), ...parts.map((part) => [...part])];
    },
    gives: [['a.v1'], SIZE, [250, 0, 1], [(SIZE - 1) % 251]],
  },
  'reports progress': {
    async run(files, host) {
      const reports: number[][] = [];
      const note = (bytes: number, total: number) => void reports.push([bytes, total]);
      await files.download(`${host}/slow`, 'a', 'file', transfer(note));
      return [reports.some(([bytes]) => bytes! > 0 && bytes! < SIZE), reports.at(-1)];
    },
    gives: [true, [SIZE, SIZE]],
  },
  'keeps nothing of a 500': failure('error-500'),
  'keeps nothing of a 404': failure('missing'),
  'stops in the middle of a file': {
    async run(files, host) {
      const controller = new AbortController();
      const stopping = transfer((bytes) => bytes > 0 && controller.abort(), controller);
      const [settled, size] = await outcome(files, files.download(`${host}/stall`, 'a', 'file', stopping));
      return [settled, Number(size) <= SIZE / 2];
    },
    gives: ['rejected', true],
  },
  'stops while the host says nothing': {
    run(files, host) {
      const controller = new AbortController();
      setTimeout(() => controller.abort(), 50);
      return outcome(files, files.download(`${host}/silent`, 'a', 'file', transfer(undefined, controller)));
    },
    gives: ['rejected', 0],
  },
  'does not begin once stopped': {
    run(files, host) {
      const controller = new AbortController();
      controller.abort();
      return outcome(files, files.download(`${host}/good`, 'a', 'file', transfer(undefined, controller)));
    },
    gives: ['rejected', 0],
  },
  'replaces a file that is not the start of this one, with Turkish letters intact': {
    async run(files, host) {
      await files.writeText('a', 'file', 'old');
      await files.download(`${host}/good`, 'a', 'file', transfer());
      const downloaded = await files.size('a', 'file');
      await files.writeText('a', 'file', 'Yağmur İçin');
      return [downloaded, await readText(files, 'a', 'file')];
    },
    gives: [SIZE, 'Yağmur İçin'],
  },
  'gives each file one local URI': {
    async run(files) {
      await files.writeText('a', 'one', '1');
      await files.writeText('a', 'two', '2');
      const uris = [await files.uri('a', 'one'), await files.uri('a', 'one'), await files.uri('a', 'two')];
      return [new Set(uris).size, uris.every((uri) => /^(file|blob):/.test(uri))];
    },
    gives: [2, true],
  },
  'removes one file': {
    async run(files) {
      await files.writeText('a', 'file', '1');
      await files.writeText('a', 'file2', '2');
      await files.remove('a', 'file');
      return [await files.size('a', 'file'), await files.size('a', 'file2')];
    },
    gives: [0, 1],
  },
  'removes one folder, and does not mind a second time': {
    async run(files) {
      await files.writeText('a', 'file', '1');
      await files.writeText('b', 'file', '2');
      await files.remove('a');
      await files.remove('a');
      return [await files.folders(), await files.size('a', 'file'), await files.size('b', 'file')];
    },
    gives: [['b'], 0, 1],
  },
};
