/** Matches every screen name, id and index. The API refuses a path parameter of over 255 characters. */
const VALUE_PATTERN = /^[a-z\d.-]{1,255}$/;
const QUERY_PARAMETER_NAMES = ["areaId", "cityId", "routeId", "spotId", "dayIndex"];

/**
 * Reduces the path and query of a link to what the screens' parameter types allow. A malformed path segment gives a
 * path that matches no screen. A malformed, repeated or unknown query parameter is dropped.
 */
export function normalizeLinkPath(path: string): string {
  const { pathname, searchParams } = new URL(`waytale://link/${path}`);
  const segments = pathname.toLowerCase().split("/").filter(Boolean);
  if (!segments.every((segment) => VALUE_PATTERN.test(segment))) return "/not-found";

  const parameters: string[] = [];
  for (const name of QUERY_PARAMETER_NAMES) {
    const value = searchParams.get(name)?.toLowerCase();
    if (value && VALUE_PATTERN.test(value)) parameters.push(`${name}=${value}`);
  }

  const query = parameters.length > 0 ? `?${parameters.join("&")}` : "";
  return `/${segments.join("/")}${query}`;
}
