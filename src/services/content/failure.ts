export const FAILURES = ['transfer', 'bad-file', 'too-large', 'storage'] as const;

export type Failure = (typeof FAILURES)[number];

export class DownloadError extends Error {
  constructor(readonly failure: Failure) {
    super(`The download failed: ${failure}.`);
  }
}

/** Android and browsers each name a full disk in their own way. iOS translates its words, so `fetchItem` also measures. */
const FULL_DISK = /ENOSPC|No space left|QuotaExceeded/;

export function failureOf(error: unknown): Failure {
  if (error instanceof DownloadError) return error.failure;
  return FULL_DISK.test(String(error)) ? 'storage' : 'transfer';
}

/** The host is up, and will not give this one file. Both phones and `request.ts` write "HTTP 404" in the error. */
export function isRefusal(error: unknown): boolean {
  return /HTTP 4(?!08|29)\d\d/.test(String(error));
}

/** For a step that has no network in it. */
export async function onDisk<Result>(step: () => Result | Promise<Result>): Promise<Result> {
  try {
    return await step();
  } catch {
    throw new DownloadError('storage');
  }
}
