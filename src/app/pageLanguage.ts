/** Only a browser has a page whose language needs naming. */
export function followLanguage(): void {}
