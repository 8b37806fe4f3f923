import { getCalendars } from 'expo-localization';

export const deviceTimeZone: string | null = getCalendars()[0].timeZone;
