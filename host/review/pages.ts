// `html` escapes whatever is put into it, so titles, names and notes stay text.
import { html } from 'hono/html';

import { type Language, LANGUAGES } from '../../src/constants/languages';
import { LANGUAGE_NAMES, languagesOf, thumbnailOf } from '../item';
import { describeStatus, type Entry, needsReview, type Shelf } from '../library';
import { barsApproval, type Finding, findingsOf, type Report } from './report';

type Markup = ReturnType<typeof html>;

/** What the reviewer had typed, and why it was not taken. */
export type Draft = { readonly by: string; readonly note?: string; readonly problem?: string };

const LEVELS = { fine: 'Fine', check: 'Check', barred: 'Unsafe' } as const;

function page(root: string, title: string, body: Markup): Markup {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <base href="${root}/" />
        <title>${title}</title>
        <link rel="icon" href="data:," />
        <link rel="stylesheet" href="style.css" />
      </head>
      <body>
        <main>${body}</main>
      </body>
    </html>`;
}

/** The hash is in the address so that a browser never plays an older file from its memory. */
function addressOf({ id, filesHash }: Entry, file: string): string {
  return `files/${id}/${file}?${filesHash}`;
}

function thumbnail(entry: Entry, language: Language, alt: string = ''): Markup {
  return html`<img
    class="thumb"
    src="${addressOf(entry, thumbnailOf(entry.item, language))}"
    alt="${alt}"
    loading="lazy"
  />`;
}

function findingsList(findings: readonly Finding[]): Markup {
  return html`<ul>
    ${findings.map(({ level, text }) => html`<li class="${level}"><strong>${LEVELS[level]}.</strong> ${text}</li>`)}
  </ul>`;
}

function contentIn(language: Language, entry: Entry, findings: readonly Finding[]): Markup | Markup[] {
  const { item } = entry;
  const reportFor = (file: string): Markup =>
    findingsList(findings.filter((finding) => finding.file === file));
  const still = (picture: string, voice: string | null, caption: Markup): Markup =>
    html`<figure>
      <img src="${addressOf(entry, picture)}" alt="${item.title[language]}" />
      <figcaption>${caption}</figcaption>
      ${voice && html`<audio controls preload="metadata" src="${addressOf(entry, voice)}"></audio>${reportFor(voice)}`}
    </figure>`;
  if (item.kind === 'picture') {
    const voice = item.caption[language];
    return still(item.picture, voice, html`${voice ? '' : 'No spoken caption.'}`);
  }
  if (item.kind === 'book')
    return item.pages.map(({ picture, voice, text }, index) =>
      still(
        picture,
        voice[language],
        html`<strong>${index + 1}.</strong> <span lang="${language}">${text[language]}</span>`,
      ),
    );
  const file = item.video[language] ?? '';
  // The report comes first, so that nobody plays a flashing video unwarned.
  return html`${reportFor(file)}<video
      controls
      playsinline
      preload="metadata"
      src="${addressOf(entry, file)}"
    ></video>`;
}

function column(language: Language, entry: Entry, findings: readonly Finding[]): Markup {
  const name = LANGUAGE_NAMES[language];
  const offered = html`${contentIn(language, entry, findings)}
    <label class="tick">
      <input type="checkbox" name="checked" value="${language}" required />
      I have seen and heard all of it in ${name}
    </label>`;
  return html`<section class="card" aria-label="${name}">
    <div class="row">
      ${thumbnail(entry, language, `Its tile in ${name}`)}
      <div>
        <p class="quiet">${name}</p>
        <h2 lang="${language}">${entry.item.title[language]}</h2>
      </div>
    </div>
    ${languagesOf(entry.item).includes(language) ? offered : html`<p class="check">It has no ${name} recording, so the app hides it in ${name}.</p>`}
  </section>`;
}

export function itemPage(root: string, entry: Entry, report: Report, draft: Draft): Markup {
  const barred = barsApproval(report);
  const body = html`<header>
      <div>
        <h1>Is this ${entry.item.kind} right for a small child?</h1>
        <p class="quiet">${entry.id}: ${describeStatus(entry)}</p>
      </div>
      <a href="all">All items</a>
    </header>
    ${draft.problem && html`<p class="barred" role="alert">${draft.problem}</p>`}
    ${entry.item.kind !== 'video' && html`<p class="fine"><strong>Fine.</strong> Still pictures cannot flash.</p>`}
    <form method="post" action="items/${entry.id}">
      <input type="hidden" name="hash" value="${entry.hash}" />
      <!-- Enter presses a form's first button. This one is disabled, so a decision takes a deliberate press. -->
      <input type="submit" disabled hidden />
      <div class="pair">${LANGUAGES.map((language) => column(language, entry, findingsOf(report)))}</div>
      <div class="card">
        <div class="pair">
          <label class="field"
            >Your name <input name="by" value="${draft.by}" required autocomplete="name"
          /></label>
          <label class="field"
            >Note (optional) <input name="note" value="${draft.note}" autocomplete="off"
          /></label>
        </div>
        <div class="pair">
          <button name="verdict" value="rejected" formnovalidate>Reject</button>
          <button name="verdict" value="approved" ${barred && 'disabled'}>
            ${barred ? 'It flashes, so it cannot be approved' : 'Approve'}
          </button>
        </div>
      </div>
    </form>`;
  return page(root, `Review: ${entry.item.title.en}`, body);
}

export function decidedPage(root: string, entry: Entry): Markup {
  const { id, item, status } = entry;
  const body = html`<header>
      <div><h1>${needsReview(entry) ? 'No decision stands' : `You ${status} this ${item.kind}`}</h1></div>
      <a href="all">All items</a>
    </header>
    <form class="card decided" method="post" action="undo/${id}">
      <div class="row" role="status">
        ${thumbnail(entry, 'en')}
        <div>
          <h2>${item.title.en}</h2>
          <p class="quiet">${id}: ${describeStatus(entry)}</p>
        </div>
      </div>
      <div class="pair">
        <button>Undo</button>
        <a class="button" href="next">Continue</a>
      </div>
    </form>`;
  return page(root, `Decided: ${item.title.en}`, body);
}

export function listPage(root: string, { entries, faults }: Shelf): Markup {
  const waiting = entries.filter(needsReview).length;
  const row = (entry: Entry): Markup =>
    html`<li class="row">
      ${thumbnail(entry, 'en')}
      <div>
        <a href="items/${entry.id}"><strong>${entry.item.title.en}</strong></a>
        <p class="quiet">${entry.item.kind}, ${describeStatus(entry)}</p>
      </div>
    </li>`;
  const body = html`<h1>
      ${waiting === 0 ? 'Nothing is waiting for review' : `${waiting} waiting for review`}
    </h1>
    <p>Decisions reach phones after the next <strong>publish</strong>. Open an item to decide on it again.</p>
    ${faults.map((fault) => html`<p class="barred">${fault}</p>`)}
    ${
      entries.length > 0 &&
      html`<ul class="card">
        ${entries.map(row)}
      </ul>`
    }`;
  return page(root, 'Review', body);
}

export function problemPage(root: string, problem: string): Markup {
  return page(
    root,
    'Review',
    html`<p class="barred" role="alert">${problem}</p>
      <a href="all">All items</a>`,
  );
}
