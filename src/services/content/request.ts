import { DownloadError } from './failure';
import type { Transfer } from './fileStore';

/** No cookie, no referrer, no cache validator that could serve as an identifier, and no other host. */
const ANONYMOUS: RequestInit = {
  credentials: 'omit',
  referrerPolicy: 'no-referrer',
  cache: 'no-store',
  redirect: 'error',
};

/** Hands over an answer piece by piece, and reads no further until each piece is taken. */
export async function streamFrom(
  url: string,
  { signal, onProgress }: Transfer,
  take: (chunk: Uint8Array<ArrayBuffer>) => unknown,
): Promise<void> {
  const response = await fetch(url, { ...ANONYMOUS, signal });
  if (response.status !== 200 || !response.body) throw new DownloadError('transfer');
  const total = Number(response.headers.get('content-length'));
  const reader = response.body.getReader();
  let bytes = 0;
  onProgress(bytes, total);
  for (let piece = await reader.read(); !piece.done; piece = await reader.read()) {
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
