import { DownloadError } from './failure';
import type { Transfer } from './fileStore';

/** No cookie, no referrer, no cache validator that could serve as an identifier, and no other host. */
const ANONYMOUS: RequestInit = {
  credentials: 'omit',
  referrerPolicy: 'no-referrer',
  cache: 'no-store',
  redirect: 'error',
};

const PIECE_BYTES = 512 * 1024;

export type Chunk = Uint8Array<ArrayBuffer>;

/** Reads into one buffer again and again: a new one for each piece piles up faster than a browser frees them. */
function readerOf(body: ReadableStream<Chunk>): () => Promise<ReadableStreamReadResult<Chunk>> {
  let reader: ReadableStreamBYOBReader;
  try {
    reader = body.getReader({ mode: 'byob' });
  } catch {
    // Safari and the phones have only the plain reader.
    const plain = body.getReader();
    return () => plain.read();
  }
  let buffer = new ArrayBuffer(PIECE_BYTES);
  return async () => {
    const piece = await reader.read(new Uint8Array(buffer));
    buffer = piece.value?.buffer ?? buffer;
    return piece;
  };
}

export type Answer = {
  readonly status: number;
  readonly headers: Headers;
  /** 0 when the host does not say. */
  readonly length: number;
  /** The next piece, which holds until the next call, or `undefined` at the end. */
  readonly read: () => Promise<Chunk | undefined>;
  readonly close: () => void;
};

/** One GET, of the whole file or of a range such as `100-`. Rejects on any other answer but "no such range". */
export async function ask(url: string, signal: AbortSignal, range?: string): Promise<Answer> {
  const controller = new AbortController();
  const close = (): void => controller.abort();
  signal.addEventListener('abort', close);
  if (signal.aborted) close();
  const { status, headers, body } = await fetch(url, {
    ...ANONYMOUS,
    ...(range && { headers: { Range: `bytes=${range}` } }),
    signal: controller.signal,
  });
  if (!body || !(range ? [200, 206, 416] : [200]).includes(status)) {
    close();
    throw new Error(`The host answered HTTP ${status}.`);
  }
  const next = readerOf(body);
  const read = (): Promise<Chunk | undefined> => next().then(({ done, value }) => (done ? undefined : value));
  return { status, headers, length: Number(headers.get('content-length')), read, close };
}

export type Watch = {
  readonly stallMs: number;
  readonly signal?: AbortSignal;
  /** Throws to end the transfer with that error. */
  readonly onProgress: Transfer['onProgress'];
};

/** Runs a transfer, and ends it when nothing arrives for `stallMs`. */
export async function watched(watch: Watch, run: (transfer: Transfer) => Promise<void>): Promise<void> {
  const controller = new AbortController();
  const stop = (): void => controller.abort();
  let stall = setTimeout(stop, watch.stallMs);
  let refusal: unknown;

  function onProgress(bytes: number, total: number): void {
    if (controller.signal.aborted) return;
    clearTimeout(stall);
    stall = setTimeout(stop, watch.stallMs);
    try {
      watch.onProgress(bytes, total);
    } catch (error) {
      refusal = error;
      stop();
    }
  }

  watch.signal?.addEventListener('abort', stop);
  if (watch.signal?.aborted) stop();
  try {
    await run({ signal: controller.signal, onProgress });
    if (controller.signal.aborted) throw new DownloadError('transfer');
  } catch (error) {
    stop();
    throw refusal ?? error;
  } finally {
    clearTimeout(stall);
    watch.signal?.removeEventListener('abort', stop);
  }
}

export async function fetchText(url: string, mostBytes: number, stallMs: number): Promise<string> {
  const decoder = new TextDecoder();
  let text = '';
  const onProgress = (bytes: number, total: number): void => {
    if (Math.max(bytes, total) > mostBytes) throw new DownloadError('too-large');
  };
  await watched({ stallMs, onProgress }, async (transfer) => {
    const { length, read } = await ask(url, transfer.signal);
    let bytes = 0;
    transfer.onProgress(bytes, length);
    for (let chunk = await read(); chunk; chunk = await read()) {
      text += decoder.decode(chunk, { stream: true });
      transfer.onProgress((bytes += chunk.length), length);
    }
  });
  return text;
}

/** Whether the host begins to send this file. The rest is not waited for. */
export function isServed(url: string, stallMs: number): Promise<boolean> {
  return watched({ stallMs, onProgress: () => undefined }, async ({ signal }) =>
    (await ask(url, signal)).close(),
  ).then(
    () => true,
    () => false,
  );
}
