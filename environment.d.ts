declare namespace NodeJS {
  /** Expo replaces each `EXPO_PUBLIC_` variable with its value at bundle time. */
  interface ProcessEnv {
    EXPO_PUBLIC_API_URL?: string;
    EXPO_PUBLIC_SENTRY_DSN?: string;
    EXPO_PUBLIC_TERMS_URL?: string;
    EXPO_PUBLIC_PRIVACY_URL?: string;
    /** Read only by the dev entries. */
    EXPO_PUBLIC_API_PORT?: string;
    GOOGLE_MAPS_ANDROID_API_KEY?: string;
    GOOGLE_MAPS_IOS_API_KEY?: string;
    /** The directory in which npm was started. */
    INIT_CWD?: string;
  }
}
