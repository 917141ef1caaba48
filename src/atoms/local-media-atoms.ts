import { atom } from "jotai";

type UrisByMediaUrl = ReadonlyMap<string, string>;

/** A group is one installed package, or all single tracks. */
export const localMediaGroupsAtom = atom<Record<string, UrisByMediaUrl>>({});

/** The URI of each stored file, by its API-relative media URL. */
export const localMediaUrisAtom = atom<UrisByMediaUrl>(
  (get) => new Map(Object.values(get(localMediaGroupsAtom)).flatMap((group) => [...group])),
);
