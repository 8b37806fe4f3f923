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

type Chunk = Uint8Array<ArrayBuffer>;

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

/** Hands over an answer piece by piece, and reads no further until each piece is taken. */
export async function streamFrom(
  url: string,
  { signal, onProgress }: Transfer,
  take: (chunk: Chunk) => unknown,
): Promise<void> {
  const response = await fetch(url, { ...ANONYMOUS, signal });
  if (response.status !== 200 || !response.body) throw new DownloadError('transfer');
  const total = Number(response.headers.get('content-length'));
  const read = readerOf(response.body);
  let bytes = 0;
  onProgress(bytes, total);
  for (let piece = await read(); !piece.done; piece = await read()) {
    await take(piece.value);
    onProgress((bytes += piece.value.length), total);
  }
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
  await watched({ stallMs, onProgress }, (transfer) =>
    streamFrom(url, transfer, (chunk) => (text += decoder.decode(chunk, { stream: true }))),
  );
  return text;
}
