// Rewrites what a person may type in a catalog or a book into the one form that the schemas take.
// Whatever could mean two things is left as it is, for the schemas to refuse.

type Fields = Record<string, unknown>;
type Tidier = (text: string) => unknown;

function number(text: string): unknown {
  return /^\d+$/.test(text) ? Number(text) : text;
}

/** No file's name may hold `%`, so one can only be an escape. */
function path(text: string): unknown {
  if (text === '') return null;
  const plain = text.replace(/(^|\/)(\.\/)+/g, '$1');
  try {
    return decodeURIComponent(plain);
  } catch {
    return plain;
  }
}

/** The day comes first between dots. Between slashes or dashes, it does only where it cannot be a month. */
function date(text: string): unknown {
  const [, day = '', mark, month = '', year, time = ''] =
    /^(\d\d?)([./-])(\d\d?)\2(\d{4})( \d\d:\d\d(?::\d\d)?)?$/.exec(text) ?? [];
  const dayFirst = mark === '.' || Number(day) > 12;
  const iso = dayFirst ? `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}${time}` : text;
  return iso.replace(/^(\d{4}-\d\d-\d\d) (?=\d\d:\d\d(:\d\d)?$)/, '$1T');
}

const TIDIERS: Record<string, Tidier> = {
  id: (text) => text.normalize(),
  kind: (text) => text.toLowerCase(),
  thumbPath: path,
  thumbPathEn: path,
  remotePathTr: path,
  remotePathEn: path,
  captionPathTr: path,
  captionPathEn: path,
  imagePath: path,
  audioTr: path,
  audioEn: path,
  sizeBytes: number,
  version: number,
  index: number,
  publishedAt: date,
};

/** Takes a catalog's entry or a book's page. */
export function tidy(written: unknown): unknown {
  if (typeof written !== 'object' || written === null) return written;
  const fields: Fields = { ...written };
  if (Number.isInteger(fields.id)) fields.id = String(fields.id);
  for (const [name, tidier] of Object.entries(TIDIERS)) {
    const value = fields[name];
    if (typeof value === 'string') fields[name] = tidier(value.trim());
  }
  fields.titleTr ??= fields.titleEn;
  fields.titleEn ??= fields.titleTr;
  return fields;
}
