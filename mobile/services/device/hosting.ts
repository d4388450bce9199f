/** The server that this build is tied to. Without one, Sign-in asks for its address. */
export const builtInServerUrl: string | null = process.env.EXPO_PUBLIC_SERVER_URL || null;

export const mapboxToken: string | null = process.env.EXPO_PUBLIC_MAPBOX_TOKEN || null;

/** A phone app's code is installed, so it starts without signal as it is. */
export function keepAppForOffline(): void {}
