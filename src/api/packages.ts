import { parseManifest } from "@/domain/download/package-manifest";
import type { ApiClient } from "./client";
import type { PathNetwork, Schemas } from "./types";

type PackageManifest = Schemas["PackageManifest"];
type PackageKey = Pick<PackageManifest, "areaId" | "language" | "access">;

export function getPackageUrl({ areaId, language, access }: PackageKey, subpath = ""): string {
  const query = new URLSearchParams({ language, access }).toString();
  return `/areas/${encodeURIComponent(areaId)}/package${subpath}?${query}`;
}

function fetchJson(api: ApiClient, url: string, signal?: AbortSignal): Promise<unknown> {
  return api.sendRequest<unknown>(new Request(api.baseUrl + url), (response) => response.json(), signal);
}

export async function fetchManifest(api: ApiClient, key: PackageKey, signal?: AbortSignal): Promise<PackageManifest> {
  return parseManifest(await fetchJson(api, getPackageUrl(key, "/manifest"), signal));
}

export async function fetchPathNetwork(api: ApiClient, url: string): Promise<PathNetwork> {
  return (await fetchJson(api, url)) as PathNetwork;
}
