import { getLocales } from 'expo-localization';

export const deviceLanguageTag: string = getLocales()[0].languageTag;
