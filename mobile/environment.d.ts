declare namespace NodeJS {
  /** Read when the app is built. */
  interface ProcessEnv {
    EXPO_PUBLIC_SERVER_URL?: string;
    EXPO_PUBLIC_MAPBOX_TOKEN?: string;
    EXPO_PUBLIC_SENTRY_DSN?: string;
    GENBA_APP_ID?: string;
    GENBA_WEB_BUILD?: string;
  }
}
