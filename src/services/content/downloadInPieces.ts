// A phone's download. expo-file-system's task resumes only after a pause, and iOS throws away all that a broken
// one had received. So each task asks for one range, which is then added to the file.
import { File, FileMode } from 'expo-file-system';

import { DownloadError, onDisk } from './failure';
import type { Resumable } from './fileStore';
import { ask } from './request';
import { fingerprintOf, readPast, type Tail } from './resume';

export const PIECE_ENDING = '.part';

/** Most pictures and sounds are no larger, and take one request. */
const FIRST_PIECE_BYTES = 512 * 1024;
/** Pieces double up to this. It is the most that iOS loses with the connection. */
const LARGEST_PIECE_BYTES = 2 * 1024 * 1024;

type Range = { readonly start: number; readonly length: number };

let pieces = 0;

function sizeOf(file: File): number {
  return file.exists ? file.size : 0;
}

function append(piece: File, file: File): void {
  const input = piece.open(FileMode.ReadOnly);
  // Not `File.write`: on iOS its append crashes the app when the disk is full.
  const output = file.open(FileMode.Append);
  try {
    for (let left = piece.size; left > 0; left -= LARGEST_PIECE_BYTES)
      output.writeBytes(input.readBytes(Math.min(left, LARGEST_PIECE_BYTES)));
  } finally {
    input.close();
    output.close();
  }
}

/** Adds a range, or with `null` the whole file, to the file. `total` is 0 while the file's length is unknown. */
async function fetchPiece(
  url: string,
  file: File,
  range: Range | null,
  total: number,
  { signal, onProgress, onResumed }: Resumable,
): Promise<void> {
  if (signal.aborted) throw new DownloadError('transfer');
  const start = range?.start ?? 0;
  // A name of its own, because Android may write to it even after it was cancelled.
  const piece = new File(file.parentDirectory, `${++pieces}${PIECE_ENDING}`);
  let sentLength = 0;
  const task = File.createDownloadTask(url, piece, {
    signal,
    // A background transfer would go on over mobile data.
    sessionType: 'foreground',
    headers: {
      // iOS sends any cookie that a host has set, unless the request has this header already.
      Cookie: '',
      'Accept-Encoding': 'identity',
      ...(range && { Range: `bytes=${start}-${start + range.length - 1}` }),
    },
    onProgress({ bytesWritten, totalBytes }) {
      sentLength = totalBytes;
      onProgress(start + bytesWritten, total || totalBytes);
    },
  });
  try {
    // On Android a cancelled download may never settle.
    await new Promise((resolve, reject) => {
      signal.addEventListener('abort', () => reject(new DownloadError('transfer')));
      task.downloadAsync().then(resolve, reject);
    });
    sentLength = sizeOf(piece);
  } finally {
    // The task hides the status, so only its length shows that an answer began where it was asked to.
    const fits = sentLength === range?.length || sentLength === total - start;
    // Android leaves the beginning of a broken piece, which is as good as any.
    if (start === 0 && piece.exists) await onDisk(() => piece.move(file, { overwrite: true }));
    else if (piece.exists) {
      if (fits && piece.size > 0) await onDisk(() => append(piece, file)).then(onResumed);
      piece.delete();
    }
  }
}

type Download = { readonly url: string; readonly file: File; readonly tail: () => Promise<Tail | null> };

/** The host's file, or `null` when it does not continue what is kept, or the host serves no ranges. */
async function compareWithHost(
  { url, tail: readTail }: Download,
  signal: AbortSignal,
): Promise<{ total: number; fingerprint: string } | null> {
  const tail = await readTail();
  if (!tail) return null;
  const answer = await ask(url, signal, `${tail.start}-${tail.start + tail.bytes.length - 1}`);
  try {
    const total = Number(answer.headers.get('content-range')?.split('/')[1]);
    const continues = answer.status === 206 && total > 0 && (await readPast(answer, tail));
    return continues ? { total, fingerprint: fingerprintOf(answer, total) } : null;
  } finally {
    answer.close();
  }
}

/** False when the file has to start again. */
async function fetchRest(download: Download, transfer: Resumable): Promise<boolean> {
  const { url, file } = download;
  const host = await compareWithHost(download, transfer.signal);
  if (!host || (transfer.fingerprint ?? host.fingerprint) !== host.fingerprint) return false;
  await transfer.onFingerprint(host.fingerprint);
  transfer.onProgress(file.size, host.total);
  for (let most = FIRST_PIECE_BYTES; file.size < host.total; most = Math.min(2 * most, LARGEST_PIECE_BYTES)) {
    const start = file.size;
    await fetchPiece(url, file, { start, length: Math.min(most, host.total - start) }, host.total, transfer);
    if (file.size === start) return false;
  }
  // The file may have been replaced between two pieces.
  return (await compareWithHost(download, transfer.signal))?.fingerprint === host.fingerprint;
}

export async function downloadInPieces(download: Download, transfer: Resumable): Promise<void> {
  const { url, file } = download;
  if (sizeOf(file) === 0) {
    await fetchPiece(url, file, { start: 0, length: FIRST_PIECE_BYTES }, 0, transfer);
    // A smaller file has ended, and a larger one came whole from a host that serves no ranges.
    if (sizeOf(file) !== FIRST_PIECE_BYTES) return;
  }
  if (await fetchRest(download, transfer)) return;
  if (file.exists) file.delete();
  await transfer.onFingerprint(null);
  await fetchPiece(url, file, null, 0, transfer);
}
