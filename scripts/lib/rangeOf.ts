export type Answer = {
  readonly status: number;
  readonly headers: Readonly<Record<string, string>>;
  readonly body: Buffer;
};

/** What a host answers when asked for a file with this `Range` header, or with none. */
export function rangeOf(file: Buffer, range: string | undefined): Answer {
  const [, first, last] = /^bytes=(\d+)-(\d*)$/.exec(range ?? '') ?? [];
  if (first === undefined) return { status: 200, headers: {}, body: file };
  const body = file.subarray(Number(first), last ? Number(last) + 1 : undefined);
  const span = body.length > 0 ? `${first}-${Number(first) + body.length - 1}` : '*';
  return {
    status: body.length > 0 ? 206 : 416,
    headers: { 'content-range': `bytes ${span}/${file.length}` },
    body,
  };
}
