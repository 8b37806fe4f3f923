import { Fragment, type ReactElement } from 'react';

import { Panel } from '@/components/Panel';
import { Writing } from '@/components/Writing';

import { ParentPage } from '../parent/ParentPage';
import { CREDITS } from './credits';
import { useAboutStrings } from './strings';

const TOPICS = [
  { title: 'privacy', paragraphs: ['stored', 'sent', 'absent'] },
  { title: 'voices', paragraphs: ['synthetic'] },
  { title: 'pinning', paragraphs: ['guidedAccess', 'screenPinning'] },
] as const;

const CREDIT_HEADINGS = Object.keys(CREDITS) as (keyof typeof CREDITS)[];

export function AboutScreen(): ReactElement {
  const t = useAboutStrings();
  return (
    <ParentPage name="about" title={t('title')}>
      {TOPICS.map(({ title, paragraphs }) => (
        <Panel key={title} title={t(title)}>
          {paragraphs.map((paragraph) => (
            <Writing key={paragraph}>{t(paragraph)}</Writing>
          ))}
        </Panel>
      ))}
      <Panel title={t('credits')}>
        {CREDIT_HEADINGS.map((heading) => (
          <Fragment key={heading}>
            <Writing>{t(heading)}</Writing>
            <Writing kind="small" quiet>
              {CREDITS[heading].map(({ work, by, licence }) => `${work} · ${by} · ${licence}`).join('\n')}
            </Writing>
          </Fragment>
        ))}
      </Panel>
    </ParentPage>
  );
}
