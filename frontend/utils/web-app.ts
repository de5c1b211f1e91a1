/** Phones get new releases from their store. */
export function keepWebAppCurrent(): void {}
