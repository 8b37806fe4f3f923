import { type ReactElement, type ReactNode, useEffect } from 'react';
import useLatestCallback from 'use-latest-callback';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AdultPressable } from '@/components/AdultPressable';
import { Icon } from '@/components/Icon';
import { Notice } from '@/components/Panel';
import { Writing } from '@/components/Writing';
import { COLORS } from '@/constants/colors';
import { SPACE, TOUCH } from '@/constants/sizes';
import { useShowing } from '@/kit/screen/showing';
import { useStage } from '@/kit/screen/stage';
import { useCornerStrings } from '@/kit/screen/strings';
import { useLater } from '@/kit/screen/useLater';
import { useSystemBack } from '@/kit/screen/useSystemBack';
import { useUnsavedStores } from '@/kit/stores/savedStore';
import { settings } from '@/kit/stores/settings';
import { touches } from '@/kit/touch/touches';
import { placeAt } from '@/utils/geometry';

import { PARENT_SCREENS, useGo } from '../routes';
import { EchoShield } from './EchoShield';
import { useParentStrings } from './strings';

const VISIT_IDLE_MS = 120_000;

type ParentPageProps = {
  /** The root's handle is `screen-<name>`. */
  readonly name: string;
  readonly title: string;
  /** Room for two columns of panels. */
  readonly wide?: boolean;
  /** Something that the parent is watching. Each change keeps the page open, as a touch does. */
  readonly activity?: string;
  readonly children: ReactNode;
};

/** The frame of every page behind the parent question. Its route also belongs in `PARENT_SCREENS`. */
export function ParentPage({ name, title, wide = false, activity, children }: ParentPageProps): ReactElement {
  const go = useGo();
  const t = useParentStrings();
  const backLabel = useCornerStrings()('back');
  const { safe } = useStage();
  const showing = useShowing();
  const savingFails = useUnsavedStores((names) => names.length > 0);
  const idleTimer = useLater();
  useSystemBack(go.back);

  const stayOpen = (): void => idleTimer.after(VISIT_IDLE_MS, () => go.close(PARENT_SCREENS));
  const onActivity = useLatestCallback(stayOpen);
  useEffect(() => {
    if (!showing) return;
    onActivity();
    // A screen reader changes a setting without a touch.
    const stops = [touches.watch(() => onActivity()), settings.use.subscribe(() => onActivity())];
    return () => stops.forEach((stop) => stop());
  }, [onActivity, showing, activity]);

  const column = wide ? styles.wide : styles.narrow;
  return (
    <View testID={`screen-${name}`} style={styles.screen} onFocus={stayOpen}>
      <View style={placeAt(safe)}>
        <View style={[styles.column, column, styles.header]}>
          <AdultPressable testID="back" aria-label={backLabel} onPress={go.back} style={styles.back}>
            <Icon name="arrow-back" size={26} />
          </AdultPressable>
          <Writing kind="title" role="heading" maxFontSizeMultiplier={1.4} style={styles.title}>
            {title}
          </Writing>
        </View>
        <ScrollView onScroll={stayOpen} scrollEventThrottle={1000}>
          <View style={[styles.column, column, styles.content]}>
            {savingFails && (
              <Notice icon="warning" testID="unsaved">
                {t('unsaved')}
              </Notice>
            )}
            {children}
          </View>
        </ScrollView>
      </View>
      {showing && <EchoShield />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.ground },
  column: { width: '100%', alignSelf: 'center', paddingHorizontal: SPACE.m, gap: SPACE.s + SPACE.xs },
  narrow: { maxWidth: 680 },
  wide: { maxWidth: 1000 },
  header: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACE.s },
  back: { borderRadius: TOUCH.adult / 2, backgroundColor: COLORS.card },
  title: { flex: 1 },
  content: { paddingBottom: SPACE.m },
});
