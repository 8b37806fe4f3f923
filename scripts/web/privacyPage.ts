import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { html } from 'hono/html';

import { COLORS } from '../../src/constants/colors';
import { PRIVACY_POLICY } from '../../src/screens/about/privacyPolicy';

/** Writes the policy, in both languages, as a page that a store listing can name. It loads nothing else. */
export function addPrivacyPage(site: string): void {
  const policies = Object.entries(PRIVACY_POLICY);
  const articles = policies.map(
    ([language, { title, sections }]) =>
      html`<article id="${language}" lang="${language}">
        <h1>${title}</h1>
        ${sections.map(
          ({ heading, text }) =>
            html`<h2>${heading}</h2>
              <p>${text}</p>`,
        )}
      </article>`,
  );
  const page = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${policies.map(([, { title }]) => title).join(' · ')}</title>
      </head>
      <body
        style="max-width: 40rem; margin: auto; padding: 1rem; font: 1rem/1.5 system-ui, sans-serif; color: ${COLORS.ink}; background: ${COLORS.ground}"
      >
        ${articles}
      </body>
    </html>`;
  writeFileSync(join(site, 'privacy.html'), String(page));
}
