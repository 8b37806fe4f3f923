// In a browser expo-localization also loads number formats, a tenth of the whole launch.
export const deviceLanguageTag: string = navigator.language;
