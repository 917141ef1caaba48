import { atom, useAtomValue } from "jotai";
import { useMemo } from "react";
import { localMediaUrisAtom } from "@/atoms/local-media-atoms";
import { useServices } from "../app/useServices";

/** Like `api.resolveMediaUrl`, but renders again when the file is downloaded or deleted. */
export function useMediaUri(url: string | undefined): string | undefined {
  const { api } = useServices();
  const uriAtom = useMemo(
    () => atom((get) => url && (get(localMediaUrisAtom).get(url) ?? api.resolveMediaUrl(url))),
    [api, url],
  );
  return useAtomValue(uriAtom);
}
