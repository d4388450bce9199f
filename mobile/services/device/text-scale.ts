/** How much the app itself must enlarge its text. On a phone the system does that. */
export const ownTextScale: number = 1;
