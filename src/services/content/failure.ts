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
