const DEFAULT_API_PORT = "3000";

/** The dev API runs on the computer that serves the bundle. `npm run dev` supplies its port. */
export function getDevApiUrl(hostname: string): string {
  return `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? DEFAULT_API_PORT}`;
}
