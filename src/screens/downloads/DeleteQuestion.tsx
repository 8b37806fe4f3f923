import type { ReactElement } from 'react';

import { AdultButton } from '@/components/AdultButton';
import { Notice, Wrap } from '@/components/Panel';

import { useDownloadsStrings } from './strings';

type DeleteQuestionProps = {
  readonly question: string;
  readonly onDelete: () => void;
  /** Called after either answer. */
  readonly onClose: () => void;
};

export function DeleteQuestion({ question, onDelete, onClose }: DeleteQuestionProps): ReactElement {
  const t = useDownloadsStrings();
  function confirm(): void {
    onClose();
    onDelete();
  }
  return (
    <>
      <Notice icon="warning" testID="delete-question">
        {question}
      </Notice>
      <Wrap>
        <AdultButton testID="confirm" label={t('confirm')} onPress={confirm} />
        <AdultButton main testID="cancel" label={t('cancel')} onPress={onClose} />
      </Wrap>
    </>
  );
}
