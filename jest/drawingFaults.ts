// expo-image reads a drawing with AndroidSVG or Apple's CoreSVG, which know less of SVG than a browser does.
const PLAIN_ELEMENTS =
  'svg g path ellipse circle rect defs clipPath linearGradient radialGradient stop'.split(' ');

const TAKES = { m: 'nn', l: 'nn', t: 'nn', h: 'n', v: 'n', c: 'nnnnnn', s: 'nnnn', q: 'nnnn', a: 'nnnffnn' };
const READERS = { n: /^\s*[-+]?(\d+\.?\d*|\.\d+)(e[-+]?\d+)?\s*,?/, f: /^\s*[01](?![\d.]),?/ };

/** SVG's path grammar, with no arc flag run into the next number, which iOS misreads. */
export function isWellFormedPath(path: string): boolean {
  const [start, ...steps] = path.split(/([mlthvcsqaz])/i);
  if (start.trim() || !/^m?$/i.test(steps[0] ?? '')) return false;
  for (let step = 0; step < steps.length; step += 2) {
    let rest = steps[step + 1];
    const takes = TAKES[steps[step].toLowerCase()] ?? '';
    do {
      for (const kind of takes) {
        if (!READERS[kind].test(rest)) return false;
        rest = rest.replace(READERS[kind], '');
      }
    } while (takes && rest.trim());
    if (rest.trim()) return false;
  }
  return true;
}

/** The SVG in a picture's address, if it is one of our drawings. */
export function svgIn(uri: string | undefined): string | undefined {
  const encoded = /^data:image\/svg\+xml;base64,(.*)/.exec(uri ?? '')?.[1];
  return encoded && atob(encoded);
}

export function drawingFaults(svg: string): string[] {
  const found = (pattern: RegExp) => [...svg.matchAll(pattern)].map(([whole, part]) => part ?? whole);
  return [
    ...found(/<(\w+)/g).filter((element) => !PLAIN_ELEMENTS.includes(element)),
    ...found(/NaN|undefined|Infinity|[^ -~\s]| style=|="rgba|="#\w{8}"/g),
    ...found(/ d="([^"]*)"/g).filter((path) => !isWellFormedPath(path)),
    // Ids are not shared between drawings.
    ...found(/url\(#(.*?)\)/g).filter((id) => !svg.includes(`id="${id}"`)),
  ];
}
