import { type Language, LANGUAGES } from '@/constants/languages';
import * as v from 'valibot';

import { deviceLanguageTag } from './deviceLanguage';
import { createSavedStore } from './savedStore';

export const DAILY_LIMITS = [15, 30, 45, 60] as const;

const SettingsSchema = v.object({
  /** `null` follows the device until a parent chooses. */
  language: v.fallback(v.nullable(v.picklist(LANGUAGES)), null),
  dailyLimitMin: v.fallback(v.nullable(v.picklist(DAILY_LIMITS)), 30),
  wifiOnlyVideos: v.fallback(v.boolean(), true),
  soundOn: v.fallback(v.boolean(), true),
  /** The parent question never offers four answers. */
  alwaysType: v.fallback(v.boolean(), false),
  /** Until it has been, a note tells the parent of the daily limit. */
  settingsOpened: v.fallback(v.boolean(), false),
  lastCatalogCheck: v.fallback(v.nullable(v.pipe(v.string(), v.isoTimestamp())), null),
});

export type Settings = v.InferOutput<typeof SettingsSchema>;

export const settings = createSavedStore<Settings>({ name: 'settings', schema: SettingsSchema });

const DEVICE_LANGUAGE: Language = /^tr\b/.test(deviceLanguageTag) ? 'tr' : 'en';

export function languageOf(state: Settings): Language {
  return state.language ?? DEVICE_LANGUAGE;
}

export function useCurrentLanguage(): Language {
  return settings.use(languageOf);
}

export function useSoundOn(): boolean {
  return settings.use((state) => state.soundOn);
}
