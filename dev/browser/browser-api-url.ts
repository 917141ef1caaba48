import { getDevApiUrl } from "../api-url";

/** End-to-end tests store the URL of their own server. */
export function getBrowserApiUrl(): string {
  return localStorage.getItem("apiUrl") ?? getDevApiUrl(location.hostname);
}
