/** Expo replaces these with their values at bundle time. */
declare namespace NodeJS {
  interface ProcessEnv {
    EXPO_PUBLIC_API_URL?: string;
    EXPO_PUBLIC_SENTRY_DSN?: string;
    EXPO_PUBLIC_TERMS_URL?: string;
    EXPO_PUBLIC_PRIVACY_URL?: string;
    /** Read only by the dev entries. */
    EXPO_PUBLIC_API_PORT?: string;
  }
}
