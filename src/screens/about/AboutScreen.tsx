import { Fragment, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { Panel } from '@/components/Panel';
import { Writing } from '@/components/Writing';
import { useCurrentLanguage } from '@/kit/stores/settings';

import { ParentPage } from '../parent/ParentPage';
import { CREDITS } from './credits';
import { PRIVACY_POLICY } from './privacyPolicy';
import { useAboutStrings } from './strings';

const PINNING_STEPS = Platform.select({
  ios: 'guidedAccess',
  android: 'screenPinning',
  default: 'homeScreen',
} as const);

const CREDIT_HEADINGS = Object.keys(CREDITS) as (keyof typeof CREDITS)[];

export function AboutScreen(): ReactElement {
  const t = useAboutStrings();
  const policy = PRIVACY_POLICY[useCurrentLanguage()];
  return (
    <ParentPage name="about" title={t('title')}>
      <Panel title={policy.title}>
        {policy.sections.map(({ heading, text }) => (
          <Fragment key={heading}>
            <Writing role="heading">{heading}</Writing>
            <Writing kind="small" quiet>
              {text}
            </Writing>
          </Fragment>
        ))}
      </Panel>
      <Panel title={t('voices')}>
        <Writing>{t('synthetic')}</Writing>
      </Panel>
      <Panel title={t('pinning')}>
        <Writing testID="pinning-steps">{t(PINNING_STEPS)}</Writing>
      </Panel>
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
