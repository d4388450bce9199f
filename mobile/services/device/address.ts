/** Only a browser has an address bar. */
export function resetAddress(): void {}
