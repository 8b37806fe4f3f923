import { join } from 'node:path';

import { readLibrary } from './library';
import { writeSite } from './publish/site';

/** A content folder like any other, in which nothing is approved. */
export const SAMPLES = join(__dirname, 'samples');

export const SAMPLE_MARK = { tr: '(örnek, incelenmedi)', en: '(sample, not reviewed)' } as const;

/** Lays the samples out as a host would, for trying the app. Their titles tell a parent that nobody reviewed them. */
export async function previewSamples(site: string, now: Date): Promise<void> {
  const { entries, faults } = await readLibrary(SAMPLES);
  if (faults.length > 0) throw new Error(faults.join('\n'));
  const marked = entries.filter(({ item }) => item.title.en.endsWith(SAMPLE_MARK.en));
  await writeSite(
    site,
    1,
    marked.map((entry) => ({ entry, version: 1, publishedAt: now.toISOString() })),
  );
}
