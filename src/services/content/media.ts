export type Medium = 'picture' | 'video' | 'sound';

/** A file that can be read in small pieces. */
export type Readable = {
  readonly size: number;
  readonly read: (start: number, length: number) => Promise<Uint8Array>;
};

type Format = {
  readonly media: readonly Medium[];
  /** Tried on the first bytes, each taken as one character. */
  readonly begins: RegExp;
  readonly isWhole: (file: Readable) => Promise<boolean>;
};

/** Some cameras put a little data after a picture's end. */
const TAIL_BYTES = 4096;
const MOST_BOXES = 10_000;

function characters(bytes: Uint8Array): string {
  return String.fromCharCode(...bytes);
}

function numberIn(bytes: Uint8Array): number {
  return bytes.reduce((value, byte) => value * 256 + byte, 0);
}

function endsWith(mark: string): Format['isWhole'] {
  return async ({ size, read }) =>
    characters(await read(Math.max(0, size - TAIL_BYTES), TAIL_BYTES)).includes(mark);
}

async function isWholeRiff({ size, read }: Readable): Promise<boolean> {
  return size >= 8 + numberIn((await read(4, 4)).reverse());
}

/** An MP4 or a HEIC is a row of boxes that each state their length. Gives their names, and where the last should end. */
export async function boxesOf({ size, read }: Readable): Promise<{ boxes: string[]; end: number }> {
  const boxes: string[] = [];
  let at = 0;
  while (at < size && boxes.length < MOST_BOXES) {
    const head = await read(at, 16);
    const stated = numberIn(head.subarray(0, 4));
    const length = stated === 1 ? numberIn(head.subarray(8)) : stated || size - at;
    if (length < 8) break;
    boxes.push(characters(head.subarray(4, 8)));
    at += length;
  }
  return { boxes, end: at };
}

/** It needs its index and its data. */
async function isWholeMp4(file: Readable): Promise<boolean> {
  const { boxes, end } = await boxesOf(file);
  return end === file.size && boxes.includes('moov') && boxes.includes('mdat');
}

const FORMATS: readonly Format[] = [
  { media: ['picture'], begins: /^\xff\xd8\xff/, isWhole: endsWith('\xff\xd9') },
  { media: ['picture'], begins: /^\x89PNG/, isWhole: endsWith('IEND\xae\x42\x60\x82') },
  { media: ['picture'], begins: /^RIFF[^]{4}WEBP/, isWhole: isWholeRiff },
  { media: ['video', 'sound'], begins: /^[^]{4}ftyp/, isWhole: isWholeMp4 },
  { media: ['sound'], begins: /^RIFF[^]{4}WAVE/, isWhole: isWholeRiff },
  // An MP3 has no end to look for, and plays as far as it goes.
  { media: ['sound'], begins: /^(ID3|\xff[\xe0-\xff])/, isWhole: async () => true },
];

/** False for a web page, for any format that some phone cannot play, and for a file that stops short. */
export async function isWhole(file: Readable, medium: Medium): Promise<boolean> {
  const head = file.size > 0 ? characters(await file.read(0, 12)) : '';
  const format = FORMATS.find(({ media, begins }) => media.includes(medium) && begins.test(head));
  return format ? format.isWhole(file) : false;
}
