import { atom } from "jotai";
import { ANONYMOUS_SESSION, getOwnerId, type Session } from "@/domain/account/session";

export const sessionAtom = atom<Session>(ANONYMOUS_SESSION);

/** The `owner_id` of the local rows that the current user reads and writes. */
export const ownerIdAtom = atom((get) => getOwnerId(get(sessionAtom)));
