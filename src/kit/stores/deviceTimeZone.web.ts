// In a browser expo-localization also loads number formats, which slows the launch.
export const deviceTimeZone: string | null = Intl.DateTimeFormat().resolvedOptions().timeZone;
