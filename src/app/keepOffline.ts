/** A phone's app is already on the phone. */
export function keepOffline(): void {}
