import { html } from 'hono/html';

import { COLORS, FAMILIES } from '@/constants/colors';

import { STYLE } from '../../../host/review/style';

type Markup = ReturnType<typeof html>;

export interface Part {
  readonly address: string;
  readonly title: string;
  readonly workLeft: string;
}

export const BOOTH_STYLE = `${STYLE}
a.card { gap: 4px; text-decoration: none; }
.stage { justify-items: center; gap: 24px; text-align: center; }
#words { display: grid; place-content: center; min-height: 2.5em; font-size: clamp(32px, 6vw, 64px);
  font-weight: 800; line-height: 1.2; }
#status { min-height: 40px; }
meter { width: min(100%, 480px); height: 28px; }
.row { flex-wrap: wrap; justify-content: center; }
button { background: ${FAMILIES.blue.tint}; box-shadow: 0 4px 0 ${COLORS.lip}; }
#main { min-width: 280px; background: ${FAMILIES.green.base}; box-shadow: 0 4px 0 ${FAMILIES.green.deep}; }
[data-step=recording] #main { background: ${FAMILIES.coral.base}; box-shadow: 0 4px 0 ${FAMILIES.coral.deep}; }
kbd { margin-left: 8px; padding: 2px 8px; border-radius: 8px; background: ${COLORS.card}; font: 600 14px Nunito; }
`;

function page(root: string, title: string, body: Markup): Markup {
  return html`<!doctype html>
    <html lang="en">
      <meta charset="utf-8" />
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <base href="${root}/" />
      <title>${title}</title>
      <link rel="icon" href="data:," />
      <link rel="stylesheet" href="booth.css" />
      <main>${body}</main>
    </html>`;
}

export function partsPage(root: string, parts: readonly Part[]): Markup {
  const links = parts.map(
    ({ address, title, workLeft }) =>
      html`<a class="card" href="${address}">
        <h2>${title}</h2>
        <p class="quiet">${workLeft}</p>
      </a>`,
  );
  return page(
    root,
    'Recording booth',
    html`<h1>Recording booth</h1>
      <p>
        Choose a language and a guide. Sit in a quiet room, a hand's width from the microphone, and talk as
        you would to a two-year-old. You can stop at any time.
      </p>
      <div class="pair">${links}</div>`,
  );
}

export function boothPage(root: string, title: string, language: string): Markup {
  return page(
    root,
    title,
    html`<header>
        <div>
          <h1>${title}</h1>
          <p id="left" class="quiet"></p>
        </div>
        <a href="start">Choose another voice</a>
      </header>
      <section class="card stage">
        <p id="occasion"></p>
        <p id="words" lang="${language}"></p>
        <meter
          id="level"
          aria-label="Microphone level"
          min="-60"
          max="0"
          low="-40"
          high="-3"
          optimum="-12"
          value="-60"
        ></meter>
        <p id="status" role="status"></p>
        <button id="main"><span id="action">Record</span> <span id="seconds"></span><kbd>Space</kbd></button>
      </section>
      <div class="row">
        <button id="previous">Previous<kbd>←</kbd></button>
        <button id="play">Play again<kbd>P</kbd></button>
        <button id="retake">Retake<kbd>R</kbd></button>
        <button id="keep">Keep anyway<kbd>K</kbd></button>
        <button id="next">Skip<kbd>→</kbd></button>
      </div>
      <script type="module" src="client.js"></script>`,
  );
}
