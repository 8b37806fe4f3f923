import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AdultButton } from '@/components/AdultButton';
import { Wrap } from '@/components/Panel';
import { Row } from '@/components/rows';
import { COLORS, FAMILIES } from '@/constants/colors';
import { SPACE } from '@/constants/sizes';
import { settings, useCurrentLanguage } from '@/kit/stores/settings';
import { content } from '@/services/content/content';
import { type ContentItem, titleOf } from '@/services/content/item';

import { DeleteQuestion } from './DeleteQuestion';
import { sizeText } from './sizeText';
import { useDownloadsStrings } from './strings';

const ICONS = { video: 'film-outline', picture: 'image-outline', book: 'book-outline' } as const;

function useStatusText(item: ContentItem, percent: number): string {
  const t = useDownloadsStrings();
  const language = useCurrentLanguage();
  const wifiOnly = settings.use((state) => state.wifiOnlyVideos);
  const onMobileData = content.useStatus(({ online, wifi }) => online && !wifi);
  const unplayable = content.useStatus((status) => status.unplayable.includes(item.localPath ?? ''));
  switch (item.status) {
    case 'queued':
      return t(item.kind === 'video' && wifiOnly && onMobileData ? 'waitingForWifi' : 'queued');
    case 'failed':
      return `${t(item.failure ?? 'transfer')} ${item.copy ? t('oldVersion') : ''}`.trim();
    case 'ready':
      if (unplayable) return t('unplayable');
      if (!item.listed) return t('unlisted');
      return t(item.copy?.languages.includes(language) ? 'ready' : 'otherLanguage');
    default:
      return t(item.status, { percent });
  }
}

type ItemRowProps = {
  readonly item: ContentItem;
  /** Whether its question before a final deletion is showing. */
  readonly asking: boolean;
  readonly onAsk: (item: ContentItem | null) => void;
};

export const ItemRow = memo(function ItemRow({ item, asking, onAsk }: ItemRowProps): ReactElement {
  const t = useDownloadsStrings();
  const language = useCurrentLanguage();
  const { id, kind, status } = item;
  const percent = content.useProgress((progress) =>
    status === 'downloading' ? Math.round(progress * 100) : 0,
  );
  const title = titleOf(item, language);
  const detail = [
    t(kind),
    sizeText(item.copy?.bytes ?? item.sizeBytes, language),
    useStatusText(item, percent),
  ];
  const remove = (): void => void content.remove([id]);
  const button = (
    action: 'retry' | 'download' | 'delete',
    testID: string,
    onPress: () => void,
  ): ReactElement => (
    <AdultButton testID={testID} label={t(action)} aria-label={`${t(action)}: ${title}`} onPress={onPress} />
  );

  // In the row's place, so that it is in sight even for a row at the screen's edge.
  if (asking) {
    return (
      <View testID={`download-${id}-${status}`} style={styles.question}>
        <DeleteQuestion question={t('askFinal', { title })} onDelete={remove} onClose={() => onAsk(null)} />
      </View>
    );
  }
  return (
    <View testID={`download-${id}-${status}`} style={styles.item}>
      <View style={styles.words}>
        <Row
          icon={status === 'failed' ? 'alert-circle-outline' : ICONS[kind]}
          label={title}
          detail={detail.join(' · ')}
        />
        {status === 'downloading' && (
          <View role="progressbar" aria-label={title} aria-valuenow={percent} style={styles.track}>
            <View style={[styles.bar, { width: `${percent}%` }]} />
          </View>
        )}
      </View>
      <Wrap>
        {status === 'failed' && button('retry', `retry-${id}`, () => content.request([id]))}
        {status === 'available'
          ? button('download', `restore-${id}`, () => content.request([id]))
          : button('delete', `delete-${id}`, item.listed ? remove : () => onAsk(item))}
      </Wrap>
    </View>
  );
});

const styles = StyleSheet.create({
  item: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACE.s,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 180, gap: SPACE.xs },
  question: { gap: SPACE.s },
  track: { height: 6, borderRadius: 3, overflow: 'hidden', backgroundColor: COLORS.lip },
  bar: { flex: 1, backgroundColor: FAMILIES.green.deep },
});
